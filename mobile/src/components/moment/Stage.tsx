import { type ComponentType, type ReactNode, useState } from 'react'
import { ScrollView } from 'react-native'
import { Fade, type GiftPreview } from '@/components/media/Fade'
import { IconButton } from '@/components/ui/IconButton'
import { Box, Centre, Layer } from '@/components/ui/layout'
import { Picture } from '@/components/ui/Picture'
import { useAction } from '@/hooks/useAction'
import { type Size, sizeToShow } from '@/lib/moments/fit'
import type { FullScreenProps } from './FullScreen'
import { MomentMedia } from './MomentMedia'

type Viewer = { FullScreen: ComponentType<FullScreenProps> }

/** A moment's media, whole and as large as fits, over a blur of itself. A tall photo scrolls. */
export function Stage({ room, ...preview }: GiftPreview & { room: Size }): ReactNode {
  const { moment } = preview
  const [viewer, setViewer] = useState<Viewer>()
  const [enlarge] = useAction(async () => setViewer(await import('./FullScreen')))
  const { width, height } = sizeToShow(moment, room)
  const canEnlarge = moment.kind === 'photo' && moment.mediaKey !== null
  const media = (
    <Box w={width}>
      <MomentMedia
        {...preview}
        ratio={width / height}
        inFeed={false}
        onEnlarge={canEnlarge ? enlarge : undefined}
      />
    </Box>
  )
  return (
    <Centre testID="stage" h={room.height} overflow="hidden" backgroundColor="raised">
      {/* It keeps still during a hold: filtering it anew each frame drops frames. */}
      <Layer opacity={0.55}>
        <Fade moment={moment} giftMinutes={0}>
          <Picture mediaKey={null} blurhash={moment.placeholder} />
        </Fade>
      </Layer>
      {height > room.height + 1 ? (
        <ScrollView testID="tall" nestedScrollEnabled>
          {media}
        </ScrollView>
      ) : (
        media
      )}
      {canEnlarge && (
        <Box position="absolute" t={4} r={4}>
          <IconButton overMedia label="Full screen" icon="maximize-2" onPress={enlarge} />
        </Box>
      )}
      {viewer && (
        <viewer.FullScreen moment={moment} onClose={() => setViewer(undefined)} />
      )}
    </Centre>
  )
}
