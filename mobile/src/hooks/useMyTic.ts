import { isRescue, type Moment, type TicLevel } from '@moments/core'
import { useAppSelector } from '@/state/store'

type MyTic = {
  level: TicLevel | null
  /** The time that was left, if it was a rescue made since the app opened. */
  rescuedAtMs: number | null
}

/** The viewer's own tic on a moment, counting one that is on its way. */
export function useMyTic({ id, myTicLevel }: Moment): MyTic {
  const level = useAppSelector(
    (state) => myTicLevel ?? state.moments.pendingTics[id]?.level ?? null
  )
  const leftMs = useAppSelector((state) => state.tics.gifts[id]?.leftMs)
  const rescued = level !== null && leftMs !== undefined && isRescue(leftMs)
  return { level, rescuedAtMs: rescued ? leftMs : null }
}
