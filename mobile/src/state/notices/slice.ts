import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

const REMEMBERED = 300

type NoticesState = {
  /** Ids already shown, so that none is shown twice. */
  shown: string[]
  /** Ids handed to the system, with the server time at which it will show each. */
  planned: Record<string, number>
  /** Every tic before this server time has been announced. */
  caughtUpTo: string | null
  permissionAsked: boolean
}

declare module '@/state/base/types' {
  interface AppState {
    notices: NoticesState
  }
}

const initialState: NoticesState = {
  shown: [],
  planned: {},
  caughtUpTo: null,
  permissionAsked: false,
}

export const notices = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    noticesChanged: (state, { payload }: PayloadAction<Partial<NoticesState>>) =>
      Object.assign(state, payload),
    caughtUp(state, { payload: time }: PayloadAction<string>) {
      if (time > (state.caughtUpTo ?? '')) state.caughtUpTo = time
    },
    noticesShown(state, { payload }: PayloadAction<string[]>) {
      // Counted apart, so that a flood of tics cannot push out a moment's one warning.
      const all = [...state.shown, ...payload]
      const latest = (tics: boolean): string[] =>
        all.filter((id) => id.startsWith('tic:') === tics).slice(-REMEMBERED)
      state.shown = [...latest(false), ...latest(true)]
    },
  },
})

export const { caughtUp, noticesChanged, noticesShown } = notices.actions
