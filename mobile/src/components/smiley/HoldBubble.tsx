import { HOLD_STEP_MS, levelForHold, TIC_LEVELS } from '@moments/core'
import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated'
import { Ring } from '@/components/ui/Ring'
import { usePalette } from '@/lib/ui/theme'
import { BUBBLE_SIZE, BubbleFace } from './BubbleFace'
import { FULL_HOLD_MS, type Hold, SMILEY_SIZE } from './useHold'

const SPRING = { damping: 15, stiffness: 320, mass: 0.7 }

/** The raised smiley, clear of the thumb that holds it. */
export const HoldBubble = memo(function HoldBubble(props: Hold): ReactNode {
  const { phase, heldMs, drift } = props
  const palette = usePalette()
  const level = useDerivedValue(() => levelForHold(heldMs.get()))
  const face = useDerivedValue(() => {
    const now = phase.get()
    return now === 'slidOff' || now === 'cancelled' ? now : level.get()
  })
  const towardsNext = useDerivedValue(() =>
    heldMs.get() >= FULL_HOLD_MS ? 1 : (heldMs.get() / HOLD_STEP_MS) % 1
  )

  const lift = useDerivedValue(() => {
    const now = phase.get()
    if (now === 'idle') return 0
    // The outcome stays up long enough to be read, then drops into the button.
    return now === 'holding' || now === 'slidOff'
      ? withSpring(1, SPRING)
      : withDelay(now === 'given' ? 100 : 400, withTiming(0, { duration: 180 }))
  })
  const growth = useDerivedValue(() => {
    const shown = face.get()
    return withSpring(typeof shown === 'number' ? 0.76 + shown * 0.14 : 0.9, SPRING)
  })
  const raised = useAnimatedStyle(() => ({
    // It pales as the thumb nears the edge of its reach.
    opacity:
      phase.get() === 'holding'
        ? interpolate(drift.get(), [0.6, 1], [1, 0.45], 'clamp')
        : Math.min(1, lift.get() * 2),
    transform: [
      { translateX: -36 * lift.get() },
      { translateY: -(52 + 46 * growth.get()) * lift.get() },
      { scale: 0.7 + (growth.get() - 0.7) * lift.get() },
    ],
  }))

  return (
    <Animated.View
      aria-hidden
      testID="hold-bubble"
      style={[styles.bubble, { backgroundColor: palette.background }, raised]}
    >
      <Ring
        size={BUBBLE_SIZE - 8}
        stroke={5}
        fraction={towardsNext}
        color={palette.glow}
        track={palette.raised}
      />
      {[...TIC_LEVELS, 'slidOff' as const, 'cancelled' as const].map((name) => (
        <BubbleFace key={name} name={name} shown={face} />
      ))}
    </Animated.View>
  )
})

const styles = StyleSheet.create({
  bubble: {
    position: 'absolute',
    top: (SMILEY_SIZE - BUBBLE_SIZE) / 2,
    left: (SMILEY_SIZE - BUBBLE_SIZE) / 2,
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    borderRadius: BUBBLE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
    boxShadow: '0 6px 20px rgba(0,0,0,0.3)',
  },
})
