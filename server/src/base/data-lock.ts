import { join } from 'node:path'
import Sqlite from 'better-sqlite3'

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
