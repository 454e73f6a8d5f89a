import { type Moment, saturationFor, TICS } from '@moments/core'
import type { ReactNode } from 'react'
import { Easing, ReduceMotion, useDerivedValue } from 'react-native-reanimated'
import { useIsMe } from '@/hooks/useAccount'
import { useAnimatedTarget } from '@/hooks/useAnimatedTarget'
import { useGain } from '@/hooks/useGain'
import { useRemainingMs } from '@/hooks/useRemainingMs'
import { Desaturate } from './Desaturate'

// A change of colour is not motion, so it stays gradual when motion is reduced.
const FLOODING = {
  duration: 800,
  easing: Easing.out(Easing.quad),
  reduceMotion: ReduceMotion.Never,
}
const SETTLING = { duration: 2000, reduceMotion: ReduceMotion.Never }

/** `giftMinutes` is what a hold in progress would add. */
export type GiftPreview = { moment: Moment; giftMinutes: number }
type Props = GiftPreview & { children: ReactNode }

/** How far a hold has come, from 0 to 1. The first level already goes two fifths of the way. */
export const warmthOf = (giftMinutes: number): number =>
  Math.sqrt(giftMinutes / TICS[4].minutes)

/**
 * Drains a live moment's colour as its time runs out. A memory has all of it back. A hold floods
 * it with colour, and so does a tic, for its giver and the owner, before it settles again.
 */
export function Fade({ moment, giftMinutes, children }: Props): ReactNode {
  const remaining = useRemainingMs(moment)
  const gain = useGain(moment)
  const isMine = useIsMe(moment.ownerId)
  const warmth = gain && (gain.byMe || isMine) ? 1 : warmthOf(giftMinutes)
  const atRest = moment.status === 'live' ? saturationFor(remaining) : 1
  const rest = useAnimatedTarget(atRest, moment.id)
  const flood = useAnimatedTarget(warmth, moment.id, warmth ? FLOODING : SETTLING)
  const saturation = useDerivedValue(() => rest.get() + (1 - rest.get()) * flood.get())
  return (
    <Desaturate saturation={saturation} changing={warmth > 0 && atRest < 1}>
      {children}
    </Desaturate>
  )
}
