import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated'
import { usePalette } from '@/lib/ui/theme'
import { type Hold, REACH, SMILEY_SIZE } from './useHold'

/** The round area that the thumb may wander in. It shows as the thumb drifts, and greys outside. */
export const Reach = memo(function Reach({ phase, drift }: Hold): ReactNode {
  const { glow, muted } = usePalette()
  const showing = useAnimatedStyle(() => {
    const held = phase.get() === 'holding' || phase.get() === 'slidOff'
    const color = drift.get() > 1 ? muted : glow
    return {
      opacity: interpolate(drift.get(), [0.15, 0.7], [0, 1], 'clamp'),
      borderColor: color,
      backgroundColor: `${color}22`,
      transform: [{ scale: held ? 1 : 0 }],
    }
  })
  return <Animated.View aria-hidden testID="reach" style={[styles.area, showing]} />
})

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    top: SMILEY_SIZE / 2 - REACH,
    left: SMILEY_SIZE / 2 - REACH,
    width: 2 * REACH,
    height: 2 * REACH,
    borderRadius: REACH,
    borderWidth: 2,
    pointerEvents: 'none',
  },
})
