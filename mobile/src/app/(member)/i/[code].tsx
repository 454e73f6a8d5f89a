import { Redirect, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { LoadingScreen } from '@/components/shell/LoadingScreen'
import { peopleApi } from '@/state/people/api'

export default function InviteLink(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>()
  const query = peopleApi.useInviteQuery({ id: code })
  if (query.currentData) return <Redirect href="/friends" />
  return <LoadingScreen title="Invite" query={query} />
}
