import { Redirect, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { LoadingScreen } from '@/components/shell/LoadingScreen'
import { NotFoundScreen } from '@/components/shell/NotFoundScreen'
import { toAppError } from '@/lib/server/http'
import { peopleApi } from '@/state/people/api'

export default function InviteLink(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>()
  const query = peopleApi.useInviteQuery({ id: code })
  if (query.currentData) return <Redirect href="/friends" />
  const refusal = toAppError(query.error)
  if (refusal.status === 409)
    return <NotFoundScreen title="No request was sent" detail={refusal.message} />
  return <LoadingScreen title="Invite" query={query} />
}
