import type { Moment, Page, ServerEvent, TicLevel } from '@moments/core'
import {
  createAction,
  createSlice,
  current,
  isDraft,
  type PayloadAction,
} from '@reduxjs/toolkit'
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query'
import { asRefusal, call } from '@/lib/http'
import { api, replyTo } from './api'
import type { Thunk } from './store'

/** Each moment is held once, so every screen that shows it changes together. */
export type MomentsState = {
  byId: Record<string, Moment>
  /** Tics on their way to the server, and the expiry that each should bring. */
  giving: Record<string, { level: TicLevel; expiresAtMs: number }>
}

const initialState: MomentsState = { byId: {}, giving: {} }

export const eventArrived = createAction<ServerEvent>('eventArrived')

type Unlock = Pick<Moment, 'unlockedSec' | 'fullyUnlocked' | 'mediaKey' | 'cutKey'>

function unlockOf({ unlockedSec, fullyUnlocked, mediaKey, cutKey }: Unlock): Unlock {
  return { unlockedSec, fullyUnlocked, mediaKey, cutKey }
}

/** Replies and events can overtake each other, so nothing here may move a moment backwards. */
function merge({ byId }: MomentsState, incoming: Moment): void {
  const stored = byId[incoming.id]
  const known = isDraft(stored) ? current(stored) : stored
  if (incoming.status === 'pending' && known && known.status !== 'pending') return
  const moment = {
    ...incoming,
    myTicLevel: incoming.myTicLevel ?? known?.myTicLevel ?? null,
  }
  if (known && known.totalTicMinutes > incoming.totalTicMinutes) {
    const { totalTicMinutes, expiresAt } = known
    Object.assign(moment, { totalTicMinutes, expiresAt }, unlockOf(known))
  }
  if (moment.status === 'deleted') delete byId[moment.id]
  else byId[moment.id] = copyWithStructuralSharing(known, moment)
}

function apply(state: MomentsState, event: ServerEvent): void {
  const known = 'momentId' in event ? state.byId[event.momentId] : undefined
  if ('moment' in event) merge(state, event.moment)
  else if (event.type === 'moment.gone') delete state.byId[event.momentId]
  else if (event.type === 'watching') {
    for (const moment of event.moments) merge(state, moment)
    for (const id of event.goneIds) delete state.byId[id]
  } else if (
    known &&
    event.type === 'moment.expiresAt' &&
    event.totalTicMinutes > known.totalTicMinutes
  ) {
    const { expiresAt, totalTicMinutes } = event
    Object.assign(known, { expiresAt, totalTicMinutes, status: 'live' })
  } else if (
    known &&
    event.type === 'peek.unlocked' &&
    event.unlockedSec > known.unlockedSec
  ) {
    Object.assign(known, unlockOf(event))
  }
}

export const moments = createSlice({
  name: 'moments',
  initialState,
  reducers: {
    momentsReceived(state, { payload }: PayloadAction<Moment[]>) {
      for (const moment of payload) merge(state, moment)
    },
    momentsGone(state, { payload }: PayloadAction<string[]>) {
      for (const id of payload) delete state.byId[id]
    },
    ticSent(
      state,
      { payload }: PayloadAction<{ id: string; level: TicLevel; expiresAtMs: number }>
    ) {
      state.giving[payload.id] = payload
    },
    ticAnswered(state, { payload }: PayloadAction<string>) {
      delete state.giving[payload]
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(eventArrived, (state, { payload }) => apply(state, payload))
      .addMatcher(replyTo('GET /moments/:id'), (state, { payload }) =>
        merge(state, payload)
      )
      .addMatcher(api.endpoints.pages.matchFulfilled, (state, { payload, meta }) => {
        if (
          !['GET /memories', 'GET /users/:id/moments'].includes(
            meta.arg.originalArgs.route
          )
        )
          return
        // When a list grows, only its last page is news.
        const pages = (payload.pages as Page<Moment>[]).slice(
          'direction' in meta.arg && meta.arg.direction ? -1 : 0
        )
        for (const moment of pages.flatMap(({ items }) => items)) merge(state, moment)
      }),
})

export const { momentsReceived, momentsGone, ticSent, ticAnswered } = moments.actions

/** With no answer the moment stays as it is, until the next connection tells. */
export function refetchMoment(id: string): Thunk {
  return async (dispatch) => {
    try {
      dispatch(momentsReceived([await call('GET /moments/:id', { id })]))
    } catch (error) {
      if (asRefusal(error).status === 404) dispatch(momentsGone([id]))
    }
  }
}
