import type { ReactNode } from 'react'
import { NoticeSwitches } from '@/components/account/NoticeSwitches'
import { SecurityRows } from '@/components/account/SecurityRows'
import { DownloadDataRow } from '@/components/memories/DownloadDataRow'
import { confirm } from '@/components/sheets/confirm'
import { Group } from '@/components/ui/layout'
import { MenuRow } from '@/components/ui/MenuRow'
import { Screen, ScrollBody } from '@/components/ui/Screen'
import { Heading } from '@/components/ui/Text'
import { openPage } from '@/lib/ui/openPage'
import { deleteAccount, signOut } from '@/state/session/session'
import { useAppDispatch } from '@/state/store'

function Section({ title }: { title: string }): ReactNode {
  return (
    <Heading aria-level={2} size={14} tone="muted" mt={4} mb={-6}>
      {title}
    </Heading>
  )
}

export default function Settings(): ReactNode {
  const dispatch = useAppDispatch()
  const askToDelete = (): void =>
    confirm(
      'Delete your account?',
      'Your moments, memories and friends go for good. Time that you gave stays, without your name.',
      'Delete for good',
      () => dispatch(deleteAccount())
    )
  return (
    <Screen title="Settings">
      <ScrollBody>
        <Section title="Notify me of" />
        <NoticeSwitches />
        <Section title="Security" />
        <SecurityRows />
        <Section title="About" />
        <Group>
          <MenuRow
            chevron
            icon="book-open"
            label="Guidelines"
            onPress={() => openPage('/guidelines')}
          />
          <MenuRow
            chevron
            icon="shield"
            label="Privacy"
            onPress={() => openPage('/privacy')}
          />
        </Group>
        <Section title="Account" />
        <Group>
          <DownloadDataRow />
          <MenuRow icon="log-out" label="Sign out" onPress={() => dispatch(signOut())} />
          <MenuRow danger icon="trash-2" label="Delete account" onPress={askToDelete} />
        </Group>
      </ScrollBody>
    </Screen>
  )
}
