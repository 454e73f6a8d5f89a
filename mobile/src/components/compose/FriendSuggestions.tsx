import type { Person } from '@moments/core'
import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { Spinner } from '@/components/ui/Spinner'
import { Text } from '@/components/ui/Text'
import { itemsOf } from '@/state/base/api'
import { peopleApi } from '@/state/people/api'
import { FriendChip } from './FriendChip'

type Props = { q: string; onPick: (friend: Person) => void }

/** One line of the friends who match what follows an `@`. */
export function FriendSuggestions({ q, onPick }: Props): ReactNode {
  const { data, isFetching, error } = peopleApi.useFriendsInfiniteQuery({ query: { q } })
  const friends = error ? [] : itemsOf(data)
  const whyNone = error?.message ?? 'No friend matches. Only friends can be mentioned.'
  return (
    <ScrollView
      horizontal
      aria-live="polite"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ minHeight: 44, gap: 8, alignItems: 'center' }}
    >
      {friends.map((friend) => (
        <FriendChip key={friend.id} friend={friend} does="Mention" onPress={onPick} />
      ))}
      {friends.length === 0 &&
        (isFetching ? (
          <Spinner />
        ) : (
          <Text size={13} tone="muted">
            {whyNone}
          </Text>
        ))}
    </ScrollView>
  )
}
