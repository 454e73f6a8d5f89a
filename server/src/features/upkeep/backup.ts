import { constants, existsSync, readdirSync } from 'node:fs'
import { copyFile, mkdir, rename, rmdir } from 'node:fs/promises'
import { join, resolve } from 'node:path'
import { Db, databaseFile } from '../../base/db'
import { AVATAR, SOURCE, THUMB, WHOLE } from '../../media/keys'
import { flush, mediaFolder } from '../../media/store/disk'
import { eraseAvatars } from '../../records/avatars'
import { recordsOf } from '../../records/events'
import { eraseMoment } from '../../records/moments/write'

/** A peek's source comes first: by the time it is gone, the encoded peek is there. */
const FILES = [SOURCE, WHOLE.peek, WHOLE.photo, THUMB, AVATAR]

/** Gives whether the folder still had anything to copy. */
async function copyMedia(from: string, to: string): Promise<boolean> {
  await mkdir(to, { recursive: true })
  let copied = false
  for (const name of FILES) {
    try {
      await copyFile(join(from, name), join(to, name), constants.COPYFILE_FICLONE)
      await flush(join(to, name))
      copied = true
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error
    }
  }
  if (!copied) await rmdir(to)
  return copied
}

/**
 * Writes a folder that can serve as a DATA_DIR: a snapshot of the database, and the media that
 * it names. The database gets its real name last, so an interrupted backup cannot pass for whole.
 */
export async function backUp(db: Db, dataDir: string, folder: string): Promise<string> {
  const target = resolve(folder)
  if (existsSync(target) && readdirSync(target).length > 0)
    throw new Error(`${target} is not empty.`)
  await mkdir(target, { recursive: true, mode: 0o700 })
  const unfinished = join(target, 'unfinished.sqlite')
  db.run('VACUUM INTO ?', unfinished)

  const snapshot = new Db(unfinished)
  const ids = snapshot.values<string>(
    "SELECT id FROM moments WHERE width IS NOT NULL OR status = 'pending' UNION ALL SELECT id FROM avatars"
  )
  let gone = 0
  for (const id of ids) {
    if (await copyMedia(mediaFolder(dataDir, id), mediaFolder(target, id))) continue
    gone++
    eraseMoment(recordsOf(snapshot), id)
    eraseAvatars(snapshot, 'id = ?', id)
  }
  snapshot.close()
  await flush(unfinished)
  await rename(unfinished, databaseFile(target))
  const leftOut = gone
    ? ` Left out ${gone} whose files were gone, as when deleted during the backup.`
    : ''
  return `Backed up the database and ${ids.length - gone} uploads to ${target}.${leftOut}`
}
