import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { confirm } from '@/components/sheets/confirm'
import { Group } from '@/components/ui/layout'
import { MenuRow } from '@/components/ui/MenuRow'
import { useMe } from '@/hooks/useAccount'
import { showToast } from '@/lib/ui/toast'
import { accountApi } from '@/state/account/api'

export function SecurityRows(): ReactNode {
  const me = useMe()
  const [signOutOthers] = accountApi.useSignOutOthersMutation()
  const [replaceInvite] = accountApi.useReplaceInviteMutation()

  const askToSignOutOthers = (): void =>
    confirm(
      'Sign out other devices?',
      'You stay signed in here, and nowhere else.',
      'Sign them out',
      async () => {
        await signOutOthers().unwrap()
        showToast('Other devices are signed out')
      }
    )
  const askToReplaceInvite = (): void =>
    confirm(
      'Replace your invite link?',
      'The link and QR code that you have shared stop working. Your friends stay.',
      'Replace',
      async () => {
        await replaceInvite().unwrap()
        showToast('Your new invite link is in your Profile')
      }
    )

  return (
    <Group>
      {me?.hasPassword && (
        <>
          <MenuRow
            chevron
            icon="lock"
            label="Change password"
            onPress={() => router.push('/password')}
          />
          <MenuRow
            chevron
            icon="key"
            label="Recovery code"
            status={me.hasRecoveryCode ? undefined : 'None yet'}
            onPress={() => router.push('/recovery-code')}
          />
        </>
      )}
      <MenuRow
        icon="smartphone"
        label="Sign out other devices"
        onPress={askToSignOutOthers}
      />
      <MenuRow
        icon="refresh-cw"
        label="Replace invite link"
        onPress={askToReplaceInvite}
      />
    </Group>
  )
}
