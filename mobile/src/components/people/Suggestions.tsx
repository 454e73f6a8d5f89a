import { type ReactNode, useState } from 'react'
import { MenuRow } from '@/components/ui/MenuRow'
import { SectionTitle } from '@/components/ui/Text'
import { peopleApi } from '@/state/people/api'
import { AcquaintanceRow } from './AcquaintanceRow'
import { LoadFailure } from './LoadFailure'

const SHOWN_AT_FIRST = 3

export function Suggestions(): ReactNode {
  const query = peopleApi.useSuggestionsQuery()
  const [showsAll, setShowsAll] = useState(false)
  const people = query.data?.items ?? []
  const shown = showsAll ? people : people.slice(0, SHOWN_AT_FIRST)
  if (people.length === 0) return <LoadFailure what="Suggestions" query={query} />
  return (
    <>
      <SectionTitle>People you may know</SectionTitle>
      {shown.map(({ mutualCount, ...person }) => (
        <AcquaintanceRow
          key={person.id}
          person={person}
          detail={`${mutualCount} ${mutualCount === 1 ? 'friend' : 'friends'} in common`}
        />
      ))}
      {shown.length < people.length && (
        <MenuRow
          label="More suggestions"
          icon="chevron-down"
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  )
}
