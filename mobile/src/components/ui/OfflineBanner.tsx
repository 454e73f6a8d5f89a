import type { ReactNode } from 'react'
import { useAppSelector } from '@/state/store'
import { Banner } from './Banner'

export function OfflineBanner(): ReactNode {
  const online = useAppSelector((state) => state.device.online)
  return (
    !online && (
      <Banner
        icon="wifi-off"
        title="You're offline"
        detail="Showing saved moments. Tics need a connection."
      />
    )
  )
}
