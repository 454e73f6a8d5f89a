import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { InviteCard } from '@/components/people/InviteCard'
import { PersonPage } from '@/components/people/PersonPage'
import { IconButton } from '@/components/ui/IconButton'
import { Group } from '@/components/ui/layout'
import { MenuRow } from '@/components/ui/MenuRow'
import { Screen } from '@/components/ui/Screen'
import { useMe } from '@/hooks/useAccount'
import { itemsOf } from '@/state/base/api'
import { peopleApi } from '@/state/people/api'

export default function OwnProfile(): ReactNode {
  const me = useMe()
  const requests = peopleApi.useFriendRequestsInfiniteQuery({
    query: { direction: 'incoming' },
  })
  if (!me?.handle) return null
  const count = itemsOf(requests.data).length
  const waiting = count ? ` · ${count}${requests.hasNextPage ? '+' : ''} waiting` : ''
  const links = [
    { path: '/friends', icon: 'users', label: `Friends${waiting}` },
    { path: '/blocked', icon: 'slash', label: 'Blocked users' },
    { path: '/settings', icon: 'settings', label: 'Settings' },
  ] as const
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
        <Group>
          {links.map(({ path, ...row }) => (
            <MenuRow key={path} chevron {...row} onPress={() => router.push(path)} />
          ))}
        </Group>
      </PersonPage>
    </Screen>
  )
}
