import { MAX_MENTIONS, type Person } from '@moments/core'
import type { ReactNode } from 'react'
import { closeSheet, openSheet } from '@/components/sheets/sheet'
import { Button } from '@/components/ui/Button'
import { Row } from '@/components/ui/layout'
import { FriendPicker } from './FriendPicker'

type Props = { mentioned: Person[]; onChange: (mentioned: Person[]) => void }

export function Mentions({ mentioned, onChange }: Props): ReactNode {
  const without = (person: Person): Person[] =>
    mentioned.filter(({ id }) => id !== person.id)
  function add(friend: Person): void {
    onChange([...without(friend), friend])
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
      {mentioned.map((person) => (
        <Button
          key={person.id}
          small
          look="quiet"
          label={`Remove @${person.handle}`}
          onPress={() => onChange(without(person))}
        />
      ))}
    </Row>
  )
}
