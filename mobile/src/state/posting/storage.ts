import { createMigrate, type PersistedState } from 'redux-persist'
import type { Draft, DraftsState } from './slice'

/** What a draft holds before anything has been asked of it. */
export const UNSENT = {
  audience: null,
  intent: 'edit',
  claimed: false,
  staleKey: null,
  upload: null,
  momentId: null,
} as const satisfies Partial<Draft>

/** Format 1 used the id as the key, and did not record whether it had been sent. */
function fromFormat1(stored: PersistedState): PersistedState {
  const { byId } = stored as unknown as DraftsState
  const unknown = { ...UNSENT, size: null, isAnimation: false, claimed: true }
  const drafts = Object.entries(byId).map(([id, draft]) => [
    id,
    { ...draft, ...unknown, key: id },
  ])
  return Object.assign({}, stored, { byId: Object.fromEntries(drafts) })
}

export const DRAFT_STORAGE = {
  whitelist: ['byId'],
  version: 2,
  migrate: createMigrate({ 2: fromFormat1 }),
}
