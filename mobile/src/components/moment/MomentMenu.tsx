import { type Moment, momentPath } from '@moments/core'
import { usePathname } from 'expo-router'
import type { ReactNode } from 'react'
import { SaveRow } from '@/components/memories/SaveRow'
import { SafetyRows } from '@/components/people/SafetyRows'
import { confirm } from '@/components/sheets/confirm'
import { SheetRow } from '@/components/sheets/SheetRow'
import { closeSheet } from '@/components/sheets/sheet'
import { useIsMe } from '@/hooks/useAccount'
import { goBack } from '@/lib/ui/navigation'
import { momentsApi } from '@/state/moments/api'
import { useShareActions } from './useShareActions'

export function MomentMenu({ moment }: { moment: Moment }): ReactNode {
  const [deleteMoment] = momentsApi.useDeleteMomentMutation()
  const isMine = useIsMe(moment.ownerId)
  const shares = useShareActions(moment)
  const isOpen = usePathname() === momentPath(moment.id)
  const { id } = moment

  async function remove(): Promise<void> {
    await deleteMoment(id).unwrap()
    if (isOpen) goBack()
  }
  const askToDelete = (): void =>
    confirm(
      'Delete this moment?',
      'It goes for good, with all of its tics.',
      'Delete',
      remove
    )

  return (
    <>
      {shares.map(({ onPress, ...row }) => (
        <SheetRow key={row.label} {...row} onPress={() => onPress().then(closeSheet)} />
      ))}
      <SaveRow moment={moment} />
      {isMine ? (
        <SheetRow danger label="Delete" icon="trash-2" onPress={askToDelete} />
      ) : (
        <SafetyRows person={moment.owner} momentId={id} />
      )}
    </>
  )
}
