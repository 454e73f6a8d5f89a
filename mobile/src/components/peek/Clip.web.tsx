import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react'
import { type ClipProps, REPORT_MS } from './clipProps'
import { returnVideo, takeVideo } from './videoPool'

/** A clip that neither moves nor downloads for this long is loaded again, at its place. */
const STUCK_MS = 4000

/**
 * One clip in a video element from the pool. It loads, then seeks, and only then shows and plays:
 * WebKit never finishes a seek that is asked for before the first frame has loaded.
 */
export function Clip(props: ClipProps): ReactNode {
  const { source, seekTo, playing, muted, fit } = props
  const uri = typeof source === 'string' ? source : source?.uri
  const holder = useRef<HTMLDivElement>(null)
  const video = useRef<HTMLVideoElement>(null)
  const loaded = useRef(false)
  const target = useRef(seekTo.sec)
  const still = useRef({ sec: 0, ms: 0 })
  const [inPlace, setInPlace] = useState(false)

  const onEnd = useEffectEvent(() => props.onEnd?.())
  const onError = useEffectEvent(() => props.onError?.())
  const onSoundRefused = useEffectEvent(() => props.onSoundRefused?.())
  const report = useEffectEvent(() =>
    props.onTime?.(inPlace && video.current ? video.current.currentTime : seekTo.sec)
  )
  const seek = useEffectEvent(() => {
    if (!loaded.current || !video.current) return
    if (video.current.currentTime === target.current) setInPlace(true)
    else video.current.currentTime = target.current
  })
  // Even so, WebKit now and then drops a seek or a start, with no event to say so.
  const unstick = useEffectEvent(() => {
    const element = video.current
    if (!element || !loaded.current) return
    const sec = element.currentTime
    const ms = sec === still.current.sec ? still.current.ms + REPORT_MS : 0
    still.current = { sec, ms: ms % STUCK_MS }
    if (ms < STUCK_MS) return
    if (inPlace) target.current = sec
    loaded.current = false
    setInPlace(false)
    element.load()
  })

  useEffect(() => {
    if (!uri) return
    const element = takeVideo()
    const listening = new AbortController()
    const on = (event: keyof HTMLVideoElementEventMap, listener: () => void): void =>
      element.addEventListener(event, listener, { signal: listening.signal })
    on('loadeddata', () => {
      loaded.current = true
      seek()
    })
    on('progress', () => {
      still.current.ms = 0
    })
    on('seeked', () => setInPlace(true))
    on('ended', () => onEnd())
    on('error', () => onError())
    element.src = uri
    // Safari on a phone ignores `preload`.
    element.load()
    holder.current?.append(element)
    video.current = element
    return () => {
      listening.abort()
      video.current = null
      returnVideo(element)
      loaded.current = false
      setInPlace(false)
    }
  }, [uri])

  useEffect(() => {
    if (!video.current) return
    video.current.muted = muted
    video.current.style.objectFit = fit
  }, [uri, muted, fit])

  useEffect(() => {
    target.current = seekTo.sec
    seek()
  }, [seekTo])

  useEffect(() => {
    const element = video.current
    if (!playing || !inPlace) return element?.pause()
    element?.play().catch(({ name }: Error) => {
      // It was paused or removed meanwhile.
      if (name === 'AbortError' || element !== video.current) return
      if (name === 'NotAllowedError' && !muted) onSoundRefused()
      else onError()
    })
  }, [playing, inPlace, muted, seekTo])

  useEffect(() => {
    if (!playing) return
    const timer = setInterval(() => {
      report()
      unstick()
    }, REPORT_MS)
    return () => clearInterval(timer)
  }, [playing])

  return (
    <div
      ref={holder}
      aria-hidden
      style={{
        position: 'absolute',
        inset: 0,
        opacity: inPlace ? 1 : 0.01,
        pointerEvents: 'none',
      }}
    />
  )
}
