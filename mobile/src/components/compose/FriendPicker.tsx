import type { Person } from '@moments/core'
import { type ReactNode, useState } from 'react'
import { PersonRow } from '@/components/people/PersonRow'
import { SheetInput } from '@/components/sheets/SheetInput'
import { SheetRow } from '@/components/sheets/SheetRow'
import { Field, VERBATIM } from '@/components/ui/Field'
import { LoadState } from '@/components/ui/LoadState'
import { Box } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { usePages } from '@/hooks/useServerData'

export function FriendPicker({
  onPick,
}: {
  onPick: (friend: Person) => void
}): ReactNode {
  const [q, setQ] = useState('')
  const friends = usePages('GET /friends', { query: { q } })
  return (
    <Box minH={280}>
      <Box px={16} pb={8}>
        <Field
          label="Search your friends"
          value={q}
          onChangeText={setQ}
          Input={SheetInput}
          {...VERBATIM}
        />
      </Box>
      {friends.items.map((friend) => (
        <PersonRow key={friend.id} person={friend} onPress={() => onPick(friend)} />
      ))}
      <LoadState {...friends}>
        {friends.items.length === 0 && (
          <Text p={16} tone="muted">
            No friends found. Only friends can be mentioned.
          </Text>
        )}
        {friends.hasMore && (
          <SheetRow label="Show more" icon="chevron-down" onPress={friends.loadMore} />
        )}
      </LoadState>
    </Box>
  )
}
