import { DAILY_UPLOAD_BYTES, DAY, HOUR, SECOND } from '@moments/core'
import type { Db } from '../base/db'
import { ApiError } from '../base/errors'
import type { Records } from './events'

/** `id` names one upload, whose charge can grow as its bytes arrive. */
export type Charge = { id: string; owner: number; bytes: number }

/** Refuses with 429 a charge that does not fit beside the owner's others of the last day. */
export function requireAllowance({ db, clock }: Records, charge: Charge): void {
  // The newest of the charges that have to lapse first.
  const obstacleAt = db.value<number | null>(
    `SELECT max(created_at) FROM (
       SELECT created_at, sum(bytes) OVER (ORDER BY created_at DESC) AS usedSince
       FROM upload_charges WHERE owner = :owner AND created_at > :since AND id != :id)
     WHERE usedSince + :bytes > :allowance`,
    { ...charge, since: clock() - DAY, allowance: DAILY_UPLOAD_BYTES }
  )
  if (typeof obstacleAt !== 'number') return
  const waitMs = obstacleAt + DAY - clock()
  throw new ApiError(
    429,
    'allowance_used',
    `You can upload ${DAILY_UPLOAD_BYTES / 2 ** 30} GB a day. Try again in ${Math.ceil(waitMs / HOUR)} h.`,
    { retryAfterSec: Math.ceil(waitMs / SECOND) }
  )
}

export function chargeAllowance(records: Records, charge: Charge): void {
  requireAllowance(records, charge)
  records.db.run(
    `INSERT INTO upload_charges VALUES (:id, :owner, :bytes, :now)
     ON CONFLICT DO UPDATE SET bytes = excluded.bytes`,
    { ...charge, now: records.clock() }
  )
}

/** Gives back what was announced and never sent. */
export function lowerCharge(db: Db, id: string, bytes: number): void {
  db.run('UPDATE upload_charges SET bytes = min(bytes, ?) WHERE id = ?', bytes, id)
}

export function forgetOldCharges({ db, clock }: Records): void {
  db.run('DELETE FROM upload_charges WHERE created_at <= ?', clock() - DAY)
}
