import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { IconButton } from '@/components/ui/IconButton'
import { Box } from '@/components/ui/layout'
import { peopleApi } from '@/state/people/api'
import { Badge } from './Badge'

export function ProfileButton(): ReactNode {
  const { data } = peopleApi.useWaitingQuery()
  const count = (data?.friendRequests ?? 0) + (data?.moderation ?? 0)
  return (
    <Box>
      <IconButton label="Profile" icon="user" onPress={() => router.push('/profile')} />
      <Box position="absolute" top={0} right={0} pointerEvents="none">
        <Badge count={count} />
      </Box>
    </Box>
  )
}
