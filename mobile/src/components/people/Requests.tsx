import type { ReactNode } from 'react'
import { LoadState } from '@/components/ui/LoadState'
import { MenuRow } from '@/components/ui/MenuRow'
import { SectionTitle } from '@/components/ui/Text'
import { itemsOf } from '@/state/base/api'
import { peopleApi } from '@/state/people/api'
import { AcquaintanceRow } from './AcquaintanceRow'

const TITLES = { incoming: 'Requests for you', outgoing: 'Requests you sent' }

export function Requests({ direction }: { direction: keyof typeof TITLES }): ReactNode {
  const query = peopleApi.useFriendRequestsInfiniteQuery({ query: { direction } })
  const people = itemsOf(query.currentData)
  if (people.length === 0 && !query.error) return null
  return (
    <>
      <SectionTitle>{TITLES[direction]}</SectionTitle>
      {people.map((person) => (
        <AcquaintanceRow key={person.id} person={person} />
      ))}
      <LoadState query={query}>
        {query.hasNextPage && (
          <MenuRow label="Show more" icon="chevron-down" onPress={query.fetchNextPage} />
        )}
      </LoadState>
    </>
  )
}
