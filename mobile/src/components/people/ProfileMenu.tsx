import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { Box, Group, Layer } from '@/components/ui/layout'
import { MenuRow, type MenuRowProps } from '@/components/ui/MenuRow'
import { openPage } from '@/lib/ui/openPage'
import { peopleApi } from '@/state/people/api'
import { Badge } from './Badge'
import { LoadFailure } from './LoadFailure'

const LINKS = [
  { path: '/blocked', icon: 'slash', label: 'Blocked users' },
  { path: '/reports', icon: 'flag', label: 'Your reports' },
  { path: '/settings', icon: 'settings', label: 'Settings' },
] as const

function WaitingRow({ waiting, ...row }: MenuRowProps & { waiting?: number }): ReactNode {
  return (
    <Box>
      <MenuRow chevron {...row} />
      <Layer left="auto" right={44} justifyContent="center" pointerEvents="none">
        <Badge count={waiting} />
      </Layer>
    </Box>
  )
}

export function ProfileMenu(): ReactNode {
  const query = peopleApi.useWaitingQuery()
  const { friendRequests, moderation } = query.data ?? {}
  return (
    <Group>
      <WaitingRow
        icon="users"
        label="Friends"
        waiting={friendRequests}
        onPress={() => router.push('/friends')}
      />
      {!query.data && <LoadFailure what="Requests" query={query} />}
      {typeof moderation === 'number' && (
        <WaitingRow
          icon="shield"
          label="Moderation"
          waiting={moderation}
          onPress={() => openPage('/moderation')}
        />
      )}
      {LINKS.map(({ path, ...row }) => (
        <MenuRow key={path} chevron {...row} onPress={() => router.push(path)} />
      ))}
    </Group>
  )
}
