import { memo, type ReactNode, useEffect, useRef } from 'react'
import { FRAME_PIXELS, frameTimes, type StripProps } from './frameTimes'

const CELL = { flex: 1, minWidth: 0, objectFit: 'cover' } as const

/** expo-video makes no thumbnails in a browser, so a video is stepped through and drawn. */
export const FrameStrip = memo(function FrameStrip(props: StripProps): ReactNode {
  const { uri, length } = props
  const strip = useRef<HTMLDivElement>(null)
  useEffect(() => {
    const video = document.createElement('video')
    const canvases = [...(strip.current?.querySelectorAll('canvas') ?? [])]
    const times = frameTimes(length)
    function seekNext(): void {
      const sec = times.shift()
      if (sec !== undefined) video.currentTime = sec
    }
    video.onloadedmetadata = seekNext
    video.onseeked = () => {
      const canvas = canvases.shift()
      if (!canvas || !video.videoHeight) return
      canvas.width = (FRAME_PIXELS * video.videoWidth) / video.videoHeight
      canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, FRAME_PIXELS)
      seekNext()
    }
    Object.assign(video, { muted: true, playsInline: true, preload: 'auto', src: uri })
    return () => {
      video.removeAttribute('src')
      video.load()
    }
  }, [uri, length])
  return (
    <div ref={strip} style={{ display: 'flex', height: '100%' }}>
      {frameTimes(length).map((sec) => (
        <canvas key={sec} data-testid="frame" height={FRAME_PIXELS} style={CELL} />
      ))}
    </div>
  )
})
