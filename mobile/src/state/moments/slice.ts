import type { Moment, ServerEvent, TicLevel } from '@moments/core'
import { createSlice, current, isDraft, type PayloadAction } from '@reduxjs/toolkit'
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query'

type PendingTic = { id: string; level: TicLevel; expiresAtMs: number }
type EventAction<Type> = PayloadAction<Extract<ServerEvent, { type: Type }>>

/** Each moment is held once, so every screen that shows it changes together. */
export type MomentsState = {
  byId: Record<string, Moment>
  /** Tics on their way to the server, and the expiry that each should bring. */
  pendingTics: Record<string, PendingTic>
}

declare module '@/state/base/types' {
  interface AppState {
    moments: MomentsState
  }
}

const initialState: MomentsState = { byId: {}, pendingTics: {} }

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
  // The lighter picture is made a little later, and is not worth a second download.
  if (known?.mediaKey && known.status === 'live') moment.cardKey = known.cardKey
  if (known && known.totalTicMinutes > incoming.totalTicMinutes) {
    const { totalTicMinutes, expiresAt } = known
    Object.assign(moment, { totalTicMinutes, expiresAt }, unlockOf(known))
  }
  if (moment.status === 'deleted') delete byId[moment.id]
  else byId[moment.id] = copyWithStructuralSharing(known, moment)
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
    ownerBlocked({ byId }, { payload: userId }: PayloadAction<string>) {
      for (const id in byId) if (byId[id]?.ownerId === userId) delete byId[id]
    },
    expiryExtended({ byId }, { payload }: EventAction<'moment.expiresAt'>) {
      const { momentId, expiresAt, totalTicMinutes } = payload
      const known = byId[momentId]
      if (known && totalTicMinutes > known.totalTicMinutes)
        Object.assign(known, { expiresAt, totalTicMinutes, status: 'live' })
    },
    peekUnlocked({ byId }, { payload }: EventAction<'peek.unlocked'>) {
      const known = byId[payload.momentId]
      if (known && payload.unlockedSec > known.unlockedSec)
        Object.assign(known, unlockOf(payload))
    },
    giversCounted({ byId }, { payload }: EventAction<'tic.received'>) {
      const known = byId[payload.momentId]
      if (known) known.giverCount = Math.max(known.giverCount ?? 0, payload.giverCount)
    },
    ticSent(state, { payload }: PayloadAction<PendingTic>) {
      state.pendingTics[payload.id] = payload
    },
    ticAnswered(state, { payload }: PayloadAction<string>) {
      delete state.pendingTics[payload]
    },
  },
})

export const {
  momentsReceived,
  momentsGone,
  ownerBlocked,
  expiryExtended,
  peekUnlocked,
  giversCounted,
  ticSent,
  ticAnswered,
} = moments.actions
