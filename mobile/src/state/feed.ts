import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { shallowEqual } from 'react-redux'
import { asRefusal, call } from '@/lib/http'
import { momentsReceived } from './moments'
import type { AppState, Thunk } from './store'

type Listing = { ids: string[]; nextCursor: string | null }

export type FeedState = Listing & {
  /** The latest first page. It waits here while the reader is further down, and is the offline copy. */
  top: Listing | null
  atTop: boolean
  /** Counts the times that the list should go back to its start. */
  restarts: number
  loadingMore: boolean
  failure: { of: 'top' | 'more'; message: string } | null
}

const initialState: FeedState = {
  ids: [],
  nextCursor: null,
  top: null,
  atTop: true,
  restarts: 0,
  loadingMore: false,
  failure: null,
}

export const feed = createSlice({
  name: 'feed',
  initialState,
  reducers: {
    feedChanged: (state, { payload }: PayloadAction<Partial<FeedState>>) =>
      Object.assign(state, payload),
    topShown: (state) =>
      Object.assign(state, state.top, { atTop: true, restarts: state.restarts + 1 }),
    ownMomentListed(state, { payload: id }: PayloadAction<string>) {
      state.top ??= { ids: [], nextCursor: null }
      for (const listing of [state, state.top])
        listing.ids = [...new Set([id, ...listing.ids])]
      if (state.atTop) state.restarts++
    },
  },
})

export const { feedChanged, topShown, ownMomentListed } = feed.actions

function fetchPage(cursor: string): Thunk<Promise<Listing | undefined>> {
  return async (dispatch) => {
    try {
      const { items, nextCursor } = await call('GET /feed', { query: { cursor } })
      dispatch(momentsReceived(items))
      dispatch(feedChanged({ failure: null }))
      return { ids: items.map(({ id }) => id), nextCursor }
    } catch (error) {
      const { status, message } = asRefusal(error)
      if (status !== 401)
        dispatch(feedChanged({ failure: { of: cursor ? 'more' : 'top', message } }))
    }
  }
}

/** Fetches the first page, and shows it only if that moves nothing under the reader. */
export function refreshFeed(): Thunk {
  return async (dispatch, getState) => {
    const before = getState().feed.top?.ids ?? []
    const page = await dispatch(fetchPage(''))
    if (!page) return
    const { top, atTop, ids } = getState().feed
    const postedMeanwhile =
      top?.ids.filter((id) => !before.includes(id) && !page.ids.includes(id)) ?? []
    const fresh = { ...page, ids: [...postedMeanwhile, ...page.ids] }
    dispatch(feedChanged({ top: fresh }))
    if (atTop && (!shallowEqual(fresh.ids, ids) || page.nextCursor !== top?.nextCursor))
      dispatch(topShown())
  }
}

export function loadMoreFeed(): Thunk {
  return async (dispatch, getState) => {
    const { nextCursor, loadingMore } = getState().feed
    if (!nextCursor || loadingMore) return
    dispatch(feedChanged({ loadingMore: true }))
    const page = await dispatch(fetchPage(nextCursor))
    const now = getState().feed
    const grown = page &&
      now.nextCursor === nextCursor && {
        ...page,
        ids: [...new Set([...now.ids, ...page.ids])],
      }
    dispatch(feedChanged({ ...grown, loadingMore: false }))
  }
}

/** Keeps its identity while the same cards are listed, so a tic never re-renders the list. */
export const selectFeedIds: (state: AppState) => string[] = createSelector(
  [(state: AppState) => state.feed.ids, (state: AppState) => state.moments.byId],
  (ids, byId) => ids.filter((id) => byId[id] && byId[id].status !== 'expired'),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } }
)

export function selectHasNewMoments({ feed: { top, ids } }: AppState): boolean {
  const newest = top?.ids[0]
  return newest !== undefined && !ids.includes(newest)
}
