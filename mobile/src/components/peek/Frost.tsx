import { LinearGradient } from 'expo-linear-gradient'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { ReduceMotion, useAnimatedStyle } from 'react-native-reanimated'
import { useAnimatedTarget } from '@/hooks/useAnimatedTarget'
import { useProgress } from '@/hooks/useProgress'

const ICE = [
  'rgba(232,245,255,0.7)',
  'rgba(214,236,255,0.3)',
  'rgba(200,228,255,0.65)',
] as const
const MELTING = { duration: 800, reduceMotion: ReduceMotion.Never }

/** Ice over a frozen peek. It thins and draws back to the edges as `warmth` rises to 1. */
export function Frost({ warmth }: { warmth: number }): ReactNode {
  const formed = useProgress(450)
  const melted = useAnimatedTarget(warmth, 'frost', MELTING)
  const melting = useAnimatedStyle(() => ({
    opacity: formed.get() * (1 - melted.get()),
    transform: [{ scale: 1 + 0.2 * melted.get() }],
  }))
  return (
    <Animated.View
      testID="frost"
      style={[StyleSheet.absoluteFill, styles.frost, melting]}
    >
      <LinearGradient
        colors={ICE}
        start={[0, 0]}
        end={[1, 1]}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  frost: {
    pointerEvents: 'none',
    boxShadow: 'inset 0 0 56px 8px rgba(255,255,255,0.85)',
  },
})
