import { TICS, type TicLevel } from '@moments/core'
import type { Db } from '../../base/db'
import { ApiError } from '../../base/errors'
import type { Viewer } from '../../base/router'
import type { MomentRecord } from './read'

export type TicGiven = {
  moment: MomentRecord & { expiresAt: number }
  giver: Viewer
  level: TicLevel
  wasLocked: boolean
}

declare module '../events' {
  interface RecordEvents {
    'tic.given': TicGiven
  }
}

export const ticId = (momentId: string, runningTotal: number): string =>
  `${momentId}:${runningTotal}`

/** `moment` already counts this tic. */
export function insertTic(
  db: Db,
  moment: MomentRecord,
  giver: number,
  level: TicLevel,
  now: number
): void {
  const added = db.run(
    'INSERT INTO tics VALUES (?, ?, ?, ?, ?, ?) ON CONFLICT DO NOTHING',
    ...[moment.pk, giver, level, TICS[level].minutes, moment.totalTicMinutes, now]
  )
  if (!added)
    throw new ApiError(409, 'already_given', 'You already gave this moment a tic.')
}

export function eraseTics(db: Db, momentId: string): void {
  db.run(
    'DELETE FROM tics WHERE moment = (SELECT pk FROM moments WHERE id = ?)',
    momentId
  )
}
