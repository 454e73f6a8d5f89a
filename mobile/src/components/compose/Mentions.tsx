import { MAX_MENTIONS, type Person } from '@moments/core'
import type { ReactNode } from 'react'
import { closeSheet, openSheet } from '@/components/sheets/sheet'
import { Button } from '@/components/ui/Button'
import { Row } from '@/components/ui/layout'
import { FriendChip } from './FriendChip'
import { FriendPicker } from './FriendPicker'

type Props = {
  mentioned: Person[]
  onAdd: (friend: Person) => void
  onRemove: (friend: Person) => void
}

export function Mentions({ mentioned, onAdd, onRemove }: Props): ReactNode {
  function add(friend: Person): void {
    onAdd(friend)
    closeSheet()
  }
  return (
    <Row flexWrap="wrap" gap={8}>
      <Button
        small
        look="quiet"
        icon="at-sign"
        label="Mention a friend"
        disabled={mentioned.length >= MAX_MENTIONS}
        onPress={() => openSheet('Mention a friend', <FriendPicker onPick={add} />)}
      />
      {mentioned.map((friend) => (
        <FriendChip key={friend.id} friend={friend} does="Remove" onPress={onRemove} />
      ))}
    </Row>
  )
}
