import { isOver, type RouteName, SECOND } from '@moments/core'
import { serverNow } from '@/lib/server/serverClock'
import { watchEndings } from '@/lib/server/socket'
import { invalidate } from '@/state/base/api'
import type { Thunk } from '@/state/base/types'
import { momentsReceived } from './slice'

/** The lists that an own moment moves between as it begins and ends. */
export const OWN_LISTS: RouteName[] = ['GET /memories', 'GET /users/:id/moments']

/** Time enough for the server to tell of a tic that came while a moment was off screen. */
const VERIFY_AHEAD_MS = 20 * SECOND

/**
 * Ends moments by server time, with or without a connection. Other people's are followed from
 * shortly before until the server agrees, so one that was rescued unseen stays, or comes back.
 */
export function expireMoments(): Thunk<void> {
  return (dispatch, getState) => {
    const { moments, account } = getState()
    const now = serverNow()
    const endsBy = (time: number, expiresAt: string | null): boolean =>
      isOver(Date.parse(expiresAt ?? ''), time)
    const ending = Object.values(moments.byId).filter(({ expiresAt }) =>
      endsBy(now + VERIFY_AHEAD_MS, expiresAt)
    )
    watchEndings(
      ending.filter(({ ownerId }) => ownerId !== account.user?.id).map(({ id }) => id)
    )
    const over = ending.filter(
      ({ status, expiresAt }) => status === 'live' && endsBy(now, expiresAt)
    )
    if (over.length === 0) return
    dispatch(momentsReceived(over.map((moment) => ({ ...moment, status: 'expired' }))))
    dispatch(invalidate([...OWN_LISTS, 'GET /moments/:id']))
  }
}
