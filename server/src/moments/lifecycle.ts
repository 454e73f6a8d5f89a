import { expiryOf } from '@moments/core'
import type { Verdict } from '../check/verdict'
import type { Context } from '../context'
import type { Db } from '../db/db'
import { announceChange } from '../live/announce'
import { discardMedia } from '../uploads/discard'
import type { Rejection } from './rejections'

/** Uploads that the check or a moderator may still decide on. */
const UNSETTLED =
  "(status = 'pending' OR (status = 'rejected' AND rejection = 'guidelines'))"

/** Gives whether there was an unsettled moment with this id. */
export function settleMoment(ctx: Context, id: string, verdict: Verdict): boolean {
  const { db } = ctx
  if (
    !db.value(
      `SELECT 1 FROM moments WHERE id = ? AND width IS NOT NULL AND ${UNSETTLED}`,
      id
    )
  )
    return false
  if (verdict === 'reject') return rejectMoment(ctx, id, 'guidelines')
  if (verdict === 'hold')
    return db.run('UPDATE moments SET held = 1 WHERE id = ?', id) > 0
  const now = ctx.clock()
  db.run(
    `UPDATE moments SET status = 'live', rejection = NULL, rejected_at = NULL,
       published_at = :now, listed_at = :now, expires_at = :expiresAt
     WHERE id = :id`,
    { id, now, expiresAt: expiryOf(now, 0) }
  )
  announceChange(ctx, id, 'moment.approved')
  return true
}

export function rejectMoment(ctx: Context, id: string, rejection: Rejection): boolean {
  const changed = ctx.db.run(
    `UPDATE moments SET status = 'rejected', rejection = ?, rejected_at = ?, hidden = 0
     WHERE id = ? AND status NOT IN ('deleted', 'rejected')`,
    rejection,
    ctx.clock(),
    id
  )
  if (changed) announceChange(ctx, id, 'moment.rejected')
  return changed > 0
}

/** Leaves an empty row, which keeps a late retry of its upload from posting it again. */
export function eraseMoment(db: Db, id: string): void {
  db.run('DELETE FROM tics WHERE moment = (SELECT pk FROM moments WHERE id = ?)', id)
  db.run(
    `UPDATE moments SET status = 'deleted', width = NULL, height = NULL, placeholder = NULL,
       overlay_text = NULL, mentions = NULL, total_tic_minutes = 0, rejection = NULL
     WHERE id = ?`,
    id
  )
}

export async function deleteMoment(ctx: Context, id: string): Promise<void> {
  await discardMedia(ctx, () => {
    eraseMoment(ctx.db, id)
    return [id]
  })
  announceChange(ctx, id)
}
