import { MINUTE, type Moment, TICS, type TicLevel, ticNotice } from '@moments/core'
import type { Viewer } from '../accounts/sessions'
import type { Context } from '../context'
import { ApiError } from '../http/errors'
import { announceTic } from '../live/announce'
import { prepareCut } from '../media/cuts'
import { requireSeen, unlockOf } from '../moments/access'
import { present } from '../moments/present'
import type { MomentRecord } from '../moments/records'
import { notify } from '../notices/notify'

export const ticId = (momentId: string, runningTotal: number): string =>
  `${momentId}:${runningTotal}`

type Given = {
  record: MomentRecord & { expiresAt: number }
  wasLocked: boolean
  at: number
}

/** Access, the tic, its time and its unlock are one transaction, so none can race another. */
function recordTic(
  ctx: Context,
  giver: number,
  momentId: string,
  level: TicLevel
): Given {
  const { db } = ctx
  const at = ctx.clock()
  const before = requireSeen(ctx, giver, momentId)
  if (before.owner === giver)
    throw new ApiError(403, 'own_moment', 'You cannot give time to your own moment.')
  const { minutes } = TICS[level]
  const record = {
    ...before,
    myTicLevel: level,
    totalTicMinutes: before.totalTicMinutes + minutes,
    expiresAt: (before.expiresAt as number) + minutes * MINUTE,
  }
  const added = db.run(
    'INSERT INTO tics VALUES (?, ?, ?, ?, ?, ?) ON CONFLICT DO NOTHING',
    record.pk,
    giver,
    level,
    minutes,
    record.totalTicMinutes,
    at
  )
  if (!added)
    throw new ApiError(409, 'already_given', 'You already gave this moment a tic.')
  db.run(
    'UPDATE moments SET total_tic_minutes = ?, expires_at = ? WHERE pk = ?',
    record.totalTicMinutes,
    record.expiresAt,
    record.pk
  )
  const wasLocked = !unlockOf(before).fullyUnlocked
  if (wasLocked && unlockOf(record).fullyUnlocked) {
    db.run('UPDATE moments SET fully_unlocked = 1 WHERE pk = ?', record.pk)
  }
  return { record, wasLocked, at }
}

export async function giveTic(
  ctx: Context,
  giver: Viewer,
  momentId: string,
  level: TicLevel
): Promise<Moment> {
  const { record, wasLocked, at } = await ctx.db.grouped(() =>
    recordTic(ctx, giver.pk, momentId, level)
  )
  if (wasLocked) prepareCut(ctx, record)
  announceTic(ctx, record, wasLocked)
  const id = ticId(momentId, record.totalTicMinutes)
  notify(ctx, record.owner, ticNotice({ id, momentId, level, giverHandle: giver.handle }))
  return present(ctx, giver.pk, record, at)
}
