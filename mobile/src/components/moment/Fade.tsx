import { MINUTE, type Moment, saturationFor } from '@moments/core'
import type { ReactNode } from 'react'
import { useEased } from '@/hooks/useEased'
import { useRemaining } from '@/hooks/useRemaining'
import { Desaturate } from './Desaturate'

/** `giftMinutes` is what a hold in progress would add. */
export type Previewed = { moment: Moment; giftMinutes: number }

/** Drains a live moment's colour as its time runs out. A memory has all of it back. */
export function Fade({
  moment,
  giftMinutes,
  children,
}: Previewed & { children: ReactNode }): ReactNode {
  const remaining = useRemaining(moment) + giftMinutes * MINUTE
  const saturation = useEased(
    moment.status === 'live' ? saturationFor(remaining) : 1,
    moment.id
  )
  return <Desaturate saturation={saturation}>{children}</Desaturate>
}
