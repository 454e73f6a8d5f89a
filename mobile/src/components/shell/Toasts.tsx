import { isWeb } from '@tamagui/core'
import { Toast, type ToastItemRenderProps, toast as toasts } from '@tamagui/toast'
import { type ReactNode, useEffect } from 'react'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Box, Row } from '@/components/ui/layout'
import { Tap } from '@/components/ui/Tap'
import { Text } from '@/components/ui/Text'

const MARGIN = 16

function ToastRow({ toast, index, handleClose }: ToastItemRenderProps): ReactNode {
  const { id, action, title, description, duration } = toast
  // Tamagui stops its own timers while toasts are fanned out, which these always are.
  useEffect(() => {
    const timer = setTimeout(() => toasts.dismiss(id), duration)
    return () => clearTimeout(timer)
  }, [id, duration])
  return (
    <Toast.Item toast={toast} index={index}>
      <Row minH={52} px={16} gap={12} rounded={14} backgroundColor="color">
        <Box flex={1} py={10}>
          <Text size={14} bold={Boolean(description)} tone="background">
            {String(title)}
          </Text>
          {Boolean(description) && (
            <Text size={13} tone="background">
              {String(description)}
            </Text>
          )}
        </Box>
        {action && (
          <Tap
            onPress={(event) => {
              action.onClick?.(event as never)
              handleClose()
            }}
          >
            <Text bold size={14} tone="background">
              {action.label}
            </Text>
          </Tap>
        )}
      </Row>
    </Toast.Item>
  )
}

/** Toasts sit below the header, so they cover neither its buttons nor the smiley. */
export function Toasts(): ReactNode {
  return (
    <Toast expand position="top-center" visibleToasts={3}>
      <Toast.Viewport
        // A browser's sheet is outside the app's root, and would cover a toast inside it.
        portalToRoot={isWeb}
        role="log"
        top={useSafeAreaInsets().top}
        offset={{ top: 60, left: MARGIN, right: MARGIN }}
        maxW={useWindowDimensions().width - 2 * MARGIN}
      >
        <Toast.List renderItem={(item) => <ToastRow {...item} />} />
      </Toast.Viewport>
    </Toast>
  )
}
