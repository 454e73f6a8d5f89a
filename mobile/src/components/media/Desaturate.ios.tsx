import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import type { DesaturateProps } from './Desaturate'

/** iOS has no saturate filter, so a grey layer lends the picture its own lack of colour. */
export function Desaturate({ saturation, children }: DesaturateProps): ReactNode {
  const strength = useAnimatedStyle(() => ({ opacity: 1 - saturation.get() }))
  return (
    <View style={[StyleSheet.absoluteFill, { isolation: 'isolate' }]}>
      {children}
      <Animated.View
        testID="fade"
        style={[StyleSheet.absoluteFill, styles.grey, strength]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  grey: { backgroundColor: 'grey', mixBlendMode: 'saturation', pointerEvents: 'none' },
})
