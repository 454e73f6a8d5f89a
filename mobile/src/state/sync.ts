import { isOver, type RouteName, type ServerEvent } from '@moments/core'
import { AppState, Platform } from 'react-native'
import { watchConnectivity } from '@/lib/connectivity'
import { everyPage } from '@/lib/everyPage'
import { call } from '@/lib/http'
import { isShown } from '@/lib/isShown'
import { openNotice } from '@/lib/navigation'
import { localPushChannel } from '@/lib/pushChannel'
import { serverNow, startTicker, ticks } from '@/lib/serverClock'
import { connect, serverEvents } from '@/lib/socket'
import { noticesAllowed, onNoticeTapped } from '@/lib/systemNotices'
import { readToken } from '@/lib/token'
import { api, PEOPLE_ROUTES, stale } from './api'
import { deviceChanged } from './device'
import { refreshFeed } from './feed'
import { eventArrived, momentsReceived, refetchMoment } from './moments'
import { announceMissedTics, deliver, planNotices } from './notifying'
import type { Thunk } from './store'

const OWN_LISTS: RouteName[] = ['GET /memories', 'GET /users/:id/moments']

const STALE_AFTER: Partial<Record<ServerEvent['type'], RouteName[]>> = {
  'moment.approved': OWN_LISTS,
  'moment.changed': OWN_LISTS,
  'moment.expiresAt': ['GET /moments/:id/tics'],
  'people.changed': PEOPLE_ROUTES,
  'me.changed': ['GET /me'],
  'theme.revealed': ['GET /theme/today'],
}

/** Ends moments by server time, with or without a connection. */
function expireMoments(): Thunk<void> {
  return (dispatch, getState) => {
    const over = Object.values(getState().moments.byId).filter(
      ({ status, expiresAt }) =>
        status === 'live' && isOver(Date.parse(expiresAt ?? ''), serverNow())
    )
    if (over.length === 0) return
    dispatch(momentsReceived(over.map((moment) => ({ ...moment, status: 'expired' }))))
    dispatch(stale(...OWN_LISTS, 'GET /moments/:id'))
  }
}

/** Ending-soon is planned from these, so it needs all of them, not just those on screen. */
function reloadOwnMoments(id: string): Thunk {
  return async (dispatch, getState) => {
    const known = Object.values(getState().moments.byId).filter(
      (moment) => moment.ownerId === id && isShown(moment)
    )
    const live = await everyPage((cursor) =>
      call('GET /users/:id/moments', { id, query: { cursor } })
    )
    dispatch(momentsReceived(live))
    for (const missing of known.filter(
      (moment) => !live.some((other) => other.id === moment.id)
    )) {
      await dispatch(refetchMoment(missing.id))
    }
  }
}

/** Fetches whatever may have changed while there was no socket. The next one retries a failure. */
function catchUp(userId: string, serverTime: string): Thunk {
  return async (dispatch) => {
    const platform = Platform.OS as 'ios' | 'android' | 'web'
    dispatch(api.util.invalidateTags(['route']))
    await Promise.allSettled([
      dispatch(refreshFeed()),
      dispatch(reloadOwnMoments(userId)),
      dispatch(announceMissedTics(serverTime)),
      localPushChannel
        .register()
        .then((token) => call('PUT /device-token', { body: { token, platform } })),
    ])
  }
}

/** Keeps the store in step with the server and the device. Gives the function that stops it. */
export function startSync(userId: string): Thunk<() => void> {
  return (dispatch) => {
    const connection = connect(readToken() ?? '')
    const readPermission = (): void =>
      void noticesAllowed().then((mayNotify) => dispatch(deviceChanged({ mayNotify })))
    readPermission()

    const appState = AppState.addEventListener('change', (state) => {
      dispatch(deviceChanged({ foreground: state === 'active' }))
      dispatch(planNotices())
      if (state !== 'active') return
      connection.nudge()
      readPermission()
      void dispatch(refreshFeed())
    })

    const stops = [
      connection.close,
      () => appState.remove(),
      startTicker(),
      ticks.on(() => {
        dispatch(expireMoments())
        dispatch(planNotices())
      }),
      watchConnectivity((online) => {
        dispatch(deviceChanged({ online }))
        if (online) connection.nudge()
      }),
      serverEvents.on((event) => {
        dispatch(eventArrived(event))
        const routes = STALE_AFTER[event.type]
        if (routes) dispatch(stale(...routes))
        if (event.type === 'people.changed') void dispatch(refreshFeed())
        if (event.type === 'ready') void dispatch(catchUp(userId, event.serverTime))
      }),
      localPushChannel.onMessage((notice) => dispatch(deliver(notice))),
      onNoticeTapped(openNotice),
    ]
    ticks.emit()
    return () => {
      for (const stop of stops) stop()
    }
  }
}
