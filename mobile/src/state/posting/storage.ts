import { createMigrate, type PersistedState } from 'redux-persist'
import { disk } from '@/lib/storage/disk'
import { storage } from '@/lib/storage/storage'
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

const draftsIn = (stored = '{}'): DraftsState['byId'] =>
  JSON.parse(JSON.parse(stored).byId ?? '{}')

/** The drafts as this tab last read or wrote them. */
let known: DraftsState['byId'] = {}

/** A browser's tabs share one record, so each writes into it only the drafts that it has changed. */
const sharedDisk: typeof disk = {
  ...disk,
  async getItem(key) {
    const stored = storage.getString(key)
    known = draftsIn(stored)
    return stored
  },
  async setItem(key, value) {
    const [own, merged] = [draftsIn(value), draftsIn(storage.getString(key))]
    // A draft that this tab removed becomes undefined, which JSON leaves out.
    for (const id of Object.keys({ ...known, ...own }))
      if (JSON.stringify(own[id]) !== JSON.stringify(known[id]))
        Object.assign(merged, { [id]: own[id] })
    storage.set(
      key,
      JSON.stringify({ ...JSON.parse(value), byId: JSON.stringify(merged) })
    )
    known = own
  },
}

export const DRAFT_STORAGE = {
  storage: sharedDisk,
  whitelist: ['byId'],
  version: 2,
  migrate: createMigrate({ 2: fromFormat1 }),
}
