import { Toast, type ToastItemRenderProps } from '@tamagui/toast'
import type { ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Row } from '@/components/ui/layout'
import { Tap } from '@/components/ui/Tap'
import { Text } from '@/components/ui/Text'

const MARGIN = 16

function renderToast({ toast, index, handleClose }: ToastItemRenderProps): ReactNode {
  const { action, title } = toast
  return (
    <Toast.Item toast={toast} index={index}>
      <Row minH={52} px={16} gap={12} rounded={14} backgroundColor="color">
        <Text flex={1} py={10} size={14} tone="background">
          {String(title)}
        </Text>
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
    <Toast position="top-center" visibleToasts={2} duration={5000}>
      <Toast.Viewport
        portalToRoot={false}
        role="log"
        top={useSafeAreaInsets().top}
        offset={{ top: 60, left: MARGIN, right: MARGIN }}
        maxW={useWindowDimensions().width - 2 * MARGIN}
      >
        <Toast.List renderItem={renderToast} />
      </Toast.Viewport>
    </Toast>
  )
}
