import { existsSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import Sqlite from 'better-sqlite3'
import { databaseFile } from './db'
import type { Settings } from './settings'

/** A backup's database has this name until everything else has been copied. */
export const UNFINISHED_BACKUP = 'unfinished.sqlite'

/** Media with no database is half of a backup or a restore. Starting empty would hide that. */
export function requireWholeFolder(dataDir: string): void {
  if (existsSync(join(dataDir, UNFINISHED_BACKUP)))
    throw new Error(
      `${dataDir} is a backup that was interrupted. Restore one that finished.`
    )
  if (existsSync(join(dataDir, 'media')) && !existsSync(databaseFile(dataDir)))
    throw new Error(`${dataDir} has media but no database. Restore the database first.`)
}

type Bucketed = Pick<Settings, 'DATA_DIR' | 'S3_URL'>
const bucketNote = ({ DATA_DIR }: Bucketed): string => join(DATA_DIR, 'bucket')

const notedBucket = (settings: Bucketed): string | undefined =>
  existsSync(bucketNote(settings))
    ? readFileSync(bucketNote(settings), 'utf8')
    : undefined

/** Notes which bucket the server has, so that media is never moved where it would not look. */
export function noteBucket(settings: Bucketed): void {
  const noted = notedBucket(settings)
  if (noted === settings.S3_URL) return
  if (!settings.S3_URL)
    throw new Error(
      `This server keeps media in ${noted}. Set S3_URL, or restore a backup.`
    )
  writeFileSync(bucketNote(settings), settings.S3_URL)
}

export function requireServerHasBucket(settings: Bucketed): void {
  if (!settings.S3_URL || notedBucket(settings) !== settings.S3_URL)
    throw new Error(
      'Start the server with these S3 settings first, so that it finds what is moved.'
    )
}

/**
 * Keeps a second server out of a data folder, where it would clear the first one's uploads
 * as leftovers. SQLite's file lock ends with its process, so a crash leaves nothing stale.
 */
export function lockDataDir(dataDir: string): () => void {
  const lock = new Sqlite(join(dataDir, 'server.lock'), { timeout: 1000 })
  try {
    lock.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE')
  } catch (cause) {
    lock.close()
    throw new Error(`Another server is using ${dataDir}.`, { cause })
  }
  return () => lock.close()
}
