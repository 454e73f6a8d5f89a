import { MINUTE, type Moment, saturationFor } from '@moments/core'
import type { ReactNode } from 'react'
import { useAnimatedTarget } from '@/hooks/useAnimatedTarget'
import { useRemainingMs } from '@/hooks/useRemainingMs'
import { Desaturate } from './Desaturate'

/** `giftMinutes` is what a hold in progress would add. */
export type GiftPreview = { moment: Moment; giftMinutes: number }
type Props = GiftPreview & { children: ReactNode }

/** Drains a live moment's colour as its time runs out. A memory has all of it back. */
export function Fade({ moment, giftMinutes, children }: Props): ReactNode {
  const remaining = useRemainingMs(moment) + giftMinutes * MINUTE
  const saturation = useAnimatedTarget(
    moment.status === 'live' ? saturationFor(remaining) : 1,
    moment.id
  )
  return <Desaturate saturation={saturation}>{children}</Desaturate>
}
