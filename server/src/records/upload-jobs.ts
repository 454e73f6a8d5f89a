import { MINUTE, type MomentKind, SECOND } from '@moments/core'
import type { Verdict } from '../media/check/verdict'
import type { EncodePlan } from '../media/probe'
import type { Records } from './events'

declare module './events' {
  interface RecordEvents {
    /** `verdict` is a check that began early. It serves the first attempt only. */
    'job.added': { mediaId: string; verdict?: Promise<Verdict> }
    'job.removed': { mediaId: string }
  }
}

/** An upload that still needs encoding or the check. */
export type Job = {
  mediaId: string
  kind: MomentKind | 'avatar'
  plan?: EncodePlan
  verdict?: Promise<Verdict>
  attempts: number
}

/** Call inside the transaction that creates the upload's row. */
export function addJob({ db, clock, events }: Records, job: Omit<Job, 'attempts'>): void {
  db.run(
    'INSERT INTO upload_jobs (media_id, kind, plan, run_at) VALUES (:mediaId, :kind, :plan, :now)',
    { ...job, plan: JSON.stringify(job.plan ?? null), now: clock() }
  )
  events.raise('job.added', job)
}

export function nextDueJob({ db, clock }: Records, isPeek: boolean): Job | undefined {
  const row = db.get<Omit<Job, 'plan'> & { plan: string }>(
    `SELECT media_id AS mediaId, kind, plan, attempts FROM upload_jobs
     WHERE (kind = 'peek') = :isPeek AND run_at <= :now ORDER BY run_at LIMIT 1`,
    { isPeek: Number(isPeek), now: clock() }
  )
  return row && { ...row, plan: JSON.parse(row.plan) }
}

export function postponeJob({ db, clock }: Records, { mediaId, attempts }: Job): void {
  db.run(
    'UPDATE upload_jobs SET attempts = attempts + 1, run_at = :at WHERE media_id = :mediaId',
    { mediaId, at: clock() + Math.min(MINUTE, SECOND * 2 ** attempts) }
  )
}

export function removeJob({ db, events }: Records, mediaId: string): void {
  if (db.run('DELETE FROM upload_jobs WHERE media_id = ?', mediaId))
    events.raise('job.removed', { mediaId })
}
