import type { Notice } from '@moments/core'
import { AppState, Platform } from 'react-native'
import { localPushChannel } from '@/lib/notices/pushChannel'
import { canShowNow, onNoticeTapped } from '@/lib/notices/systemNotices'
import { callApi } from '@/lib/server/http'
import { clockTicks } from '@/lib/server/serverClock'
import { serverEvents } from '@/lib/server/socket'
import { openNotice } from '@/lib/ui/navigation'
import type { Thunk } from '@/state/base/types'
import { announceMissed, reloadOwnMoments } from './catchUp'
import { deliverNotice, planNotices, readPermission } from './delivery'
import { caughtUp } from './slice'

async function registerDevice(): Promise<void> {
  const platform = Platform.OS as 'ios' | 'android' | 'web'
  const token = await localPushChannel.register()
  await callApi('PUT /device-token', { body: { token, platform } })
}

/** Shows and schedules notices while someone is signed in. Gives the function that stops it. */
export function startNotices(): Thunk<() => void> {
  return (dispatch) => {
    /** Whether everything before the socket's latest notice has been announced. */
    let isCurrent = Promise.resolve(true)
    const catchUp = (until?: string): void => {
      isCurrent = isCurrent.then(() => dispatch(announceMissed(until))).catch(() => false)
    }

    async function receive(notice: Notice): Promise<void> {
      // A hidden page saves them up for one summary.
      if (!canShowNow()) isCurrent = isCurrent.then(() => false)
      else await dispatch(deliverNotice(notice))
      if (notice.at && (await isCurrent))
        dispatch(caughtUp(new Date(Date.parse(notice.at) + 1).toISOString()))
    }

    void dispatch(readPermission())
    const appState = AppState.addEventListener('change', async (state) => {
      void dispatch(planNotices())
      if (state !== 'active') return
      void dispatch(readPermission())
      if (!(await isCurrent)) catchUp()
    })
    const stops = [
      () => appState.remove(),
      clockTicks.on(() => dispatch(planNotices())),
      serverEvents.on((event) => {
        if (event.type !== 'ready') return
        catchUp(event.serverTime)
        // The next connection retries a failure.
        void Promise.allSettled([dispatch(reloadOwnMoments()), registerDevice()])
      }),
      localPushChannel.onMessage(receive),
      onNoticeTapped(openNotice),
    ]
    return () => {
      for (const stop of stops) stop()
    }
  }
}
