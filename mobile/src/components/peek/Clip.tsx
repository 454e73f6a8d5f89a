import { useEventListener } from 'expo'
import { useVideoPlayer, VideoView } from 'expo-video'
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { type ClipProps, REPORT_MS } from './clipProps'

/** One player, which lives as long as this component. It stays clear until it has a frame. */
export function Clip(props: ClipProps): ReactNode {
  const { source, seekTo, playing, muted, fit, onTime, onEnd, onError } = props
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
    if (playing) player.play()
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
        player={player}
        contentFit={fit}
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        // Android's default surface ignores filters and opacity.
        surfaceType="textureView"
        onFirstFrameRender={() => setHasFrame(true)}
        style={{ width: '100%', height: '100%' }}
      />
    </View>
  )
}
