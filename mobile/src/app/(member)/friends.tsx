import { ADULT_AGE, MIN_SEARCH_LENGTH, normalizeName } from '@moments/core'
import { type ReactNode, useState } from 'react'
import { AcquaintanceRow } from '@/components/people/AcquaintanceRow'
import { InviteButton } from '@/components/people/InviteButton'
import { Requests } from '@/components/people/Requests'
import { Suggestions } from '@/components/people/Suggestions'
import { EmptyState } from '@/components/ui/EmptyState'
import { Field, NO_AUTOCORRECT } from '@/components/ui/Field'
import { Box } from '@/components/ui/layout'
import { PagedList } from '@/components/ui/PagedList'
import { Screen } from '@/components/ui/Screen'
import { SectionTitle } from '@/components/ui/Text'
import { itemsOf } from '@/state/base/api'
import { peopleApi } from '@/state/people/api'

const EMPTY = {
  friends: {
    title: 'No friends yet',
    detail: 'Search for a handle, or send your invite link.',
  },
  tooShort: {
    title: 'Keep typing',
    detail: `A search needs at least ${MIN_SEARCH_LENGTH} characters.`,
  },
  search: {
    title: 'Nobody has that handle',
    detail: `Someone under ${ADULT_AGE} shows up only when you type their whole handle.`,
  },
}

export default function Friends(): ReactNode {
  const [typed, setTyped] = useState('')
  const q = normalizeName(typed)
  const isSearch = q.length >= MIN_SEARCH_LENGTH
  const found = peopleApi.useHandleSearchInfiniteQuery(
    { query: { q } },
    { skip: !isSearch }
  )
  const friends = peopleApi.useFriendsInfiniteQuery({ query: { q } }, { skip: isSearch })
  const query = isSearch ? found : friends
  const empty = isSearch ? EMPTY.search : q ? EMPTY.tooShort : EMPTY.friends
  const requests = (
    <>
      <Requests direction="incoming" />
      <Requests direction="outgoing" />
      <Suggestions />
      <SectionTitle>Your friends</SectionTitle>
    </>
  )
  return (
    <Screen title="Friends">
      <Box px={16} py={8}>
        <Field
          label="Search by handle"
          placeholder="@handle"
          value={typed}
          onChangeText={setTyped}
          returnKeyType="search"
          {...NO_AUTOCORRECT}
        />
      </Box>
      <PagedList
        query={query}
        items={itemsOf(query.currentData)}
        row={(person) => <AcquaintanceRow person={person} />}
        header={q ? undefined : requests}
        empty={
          <EmptyState icon="users" {...empty}>
            <InviteButton small label="Invite friends" />
          </EmptyState>
        }
      />
    </Screen>
  )
}
