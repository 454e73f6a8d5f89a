import { formatGift } from '@moments/core'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import Animated, { Easing, interpolate, useAnimatedStyle } from 'react-native-reanimated'
import { Centre } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import type { Gain } from '@/hooks/useGain'
import { useProgress } from '@/hooks/useProgress'
import { COLUMN_WIDTH, usePalette } from '@/lib/ui/theme'

export const FLIGHT_MS = 650
const RIPPLE_MS = 550
const LANDS_AT = FLIGHT_MS / (FLIGHT_MS + RIPPLE_MS)
/** From the column's width to the distance between the ring and the bubble. */
const MARGINS = 116
const ease = Easing.inOut(Easing.quad)

/** Given time arcs into the ring that this lies over, which ripples as it lands. */
export function FlyingTime({ minutes, byMe }: Gain): ReactNode {
  const { glow } = usePalette()
  const column = Math.min(useWindowDimensions().width, COLUMN_WIDTH)
  // Your own leaves the bubble. Anyone else's drops from the picture.
  const across = byMe ? column - MARGINS : 60
  const progress = useProgress(FLIGHT_MS + RIPPLE_MS)

  const flying = useAnimatedStyle(() => {
    const flown = ease(Math.min(1, progress.get() / LANDS_AT))
    return {
      opacity: interpolate(flown, [0, 0.03, 0.95, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: across * (1 - flown) },
        { translateY: -(1 - flown) * (110 + 220 * flown) },
        { scale: interpolate(flown, [0, 0.4, 1], [1, 1.25, 0.3]) },
      ],
    }
  })
  const rippling = useAnimatedStyle(() => ({
    opacity: interpolate(
      progress.get(),
      [LANDS_AT - 0.02, LANDS_AT, 1],
      [0, 0.7, 0],
      'clamp'
    ),
    transform: [
      { scale: interpolate(progress.get(), [LANDS_AT, 1], [0.6, 1.8], 'clamp') },
    ],
  }))

  return (
    <>
      <Animated.View style={[styles.ripple, { backgroundColor: glow }, rippling]} />
      <Animated.View testID="flying-time" style={[styles.flight, flying]}>
        <Centre px={12} py={5} rounded={18} backgroundColor="gift">
          <Text bold tone="background" oneLine>
            +{formatGift(minutes)}
          </Text>
        </Centre>
      </Animated.View>
    </>
  )
}

const styles = StyleSheet.create({
  ripple: { position: 'absolute', inset: 0, borderRadius: 40, pointerEvents: 'none' },
  flight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -60,
    right: -60,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
})
