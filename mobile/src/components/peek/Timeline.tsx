import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated'
import type { GiftPreview } from '@/components/media/Fade'
import { Box } from '@/components/ui/layout'
import { useAnimatedTarget } from '@/hooks/useAnimatedTarget'
import { usePalette } from '@/lib/ui/theme'
import { opensTo } from './describeLock'

/** How far the line draws back from the right while the raised smiley is there. */
const BUBBLE_ROOM = 132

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

type Props = GiftPreview & { position: SharedValue<number> }

/** The whole peek as a line: played, unlocked, about to be unlocked by this hold, and locked. */
export function Timeline({ moment, giftMinutes, position }: Props): ReactNode {
  const { glow, snow } = usePalette()
  const { id, unlockedSec, fullyUnlocked } = moment
  const duration = moment.durationSec ?? 1
  const opening = useAnimatedTarget(opensTo(moment, giftMinutes), id)
  const room = useAnimatedTarget(giftMinutes ? BUBBLE_ROOM : 0, id, { duration: 160 })
  const yielding = useAnimatedStyle(() => ({ marginRight: room.get() }))
  return (
    <Animated.View testID="timeline" style={[styles.line, yielding]}>
      <Box h={6} rounded={3} overflow="hidden" backgroundColor="rgba(255,255,255,0.25)">
        <Span to={opening} of={duration} color={glow} />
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
    </Animated.View>
  )
}

const styles = StyleSheet.create({ line: { pointerEvents: 'none' } })
