import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { MomentDetail } from '@/components/moment/MomentDetail'
import { Arriving } from '@/components/shell/Arriving'
import { useIsMe } from '@/hooks/useAccount'
import { useReply } from '@/hooks/useServerData'
import { useAppSelector } from '@/state/store'

export default function MomentLink(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const loading = useReply('GET /moments/:id', { id })
  const moment = useAppSelector((state) => state.moments.byId[id])
  const visible = useIsMe(moment?.ownerId) || moment?.status === 'live'
  return moment && visible ? (
    <MomentDetail moment={moment} />
  ) : (
    <Arriving title="Moment" {...loading} />
  )
}
