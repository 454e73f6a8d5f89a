import type { ReactNode } from 'react'
import { Box, Row } from '@/components/ui/layout'
import { MenuRow } from '@/components/ui/MenuRow'
import { SectionTitle } from '@/components/ui/Text'
import { itemsOf } from '@/state/base/api'
import { peopleApi } from '@/state/people/api'
import { AcquaintanceRow } from './AcquaintanceRow'
import { Badge } from './Badge'
import { LoadFailure } from './LoadFailure'

const TITLES = { incoming: 'Requests for you', outgoing: 'Requests you sent' }

export function Requests({ direction }: { direction: keyof typeof TITLES }): ReactNode {
  const query = peopleApi.useFriendRequestsInfiniteQuery({ query: { direction } })
  const waiting = peopleApi.useWaitingQuery(undefined, { skip: direction === 'outgoing' })
  const people = itemsOf(query.currentData)
  return (
    <>
      {people.length > 0 && (
        <Row>
          <SectionTitle>{TITLES[direction]}</SectionTitle>
          <Box mt={8} ml={-8}>
            <Badge count={waiting.data?.friendRequests} />
          </Box>
        </Row>
      )}
      {people.map((person) => (
        <AcquaintanceRow key={person.id} person={person} />
      ))}
      {query.hasNextPage && (
        <MenuRow label="Show more" icon="chevron-down" onPress={query.fetchNextPage} />
      )}
      <LoadFailure what={TITLES[direction]} query={query} />
    </>
  )
}
