// The only writer of `moments`: each change of a moment's state is one function here.

import {
  ENDING_SOON_MS,
  expiryAfterHiding,
  expiryOf,
  extendExpiry,
  isOver,
  SECOND,
  TICS,
  type TicLevel,
} from '@moments/core'
import type { Viewer } from '../../base/router'
import type { Verdict } from '../../media/check/verdict'
import type { PictureInfo } from '../../media/photo'
import type { Records } from '../events'
import { discardMedia, type RecordsAndMedia } from '../media-folders'
import { isListedForAll, type PeekState, unlockOf } from './access'
import { findMoment, type MomentRecord, NO_VIEWER } from './read'
import type { Rejection } from './rejections'
import { eraseTics, insertTic } from './tics'

export type MomentChange =
  | 'held'
  | 'requeued'
  | 'approved'
  | 'rejected'
  | 'expired'
  | 'revived'
  | 'hidden'
  | 'restored'
  | 'deleted'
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
  | 'audience'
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
       overlay_text, mentions, theme_id, created_at, listed_at, audience, listed_for_all, idempotency_key)
     SELECT :id, pk, active, :kind, 'pending', :width, :height, :placeholder,
       :overlayText, :mentions, :themeId, :now, :now, :audience, 0, :key
     FROM users WHERE pk = :owner ON CONFLICT DO NOTHING`,
    { ...row, id, now: clock() }
  )
  return added > 0
}

/** What an upload turned out to be, once decoded. A photo has no duration. */
export function describeMoment(
  { db, events }: Records,
  id: string,
  info: PictureInfo & { durationSec?: number }
): void {
  const { durationSec = null } = info
  const described = db.run(
    `UPDATE moments SET width = :width, height = :height, placeholder = :placeholder,
       duration_sec = :durationSec
     WHERE id = :id AND status = 'pending'`,
    { ...info, durationSec, id }
  )
  if (described && durationSec)
    events.raise('peek.encoded', { id, kind: 'peek', durationSec, totalTicMinutes: 0 })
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
  return change(records, 'held', 'SET held = 1 WHERE id = :id', { id })
}

function approveMoment(records: Records, id: string): boolean {
  const now = records.clock()
  const forAll = Number(
    isListedForAll(findMoment(records.db, NO_VIEWER, id) as MomentRecord)
  )
  const sql = `SET status = 'live', rejection = NULL, rejected_at = NULL, listed_for_all = :forAll,
    published_at = :now, listed_at = :now, expires_at = :expiresAt WHERE id = :id`
  return change(records, 'approved', sql, {
    id,
    now,
    forAll,
    expiresAt: expiryOf(now, 0),
  })
}

/** Its media stays until the purge, for a moderator or an operator who may undo this. */
export function rejectMoment(records: Records, id: string, why: Rejection): boolean {
  const sql = `SET status = 'rejected', rejection = :why, rejected_at = :now, hidden = 0,
    hidden_at = iif(published_at IS NULL, NULL, ifnull(hidden_at, :now))
    WHERE id = :id AND status NOT IN ('deleted', 'rejected')`
  return change(records, 'rejected', sql, { id, why, now: records.clock() })
}

/** Makes an upload that was set aside pending again. */
export function requeueMoment(records: Records, id: string): boolean {
  const sql = `SET status = 'pending', rejection = NULL, rejected_at = NULL
    WHERE id = :id AND rejection = 'our_fault' AND published_at IS NULL`
  return change(records, 'requeued', sql, { id })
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
  const [at, endedAt] = [clock(), before.expiresAt as number]
  const total = before.totalTicMinutes + minutes
  const tic = {
    giver: giver.pk,
    level,
    total,
    at,
    leftSec: Math.ceil((endedAt - at) / SECOND),
  }
  const moment = {
    ...before,
    myTicLevel: level,
    totalTicMinutes: total,
    giverCount: before.giverCount + 1,
    expiresAt: extendExpiry(endedAt, minutes),
  }
  insertTic(db, moment.pk, tic)
  db.run(
    `UPDATE moments SET total_tic_minutes = :totalTicMinutes, tic_count = :giverCount,
       expires_at = :expiresAt WHERE pk = :pk`,
    moment
  )
  // Apart, because two indexes hold this column and most tics leave it alone.
  if (isListedForAll(moment) && !isListedForAll(before))
    db.run('UPDATE moments SET listed_for_all = 1 WHERE pk = ?', moment.pk)
  const wasLocked = !unlockOf(before).fullyUnlocked
  events.raise('tic.given', { moment, giver, level, tic, wasLocked })
  return moment
}

const ENDS_BY = "status = 'live' AND expires_at <= :by"

export function expireMoments(records: Records, pks: number[], by: number): void {
  const sql = `NOT INDEXED SET status = 'expired'
    WHERE pk IN (SELECT value FROM json_each(:pks)) AND ${ENDS_BY}`
  change(records, 'expired', sql, { by, pks: JSON.stringify(pks) })
}

export function markEndingSoon({ db, clock, events }: Records, pks: number[]): void {
  const now = clock()
  const ending = db.all<EndingMoment>(
    `UPDATE moments NOT INDEXED SET ending_soon_sent = 1
     WHERE pk IN (SELECT value FROM json_each(:pks)) AND ${ENDS_BY}
       AND expires_at > :now AND NOT ending_soon_sent
     RETURNING id, owner, listed_at AS lifeStart`,
    { now, by: now + ENDING_SOON_MS, pks: JSON.stringify(pks) }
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
    expires_at = :expiresAt, ending_soon_sent = 0, lives = lives + 1 WHERE pk = :pk`
  records.db.transaction(() => {
    records.db.run('INSERT INTO revivals VALUES (?, ?, ?, ?)', owner, weekOf, pk, now)
    change(records, 'revived', sql, { pk, now, expiresAt: expiryOf(now, 0) })
  })
}

export function hideMoment(records: Records, pk: number): boolean {
  const sql = `SET hidden = 1, hidden_at = :now
    WHERE pk = :pk AND NOT hidden AND status IN ('live', 'expired')`
  return change(records, 'hidden', sql, { pk, now: records.clock() })
}

/** Shows a moment again if it matches `where`, and gives back the time that it was away. */
function bringBack(records: Records, pk: number, where: string): boolean {
  const now = records.clock()
  const away = records.db.get<{ expiresAt: number; since: number }>(
    `SELECT expires_at AS expiresAt, ifnull(hidden_at, :now) AS since FROM moments WHERE pk = :pk AND ${where}`,
    { pk, now }
  )
  if (!away) return false
  const expiresAt = expiryAfterHiding(away.expiresAt, away.since, now)
  const status = isOver(expiresAt, now) ? 'expired' : 'live'
  const sql = `SET status = :status, expires_at = :expiresAt, hidden = 0, hidden_at = NULL,
    rejection = NULL, rejected_at = NULL WHERE pk = :pk`
  return change(records, 'restored', sql, { pk, status, expiresAt })
}

export function restoreMoment(records: Records, pk: number): boolean {
  return bringBack(records, pk, "hidden AND status IN ('live', 'expired')")
}

export function undoRemoval(records: Records, pk: number): boolean {
  return bringBack(
    records,
    pk,
    "status = 'rejected' AND rejection = 'removed' AND published_at IS NOT NULL"
  )
}

/** Deletes it for every user, but leaves its text and media for moderators until `deleteMoment`. */
export function withdrawMoment(records: Records, id: string): void {
  records.db.transaction(() => {
    eraseTics(records.db, id)
    const sql = "SET status = 'deleted', withdrawn_at = :now WHERE id = :id"
    change(records, 'deleted', sql, { id, now: records.clock() })
  })
}

/** Leaves an empty row, which keeps a late retry of its upload from posting it again. */
export function eraseMoment(records: Records, id: string): void {
  eraseTics(records.db, id)
  const sql = `SET status = 'deleted', width = NULL, height = NULL, placeholder = NULL,
    overlay_text = NULL, mentions = NULL, total_tic_minutes = 0, tic_count = 0,
    rejection = NULL, withdrawn_at = NULL WHERE id = :id`
  change(records, 'deleted', sql, { id })
}

export function deleteMoment(needs: RecordsAndMedia, id: string): Promise<void> {
  return discardMedia(needs, () => {
    eraseMoment(needs, id)
    return [id]
  })
}

/** A key is text that the owner's client chose, so it goes when the account is erased. */
export function forgetIdempotencyKeys({ db }: Records, owner: number): void {
  db.run('UPDATE moments SET idempotency_key = NULL WHERE owner = ?', owner)
}
