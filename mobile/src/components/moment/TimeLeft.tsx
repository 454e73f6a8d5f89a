import {
  ENDING_SOON_MS,
  formatCountdown,
  formatGift,
  MINUTE,
  ringFraction,
} from '@moments/core'
import type { ReactNode } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import type { GiftPreview } from '@/components/media/Fade'
import { FLIGHT_MS, FlyingTime } from '@/components/smiley/FlyingTime'
import { Heartbeat } from '@/components/smiley/Heartbeat'
import { Countdown, RollingCountdown } from '@/components/smiley/RollingCountdown'
import { Icon } from '@/components/ui/Icon'
import { Box, Row } from '@/components/ui/layout'
import { Ring } from '@/components/ui/Ring'
import { Text } from '@/components/ui/Text'
import { useAnimatedTarget } from '@/hooks/useAnimatedTarget'
import { useGain } from '@/hooks/useGain'
import { useRemainingMs } from '@/hooks/useRemainingMs'
import { type Tone, usePalette } from '@/lib/ui/theme'

const RING = { size: 40, stroke: 6 }
const LAST_MINUTES_MS = 10 * MINUTE
const AS_IT_LANDS = { delay: FLIGHT_MS, duration: 900 }

const toneFor = (ms: number): Tone => (ms <= ENDING_SOON_MS ? 'danger' : 'color')

function SecondLine({
  moment,
  giftMinutes,
  ms,
}: GiftPreview & { ms: number }): ReactNode {
  if (giftMinutes)
    return (
      <Row gap={3}>
        <Icon name="arrow-right" size={13} tone="gift" />
        <Text bold size={13} tone="gift" oneLine>
          {formatCountdown(ms + giftMinutes * MINUTE)} left
        </Text>
      </Row>
    )
  const given = moment.totalTicMinutes
  const urgent = ms <= LAST_MINUTES_MS
  const usual = given ? `+${formatGift(given)} given` : 'No tics yet'
  return (
    <Text size={13} tone={urgent ? 'danger' : 'muted'} oneLine>
      {urgent ? 'Almost gone' : usual}
    </Text>
  )
}

export function TimeLeft({ moment, giftMinutes }: GiftPreview): ReactNode {
  const { id } = moment
  const palette = usePalette()
  const remaining = useRemainingMs(moment)
  const gain = useGain(moment)
  const moving = !useReducedMotion() && gain
  const urgent = remaining <= LAST_MINUTES_MS
  const withGift = useAnimatedTarget(ringFraction(remaining + giftMinutes * MINUTE), id)
  const left = useAnimatedTarget(ringFraction(remaining), id, gain ? AS_IT_LANDS : {})
  return (
    <Row gap={12} shrink={1}>
      <Box w={RING.size} h={RING.size} z={1} aria-hidden>
        <Ring
          {...RING}
          fraction={withGift}
          color={giftMinutes || gain ? palette.glow : 'transparent'}
          track={urgent ? `${palette.danger}33` : palette.raised}
        />
        <Ring
          {...RING}
          fraction={left}
          color={remaining <= ENDING_SOON_MS ? palette.danger : palette.accent}
        />
        {urgent && <Heartbeat beatMs={remaining <= MINUTE ? 600 : 1200} />}
        {moving && <FlyingTime key={moving.endMs} {...moving} />}
      </Box>
      <Box shrink={1}>
        {moving ? (
          <RollingCountdown
            key={moving.endMs}
            ms={remaining}
            gainedMinutes={moving.minutes}
            toneBefore={toneFor(remaining - moving.minutes * MINUTE)}
          />
        ) : (
          <Countdown ms={remaining} tone={gain ? 'gift' : toneFor(remaining)} />
        )}
        <SecondLine moment={moment} giftMinutes={giftMinutes} ms={remaining} />
      </Box>
    </Row>
  )
}
