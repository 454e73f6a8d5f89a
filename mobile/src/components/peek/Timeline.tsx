import {
  formatClipTime,
  formatGift,
  type Moment,
  minutesToUnlock,
  unlockedSecFor,
} from '@moments/core'
import { LinearGradient } from 'expo-linear-gradient'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated'
import type { GiftPreview } from '@/components/media/Fade'
import { Icon } from '@/components/ui/Icon'
import { Box, Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { useAnimatedTarget } from '@/hooks/useAnimatedTarget'
import { usePalette } from '@/lib/ui/theme'

function whatIsLeft(
  { unlockedSec, fullyUnlocked, totalTicMinutes }: Moment,
  duration: number,
  opensTo: number,
  isMine: boolean
): string {
  if (fullyUnlocked) return `Unlocked · ${formatClipTime(duration)}`
  if (opensTo === duration) return 'This tic opens all of it'
  if (opensTo > unlockedSec) return `This tic opens ${opensTo - unlockedSec} s more`
  const needed = `${formatGift(minutesToUnlock(duration) - totalTicMinutes)} opens all`
  return isMine
    ? `Friends freeze at ${formatClipTime(unlockedSec)} · ${needed}`
    : `${duration - unlockedSec} s locked · ${needed}`
}

type SpanProps = { to: SharedValue<number>; of: number; color: string }

function Span({ to, of, color }: SpanProps): ReactNode {
  const reach = useAnimatedStyle(() => ({
    transform: [{ scaleX: Math.min(1, to.get() / of) }],
  }))
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { transformOrigin: 'left', backgroundColor: color },
        reach,
      ]}
    />
  )
}

type Props = GiftPreview & { position: SharedValue<number>; isMine: boolean }

/** The whole peek as a line: played, unlocked, about to be unlocked by this hold, and locked. */
export function Timeline({ moment, giftMinutes, position, isMine }: Props): ReactNode {
  const { amber, snow } = usePalette()
  const { id, unlockedSec, fullyUnlocked } = moment
  const duration = moment.durationSec ?? 1
  const opensTo = unlockedSecFor(duration, moment.totalTicMinutes + giftMinutes)
  const tone = opensTo > unlockedSec ? 'amber' : 'snow'
  return (
    <LinearGradient
      colors={['transparent', 'rgba(0,0,0,0.6)', 'rgba(0,0,0,0.8)']}
      style={styles.shade}
    >
      <Row gap={6}>
        <Icon name={opensTo === duration ? 'unlock' : 'lock'} size={13} tone={tone} />
        <Text bold size={13} tone={tone} shrink={1}>
          {whatIsLeft(moment, duration, opensTo, isMine)}
        </Text>
      </Row>
      <Box>
        <Box h={6} rounded={3} overflow="hidden" backgroundColor="rgba(255,255,255,0.25)">
          <Span to={useAnimatedTarget(opensTo, id)} of={duration} color={amber} />
          <Span to={useAnimatedTarget(unlockedSec, id)} of={duration} color="#B4B4B4" />
          <Span to={position} of={duration} color={snow} />
        </Box>
        {!fullyUnlocked && (
          <Box
            position="absolute"
            t={-4}
            w={3}
            h={14}
            rounded={2}
            backgroundColor="#8FD0FF"
            style={{ left: `${(100 * unlockedSec) / duration}%` }}
          />
        )}
      </Box>
    </LinearGradient>
  )
}

const styles = StyleSheet.create({
  shade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: 16,
    paddingTop: 36,
    gap: 10,
    pointerEvents: 'none',
  },
})
