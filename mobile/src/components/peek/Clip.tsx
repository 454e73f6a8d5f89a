import { useEventListener } from 'expo'
import { useVideoPlayer, type VideoSource, VideoView } from 'expo-video'
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { play } from './play'

export const REPORT_MS = 100

/** A place to go to. A new object seeks again, even to the same second. */
export type SeekTarget = { sec: number }

type Props = {
  source: VideoSource
  seekTo: SeekTarget
  playing: boolean
  muted: boolean
  fit: 'cover' | 'contain'
  onTime?: (sec: number) => void
  onEnd?: () => void
  onError?: () => void
}

/** One player, which lives as long as this component. It stays clear until it has a frame. */
export function Clip(props: Props): ReactNode {
  const { source, seekTo, playing, muted, fit, onTime, onEnd, onError } = props
  const view = useRef<VideoView>(null)
  const [hasFrame, setHasFrame] = useState(false)
  const player = useVideoPlayer(source, (created) => {
    created.muted = muted
    // A muted peek leaves the user's music playing.
    created.audioMixingMode = 'auto'
  })
  useEventListener(player, 'playToEnd', () => onEnd?.())
  useEventListener(
    player,
    'statusChange',
    ({ status }) => status === 'error' && onError?.()
  )
  const report = useEffectEvent(() => onTime?.(player.currentTime))
  const resume = useEffectEvent(() => {
    if (playing) play(player, view.current).catch(() => onError?.())
  })

  useEffect(() => {
    player.muted = muted
  }, [player, muted])

  useEffect(() => {
    player.currentTime = seekTo.sec
    resume()
  }, [player, seekTo])

  useEffect(() => {
    if (!playing) return player.pause()
    resume()
    const timer = setInterval(report, REPORT_MS)
    return () => clearInterval(timer)
  }, [player, playing])

  return (
    <View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        { opacity: hasFrame ? 1 : 0.01, pointerEvents: 'none' },
      ]}
    >
      <VideoView
        ref={view}
        player={player}
        contentFit={fit}
        nativeControls={false}
        playsInline
        allowsVideoFrameAnalysis={false}
        // Android's default surface ignores filters and opacity.
        surfaceType="textureView"
        onFirstFrameRender={() => setHasFrame(true)}
        style={{ width: '100%', height: '100%' }}
      />
    </View>
  )
}
