import { DAY } from '@moments/core'
import type { Db } from '../base/db'
import type { Records } from './events'

/** A key keeps giving its moment after this. Only the comparison of fields and a discard end. */
const KEPT_MS = 30 * DAY

export type KeyHistory = {
  momentId?: string
  /** Of the fields that made the moment, where they are known. */
  digest?: string
  isDiscarded: boolean
}

export function historyOfKey(db: Db, owner: number, key: string): KeyHistory {
  const digest = db.value<string | null>(
    'SELECT fields_digest FROM upload_keys WHERE owner = ? AND key = ?',
    owner,
    key
  )
  const momentId = db.value<string>(
    'SELECT id FROM moments WHERE owner = ? AND idempotency_key = ?',
    owner,
    key
  )
  return { momentId, digest: digest ?? undefined, isDiscarded: digest === null }
}

/** Without a digest, the key is discarded. */
export function recordKey(
  { db, clock }: Records,
  owner: number,
  key: string,
  digest: string | null
): void {
  db.run('REPLACE INTO upload_keys VALUES (?, ?, ?, ?)', owner, key, digest, clock())
}

export function forgetOldKeys({ db, clock }: Records): void {
  db.run('DELETE FROM upload_keys WHERE created_at <= ?', clock() - KEPT_MS)
}

/** A key is the client's own text, so it goes when its account is erased. */
export function forgetKeysOf(db: Db, owner: number): void {
  db.run('DELETE FROM upload_keys WHERE owner = ?', owner)
}
