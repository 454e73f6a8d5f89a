import type { GivenTic, ServerEvent } from '@moments/core'
import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { momentsReceived, ownerBlocked } from '@/state/moments/slice'

const ARRIVALS_KEPT = 4

/** What this device knows of a tic that it sent, and the server does not repeat. */
type Gift = {
  /** The time that was left when the thumb lifted. */
  leftMs: number
  /** It got no answer, so it may still land. */
  unanswered: boolean
}

type TicsState = {
  /** This person has given a tic or put the practice away. It is all that is stored. */
  knowsTheHold: boolean
  gifts: Record<string, Gift>
  /** The latest tics on each own moment that came while the app was open, newest first. */
  arrivals: Record<string, GivenTic[]>
}

declare module '@/state/base/types' {
  interface AppState {
    tics: TicsState
  }
}

type TicReceived = Extract<ServerEvent, { type: 'tic.received' }>

const initialState: TicsState = { knowsTheHold: false, gifts: {}, arrivals: {} }

export const tics = createSlice({
  name: 'tics',
  initialState,
  reducers: {
    practiceClosed(state) {
      state.knowsTheHold = true
    },
    giftMade({ gifts }, { payload }: PayloadAction<{ id: string; leftMs: number }>) {
      gifts[payload.id] = { leftMs: payload.leftMs, unanswered: false }
    },
    giftUnanswered({ gifts }, { payload: id }: PayloadAction<string>) {
      if (gifts[id]) gifts[id].unanswered = true
    },
    giftRefused({ gifts }, { payload: id }: PayloadAction<string>) {
      delete gifts[id]
    },
    ticReceived(
      { arrivals },
      { payload: { momentId, tic } }: PayloadAction<TicReceived>
    ) {
      arrivals[momentId] = [tic, ...(arrivals[momentId] ?? [])].slice(0, ARRIVALS_KEPT)
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(momentsReceived, (state, { payload }) => {
        if (payload.some(({ myTicLevel }) => myTicLevel)) state.knowsTheHold = true
      })
      .addCase(ownerBlocked, (state) => {
        state.arrivals = {}
      }),
})

export const { practiceClosed, giftMade, giftUnanswered, giftRefused, ticReceived } =
  tics.actions
