import { normalizeName } from '@moments/core'
import { type ReactNode, useState } from 'react'
import { AcquaintanceRow } from '@/components/people/AcquaintanceRow'
import { InviteButton } from '@/components/people/InviteButton'
import { Requests } from '@/components/people/Requests'
import { EmptyState } from '@/components/ui/EmptyState'
import { Field, VERBATIM } from '@/components/ui/Field'
import { Box } from '@/components/ui/layout'
import { PagedList } from '@/components/ui/PagedList'
import { Screen } from '@/components/ui/Screen'
import { SectionTitle } from '@/components/ui/Text'
import { usePages } from '@/hooks/useServerData'

export default function Friends(): ReactNode {
  const [typed, setTyped] = useState('')
  const q = normalizeName(typed)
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
          {...VERBATIM}
        />
      </Box>
      <PagedList
        list={usePages(q ? 'GET /users' : 'GET /friends', { query: { q } })}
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
