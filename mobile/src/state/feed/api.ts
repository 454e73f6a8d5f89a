import { createSelector } from '@reduxjs/toolkit'
import { shallowEqual } from 'react-redux'
import { api, BY_CURSOR, toQueryResult } from '@/state/base/api'
import type { AppState, Thunk } from '@/state/base/types'
import { fetchMomentPage, type MomentIdPage, momentIdsOf } from '@/state/moments/api'
import { feedChanged } from './slice'

type FeedPage = MomentIdPage<'GET /feed'>

/** Two queries, so that fetching the first page again never moves a reader who is further down. */
export const feedApi = api.injectEndpoints({
  endpoints: (build) => ({
    feedTop: build.query<FeedPage, void>({
      queryFn: (_, { dispatch }) => toQueryResult(fetchMomentPage(dispatch, 'GET /feed')),
      providesTags: ['GET /feed'],
      async onQueryStarted(_, { dispatch, getState, queryFulfilled }): Promise<void> {
        const before = (getState() as AppState).feed.top?.ids ?? []
        const reply = await queryFulfilled.catch(() => null)
        if (reply) dispatch(receiveTop(reply.data, before))
      },
    }),
    feedRest: build.infiniteQuery<FeedPage, void, string>({
      infiniteQueryOptions: BY_CURSOR,
      queryFn: ({ pageParam: cursor }, { dispatch }) =>
        toQueryResult(fetchMomentPage(dispatch, 'GET /feed', { cursor })),
      // It continues the first page that is shown, and `showFeedTop` drops it with that page.
      keepUnusedDataFor: Number.POSITIVE_INFINITY,
    }),
  }),
})

const { feedTop, feedRest } = feedApi.endpoints
export const selectFeedTop = feedTop.select()
export const selectFeedRest = feedRest.select()

export const selectLoadedIds: (state: AppState) => string[] = createSelector(
  [(state: AppState) => state.feed.shown.ids, (state: AppState) => selectFeedRest(state)],
  (ids, { data }) => [...new Set([...ids, ...momentIdsOf(data)])]
)

/** Keeps its identity while the same cards are listed, so a tic never re-renders the list. */
export const selectFeedIds: (state: AppState) => string[] = createSelector(
  [selectLoadedIds, (state: AppState) => state.moments.byId],
  (ids, byId) => ids.filter((id) => byId[id] && byId[id].status !== 'expired'),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } }
)

export const selectNextCursor = (state: AppState): string | null =>
  (selectFeedRest(state).data?.pages.at(-1) ?? state.feed.shown).nextCursor

export function selectHasNewMoments(state: AppState): boolean {
  const newest = state.feed.top?.ids[0]
  return newest !== undefined && !selectLoadedIds(state).includes(newest)
}

/** Starts the list again from the latest first page. */
export function showFeedTop(): Thunk<void> {
  return (dispatch, getState) => {
    dispatch(feedApi.util.removeQueryData('feedRest', undefined))
    const { top, shown, resetCount } = getState().feed
    const restarted = { shown: top ?? shown, atTop: true, resetCount: resetCount + 1 }
    dispatch(feedChanged(restarted))
  }
}

/** Shows a new first page only if that moves nothing under the reader. */
function receiveTop({ momentIds, nextCursor }: FeedPage, before: string[]): Thunk<void> {
  return (dispatch, getState) => {
    const { top, atTop } = getState().feed
    const postedMeanwhile =
      top?.ids.filter((id) => !before.includes(id) && !momentIds.includes(id)) ?? []
    const ids = [...postedMeanwhile, ...momentIds]
    dispatch(feedChanged({ top: { ids, nextCursor } }))
    const isSame = shallowEqual(ids, selectLoadedIds(getState()))
    if (atTop && (!isSame || nextCursor !== top?.nextCursor)) dispatch(showFeedTop())
  }
}

export const refreshFeed = (): Thunk<Promise<unknown>> =>
  feedTop.initiate(undefined, { forceRefetch: true, subscribe: false })

export function loadMoreFeed(): Thunk {
  return async (dispatch, getState) => {
    const initialPageParam = selectNextCursor(getState())
    if (!initialPageParam) return
    const options = { initialPageParam, direction: 'forward', subscribe: false } as const
    await dispatch(feedRest.initiate(undefined, options))
  }
}
