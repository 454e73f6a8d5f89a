import type { ReactNode } from 'react'
import { ProfileForm } from '@/components/account/ProfileForm'
import { Screen } from '@/components/ui/Screen'
import { useMe } from '@/hooks/useAccount'
import { goBack } from '@/lib/ui/navigation'

export default function ProfileEditor(): ReactNode {
  const me = useMe()
  return (
    <Screen title="Edit profile">{me && <ProfileForm me={me} onSaved={goBack} />}</Screen>
  )
}
