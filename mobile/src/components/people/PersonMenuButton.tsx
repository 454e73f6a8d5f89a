import type { Acquaintance, Person } from '@moments/core'
import type { ReactNode } from 'react'
import { confirm } from '@/components/sheets/confirm'
import { SheetRow } from '@/components/sheets/SheetRow'
import { openSheet } from '@/components/sheets/sheet'
import { IconButton } from '@/components/ui/IconButton'
import { changePeople } from '@/state/changes'
import { useAppDispatch } from '@/state/store'
import { SafetyRows } from './SafetyRows'

export function PersonMenuButton({
  person,
}: {
  person: Person & Partial<Acquaintance>
}): ReactNode {
  const dispatch = useAppDispatch()
  if (person.relation === 'self') return null
  const name = `@${person.handle}`
  const unfriend = (): void =>
    confirm(`Remove ${name}?`, 'You can ask to be friends again later.', 'Remove', () =>
      dispatch(changePeople('DELETE /friends/:id', { id: person.id }))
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
