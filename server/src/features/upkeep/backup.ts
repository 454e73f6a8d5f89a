import { constants, existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs'
import { copyFile, rename } from 'node:fs/promises'
import { join, resolve } from 'node:path'
import type { MomentKind } from '@moments/core'
import { UNFINISHED_BACKUP } from '../../base/data-folder'
import { Db, databaseFile } from '../../base/db'
import { MediaGone } from '../../media/faults'
import { AVATAR, SOURCE, THUMB, WHOLE } from '../../media/keys'
import { flush, isMissing } from '../../media/store/disk'
import { MediaStore } from '../../media/store/store'
import { eraseAvatars } from '../../records/avatars'
import { recordsOf } from '../../records/events'
import { eraseMoment } from '../../records/moments/write'

type Upload = { id: string; kind: MomentKind | 'avatar'; decoded: 0 | 1 }

/** Everything that has files. */
const UPLOADS = `
  SELECT id, kind, width IS NOT NULL AS decoded FROM moments
  WHERE width IS NOT NULL OR status = 'pending' OR rejection = 'our_fault'
  UNION ALL SELECT id, 'avatar', status = 'approved' FROM avatars`

/** The files without which an upload is lost. An original stands in for what is made from it. */
function missingFrom({ kind, decoded }: Upload, names: string[]): string[] {
  if (names.includes(SOURCE)) return []
  const needed = kind === 'avatar' ? [AVATAR] : [WHOLE[kind], ...(decoded ? [THUMB] : [])]
  return needed.filter((name) => !names.includes(name))
}

/** Gives the names of the files that it copied. */
function copyMedia(from: MediaStore, to: MediaStore, id: string): Promise<string[]> {
  return to.inWorkspace(async (folder) => {
    const copied: string[] = []
    // Twice, because an encode may replace an original with its result meanwhile.
    for (let pass = 0, changed = true; pass < 2 && changed; pass++) {
      changed = false
      for (const name of await from.list(id)) {
        if (copied.includes(name)) continue
        try {
          await from.withFile(id, name, (file) =>
            copyFile(file, join(folder, name), constants.COPYFILE_FICLONE)
          )
          copied.push(name)
        } catch (error) {
          if (!(error instanceof MediaGone || isMissing(error))) throw error
          changed = true
        }
      }
    }
    if (copied.length > 0) await to.moveIn(folder, id)
    return copied
  })
}

/**
 * Writes a folder that can serve as a DATA_DIR: a snapshot of the database, and the media that
 * it names. The database gets its real name last, so an interrupted backup cannot pass for whole.
 */
export async function backUp(db: Db, store: MediaStore, folder: string): Promise<string> {
  const target = resolve(folder)
  if (existsSync(target) && readdirSync(target).length > 0)
    throw new Error(`${target} is not empty.`)
  const unfinished = join(target, UNFINISHED_BACKUP)
  mkdirSync(target, { recursive: true, mode: 0o700 })
  writeFileSync(unfinished, '')
  db.run('VACUUM INTO ?', unfinished)

  const snapshot = new Db(unfinished)
  const copy = new MediaStore(target)
  const missing: string[] = []
  let count = 0
  for (const upload of snapshot.all<Upload>(UPLOADS)) {
    const { id } = upload
    const lost = missingFrom(upload, await copyMedia(store, copy, id))
    if (lost.length === 0) count++
    else if (db.value(`SELECT 1 FROM (${UPLOADS}) WHERE id = ?`, id))
      missing.push(...lost.map((name) => `${id}/${name}`))
    else {
      // Deleted since the snapshot.
      eraseMoment(recordsOf(snapshot), id)
      eraseAvatars(snapshot, 'id = ?', id)
      await copy.remove(id)
    }
  }
  snapshot.close()
  await copy.recover()
  await flush(unfinished)
  await rename(unfinished, databaseFile(target))
  await flush(target)
  const done = `Backed up the database and ${count} uploads to ${target}.`
  if (missing.length > 0)
    throw new Error(
      `${done}\nThese files are missing from the server:\n${missing.join('\n')}`
    )
  return done
}
