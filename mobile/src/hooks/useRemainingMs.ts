import { MINUTE, type Moment, SECOND } from '@moments/core'
import { useAppSelector } from '@/state/store'
import { useServerTime } from './useServerTime'

/** Server time reaches the app a little late, which would make a new moment read "24:01". */
const TRANSIT_MS = 2 * SECOND

/** A moment's time left, in steps of a minute, counting a tic that is on its way. */
export function useRemainingMs({ id, expiresAt }: Moment): number {
  const hopedFor = useAppSelector(
    (state) => state.moments.pendingTics[id]?.expiresAtMs ?? 0
  )
  const end = Math.max(expiresAt ? Date.parse(expiresAt) : 0, hopedFor)
  return useServerTime(
    (now) => Math.max(1, Math.ceil((end - now - TRANSIT_MS) / MINUTE)) * MINUTE
  )
}
