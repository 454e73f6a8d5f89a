// Keeps media folders and their rows in step. A folder is listed in `loose_media` for as long
// as no row owns it, so after a crash the next start knows to remove it.
import { basename } from 'node:path'
import type { Db } from '../base/db'
import type { MediaStore } from '../media/store/store'
import type { Records } from './events'
import { removeJob } from './upload-jobs'

export type RecordsAndMedia = Records & { store: MediaStore }

const markUnowned = (db: Db, id: string): number =>
  db.run('INSERT OR IGNORE INTO loose_media VALUES (?)', id)
const clearMark = (db: Db, id: string): number =>
  db.run('DELETE FROM loose_media WHERE media_id = ?', id)

async function removeFolder({ db, store }: RecordsAndMedia, id: string): Promise<void> {
  await store.remove(id)
  clearMark(db, id)
}

export async function removeUnownedMedia(needs: RecordsAndMedia): Promise<void> {
  for (const id of needs.db.values<string>('SELECT media_id FROM loose_media'))
    await removeFolder(needs, id)
}

/**
 * Makes a workspace the durable media of a new row, which `claim` inserts under the id it
 * is given. If `claim` declines, fails or is never reached, the files go.
 */
export async function adoptMedia(
  needs: RecordsAndMedia,
  workspace: string,
  claim: (id: string) => boolean
): Promise<void> {
  const { db, store } = needs
  const id = basename(workspace)
  let claimed = false
  try {
    await db.grouped(() => markUnowned(db, id))
    await store.moveIn(workspace, id)
    claimed = db.transaction(() => claim(id) && clearMark(db, id) > 0)
  } finally {
    if (!claimed) await removeFolder(needs, id)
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
  await Promise.all(ids.map((id) => removeFolder(needs, id)))
}
