import {
  ENDING_SOON_MS,
  formatCountdown,
  formatGift,
  MINUTE,
  ringFraction,
} from '@moments/core'
import type { ReactNode } from 'react'
import { Box, Row } from '@/components/ui/layout'
import { Ring } from '@/components/ui/Ring'
import { Text } from '@/components/ui/Text'
import { useEased } from '@/hooks/useEased'
import { useRemaining } from '@/hooks/useRemaining'
import { usePalette } from '@/lib/theme'
import type { Previewed } from './Fade'

const RING = { size: 40, stroke: 6 }

export function TimeLeft({ moment, giftMinutes }: Previewed): ReactNode {
  const palette = usePalette()
  const remaining = useRemaining(moment)
  const withGift = remaining + giftMinutes * MINUTE
  const ending = withGift <= ENDING_SOON_MS
  const resting = ending ? 'danger' : 'color'
  return (
    <Row gap={12} shrink={1}>
      <Box w={RING.size} h={RING.size} aria-hidden>
        <Ring
          {...RING}
          fraction={useEased(ringFraction(withGift), moment.id)}
          color={giftMinutes ? palette.amber : 'transparent'}
          track={palette.raised}
        />
        <Ring
          {...RING}
          fraction={useEased(ringFraction(remaining), moment.id)}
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
