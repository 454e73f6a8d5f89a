import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react'
import { type ClipProps, REPORT_MS } from './clipProps'
import { returnVideo, takeVideo } from './videoPool'

/** One clip in a video element from the pool. It stays clear until it has the right frame. */
export function Clip(props: ClipProps): ReactNode {
  const { source, seekTo, playing, muted, fit } = props
  const uri = typeof source === 'string' ? source : source?.uri
  const holder = useRef<HTMLDivElement>(null)
  const video = useRef<HTMLVideoElement>(null)
  /** WebKit never finishes a seek that was asked for before the first frame had loaded. */
  const loaded = useRef(false)
  const [hasFrame, setHasFrame] = useState(false)

  const onEnd = useEffectEvent(() => props.onEnd?.())
  const onError = useEffectEvent(() => props.onError?.())
  const report = useEffectEvent((sec: number) => props.onTime?.(sec))
  const seek = useEffectEvent(() => {
    if (!loaded.current || !video.current) return
    if (video.current.currentTime === seekTo.sec) setHasFrame(true)
    else video.current.currentTime = seekTo.sec
  })
  const resume = useEffectEvent(() => {
    const element = video.current
    if (!playing || !element) return
    element.play().catch(({ name }: Error) => {
      // It was paused or removed while it loaded.
      if (name === 'AbortError' || element !== video.current) return
      if (name === 'NotAllowedError' && !element.muted) props.onSoundRefused?.()
      else onError()
    })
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
    on('seeked', () => setHasFrame(true))
    on('ended', () => onEnd())
    on('error', () => onError())
    element.src = uri
    holder.current?.append(element)
    video.current = element
    return () => {
      listening.abort()
      video.current = null
      returnVideo(element)
      loaded.current = false
      setHasFrame(false)
    }
  }, [uri])

  useEffect(() => {
    if (!video.current) return
    video.current.muted = muted
    video.current.style.objectFit = fit
  }, [uri, muted, fit])

  useEffect(() => seek(), [seekTo])

  // Safari on a phone may load nothing until it is told to play, so this does not wait for that.
  useEffect(() => {
    if (!playing) return video.current?.pause()
    resume()
    const timer = setInterval(() => {
      const element = video.current
      report(
        element && loaded.current && !element.seeking ? element.currentTime : seekTo.sec
      )
    }, REPORT_MS)
    return () => clearInterval(timer)
  }, [uri, playing, muted, seekTo])

  return (
    <div
      ref={holder}
      aria-hidden
      style={{
        position: 'absolute',
        inset: 0,
        opacity: hasFrame ? 1 : 0.01,
        pointerEvents: 'none',
      }}
    />
  )
}
