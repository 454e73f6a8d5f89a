import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated'

export type DesaturateProps = { saturation: DerivedValue<number>; children: ReactNode }

/** Android and web. The filter is a string because a browser ignores the array form. */
export function Desaturate({ saturation, children }: DesaturateProps): ReactNode {
  const faded = useAnimatedStyle(() => ({
    filter: `saturate(${saturation.get().toFixed(3)})`,
  }))
  return (
    <Animated.View testID="fade" style={[StyleSheet.absoluteFill, faded]}>
      {children}
    </Animated.View>
  )
}
