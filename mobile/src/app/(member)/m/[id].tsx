import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { MomentDetail } from '@/components/moment/MomentDetail'
import { LoadingScreen } from '@/components/shell/LoadingScreen'
import { useIsMe } from '@/hooks/useAccount'
import { momentsApi } from '@/state/moments/api'
import { useAppSelector } from '@/state/store'

export default function MomentLink(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = momentsApi.useMomentQuery({ id })
  const moment = useAppSelector((state) => state.moments.byId[id])
  const visible = useIsMe(moment?.ownerId) || moment?.status === 'live'
  if (!moment || !visible) return <LoadingScreen title="Moment" query={query} />
  return <MomentDetail moment={moment} />
}
