import { MINUTE, type Moment, SECOND } from '@moments/core'
import { useAppSelector } from '@/state/store'
import { useServerTime } from './useServerTime'

/** Server time reaches the app a little late, which would make a new moment read "24:01". */
const TRANSIT_MS = 2 * SECOND

/** When a moment ends, counting a tic that is on its way. */
export function useEndMs({ id, expiresAt }: Moment): number {
  const hopedFor = useAppSelector(
    (state) => state.moments.pendingTics[id]?.expiresAtMs ?? 0
  )
  return Math.max(expiresAt ? Date.parse(expiresAt) : 0, hopedFor)
}

/** A moment's time left, in steps of a minute, and of a second in the last minute. */
export function useRemainingMs(moment: Moment): number {
  const end = useEndMs(moment)
  return useServerTime((now) =>
    end - now > MINUTE
      ? Math.ceil((end - now - TRANSIT_MS) / MINUTE) * MINUTE
      : Math.max(1, Math.ceil((end - now) / SECOND)) * SECOND
  )
}
