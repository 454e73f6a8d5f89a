import { endingsSummary } from '@moments/core'
import { isVisibleToOthers } from '@/lib/moments/isVisibleToOthers'
import { canShowNow } from '@/lib/notices/systemNotices'
import { everyPage } from '@/lib/server/everyPage'
import { callApi } from '@/lib/server/http'
import { serverNow } from '@/lib/server/serverClock'
import { accountChanged } from '@/state/account/slice'
import type { Thunk } from '@/state/base/types'
import { refetchMoment } from '@/state/moments/api'
import { momentsReceived } from '@/state/moments/slice'
import { deliverNotice, planNotices, readPermission, wasShown } from './delivery'
import { caughtUp, noticesShown } from './slice'

/** Ending-soon is planned from these, so it needs all of them, not just those on screen. */
export function reloadOwnMoments(): Thunk {
  return async (dispatch, getState) => {
    const id = getState().account.user?.id
    const known = Object.values(getState().moments.byId).filter(
      (moment) => moment.ownerId === id && isVisibleToOthers(moment)
    )
    const live = await everyPage((cursor) =>
      callApi('GET /users/:id/moments', { id, cursor })
    )
    dispatch(momentsReceived(live))
    for (const moment of known)
      if (!live.some(({ id }) => id === moment.id))
        await dispatch(refetchMoment(moment.id))
  }
}

/**
 * Announces what came since this device last heard, in at most one notice of each kind. A
 * socket that opened at `until` tells of the tics after it. Gives whether it has caught up.
 */
export function announceMissed(until?: string): Thunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    if (!canShowNow()) return false
    const since =
      getState().notices.caughtUpTo ?? until ?? new Date(serverNow()).toISOString()
    const { items, serverTime } = await callApi('GET /notices/missed', {
      query: { since, ...(until && { until }) },
    })
    const fresh = items.filter((notice) => !wasShown(getState(), notice))
    const [soonest, ...later] = fresh.filter(({ kind }) => kind === 'endingSoon')
    dispatch(noticesShown(later.map(({ id }) => id)))
    dispatch(caughtUp(until ?? serverTime))
    const merged = fresh.map((notice) =>
      notice === soonest && later.length > 0
        ? endingsSummary(notice, later.length + 1)
        : notice
    )
    await Promise.all(merged.map((notice) => dispatch(deliverNotice(notice))))
    return true
  }
}

/** What a closed app does when the system wakes it: announce, and schedule afresh. */
export function checkWhileClosed(): Thunk {
  return async (dispatch, getState) => {
    if (!getState().account.user || !(await dispatch(readPermission()))) return
    const [prefs, theme] = await Promise.all([
      callApi('GET /me/notifications'),
      callApi('GET /theme/today'),
      dispatch(reloadOwnMoments()),
    ])
    dispatch(accountChanged({ prefs, theme }))
    await dispatch(planNotices())
    await dispatch(announceMissed())
  }
}
