import type { ReactNode } from 'react'
import { Banner } from '@/components/ui/Banner'
import { useAppSelector } from '@/state/store'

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
