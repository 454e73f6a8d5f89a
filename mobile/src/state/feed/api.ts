import { createSelector } from '@reduxjs/toolkit'
import { shallowEqual } from 'react-redux'
import { api, BY_CURSOR, latestResult, toQueryResult } from '@/state/base/api'
import type { AppState, Thunk } from '@/state/base/types'
import { fetchMomentPage, type MomentIdPage, momentIdsOf } from '@/state/moments/api'
import { type FirstPage, feedChanged } from './slice'

type FeedPage = MomentIdPage<'GET /feed'>

/** Two queries, so that fetching the first page again never moves a reader who is further down. */
export const feedApi = api.injectEndpoints({
  endpoints: (build) => ({
    feedTop: build.query<FeedPage, void>({
      queryFn: (_, { dispatch, getState }) =>
        latestResult('GET /feed', async () => {
          const before = (getState() as AppState).feed.top?.ids ?? []
          const page = await fetchMomentPage(dispatch, 'GET /feed')
          dispatch(receiveTop(page, before))
          return page
        }),
      providesTags: ['GET /feed'],
    }),
    feedRest: build.infiniteQuery<FeedPage, void, string>({
      infiniteQueryOptions: BY_CURSOR,
      queryFn: ({ pageParam: cursor }, { dispatch }) =>
        toQueryResult(fetchMomentPage(dispatch, 'GET /feed', { cursor })),
      // It continues the first page that is shown, and `showFeedTop` drops it with that page.
      keepUnusedDataFor: Number.POSITIVE_INFINITY,
    }),
    fading: build.query<MomentIdPage<'GET /feed/fading'>, void>({
      queryFn: (_, { dispatch }) =>
        latestResult('GET /feed/fading', () =>
          fetchMomentPage(dispatch, 'GET /feed/fading')
        ),
      providesTags: ['GET /feed/fading'],
    }),
  }),
})

const { feedTop, feedRest } = feedApi.endpoints
export const selectFeedTop = feedTop.select()
export const selectFeedRest = feedRest.select()

export const selectLoadedIds: (state: AppState) => string[] = createSelector(
  [
    (state: AppState) => state.feed.shown.ids,
    (state: AppState) => selectFeedRest(state).data,
  ],
  (ids, rest) => [...new Set([...ids, ...momentIdsOf(rest)])]
)

export const selectNextCursor = (state: AppState): string | null =>
  (selectFeedRest(state).data?.pages.at(-1) ?? state.feed.shown).nextCursor

/** Whether cards may come in above without moving anything that the reader is busy with. */
export const selectMayShift = ({ feed }: AppState): boolean =>
  feed.atTop && feed.holds === 0

/** Starts the list again from the latest first page. */
export function showFeedTop(startsAtOthers = false): Thunk<void> {
  return (dispatch, getState) => {
    dispatch(feedApi.util.removeQueryData('feedRest', undefined))
    const { top, shown, resetCount } = getState().feed
    dispatch(
      feedChanged({
        shown: top ?? shown,
        waiting: [],
        othersPosted: false,
        atTop: true,
        inView: [],
        resetCount: resetCount + 1,
        startsAtOthers,
      })
    )
  }
}

/** What a first page has that the list lacks, short of the cards that scrolling on would bring. */
function unseenIn({ ids }: FirstPage, state: AppState): string[] {
  const loaded = selectLoadedIds(state)
  const lastLoaded = ids.findLastIndex((id) => loaded.includes(id))
  const end = lastLoaded >= 0 && selectNextCursor(state) ? lastLoaded : ids.length
  return ids.slice(0, end).filter((id) => !loaded.includes(id))
}

/** Shows a new first page only if that moves nothing under the reader. */
function receiveTop(page: FeedPage, before: string[]): Thunk<void> {
  return (dispatch, getState) => {
    const { momentIds, circleCount, nextCursor, serverTime } = page
    const state = getState()
    const { shown, waiting } = state.feed
    const postedMeanwhile = (state.feed.top?.ids ?? []).filter(
      (id) => !before.includes(id) && !momentIds.includes(id)
    )
    const top = {
      ids: [...postedMeanwhile, ...momentIds],
      otherIds: momentIds.slice(circleCount),
      nextCursor,
      fetchedAt: serverTime,
    }
    if (!selectMayShift(state)) {
      const unseen = new Set([...waiting, ...unseenIn(top, state)])
      dispatch(feedChanged({ top, waiting: [...unseen] }))
    } else if (shallowEqual(top.ids, shown.ids) && nextCursor === shown.nextCursor) {
      dispatch(feedChanged({ top, shown: top, waiting: [], othersPosted: false }))
    } else {
      dispatch(feedChanged({ top }))
      dispatch(showFeedTop())
    }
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
