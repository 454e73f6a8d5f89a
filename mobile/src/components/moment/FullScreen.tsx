import type { Moment } from '@moments/core'
import { type ReactNode, useRef } from 'react'
import { Modal, useWindowDimensions, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit'
import { Fade } from '@/components/media/Fade'
import { IconButton } from '@/components/ui/IconButton'
import { Box } from '@/components/ui/layout'
import { Picture } from '@/components/ui/Picture'
import { cardPictureOf } from '@/lib/moments/cardPicture'
import { sizeToShow } from '@/lib/moments/fit'

const MAX_ZOOM = 4

export type FullScreenProps = { moment: Moment; onClose: () => void }

/** A photo alone on black, to pinch, double-tap and pan. */
export function FullScreen({ moment, onClose }: FullScreenProps): ReactNode {
  const screen = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const zoom = useRef<ResumableZoomRefType>(null)
  const { width, height } = sizeToShow(moment, screen)
  const cardPicture = cardPictureOf(moment)
  return (
    <Modal
      aria-label="Full screen"
      animationType={useReducedMotion() ? 'none' : 'fade'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      // The library centres its child, and a tall photo is read from its top.
      onShow={() =>
        zoom.current?.setTransformState(
          { scale: 1, translateX: 0, translateY: height },
          false
        )
      }
    >
      {/* On Android a modal is outside the app's own root for gestures. */}
      <GestureHandlerRootView
        style={{ flex: 1, overflow: 'hidden', backgroundColor: 'black' }}
      >
        <ResumableZoom ref={zoom} extendGestures maxScale={MAX_ZOOM}>
          <View testID="zoomed" style={{ width, height }}>
            <Fade moment={moment} giftMinutes={0}>
              {cardPicture !== moment.mediaKey && <Picture mediaKey={cardPicture} />}
              <Picture
                fullSize
                mediaKey={moment.mediaKey}
                label={`Photo by @${moment.owner.handle}`}
              />
            </Fade>
          </View>
        </ResumableZoom>
        <Box position="absolute" t={insets.top + 8} r={insets.right + 8}>
          <IconButton overMedia label="Close" icon="x" onPress={onClose} />
        </Box>
      </GestureHandlerRootView>
    </Modal>
  )
}
