import { ENDING_SOON_MS, endingSoonNotice, type Notice, themeNotice } from '@moments/core'
import { shallowEqual } from 'react-redux'
import {
  askToNotify,
  CAN_SCHEDULE,
  cancelNotice,
  hurryNotice,
  noticesAllowed,
  showNotice,
} from '@/lib/notices/systemNotices'
import { serverNow } from '@/lib/server/serverClock'
import type { AppState, Thunk } from '@/state/base/types'
import { deviceChanged } from '@/state/device/slice'
import { noticesChanged, noticesShown } from './slice'

export function wasShown({ notices }: AppState, { id }: Notice): boolean {
  const plannedAt = notices.planned[id] ?? Number.POSITIVE_INFINITY
  return notices.shown.includes(id) || plannedAt <= serverNow()
}

/** Without the system's permission the toggles read off, so nothing is shown in any form. */
export function deliverNotice(notice: Notice): Thunk {
  return async (dispatch, getState) => {
    const isNew = !wasShown(getState(), notice)
    if (isNew) dispatch(noticesShown([notice.id]))
    dispatch(planNotices())
    if (isNew && (await noticesAllowed())) await showNotice(notice)
  }
}

/** The notices whose time is known, each with that time. */
function upcomingNotices(
  { account, moments }: AppState,
  now: number
): [Notice, number][] {
  const { user, prefs, theme } = account
  const own = prefs?.endingSoon ? Object.values(moments.byId) : []
  const reveals = prefs?.theme && theme ? [theme, ...theme.upcoming] : []
  return [
    ...own
      .filter(({ ownerId, status }) => ownerId === user?.id && status === 'live')
      .map(({ id, revivedAt, publishedAt, expiresAt }): [Notice, number] => {
        const [start, end] = [revivedAt ?? publishedAt, expiresAt].map((time) =>
          Date.parse(time ?? '')
        ) as [number, number]
        return [endingSoonNotice(id, start, end - now), end - ENDING_SOON_MS]
      }),
    ...reveals.map(({ id, revealAt }): [Notice, number] => [
      themeNotice(id),
      Date.parse(revealAt),
    ]),
  ]
}

/** A socket cannot reach a closed app, so the system is given what can be known ahead. */
export function planNotices(): Thunk {
  return async (dispatch, getState) => {
    const state = getState()
    const { mayNotify } = state.device
    if (!CAN_SCHEDULE || mayNotify === null) return
    const now = serverNow()
    const before = state.notices.planned
    const planned: Record<string, number> = {}
    const calls: Promise<void>[] = []
    const unwanted = new Set(Object.keys(before))
    for (const [notice, at] of mayNotify ? upcomingNotices(state, now) : []) {
      const { id } = notice
      if (at > now && !wasShown(state, notice)) {
        planned[id] = at
        unwanted.delete(id)
        if (before[id] !== at) calls.push(showNotice(notice, at - now))
      } else if (at <= now && !state.notices.shown.includes(id) && unwanted.delete(id)) {
        dispatch(noticesShown([id]))
        calls.push(hurryNotice(notice))
      }
    }
    for (const id of unwanted) {
      if ((before[id] as number) <= now) dispatch(noticesShown([id]))
      calls.push(cancelNotice(id))
    }
    if (!shallowEqual(before, planned)) dispatch(noticesChanged({ planned }))
    await Promise.all(calls)
  }
}

export function readPermission(): Thunk<Promise<boolean>> {
  return async (dispatch) => {
    const mayNotify = await noticesAllowed()
    dispatch(deviceChanged({ mayNotify }))
    return mayNotify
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
