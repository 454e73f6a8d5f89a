import type { Moment } from '@moments/core'
import { createSelector } from '@reduxjs/toolkit'
import { cardPictureOf } from '@/lib/moments/cardPicture'
import type { AppState } from '@/state/base/types'
import { belongsInFeed, selectFeedIds } from '@/state/feed/rows'

/** How many cards below the reader have their pictures fetched. */
const AHEAD = 5

const picturesOf = (moment: Moment | undefined): (string | null)[] =>
  belongsInFeed(moment) ? [cardPictureOf(moment), moment.owner.avatarKey] : []

/**
 * The pictures worth having on the device: the next cards', then the offline page's. It is a
 * new list whenever any moment changes, so one that was never in the feed is cleared up too.
 */
export const selectFeedPictures: (state: AppState) => string[] = createSelector(
  [
    selectFeedIds,
    (state: AppState) => state.feed.inView,
    (state: AppState) => state.feed.top,
    (state: AppState) => state.moments.byId,
  ],
  (ids, inView, top, byId) => {
    const last = ids.findLastIndex((id) => inView.includes(id))
    const near = ids.slice(Math.max(0, last - AHEAD), last + 1 + AHEAD)
    const keys = [...near, ...(top?.ids ?? [])].flatMap((id) => picturesOf(byId[id]))
    return [...new Set(keys)].filter((key) => key !== null)
  }
)
