import { MINUTE, type Moment, SECOND } from '@moments/core'
import { callApi } from '@/lib/server/http'
import { serverNow } from '@/lib/server/serverClock'
import { invalidate } from '@/state/base/api'
import type { AppState, Thunk } from '@/state/base/types'
import { momentsReceived } from '@/state/moments/slice'
import { refreshFeed, selectLoadedIds, selectMayShift, showFeedTop } from './api'
import { belongsInFeed, selectFeedIds } from './rows'
import { feedChanged, friendPosted } from './slice'

/** How often the app asks about what no event announces. */
export const NEWS_INTERVAL_MS = 40 * SECOND

const selectWaiting = ({ feed, moments }: AppState): string[] =>
  feed.waiting.filter((id) => belongsInFeed(moments.byId[id]))

export const selectHasNewMoments = (state: AppState): boolean =>
  state.feed.othersPosted || selectWaiting(state).length > 0

export function showWaitingIfAtTop(): Thunk<void> {
  return (dispatch, getState) => {
    if (selectMayShift(getState()) && selectWaiting(getState()).length > 0)
      dispatch(showFeedTop())
  }
}

export function receiveFriendsPost(moment: Moment): Thunk<void> {
  return (dispatch) => {
    dispatch(momentsReceived([moment]))
    const listedAt = Date.parse(moment.revivedAt ?? moment.publishedAt ?? '')
    // A restored moment goes back to its old place, which only the server knows.
    if (serverNow() - listedAt > MINUTE) {
      dispatch(invalidate(['GET /feed', 'GET /feed/fading']))
      return
    }
    dispatch(friendPosted(moment.id))
    dispatch(showWaitingIfAtTop())
  }
}

/** A live one that the feed lacks was posted or revived on another device. */
export function receiveOwnChange(moment: Moment): Thunk<void> {
  return (dispatch, getState) => {
    dispatch(momentsReceived([moment]))
    if (moment.status === 'live' && !selectLoadedIds(getState()).includes(moment.id))
      dispatch(invalidate(['GET /feed']))
  }
}

/** Asks which friends' moments have begun to fade, and whether anyone else has posted. */
export function checkForNews(): Thunk {
  return async (dispatch, getState) => {
    dispatch(invalidate(['GET /feed/fading']))
    const since = getState().feed.shown.fetchedAt
    if (!since) return
    const reply = await callApi('GET /feed/new', { query: { since } }).catch(() => null)
    const state = getState()
    if (!reply || state.feed.shown.fetchedAt !== since) return
    const othersPosted = reply.ids.some((id) => !selectLoadedIds(state).includes(id))
    if (othersPosted && selectFeedIds(state).length === 0) await dispatch(refreshFeed())
    else dispatch(feedChanged({ othersPosted }))
  }
}

/** Goes to what is new: the top, or the place where friends end if none of it is theirs. */
export function showNewMoments(): Thunk {
  return async (dispatch, getState) => {
    const { othersPosted, top } = getState().feed
    const fromOthers = selectWaiting(getState()).every((id) =>
      top?.otherIds?.includes(id)
    )
    if (othersPosted) await dispatch(refreshFeed())
    dispatch(showFeedTop(fromOthers))
  }
}
