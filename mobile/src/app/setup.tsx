import { Redirect } from 'expo-router'
import type { ReactNode } from 'react'
import { ProfileForm } from '@/components/account/ProfileForm'
import { Screen } from '@/components/ui/Screen'
import { useMe } from '@/hooks/useAccount'
import { signOut } from '@/state/session/session'
import { useAppDispatch, useAppSelector } from '@/state/store'

/** Every sign-in passes through here, on its way to the feed or to the link that began it. */
export default function ProfileSetup(): ReactNode {
  const dispatch = useAppDispatch()
  const me = useMe()
  const destination = useAppSelector((state) => state.account.destination)
  if (!me) return <Redirect href="/welcome" />
  if (me.handle) return <Redirect href={destination ?? '/'} />
  return (
    <Screen title="Set up your profile" onBack={() => dispatch(signOut())}>
      <ProfileForm me={me} />
    </Screen>
  )
}
