import type { ViewProps } from 'react-native'

/** Props that answer a screen reader's or a switch's activation, but not a touch. */
export function assistiveActivation(activate: () => void): ViewProps {
  return {
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: activate,
    onAccessibilityTap: activate,
  }
}
