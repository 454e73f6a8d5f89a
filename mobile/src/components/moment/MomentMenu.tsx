import { MINUTE, type Moment, momentPath } from '@moments/core'
import { usePathname } from 'expo-router'
import type { ReactNode } from 'react'
import { SafetyRows } from '@/components/people/SafetyRows'
import { confirm } from '@/components/sheets/confirm'
import { SheetRow } from '@/components/sheets/SheetRow'
import { closeSheet } from '@/components/sheets/sheet'
import { useIsMe } from '@/hooks/useAccount'
import { call } from '@/lib/http'
import { goBack } from '@/lib/navigation'
import { saveToDevice } from '@/lib/sharing'
import { deleteMoment } from '@/state/changes'
import { useAppDispatch } from '@/state/store'
import { useShareActions } from './useShareActions'

export function MomentMenu({ moment }: { moment: Moment }): ReactNode {
  const dispatch = useAppDispatch()
  const isMine = useIsMe(moment.ownerId)
  const shares = useShareActions(moment)
  const isOpen = usePathname() === momentPath(moment.id)
  const { id } = moment

  async function save(): Promise<void> {
    const { mediaKey } = await call('GET /moments/:id/export', {
      id,
      timeoutMs: 5 * MINUTE,
    })
    await saveToDevice(mediaKey)
    closeSheet()
  }
  async function remove(): Promise<void> {
    await dispatch(deleteMoment(id))
    if (isOpen) goBack()
  }

  return (
    <>
      {shares.map(({ onPress, ...row }) => (
        <SheetRow key={row.label} {...row} onPress={() => onPress().then(closeSheet)} />
      ))}
      {isMine && moment.kind === 'peek' && moment.mediaKey && (
        <SheetRow label="Save peek" icon="download" onPress={save} />
      )}
      {isMine ? (
        <SheetRow
          danger
          label="Delete"
          icon="trash-2"
          onPress={() =>
            confirm(
              'Delete this moment?',
              'It goes for good, with all of its tics.',
              'Delete',
              remove
            )
          }
        />
      ) : (
        <SafetyRows person={moment.owner} momentId={id} />
      )}
    </>
  )
}
