import type { Audience, Person } from '@moments/core'
import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit'
import type { Trim } from '@/lib/posting/captured'
import type { DraftMedia } from '@/lib/posting/intake'
import type { Outgoing } from '@/lib/posting/outgoing'
import type { AppState } from '@/state/base/types'

/** Stored on the device. A change to this shape needs a migration in `storage.ts`. */
export type Draft = DraftMedia & {
  id: string
  ownerId: string
  overlayText: string
  mentioned: Person[]
  themeId: string | null
  /** Null until it is chosen or published. */
  audience: Audience | null
  failure: string | null
  /** What its owner last asked for. The outbox brings that about, across restarts. */
  intent: 'edit' | 'publish' | 'discard'
  /** The Idempotency-Key, which stands for one version of the draft. */
  key: string
  /** Whether the key may have reached the server. */
  claimed: boolean
  /** An earlier version's key, whose moment has yet to be withdrawn. */
  staleKey: string | null
  /** What is being sent, the trim that it was made for, and the server's name for it. */
  upload: (Outgoing & { trim: Trim | null; id: string | null }) | null
  momentId: string | null
}

export type Activity =
  | { stage: 'preparing' }
  | { stage: 'sending'; percent: number }
  | { stage: 'waiting'; reason: string }

export type DraftsState = {
  byId: Record<string, Draft>
  activity: Record<string, Activity | undefined>
}

declare module '@/state/base/types' {
  interface AppState {
    drafts: DraftsState
  }
}

const initialState: DraftsState = { byId: {}, activity: {} }

export const drafts = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftAdded(state, { payload }: PayloadAction<Draft>) {
      state.byId[payload.id] = payload
    },
    draftEdited(state, { payload }: PayloadAction<Partial<Draft> & { id: string }>) {
      Object.assign(state.byId[payload.id] ?? {}, payload)
    },
    draftRemoved(state, { payload }: PayloadAction<string>) {
      delete state.byId[payload]
      delete state.activity[payload]
    },
    activityChanged(state, { payload }: PayloadAction<{ id: string; to?: Activity }>) {
      state.activity[payload.id] = payload.to
    },
  },
})

export const { draftAdded, draftEdited, draftRemoved, activityChanged } = drafts.actions

/** The change that starts a new version, and marks what the last one made for withdrawal. */
export function newVersion({ key, claimed }: Draft): Partial<Draft> {
  return claimed ? { staleKey: key, key: nanoid(), claimed: false, momentId: null } : {}
}

export const selectOwnDrafts = ({ drafts, account }: AppState): Draft[] =>
  Object.values(drafts.byId).filter(({ ownerId }) => ownerId === account.user?.id)

export const selectOwnDraft = (state: AppState, id: string): Draft | undefined =>
  selectOwnDrafts(state).find((draft) => draft.id === id)

export const selectDraftOf = (state: AppState, momentId: string): Draft | undefined =>
  selectOwnDrafts(state).find((draft) => draft.momentId === momentId)
