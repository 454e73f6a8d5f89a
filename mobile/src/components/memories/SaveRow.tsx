import { MINUTE, type Moment } from '@moments/core'
import type { ReactNode } from 'react'
import { SheetRow } from '@/components/sheets/SheetRow'
import { closeSheet } from '@/components/sheets/sheet'
import { useIsMe } from '@/hooks/useAccount'
import { saveToDevice } from '@/lib/sharing/sharing'
import { momentsApi } from '@/state/moments/api'

/** Saves the user's own photo, or their whole peek with its text drawn on. */
export function SaveRow({ moment }: { moment: Moment }): ReactNode {
  const [exportPeek] = momentsApi.useExportPeekMutation()
  const { id, kind, ownerId, mediaKey } = moment
  if (!useIsMe(ownerId) || !mediaKey) return null
  const save = async (): Promise<void> => {
    const copy =
      kind === 'peek'
        ? await exportPeek({ id, timeoutMs: 5 * MINUTE }).unwrap()
        : { mediaKey }
    await saveToDevice(copy.mediaKey)
    closeSheet()
  }
  return <SheetRow label={`Save ${kind}`} icon="download" onPress={save} />
}
