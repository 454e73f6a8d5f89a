import type { Acquaintance, Person } from '@moments/core'
import type { ReactNode } from 'react'
import { confirm } from '@/components/sheets/confirm'
import { SheetRow } from '@/components/sheets/SheetRow'
import { openSheet } from '@/components/sheets/sheet'
import { IconButton } from '@/components/ui/IconButton'
import { peopleApi } from '@/state/people/api'
import { SafetyRows } from './SafetyRows'

type Props = { person: Person & Partial<Acquaintance> }

export function PersonMenuButton({ person }: Props): ReactNode {
  const [removeFriend] = peopleApi.useRemoveFriendMutation()
  if (person.relation === 'self') return null
  const name = `@${person.handle}`
  const unfriend = (): void =>
    confirm(`Remove ${name}?`, 'You can ask to be friends again later.', 'Remove', () =>
      removeFriend({ id: person.id }).unwrap()
    )
  const menu = (
    <>
      {person.relation === 'friends' && (
        <SheetRow label="Remove friend" icon="user-minus" onPress={unfriend} />
      )}
      <SafetyRows person={person} />
    </>
  )
  return (
    <IconButton
      label={`More about ${name}`}
      icon="more-horizontal"
      onPress={() => openSheet(name, menu)}
    />
  )
}
