import { Platform } from 'react-native'
import { isVisibleToOthers } from '@/lib/moments/isVisibleToOthers'
import { localPushChannel } from '@/lib/notices/pushChannel'
import { everyPage } from '@/lib/server/everyPage'
import { callApi } from '@/lib/server/http'
import { ALL_ROUTES, invalidate } from '@/state/base/api'
import type { Thunk } from '@/state/base/types'
import { loadMoreFeed, selectFeedRest } from '@/state/feed/api'
import { refetchMoment } from '@/state/moments/api'
import { momentsReceived } from '@/state/moments/slice'
import { announceMissedTics } from '@/state/notices/delivery'

/** Ending-soon is planned from these, so it needs all of them, not just those on screen. */
function reloadOwnMoments(): Thunk {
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

/** Fetches whatever may have changed while there was no socket. The next one retries a failure. */
export function catchUp(serverTime: string): Thunk {
  return async (dispatch, getState) => {
    const platform = Platform.OS as 'ios' | 'android' | 'web'
    dispatch(invalidate(ALL_ROUTES))
    if (selectFeedRest(getState()).error) void dispatch(loadMoreFeed())
    await Promise.allSettled([
      dispatch(reloadOwnMoments()),
      dispatch(announceMissedTics(serverTime)),
      localPushChannel
        .register()
        .then((token) => callApi('PUT /device-token', { body: { token, platform } })),
    ])
  }
}
