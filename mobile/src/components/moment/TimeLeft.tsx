import {
  ENDING_SOON_MS,
  formatCountdown,
  formatGift,
  MINUTE,
  ringFraction,
} from '@moments/core'
import type { ReactNode } from 'react'
import type { GiftPreview } from '@/components/media/Fade'
import { Box, Row } from '@/components/ui/layout'
import { Ring } from '@/components/ui/Ring'
import { Text } from '@/components/ui/Text'
import { useAnimatedTarget } from '@/hooks/useAnimatedTarget'
import { useRemainingMs } from '@/hooks/useRemainingMs'
import { usePalette } from '@/lib/ui/theme'

const RING = { size: 40, stroke: 6 }

export function TimeLeft({ moment, giftMinutes }: GiftPreview): ReactNode {
  const palette = usePalette()
  const remaining = useRemainingMs(moment)
  const withGift = remaining + giftMinutes * MINUTE
  const ending = withGift <= ENDING_SOON_MS
  const resting = ending ? 'danger' : 'color'
  return (
    <Row gap={12} shrink={1}>
      <Box w={RING.size} h={RING.size} aria-hidden>
        <Ring
          {...RING}
          fraction={useAnimatedTarget(ringFraction(withGift), moment.id)}
          color={giftMinutes ? palette.amber : 'transparent'}
          track={palette.raised}
        />
        <Ring
          {...RING}
          fraction={useAnimatedTarget(ringFraction(remaining), moment.id)}
          color={ending ? palette.danger : palette.accent}
        />
      </Box>
      <Box shrink={1}>
        <Text bold tone={giftMinutes ? 'gift' : resting}>
          {formatCountdown(withGift)} left
        </Text>
        <Text size={13} tone="muted" oneLine>
          {moment.totalTicMinutes
            ? `+${formatGift(moment.totalTicMinutes)} given`
            : 'No tics yet'}
        </Text>
      </Box>
    </Row>
  )
}
