import { type GivenTic, TICS, type TicLevel } from '@moments/core'
import { iso } from '../../base/clock'
import type { Db } from '../../base/db'
import { ApiError } from '../../base/errors'
import type { Viewer } from '../../base/router'
import { findPerson } from '../people'
import type { MomentRecord } from './read'

export type StoredTic = {
  giver: number
  level: TicLevel
  total: number
  leftSec: number | null
  at: number
}

export type TicGiven = {
  /** With this tic counted. */
  moment: MomentRecord & { expiresAt: number }
  giver: Viewer
  level: TicLevel
  tic: StoredTic
  wasLocked: boolean
}

declare module '../events' {
  interface RecordEvents {
    'tic.given': TicGiven
  }
}

export const ticId = (momentId: string, runningTotal: number): string =>
  `${momentId}:${runningTotal}`

/** A tic as the moment's owner sees it. */
export function presentTic(db: Db, moment: MomentRecord, tic: StoredTic): GivenTic {
  const { level, leftSec } = tic
  return {
    id: ticId(moment.id, tic.total),
    giver: findPerson(db, moment.owner, tic.giver),
    level,
    minutes: TICS[level].minutes,
    leftSec,
    createdAt: iso(tic.at),
  }
}

export function insertTic(db: Db, moment: number, tic: StoredTic): void {
  const added = db.run(
    `INSERT INTO tics (moment, giver, level, minutes, running_total, created_at, left_sec)
     VALUES (:moment, :giver, :level, :minutes, :total, :at, :leftSec) ON CONFLICT DO NOTHING`,
    { moment, minutes: TICS[tic.level].minutes, ...tic }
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
