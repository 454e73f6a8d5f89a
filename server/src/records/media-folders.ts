// Keeps media folders and their rows in step. A folder is listed in `loose_media` for as long
// as no row owns it, so that it still goes after a crash, or an outage of the store.
import { setTimeout as sleep } from 'node:timers/promises'
import { SECOND } from '@moments/core'
import type { Db } from '../base/db'
import type { MediaStore } from '../media/store/store'
import type { Records } from './events'
import { removeJob } from './upload-jobs'

export type RecordsAndMedia = Records & { store: MediaStore }

const REMOVAL_WAIT_MS = 3 * SECOND
/** Folders that are listed as loose because they are on their way in. */
const arriving = new Set<string>()

const markUnowned = (db: Db, id: string): number =>
  db.run('INSERT OR IGNORE INTO loose_media VALUES (?)', id)
const clearMark = (db: Db, id: string): number =>
  db.run('DELETE FROM loose_media WHERE media_id = ?', id)

async function removeFolder({ db, store }: RecordsAndMedia, id: string): Promise<void> {
  await store.remove(id)
  clearMark(db, id)
}

/** What a slow or absent store has not removed in this time is left to `removeUnownedMedia`. */
async function tryRemoving(needs: RecordsAndMedia, ids: string[]): Promise<void> {
  await Promise.race([
    Promise.allSettled(ids.map((id) => removeFolder(needs, id))),
    sleep(REMOVAL_WAIT_MS, undefined, { ref: false }),
  ])
}

export async function removeUnownedMedia(
  needs: RecordsAndMedia,
  signal?: AbortSignal
): Promise<void> {
  const ids = needs.db.values<string>('SELECT media_id FROM loose_media')
  for (const id of ids.filter((id) => !arriving.has(id))) {
    signal?.throwIfAborted()
    await removeFolder(needs, id)
  }
}

/**
 * Makes a workspace the durable media of a new row, which `claim` inserts under this id.
 * If `claim` declines, fails or is never reached, the files go.
 */
export async function adoptMedia(
  needs: RecordsAndMedia,
  workspace: string,
  id: string,
  claim: () => boolean
): Promise<void> {
  const { db, store } = needs
  let claimed = false
  arriving.add(id)
  try {
    await db.grouped(() => markUnowned(db, id))
    await store.moveIn(workspace, id)
    claimed = db.transaction(() => claim() && clearMark(db, id) > 0)
  } finally {
    arriving.delete(id)
    if (!claimed) await tryRemoving(needs, [id])
  }
}

/** Runs `dropRows` in a transaction, then ends all work on the ids it gives and removes their files. */
export async function discardMedia(
  needs: RecordsAndMedia,
  dropRows: () => string[]
): Promise<void> {
  const ids = needs.db.transaction(() =>
    dropRows().map((id) => {
      removeJob(needs, id)
      markUnowned(needs.db, id)
      return id
    })
  )
  await tryRemoving(needs, ids)
}
