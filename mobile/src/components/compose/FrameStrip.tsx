import { useEvent } from 'expo'
import { Image } from 'expo-image'
import { useVideoPlayer, type VideoThumbnail } from 'expo-video'
import { memo, type ReactNode, useEffect, useState } from 'react'
import { Row } from '@/components/ui/layout'
import { FRAME_PIXELS, frameTimes, type StripProps } from './frameTimes'

/** Frames from along a clip. The strip stays plain if the device cannot decode them. */
export const FrameStrip = memo(function FrameStrip(props: StripProps): ReactNode {
  const { uri, length } = props
  const player = useVideoPlayer(uri)
  const { status } = useEvent(player, 'statusChange', { status: player.status })
  const [frames, setFrames] = useState<VideoThumbnail[]>([])
  useEffect(() => {
    // Asked any sooner, iOS gives no frames.
    if (status !== 'readyToPlay') return
    const size = { maxWidth: FRAME_PIXELS, maxHeight: FRAME_PIXELS }
    player.generateThumbnailsAsync(frameTimes(length), size).then(setFrames, () => {})
  }, [player, status, length])
  return (
    <Row flex={1}>
      {frames.map((frame) => (
        <Image
          key={frame.requestedTime}
          testID="frame"
          source={frame}
          style={{ flex: 1, height: '100%' }}
        />
      ))}
    </Row>
  )
})
