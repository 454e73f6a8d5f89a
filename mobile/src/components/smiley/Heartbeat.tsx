import { type ReactNode, useEffect } from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'
import { useIsScreenActive } from '@/hooks/useIsScreenActive'
import { usePalette } from '@/lib/ui/theme'

/** A red pulse inside the ring of a moment that is about to end. Reduced motion leaves a dot. */
export function Heartbeat({ beatMs }: { beatMs: number }): ReactNode {
  const { danger } = usePalette()
  const active = useIsScreenActive()
  const beat = useSharedValue(1)
  useEffect(() => {
    if (!active) return
    beat.set(0.55)
    beat.set(withRepeat(withTiming(1, { duration: beatMs / 2 }), -1, true))
    return () => cancelAnimation(beat)
  }, [active, beat, beatMs])
  const beating = useAnimatedStyle(() => ({
    opacity: beat.get(),
    transform: [{ scale: beat.get() }],
  }))
  return (
    <Animated.View
      testID="heartbeat"
      style={[styles.dot, { backgroundColor: danger }, beating]}
    />
  )
}

const styles = StyleSheet.create({
  dot: { position: 'absolute', inset: 11, borderRadius: 20 },
})
