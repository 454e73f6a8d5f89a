import { AppState } from 'react-native'
import { localPushChannel } from '@/lib/notices/pushChannel'
import { noticesAllowed, onNoticeTapped } from '@/lib/notices/systemNotices'
import { watchConnectivity } from '@/lib/server/connectivity'
import { clockTicks, startTicker } from '@/lib/server/serverClock'
import { connect, serverEvents } from '@/lib/server/socket'
import { readToken } from '@/lib/storage/token'
import { openNotice } from '@/lib/ui/navigation'
import type { Thunk } from '@/state/base/types'
import { deviceChanged } from '@/state/device/slice'
import { refreshFeed } from '@/state/feed/api'
import { expireMoments } from '@/state/moments/expiry'
import { deliverNotice, planNotices } from '@/state/notices/delivery'
import { dropUnusedMoments } from './dropUnusedMoments'
import { applyServerEvent } from './serverEvents'

/** Keeps the store in step with the server and the device. Gives the function that stops it. */
export function startSync(): Thunk<() => void> {
  return (dispatch) => {
    const connection = connect(readToken() ?? '')
    const readPermission = (): void =>
      void noticesAllowed().then((mayNotify) => dispatch(deviceChanged({ mayNotify })))
    readPermission()

    const appState = AppState.addEventListener('change', (state) => {
      dispatch(deviceChanged({ foreground: state === 'active' }))
      dispatch(planNotices())
      if (state !== 'active') return
      connection.checkNow()
      readPermission()
      void dispatch(refreshFeed())
    })

    const stops = [
      connection.close,
      () => appState.remove(),
      startTicker(),
      clockTicks.on(() => {
        dispatch(expireMoments())
        dispatch(dropUnusedMoments())
        dispatch(planNotices())
      }),
      watchConnectivity((online) => {
        dispatch(deviceChanged({ online }))
        if (online) connection.checkNow()
      }),
      serverEvents.on((event) => dispatch(applyServerEvent(event))),
      localPushChannel.onMessage((notice) => dispatch(deliverNotice(notice))),
      onNoticeTapped(openNotice),
    ]
    clockTicks.emit()
    return () => {
      for (const stop of stops) stop()
      dispatch(deviceChanged({ online: true }))
    }
  }
}
