import type { Moment } from '@moments/core'
import { createSelector } from '@reduxjs/toolkit'
import { shallowEqual } from 'react-redux'
import type { AppState } from '@/state/base/types'
import { selectFeedRest, selectLoadedIds } from './api'

/** The row that marks where friends end and everyone else begins. */
export const OTHERS_MARK = 'others'

/** A list keeps its identity while it has the same ids, so a tic never re-renders the feed. */
const SAME_IDS = { memoizeOptions: { resultEqualityCheck: shallowEqual } }

export const belongsInFeed = (moment: Moment | undefined): moment is Moment =>
  moment !== undefined && moment.status !== 'expired'

const selectById = (state: AppState): Record<string, Moment> => state.moments.byId

export const selectFeedIds: (state: AppState) => string[] = createSelector(
  [selectLoadedIds, selectById, (state: AppState) => state.feed.waiting],
  (ids, byId, waiting) =>
    ids.filter((id) => belongsInFeed(byId[id]) && !waiting.includes(id)),
  SAME_IDS
)

const selectOtherIds: (state: AppState) => Set<string> = createSelector(
  [
    (state: AppState) => state.feed.shown.otherIds,
    (state: AppState) => selectFeedRest(state).data,
  ],
  (first = [], rest) =>
    new Set([
      ...first,
      ...(rest?.pages.flatMap((page) => page.momentIds.slice(page.circleCount)) ?? []),
    ])
)

/** An ended card stays to go out. Any other that is gone stays only to keep the reader's place. */
const selectLingering: (state: AppState) => string[] = createSelector(
  [
    (state: AppState) => state.feed.inView,
    selectById,
    (state: AppState) => state.feed.atTop,
  ],
  (inView, byId, atTop) =>
    inView.filter((id) => (byId[id] ? byId[id].status === 'expired' : !atTop)),
  SAME_IDS
)

/** What the list draws: moments' ids, with the mark among them. */
export const selectFeedRows: (state: AppState) => string[] = createSelector(
  [selectLoadedIds, selectFeedIds, selectLingering, selectOtherIds],
  (loaded, listed, lingering, others) => {
    const drawn = new Set([...listed, ...lingering])
    const rows = loaded.filter((id) => drawn.has(id))
    const firstOther = rows.findIndex((id) => others.has(id))
    if (firstOther >= 0 && loaded.some((id) => !others.has(id)))
      rows.splice(firstOther, 0, OTHERS_MARK)
    return rows
  },
  SAME_IDS
)
