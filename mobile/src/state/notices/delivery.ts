import { ENDING_SOON_MS, endingSoonNotice, type Notice, themeNotice } from '@moments/core'
import { shallowEqual } from 'react-redux'
import {
  askToNotify,
  CAN_SCHEDULE,
  cancelNotice,
  showNotice,
} from '@/lib/notices/systemNotices'
import { everyPage } from '@/lib/server/everyPage'
import { callApi } from '@/lib/server/http'
import { serverNow } from '@/lib/server/serverClock'
import { openNotice } from '@/lib/ui/navigation'
import { showToast } from '@/lib/ui/toast'
import type { AppState, Thunk } from '@/state/base/types'
import { deviceChanged } from '@/state/device/slice'
import { noticesChanged, noticesShown } from './slice'

/** More missed tics than this are announced as one. */
const MAX_SEPARATE = 3

function wasShown({ notices }: AppState, { id }: Notice): boolean {
  const plannedAt = notices.planned[id] ?? Number.POSITIVE_INFINITY
  return notices.shown.includes(id) || plannedAt <= serverNow()
}

export function deliverNotice(notice: Notice): Thunk {
  return async (dispatch, getState) => {
    if (wasShown(getState(), notice)) return
    dispatch(noticesShown([notice.id]))
    dispatch(planNotices())
    if (getState().device.mayNotify) await showNotice(notice)
    else showToast(notice.title, () => openNotice(notice))
  }
}

/** The notices whose time is known, each with that time. */
function upcomingNotices({ account, moments }: AppState): [Notice, number][] {
  const { user, prefs, theme } = account
  const own = prefs?.endingSoon ? Object.values(moments.byId) : []
  const reveals = prefs?.theme && theme ? [theme, ...theme.upcoming] : []
  return [
    ...own
      .filter(({ ownerId, status }) => ownerId === user?.id && status === 'live')
      .map(({ id, revivedAt, publishedAt, expiresAt }): [Notice, number] => [
        endingSoonNotice(id, Date.parse(revivedAt ?? publishedAt ?? '')),
        Date.parse(expiresAt ?? '') - ENDING_SOON_MS,
      ]),
    ...reveals.map(({ id, revealAt }): [Notice, number] => [
      themeNotice(id),
      Date.parse(revealAt),
    ]),
  ]
}

/** A socket cannot reach a closed app, so the system is given what can be known ahead. */
export function planNotices(): Thunk<void> {
  return (dispatch, getState) => {
    const state = getState()
    const { mayNotify } = state.device
    if (!CAN_SCHEDULE || mayNotify === null) return
    const now = serverNow()
    const before = state.notices.planned
    const planned: Record<string, number> = {}
    for (const [notice, at] of mayNotify ? upcomingNotices(state) : []) {
      if (at <= now || wasShown(state, notice)) continue
      planned[notice.id] = at
      if (before[notice.id] !== at) void showNotice(notice, at - now)
    }
    for (const [id, at] of Object.entries(before)) {
      if (at <= now) dispatch(noticesShown([id]))
      else if (!planned[id]) void cancelNotice(id)
    }
    if (!shallowEqual(before, planned)) dispatch(noticesChanged({ planned }))
  }
}

export function announceMissedTics(serverTime: string): Thunk {
  return async (dispatch, getState) => {
    const since = getState().notices.caughtUpTo
    const all = since
      ? await everyPage((cursor) => callApi('GET /notices', { query: { since }, cursor }))
      : []
    const missed = all.filter((notice) => !wasShown(getState(), notice))
    const latest = missed.at(-1)
    if (latest && missed.length > MAX_SEPARATE) {
      const title = `${missed.length} tics while you were away`
      await dispatch(deliverNotice({ ...latest, title }))
      dispatch(noticesShown(missed.map(({ id }) => id)))
    } else for (const notice of missed) await dispatch(deliverNotice(notice))
    dispatch(noticesChanged({ caughtUpTo: serverTime }))
  }
}

export function requestNotices(): Thunk<Promise<boolean>> {
  return async (dispatch) => {
    dispatch(noticesChanged({ permissionAsked: true }))
    const mayNotify = await askToNotify()
    dispatch(deviceChanged({ mayNotify }))
    return mayNotify
  }
}

/** Asks once, after a first post, when there is something to be told about. */
export function offerNotices(): Thunk {
  return async (dispatch, getState) => {
    if (!getState().notices.permissionAsked) await dispatch(requestNotices())
  }
}
