import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { InviteCard } from '@/components/people/InviteCard'
import { PersonPage } from '@/components/people/PersonPage'
import { ProfileMenu } from '@/components/people/ProfileMenu'
import { IconButton } from '@/components/ui/IconButton'
import { Screen } from '@/components/ui/Screen'
import { useMe } from '@/hooks/useAccount'

export default function OwnProfile(): ReactNode {
  const me = useMe()
  if (!me?.handle) return null
  return (
    <Screen
      title="Profile"
      action={
        <IconButton
          label="Edit profile"
          icon="edit-3"
          onPress={() => router.push('/edit-profile')}
        />
      }
    >
      <PersonPage
        person={{ ...me, handle: me.handle, displayName: me.displayName ?? '' }}
        friendsCount={me.friendsCount}
      >
        <InviteCard link={me.inviteUrl} />
        <ProfileMenu />
      </PersonPage>
    </Screen>
  )
}
