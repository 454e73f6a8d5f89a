import { DAY } from '@moments/core'
import type { Db } from '../base/db'
import type { Records } from './events'
import { chargeAllowance } from './upload-allowance'

const ABANDONED_AFTER_MS = DAY

export type Resumable = { id: string; owner: number; size: number }

/** Its whole size counts towards the allowance from now, so it is never refused halfway. */
export function addResumable(records: Records, upload: Resumable): void {
  records.db.transaction(() => {
    chargeAllowance(records, { ...upload, bytes: upload.size })
    records.db.run('INSERT INTO resumable_uploads VALUES (:id, :owner, :size, :now)', {
      ...upload,
      now: records.clock(),
    })
  })
}

/** Somebody else's upload, and an abandoned one, are as good as missing. */
export function findResumable(
  { db, clock }: Records,
  owner: number,
  id: string
): Resumable | undefined {
  return db.get(
    'SELECT id, owner, size FROM resumable_uploads WHERE id = ? AND owner = ? AND touched_at > ?',
    id,
    owner,
    clock() - ABANDONED_AFTER_MS
  )
}

export function touchResumable({ db, clock }: Records, id: string): void {
  db.run('UPDATE resumable_uploads SET touched_at = ? WHERE id = ?', clock(), id)
}

/** Gives whether it was still there. */
export function eraseResumable(db: Db, id: string): boolean {
  return db.run('DELETE FROM resumable_uploads WHERE id = ?', id) > 0
}

export function everyResumable(db: Db): string[] {
  return db.values('SELECT id FROM resumable_uploads')
}

/** Those that were abandoned, or whose account is closed. */
export function unwantedResumables({ db, clock }: Records): string[] {
  return db.values(
    `SELECT id FROM resumable_uploads WHERE touched_at <= ?
       OR NOT (SELECT active FROM users WHERE pk = owner)`,
    clock() - ABANDONED_AFTER_MS
  )
}
