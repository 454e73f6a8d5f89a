import type { MomentKind, Person } from '@moments/core'
import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

export type Trim = { startSec: number; endSec: number }

/** Stored on the device. A change to this shape needs a migration in `store.ts`. */
export type Draft = {
  /** Also the upload's Idempotency-Key, so one draft makes one moment. */
  id: string
  ownerId: string
  kind: MomentKind
  file: string
  seconds: number | null
  trim: Trim | null
  overlayText: string
  mentioned: Person[]
  themeId: string | null
  failure: string | null
}

type Progress = { id: string; percent?: number }
type DraftsState = {
  byId: Record<string, Draft>
  /** Percent sent, for the drafts that are uploading. */
  progress: Record<string, number | undefined>
}

declare module '@/state/base/types' {
  interface AppState {
    drafts: DraftsState
  }
}

const initialState: DraftsState = { byId: {}, progress: {} }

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
    },
    uploadProgressed(state, { payload }: PayloadAction<Progress>) {
      state.progress[payload.id] = payload.percent
    },
  },
})

export const { draftAdded, draftEdited, draftRemoved, uploadProgressed } = drafts.actions
