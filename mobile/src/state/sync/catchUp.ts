import { ALL_ROUTES, invalidate } from '@/state/base/api'
import type { Thunk } from '@/state/base/types'
import { loadMoreFeed, selectFeedRest } from '@/state/feed/api'

/** Fetches whatever may have changed, or failed, while there was no socket. */
export function catchUp(): Thunk {
  return async (dispatch, getState) => {
    dispatch(invalidate(ALL_ROUTES))
    if (selectFeedRest(getState()).error) await dispatch(loadMoreFeed())
  }
}
