import { formatCountdown, MINUTE } from '@moments/core'
import type { ReactNode } from 'react'
import Animated, { Easing, useAnimatedStyle } from 'react-native-reanimated'
import { Box } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { useProgress } from '@/hooks/useProgress'
import type { Tone } from '@/lib/ui/theme'
import { FLIGHT_MS } from './FlyingTime'

const ROLL_MS = 900
const STEPS = [6, 5, 4, 3, 2, 1]
const ease = Easing.out(Easing.cubic)

type LineProps = { ms: number; tone: Tone }

export function Countdown({ ms, tone }: LineProps): ReactNode {
  return (
    <Text bold tone={tone} oneLine>
      {formatCountdown(ms)} left
    </Text>
  )
}

type Props = { ms: number; gainedMinutes: number; toneBefore: Tone }

/** A drum that turns from the old figure to the new as the time lands, with no render on the way. */
export function RollingCountdown({ ms, gainedMinutes, toneBefore }: Props): ReactNode {
  const progress = useProgress(FLIGHT_MS + ROLL_MS)
  const turning = useAnimatedStyle(() => {
    const rolled =
      Math.max(0, progress.get() * (FLIGHT_MS + ROLL_MS) - FLIGHT_MS) / ROLL_MS
    return { transform: [{ translateY: `${100 * STEPS.length * (1 - ease(rolled))}%` }] }
  })
  return (
    <Box minW={92} overflow="hidden">
      <Animated.View style={turning}>
        <Box aria-hidden position="absolute" l={0} r={0} b="100%">
          {STEPS.map((step) => (
            <Countdown
              key={step}
              ms={ms - (gainedMinutes * MINUTE * step) / STEPS.length}
              tone={step === STEPS.length ? toneBefore : 'gift'}
            />
          ))}
        </Box>
        <Countdown ms={ms} tone="gift" />
      </Animated.View>
    </Box>
  )
}
