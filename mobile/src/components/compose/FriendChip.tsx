import type { Person } from '@moments/core'
import type { ReactNode } from 'react'
import { Avatar } from '@/components/people/Avatar'
import { Icon } from '@/components/ui/Icon'
import { Tap } from '@/components/ui/Tap'
import { Text } from '@/components/ui/Text'
import { usePalette } from '@/lib/ui/theme'

type Props = {
  friend: Person
  does: 'Mention' | 'Remove'
  onPress: (friend: Person) => void
}

export function FriendChip({ friend, does, onPress }: Props): ReactNode {
  return (
    <Tap
      label={`${does} @${friend.handle}`}
      onPress={() => onPress(friend)}
      style={{
        maxWidth: '100%',
        gap: 8,
        paddingLeft: 8,
        paddingRight: 12,
        borderRadius: 22,
        backgroundColor: usePalette().raised,
      }}
    >
      <Avatar person={friend} size={30} />
      <Text bold size={14} shrink={1} oneLine>
        {friend.handle}
      </Text>
      <Icon name={does === 'Remove' ? 'x' : 'plus'} size={16} tone="muted" />
    </Tap>
  )
}
