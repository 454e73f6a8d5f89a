import { MINUTE, type Moment, momentPath } from '@moments/core'
import { usePathname } from 'expo-router'
import type { ReactNode } from 'react'
import { SafetyRows } from '@/components/people/SafetyRows'
import { confirm } from '@/components/sheets/confirm'
import { SheetRow } from '@/components/sheets/SheetRow'
import { closeSheet } from '@/components/sheets/sheet'
import { useIsMe } from '@/hooks/useAccount'
import { saveToDevice } from '@/lib/sharing/sharing'
import { goBack } from '@/lib/ui/navigation'
import { momentsApi } from '@/state/moments/api'
import { useShareActions } from './useShareActions'

export function MomentMenu({ moment }: { moment: Moment }): ReactNode {
  const [exportPeek] = momentsApi.useExportPeekMutation()
  const [deleteMoment] = momentsApi.useDeleteMomentMutation()
  const isMine = useIsMe(moment.ownerId)
  const shares = useShareActions(moment)
  const isOpen = usePathname() === momentPath(moment.id)
  const { id } = moment

  async function save(): Promise<void> {
    const { mediaKey } = await exportPeek({ id, timeoutMs: 5 * MINUTE }).unwrap()
    await saveToDevice(mediaKey)
    closeSheet()
  }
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
      {isMine && moment.kind === 'peek' && moment.mediaKey && (
        <SheetRow label="Save peek" icon="download" onPress={save} />
      )}
      {isMine ? (
        <SheetRow danger label="Delete" icon="trash-2" onPress={askToDelete} />
      ) : (
        <SafetyRows person={moment.owner} momentId={id} />
      )}
    </>
  )
}
