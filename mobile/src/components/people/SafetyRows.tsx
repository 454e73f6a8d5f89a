import { momentPath, type Person } from '@moments/core'
import { usePathname } from 'expo-router'
import type { ReactNode } from 'react'
import { confirm } from '@/components/sheets/confirm'
import { SheetRow } from '@/components/sheets/SheetRow'
import { openSheet } from '@/components/sheets/sheet'
import { goHome } from '@/lib/ui/navigation'
import { showToast } from '@/lib/ui/toast'
import { blockPerson } from '@/state/people/api'
import { useAppDispatch } from '@/state/store'
import { ReportForm } from './ReportForm'

type Props = { person: Person; momentId?: string }

export function SafetyRows({ person, momentId }: Props): ReactNode {
  const dispatch = useAppDispatch()
  const name = `@${person.handle}`
  const path = usePathname()
  async function blockAndLeave(): Promise<void> {
    await dispatch(blockPerson(person.id))
    // Their page is gone now, and so may be the one before it.
    if (path === `/u/${person.id}` || (momentId && path === momentPath(momentId)))
      goHome()
    showToast(`Blocked ${name}`)
  }
  const report = (): void =>
    openSheet(
      momentId ? 'Report this moment' : `Report ${name}`,
      <ReportForm targetUserId={person.id} momentId={momentId} />
    )
  const block = (): void =>
    confirm(
      `Block ${name}?`,
      "You won't see each other's moments, and you won't be friends. They are not told.",
      'Block',
      blockAndLeave
    )
  return (
    <>
      <SheetRow danger label="Report" icon="flag" onPress={report} />
      <SheetRow danger label={`Block ${name}`} icon="slash" onPress={block} />
    </>
  )
}
