import { isOver, type RouteName } from '@moments/core'
import { serverNow } from '@/lib/server/serverClock'
import { invalidate } from '@/state/base/api'
import type { Thunk } from '@/state/base/types'
import { momentsReceived } from './slice'

/** The lists that an own moment moves between as it begins and ends. */
export const OWN_LISTS: RouteName[] = ['GET /memories', 'GET /users/:id/moments']

/** Ends moments by server time, with or without a connection. */
export function expireMoments(): Thunk<void> {
  return (dispatch, getState) => {
    const over = Object.values(getState().moments.byId).filter(
      ({ status, expiresAt }) =>
        status === 'live' && isOver(Date.parse(expiresAt ?? ''), serverNow())
    )
    if (over.length === 0) return
    dispatch(momentsReceived(over.map((moment) => ({ ...moment, status: 'expired' }))))
    dispatch(invalidate([...OWN_LISTS, 'GET /moments/:id']))
  }
}
