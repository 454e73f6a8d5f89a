import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { MomentDetail } from '@/components/moment/MomentDetail'
import { LoadingScreen } from '@/components/shell/LoadingScreen'
import { useIsMe } from '@/hooks/useAccount'
import { useWatchedMoment } from '@/hooks/useWatchedMoment'
import { momentsApi } from '@/state/moments/api'

export default function MomentLink(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = momentsApi.useMomentQuery({ id })
  const { moment, ended } = useWatchedMoment(id)
  const visible = useIsMe(moment?.ownerId) || moment?.status === 'live'
  if (moment && visible) return <MomentDetail key={id} moment={moment} />
  if (ended) return <MomentDetail key={id} moment={ended} ended={ended} />
  return <LoadingScreen title="Moment" query={query} />
}
