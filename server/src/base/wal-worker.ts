import { closeSync, fdatasyncSync, openSync } from 'node:fs'
import Sqlite from 'better-sqlite3'

/** SQLite holds no lock on the log's file, so closing it here releases none. */
export function flush(database: string): void {
  const log = openSync(`${database}-wal`, 'r+')
  try {
    fdatasyncSync(log)
  } finally {
    closeSync(log)
  }
}

export function checkpoint(database: string): void {
  const sqlite = new Sqlite(database, { fileMustExist: true })
  try {
    sqlite.pragma('wal_checkpoint(PASSIVE)')
  } finally {
    sqlite.close()
  }
}
