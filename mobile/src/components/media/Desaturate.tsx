import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated'
import { OWN_LAYER } from './ownLayer'

export type DesaturateProps = {
  saturation: DerivedValue<number>
  /** It is about to change at every frame. */
  changing: boolean
  children: ReactNode
}

/** Android and web. The filter is a string because a browser ignores the array form. */
export function Desaturate({
  saturation,
  changing,
  children,
}: DesaturateProps): ReactNode {
  const faded = useAnimatedStyle(() => ({
    filter: `saturate(${saturation.get().toFixed(3)})`,
  }))
  return (
    <Animated.View
      testID="fade"
      style={[StyleSheet.absoluteFill, changing && OWN_LAYER, faded]}
    >
      {children}
    </Animated.View>
  )
}
