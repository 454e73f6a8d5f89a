import {
  formatGift,
  type GivenTic,
  LIFETIME_MS,
  MINUTE,
  type Moment,
  TICS,
} from '@moments/core'
import type { ViewProps } from '@tamagui/core'
import type { ReactNode } from 'react'
import { Avatar } from '@/components/people/Avatar'
import { Box, Centre, Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { giftOf, rescueIn } from './describeTic'

/** A stretch with less of the line than this has no room for a face. */
const FACE_SHARE = 0.07
/** Tics before these are drawn as one stretch. */
const MOST_STRETCHES = 20

const part = (flexGrow: number): ViewProps => ({
  flexGrow,
  flexBasis: 0,
  minW: 0,
  gap: 5,
})

type Props = { moment: Moment; tics: GivenTic[] }

/**
 * A moment's life from left to right: its own day, then each giver's stretch. The day is drawn
 * no longer than the gifts, or half an hour would be a hairline.
 */
export function Lifeline({ moment, tics }: Props): ReactNode {
  const stretches = tics.slice(0, MOST_STRETCHES).reverse()
  const drawn = stretches.reduce((sum, { minutes }) => sum + minutes, 0)
  const given = Math.max(drawn, moment.totalTicMinutes)
  const day = LIFETIME_MS / MINUTE
  const dayLength = Math.max(TICS[4].minutes, Math.min(given, Math.max(day, given / 3)))
  const own = `${moment.revivedAt ? 'Each' : 'First'} ${formatGift(day)}`
  const words = [
    own,
    ...(given > drawn ? [`+${formatGift(given - drawn)} from others`] : []),
    ...stretches.map(
      ({ giver, level }) => `${giftOf(level)} from ${giver?.handle ?? 'someone'}`
    ),
  ]
  return (
    <Row
      accessible
      role="img"
      aria-label={`Lifeline: ${words.join(', ')}`}
      px={16}
      pb={12}
      gap={2}
      items="flex-end"
    >
      <Box {...part(dayLength)}>
        <Text size={13} tone="muted" oneLine>
          {own}
        </Text>
        <Box h={10} rounded={5} backgroundColor="accent" />
      </Box>
      {given > drawn && (
        <Box {...part(given - drawn)} h={10} rounded={5} backgroundColor="gift" />
      )}
      {stretches.map((tic) => (
        <Box key={tic.id} {...part(tic.minutes)}>
          {tic.minutes / (dayLength + given) >= FACE_SHARE && (
            <Centre>
              <Avatar person={tic.giver} size={24} />
            </Centre>
          )}
          <Box h={10} rounded={5} backgroundColor="glow" overflow="hidden">
            {rescueIn(tic) && (
              <Box w={6} h={6} m={2} rounded={3} backgroundColor="snow" />
            )}
          </Box>
        </Box>
      ))}
    </Row>
  )
}
