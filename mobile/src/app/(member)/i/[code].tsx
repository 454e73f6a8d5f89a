import { Redirect, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { Arriving } from '@/components/shell/Arriving'
import { useReply } from '@/hooks/useServerData'

export default function InviteLink(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>()
  // Following an invite twice changes nothing, so it can be loaded like a page.
  const { reply, ...loading } = useReply('POST /invites/:code', { id: code })
  return reply ? <Redirect href="/friends" /> : <Arriving title="Invite" {...loading} />
}
