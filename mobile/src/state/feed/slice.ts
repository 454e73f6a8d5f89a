import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

export type FirstPage = {
  ids: string[]
  /** Those of `ids` that are from people who are not friends. */
  otherIds?: string[]
  nextCursor: string | null
  fetchedAt?: string
}

/** Where the reader is. The pages after the first are in the `feedRest` query. */
type FeedState = {
  shown: FirstPage
  /** The latest first page. It waits here while the reader is further down, and is the offline copy. */
  top: FirstPage | null
  /** The moments behind the "New moments" button. */
  waiting: string[]
  /** Whether someone who is not a friend has posted since `shown` was fetched. */
  othersPosted: boolean
  atTop: boolean
  /** The cards under the reader's eyes. One of these that goes keeps its place for a while. */
  inView: string[]
  /** How many cards are being given time. Nothing may push those from under the thumb. */
  holds: number
  /** Counts the times that the list should go back to its start. */
  resetCount: number
  /** Whether that start is the place where friends end. */
  startsAtOthers: boolean
}

declare module '@/state/base/types' {
  interface AppState {
    feed: FeedState
  }
}

export const NO_MOMENTS: FirstPage = { ids: [], nextCursor: null }
const initialState: FeedState = {
  shown: NO_MOMENTS,
  top: null,
  waiting: [],
  othersPosted: false,
  atTop: true,
  inView: [],
  holds: 0,
  resetCount: 0,
  startsAtOthers: false,
}

const headedBy = (id: string, page: FirstPage | null): FirstPage => ({
  ...(page ?? NO_MOMENTS),
  ids: [...new Set([id, ...(page?.ids ?? [])])],
})

export const feed = createSlice({
  name: 'feed',
  initialState,
  reducers: {
    feedChanged: (state, { payload }: PayloadAction<Partial<FeedState>>) =>
      Object.assign(state, payload),
    ownMomentListed(state, { payload: id }: PayloadAction<string>) {
      state.shown = headedBy(id, state.shown)
      state.top = headedBy(id, state.top)
      state.startsAtOthers = false
      if (state.atTop) state.resetCount++
    },
    friendPosted(state, { payload: id }: PayloadAction<string>) {
      state.top = headedBy(id, state.top)
      state.waiting.push(id)
    },
    holdsChanged(state, { payload: change }: PayloadAction<1 | -1>) {
      state.holds = Math.max(0, state.holds + change)
    },
  },
})

export const { feedChanged, ownMomentListed, friendPosted, holdsChanged } = feed.actions
