import type { ReactNode } from 'react'
import { LoadState } from '@/components/ui/LoadState'
import { MenuRow } from '@/components/ui/MenuRow'
import { SectionTitle } from '@/components/ui/Text'
import { usePages } from '@/hooks/useServerData'
import { AcquaintanceRow } from './AcquaintanceRow'

const TITLES = { incoming: 'Requests for you', outgoing: 'Requests you sent' }

export function Requests({ direction }: { direction: keyof typeof TITLES }): ReactNode {
  const list = usePages('GET /friend-requests', { query: { direction } })
  if (list.items.length === 0) return null
  return (
    <>
      <SectionTitle>{TITLES[direction]}</SectionTitle>
      {list.items.map((person) => (
        <AcquaintanceRow key={person.id} person={person} />
      ))}
      <LoadState {...list}>
        {list.hasMore && (
          <MenuRow label="Show more" icon="chevron-down" onPress={list.loadMore} />
        )}
      </LoadState>
    </>
  )
}
