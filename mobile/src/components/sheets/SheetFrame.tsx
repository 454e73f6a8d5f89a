import { type ReactNode, useEffect } from 'react'
import { AccessibilityInfo, BackHandler, Keyboard, StyleSheet, View } from 'react-native'
import { closeSheet } from './sheet'

type Props = { title: string; children: ReactNode }

/** Not a Modal: iOS cannot present its share sheet while one is closing. */
export function SheetFrame({ title, children }: Props): ReactNode {
  useEffect(() => {
    Keyboard.dismiss()
    AccessibilityInfo.announceForAccessibility(title)
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet()
      return true
    })
    return () => back.remove()
  }, [title])
  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={closeSheet}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  )
}
