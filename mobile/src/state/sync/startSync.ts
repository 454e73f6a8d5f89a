import { AppState } from 'react-native'
import { watchConnectivity } from '@/lib/server/connectivity'
import { retryPictures } from '@/lib/server/keepPictures'
import { clockTicks, serverNow, startTicker } from '@/lib/server/serverClock'
import { connect, retries, serverEvents } from '@/lib/server/socket'
import { readToken } from '@/lib/storage/token'
import type { Thunk } from '@/state/base/types'
import { deviceChanged, selectOutage } from '@/state/device/slice'
import { refreshFeed } from '@/state/feed/api'
import { checkForNews, NEWS_INTERVAL_MS } from '@/state/feed/news'
import { expireMoments } from '@/state/moments/expiry'
import { startNotices } from '@/state/notices/startNotices'
import { dropUnusedMoments } from './dropUnusedMoments'
import { applyServerEvent } from './serverEvents'

/** Keeps the store in step with the server and the device. Gives the function that stops it. */
export function startSync(): Thunk<() => void> {
  return (dispatch, getState) => {
    const connection = connect(readToken() ?? '', (reachable) =>
      dispatch(deviceChanged({ reachable }))
    )

    const appState = AppState.addEventListener('change', (state) => {
      dispatch(deviceChanged({ foreground: state === 'active' }))
      if (state !== 'active') return
      connection.checkNow()
      void dispatch(refreshFeed())
    })

    let checkedAt = Number.NaN
    function checkForNewsIfDue(): void {
      const { foreground, reachable } = getState().device
      if (!foreground || !reachable || selectOutage(getState())) return
      checkedAt ||= serverNow()
      if (Math.abs(serverNow() - checkedAt) < NEWS_INTERVAL_MS) return
      checkedAt = serverNow()
      void dispatch(checkForNews())
    }

    const stops = [
      connection.close,
      () => appState.remove(),
      startTicker(),
      clockTicks.on(() => {
        dispatch(expireMoments())
        dispatch(dropUnusedMoments())
        checkForNewsIfDue()
      }),
      retries.on(retryPictures),
      retries.on(() => selectOutage(getState()) && connection.checkNow()),
      watchConnectivity((online) => {
        const isBack = online && !getState().device.online
        dispatch(deviceChanged({ online }))
        if (isBack) connection.reopen()
        else if (online) connection.checkNow()
      }),
      serverEvents.on((event) => dispatch(applyServerEvent(event))),
      dispatch(startNotices()),
    ]
    clockTicks.emit()
    return () => {
      for (const stop of stops) stop()
      dispatch(deviceChanged({ online: true, reachable: null }))
    }
  }
}
