import type { Person } from '@moments/core'
import { type ReactNode, useState } from 'react'
import { PersonRow } from '@/components/people/PersonRow'
import { SheetInput } from '@/components/sheets/SheetInput'
import { SheetRow } from '@/components/sheets/SheetRow'
import { Field, NO_AUTOCORRECT } from '@/components/ui/Field'
import { LoadState } from '@/components/ui/LoadState'
import { Box } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { itemsOf } from '@/state/base/api'
import { peopleApi } from '@/state/people/api'

type Props = { onPick: (friend: Person) => void }

export function FriendPicker({ onPick }: Props): ReactNode {
  const [q, setQ] = useState('')
  const query = peopleApi.useFriendsInfiniteQuery({ query: { q } })
  const friends = itemsOf(query.currentData)
  return (
    <Box minH={280}>
      <Box px={16} pb={8}>
        <Field
          label="Search your friends"
          value={q}
          onChangeText={setQ}
          Input={SheetInput}
          {...NO_AUTOCORRECT}
        />
      </Box>
      {friends.map((friend) => (
        <PersonRow key={friend.id} person={friend} onPress={() => onPick(friend)} />
      ))}
      <LoadState query={query}>
        {friends.length === 0 && (
          <Text p={16} tone="muted">
            No friends found. Only friends can be mentioned.
          </Text>
        )}
        {query.hasNextPage && (
          <SheetRow label="Show more" icon="chevron-down" onPress={query.fetchNextPage} />
        )}
      </LoadState>
    </Box>
  )
}
