import { Redirect } from 'expo-router'
import type { ReactNode } from 'react'
import { ProfileForm } from '@/components/account/ProfileForm'
import { Button } from '@/components/ui/Button'
import { Screen } from '@/components/ui/Screen'
import { Heading } from '@/components/ui/Text'
import { useMe } from '@/hooks/useAccount'
import { pendingLink } from '@/lib/auth/pendingLink'
import { accountChanged } from '@/state/account/slice'
import { signOut } from '@/state/session/session'
import { useAppDispatch, useAppSelector } from '@/state/store'

/**
 * Every sign-in passes through here, on its way to the feed or to the link that began it.
 * The account exists by now, so there is nothing to go back to.
 */
export default function ProfileSetup(): ReactNode {
  const dispatch = useAppDispatch()
  const me = useMe()
  const settingUp = useAppSelector((state) => state.account.settingUp)
  if (!me) return <Redirect href="/welcome" />
  if (me.handle && !settingUp) return <Redirect href={pendingLink()?.path ?? '/'} />
  const finish = (): unknown => dispatch(accountChanged({ settingUp: false }))
  return (
    <Screen>
      <Heading size={24} px={24} py={16}>
        Set up your profile
      </Heading>
      <ProfileForm me={me} onSaved={finish}>
        {me.handle ? (
          <Button look="quiet" label="Skip for now" onPress={finish} />
        ) : (
          <Button look="quiet" label="Sign out" onPress={() => dispatch(signOut())} />
        )}
      </ProfileForm>
    </Screen>
  )
}
