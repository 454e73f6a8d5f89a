import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

type FirstPage = { ids: string[]; nextCursor: string | null }

/** Where the reader is. The pages after the first are in the `feedRest` query. */
type FeedState = {
  shown: FirstPage
  /** The latest first page. It waits here while the reader is further down, and is the offline copy. */
  top: FirstPage | null
  atTop: boolean
  /** Counts the times that the list should go back to its start. */
  resetCount: number
}

declare module '@/state/base/types' {
  interface AppState {
    feed: FeedState
  }
}

const NO_MOMENTS: FirstPage = { ids: [], nextCursor: null }
const initialState: FeedState = {
  shown: NO_MOMENTS,
  top: null,
  atTop: true,
  resetCount: 0,
}

export const feed = createSlice({
  name: 'feed',
  initialState,
  reducers: {
    feedChanged: (state, { payload }: PayloadAction<Partial<FeedState>>) =>
      Object.assign(state, payload),
    ownMomentListed(state, { payload: id }: PayloadAction<string>) {
      for (const name of ['shown', 'top'] as const) {
        const page = state[name] ?? NO_MOMENTS
        state[name] = { ...page, ids: [...new Set([id, ...page.ids])] }
      }
      if (state.atTop) state.resetCount++
    },
  },
})

export const { feedChanged, ownMomentListed } = feed.actions
