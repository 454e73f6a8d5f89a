import { describeLife, formatGift, type GivenTic, type Moment } from '@moments/core'
import type { ReactElement, ReactNode } from 'react'
import { PersonMenuButton } from '@/components/people/PersonMenuButton'
import { PersonRow } from '@/components/people/PersonRow'
import { describeTic, rescueIn } from '@/components/smiley/describeTic'
import { Emoji } from '@/components/smiley/Emoji'
import { Lifeline } from '@/components/smiley/Lifeline'
import { Icon } from '@/components/ui/Icon'
import { Row } from '@/components/ui/layout'
import { PagedList } from '@/components/ui/PagedList'
import { Heading, Text } from '@/components/ui/Text'
import { itemsOf } from '@/state/base/api'
import { ticsApi } from '@/state/tics/api'

function giverRow(tic: GivenTic): ReactElement {
  const { giver, level, minutes } = tic
  const rescue = rescueIn(tic)
  return (
    <>
      <PersonRow person={giver}>
        <Row
          accessible
          role="img"
          aria-label={describeTic(level)}
          gap={6}
          mr={giver ? 0 : 52}
        >
          <Emoji level={level} size={22} />
          <Text bold tone="gift">
            +{formatGift(minutes)}
          </Text>
        </Row>
        {giver && <PersonMenuButton person={giver} />}
      </PersonRow>
      {rescue && (
        <Row
          self="flex-start"
          ml={73}
          mr={16}
          mt={-4}
          mb={8}
          px={8}
          py={3}
          gap={5}
          rounded={12}
          backgroundColor="giftSoft"
          pointerEvents="none"
        >
          <Icon name="life-buoy" size={13} tone="gift" />
          <Text bold size={13} tone="gift" shrink={1}>
            {rescue}
          </Text>
        </Row>
      )}
    </>
  )
}

type Props = { moment: Moment; children: ReactNode }

/** Who gave time to the owner's moment, below `children`. */
export function Givers({ moment, children }: Props): ReactNode {
  const givers = ticsApi.useGiversInfiniteQuery({ id: moment.id })
  const tics = itemsOf(givers.currentData)
  const advice =
    moment.status === 'live' ? 'Nobody yet. Send the link to a friend.' : 'Nobody did.'
  return (
    <PagedList
      query={givers}
      items={tics}
      row={giverRow}
      empty={
        <Text px={16} pb={24} tone="muted">
          {advice}
        </Text>
      }
      header={
        <>
          {children}
          {moment.status === 'expired' && (
            <Text bold size={20} px={16} pb={16}>
              {describeLife(moment)}
            </Text>
          )}
          <Row p={16} pb={8} gap={12} borderTopWidth={1} borderColor="line">
            <Heading aria-level={2} size={18} flex={1}>
              Who gave time
            </Heading>
            <Text tone="muted">{moment.totalTicMinutes} min in total</Text>
          </Row>
          {tics.length > 0 && <Lifeline moment={moment} tics={tics} />}
        </>
      }
    />
  )
}
