// The only writer of `moments`: each change of a moment's state is one function here.

import {
  ENDING_SOON_MS,
  expiryOf,
  extendExpiry,
  LIFETIME_MS,
  TICS,
  type TicLevel,
} from '@moments/core'
import type { Viewer } from '../../base/router'
import type { Verdict } from '../../media/check/verdict'
import type { PeekInfo } from '../../media/peek'
import type { Records } from '../events'
import { discardMedia, type RecordsAndMedia } from '../media-folders'
import { type PeekState, unlockOf } from './access'
import type { MomentRecord } from './read'
import type { Rejection } from './rejections'
import { eraseTics, insertTic } from './tics'

export type MomentChange =
  'approved' | 'rejected' | 'expired' | 'revived' | 'hidden' | 'restored' | 'deleted'
export type EndingMoment = { id: string; owner: number; lifeStart: number }

declare module '../events' {
  interface RecordEvents {
    'moment.changed': { id: string; change: MomentChange }
    'moment.endingSoon': EndingMoment
    'peek.encoded': PeekState
  }
}

/** Changes the rows that match, raises the change for each, and gives whether any did. */
function change(
  { db, events }: Records,
  change: MomentChange,
  setWhere: string,
  params: object
): boolean {
  const ids = db.values<string>(`UPDATE moments ${setWhere} RETURNING id`, params)
  for (const id of ids) events.raise('moment.changed', { id, change })
  return ids.length > 0
}

export type NewMoment = Pick<
  MomentRecord,
  | 'owner'
  | 'kind'
  | 'width'
  | 'height'
  | 'placeholder'
  | 'overlayText'
  | 'mentions'
  | 'themeId'
> & { key: string | null }

/** Gives false if a moment with the same idempotency key got there first. */
export function createMoment(
  { db, clock }: Records,
  id: string,
  row: NewMoment
): boolean {
  const added = db.run(
    `INSERT INTO moments (id, owner, owner_active, kind, status, width, height, placeholder,
       overlay_text, mentions, theme_id, created_at, listed_at, fully_unlocked, idempotency_key)
     SELECT :id, pk, active, :kind, 'pending', :width, :height, :placeholder,
       :overlayText, :mentions, :themeId, :now, :now, :kind = 'photo', :key
     FROM users WHERE pk = :owner ON CONFLICT DO NOTHING`,
    { ...row, id, now: clock() }
  )
  return added > 0
}

export function recordEncodedPeek(
  { db, events }: Records,
  id: string,
  info: PeekInfo
): void {
  const peek = { ...info, id, kind: 'peek', totalTicMinutes: 0 } as const
  db.run(
    `UPDATE moments SET width = :width, height = :height, placeholder = :placeholder,
       duration_sec = :durationSec, fully_unlocked = :unlocked
     WHERE id = :id`,
    { ...peek, unlocked: Number(unlockOf(peek).fullyUnlocked) }
  )
  events.raise('peek.encoded', peek)
}

/** Gives whether this was an upload that the check or a moderator could still decide on. */
export function applyMomentVerdict(
  records: Records,
  id: string,
  verdict: Verdict
): boolean {
  const { db } = records
  const undecided = db.value(
    `SELECT 1 FROM moments WHERE id = ? AND width IS NOT NULL
       AND (status = 'pending' OR (status = 'rejected' AND rejection = 'guidelines'))`,
    id
  )
  if (!undecided) return false
  if (verdict === 'approve') return approveMoment(records, id)
  if (verdict === 'reject') return rejectMoment(records, id, 'guidelines')
  return db.run('UPDATE moments SET held = 1 WHERE id = ?', id) > 0
}

function approveMoment(records: Records, id: string): boolean {
  const now = records.clock()
  const sql = `SET status = 'live', rejection = NULL, rejected_at = NULL,
    published_at = :now, listed_at = :now, expires_at = :expiresAt WHERE id = :id`
  return change(records, 'approved', sql, { id, now, expiresAt: expiryOf(now, 0) })
}

export function rejectMoment(records: Records, id: string, why: Rejection): boolean {
  const sql = `SET status = 'rejected', rejection = :why, rejected_at = :now, hidden = 0
    WHERE id = :id AND status NOT IN ('deleted', 'rejected')`
  return change(records, 'rejected', sql, { id, why, now: records.clock() })
}

/** For a fault in the file itself, which is of no use to a moderator and so goes at once. */
export function rejectFile(
  needs: RecordsAndMedia,
  id: string,
  why: Rejection
): Promise<void> {
  return discardMedia(needs, () => {
    needs.db.run('UPDATE moments SET width = NULL, height = NULL WHERE id = ?', id)
    rejectMoment(needs, id, why)
    return [id]
  })
}

/** Adds the giver's tic, its time and its unlock. Call inside the transaction that read `before`. */
export function ticMoment(
  records: Records,
  before: MomentRecord,
  giver: Viewer,
  level: TicLevel
): MomentRecord {
  const { db, clock, events } = records
  const { minutes } = TICS[level]
  const moment = {
    ...before,
    myTicLevel: level,
    totalTicMinutes: before.totalTicMinutes + minutes,
    expiresAt: extendExpiry(before.expiresAt as number, minutes),
  }
  insertTic(db, moment, giver.pk, level, clock())
  db.run(
    'UPDATE moments SET total_tic_minutes = :totalTicMinutes, expires_at = :expiresAt WHERE pk = :pk',
    moment
  )
  const wasLocked = !unlockOf(before).fullyUnlocked
  // Apart, because two indexes hold this column and most tics leave it alone.
  if (wasLocked && unlockOf(moment).fullyUnlocked)
    db.run('UPDATE moments SET fully_unlocked = 1 WHERE pk = ?', moment.pk)
  events.raise('tic.given', { moment, giver, level, wasLocked })
  return moment
}

/** No life is shorter than a day, so younger moments need not be looked at. */
export const ENDS_BY = `status = 'live' AND listed_at <= :by - ${LIFETIME_MS} AND expires_at <= :by`

export function expireMoments(records: Records, pks: number[], by: number): void {
  const sql = `NOT INDEXED SET status = 'expired'
    WHERE pk IN (SELECT value FROM json_each(:pks)) AND ${ENDS_BY}`
  change(records, 'expired', sql, { by, pks: JSON.stringify(pks) })
}

export function markEndingSoon({ db, clock, events }: Records): void {
  const ending = db.all<EndingMoment>(
    `UPDATE moments SET ending_soon_sent = 1
     WHERE ${ENDS_BY} AND expires_at > :by - ${ENDING_SOON_MS} AND NOT ending_soon_sent
     RETURNING id, owner, listed_at AS lifeStart`,
    { by: clock() + ENDING_SOON_MS }
  )
  for (const moment of ending) events.raise('moment.endingSoon', moment)
}

export function reviveMoment(
  records: Records,
  { pk, owner }: MomentRecord,
  weekOf: string
): void {
  const now = records.clock()
  const sql = `SET status = 'live', revived_at = :now, listed_at = :now,
    expires_at = :expiresAt, ending_soon_sent = 0 WHERE pk = :pk`
  records.db.transaction(() => {
    records.db.run('INSERT INTO revivals VALUES (?, ?, ?, ?)', owner, weekOf, pk, now)
    change(records, 'revived', sql, { pk, now, expiresAt: expiryOf(now, 0) })
  })
}

export function hideMoment(records: Records, pk: number): void {
  const sql =
    "SET hidden = 1 WHERE pk = :pk AND NOT hidden AND status IN ('live', 'expired')"
  change(records, 'hidden', sql, { pk })
}

export function restoreMoment(records: Records, pk: number): void {
  const sql = "SET hidden = 0 WHERE pk = :pk AND hidden AND status IN ('live', 'expired')"
  change(records, 'restored', sql, { pk })
}

/** Leaves an empty row, which keeps a late retry of its upload from posting it again. */
export function eraseMoment(records: Records, id: string): void {
  eraseTics(records.db, id)
  const sql = `SET status = 'deleted', width = NULL, height = NULL, placeholder = NULL,
    overlay_text = NULL, mentions = NULL, total_tic_minutes = 0, rejection = NULL WHERE id = :id`
  change(records, 'deleted', sql, { id })
}

export function deleteMoment(needs: RecordsAndMedia, id: string): Promise<void> {
  return discardMedia(needs, () => {
    eraseMoment(needs, id)
    return [id]
  })
}
