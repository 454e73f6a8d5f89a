import { normalizeName } from '@moments/core'
import { type ReactNode, useState } from 'react'
import { AcquaintanceRow } from '@/components/people/AcquaintanceRow'
import { InviteButton } from '@/components/people/InviteButton'
import { Requests } from '@/components/people/Requests'
import { EmptyState } from '@/components/ui/EmptyState'
import { Field, NO_AUTOCORRECT } from '@/components/ui/Field'
import { Box } from '@/components/ui/layout'
import { PagedList } from '@/components/ui/PagedList'
import { Screen } from '@/components/ui/Screen'
import { SectionTitle } from '@/components/ui/Text'
import { itemsOf } from '@/state/base/api'
import { peopleApi } from '@/state/people/api'

export default function Friends(): ReactNode {
  const [typed, setTyped] = useState('')
  const q = normalizeName(typed)
  const found = peopleApi.useHandleSearchInfiniteQuery({ query: { q } }, { skip: !q })
  const friends = peopleApi.useFriendsInfiniteQuery(undefined, { skip: Boolean(q) })
  const query = q ? found : friends
  const requests = (
    <>
      <Requests direction="incoming" />
      <Requests direction="outgoing" />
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
          <EmptyState
            icon="users"
            title={q ? 'Nobody has that handle' : 'No friends yet'}
            detail="Search for a handle, or send your invite link."
          >
            <InviteButton small label="Invite friends" />
          </EmptyState>
        }
      />
    </Screen>
  )
}
