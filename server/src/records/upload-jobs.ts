// Uploads that still need converting or the check. This table is the truth about them, wherever
// the work is done.
import { MINUTE, type MomentKind, SECOND } from '@moments/core'
import type { Db } from '../base/db'
import type { EncodePlan } from '../media/probe'
import type { Records } from './events'
import type { Lane } from './upload-lanes'

declare module './events' {
  interface RecordEvents {
    'job.added': Pick<Job, 'mediaId' | 'kind' | 'owner'>
    'job.removed': { mediaId: string }
  }
}

export type Job = {
  mediaId: string
  kind: MomentKind | 'avatar'
  owner: number
  lane: Lane
  plan: EncodePlan
  attempts: number
  failures: number
}

export type NewJob = Pick<Job, 'mediaId' | 'kind'> & Partial<Pick<Job, 'lane' | 'plan'>>

const MAX_BACK_OFF_MS = MINUTE
const BACK_OF_THE_LINE = '(SELECT ifnull(max(place), 0) + 1 FROM upload_jobs)'
/** Nothing of a closed account is published, but what is live already is finished. */
const IS_WANTED = `set_aside_at IS NULL
  AND (lane = 'rests' OR (SELECT active FROM users WHERE pk = upload_jobs.owner))`

/** Call inside the transaction that creates the upload's row. */
export function addJob(
  { db, clock, events }: Records,
  { mediaId, kind, lane = 'pictures', plan }: NewJob
): void {
  const owner = db.value<number>(
    `SELECT owner FROM ${kind === 'avatar' ? 'avatars' : 'moments'} WHERE id = ?`,
    mediaId
  ) as number
  db.run(
    `INSERT INTO upload_jobs (media_id, kind, owner, lane, plan, place, run_at, created_at)
     VALUES (:mediaId, :kind, :owner, :lane, :plan,
       ${BACK_OF_THE_LINE}, 0, :now)`,
    { mediaId, kind, owner, lane, plan: JSON.stringify(plan ?? null), now: clock() }
  )
  events.raise('job.added', { mediaId, kind, owner })
}

/**
 * The job whose turn it is, beside those that are `running` in its lane: accounts with the
 * fewest of those go first, and none gets more than `share`.
 */
export function nextJob(
  { db, clock }: Records,
  lane: Lane,
  running: Job[],
  share: number
): Job | undefined {
  const row = db.get<Omit<Job, 'plan'> & { plan: string }>(
    // A time further off than any back-off means that the clock was set back.
    `SELECT media_id AS mediaId, kind, owner, lane, plan, attempts, failures,
       (SELECT count(*) FROM json_each(:owners) WHERE value = owner) AS held
     FROM upload_jobs
     WHERE lane = :lane AND run_at NOT BETWEEN :now + 1 AND :now + ${MAX_BACK_OFF_MS}
       AND media_id NOT IN (SELECT value FROM json_each(:ids)) AND held < :share AND ${IS_WANTED}
     ORDER BY held, awaited DESC, place, rowid LIMIT 1`,
    {
      lane,
      share,
      now: clock(),
      ids: JSON.stringify(running.map((job) => job.mediaId)),
      owners: JSON.stringify(running.map((job) => job.owner)),
    }
  )
  return row && { ...row, plan: JSON.parse(row.plan) }
}

export function isJobWanted(db: Db, mediaId: string): boolean {
  return !!db.value(
    `SELECT 1 FROM upload_jobs WHERE media_id = ? AND ${IS_WANTED}`,
    mediaId
  )
}

/** Sends the jobs that this one's owner has in its lane to the back of the line. */
export function endTurn(db: Db, { owner, lane }: Job): void {
  db.run(
    `UPDATE upload_jobs SET place = ${BACK_OF_THE_LINE} WHERE owner = ? AND lane = ?`,
    owner,
    lane
  )
}

/** Call inside the transaction that publishes a peek's opening. */
export function beginRest(db: Db, mediaId: string): void {
  db.run(
    `UPDATE upload_jobs SET lane = 'rests', place = ${BACK_OF_THE_LINE}, attempts = 0, failures = 0
     WHERE media_id = ?`,
    mediaId
  )
}

/** Somebody is waiting to watch what this job will make. */
export function hurryJob({ db }: Pick<Records, 'db'>, mediaId: string): void {
  db.run('UPDATE upload_jobs SET awaited = 1 WHERE media_id = ? AND NOT awaited', mediaId)
}

export function postponeJob({ db, clock }: Records, job: Job, failures: number): void {
  db.run(
    'UPDATE upload_jobs SET attempts = attempts + 1, failures = ?, run_at = ? WHERE media_id = ?',
    failures,
    clock() + Math.min(MAX_BACK_OFF_MS, SECOND * 2 ** job.attempts),
    job.mediaId
  )
}

export function setJobAside({ db, clock }: Records, mediaId: string): void {
  db.run('UPDATE upload_jobs SET set_aside_at = ? WHERE media_id = ?', clock(), mediaId)
}

/** Puts every job that was set aside back in the line, and gives their ids. */
export function resumeJobsSetAside(db: Db): string[] {
  return db.values(
    `UPDATE upload_jobs SET set_aside_at = NULL, attempts = 0, failures = 0, run_at = 0
     WHERE set_aside_at IS NOT NULL RETURNING media_id`
  )
}

export function removeJob({ db, events }: Records, mediaId: string): void {
  if (db.run('DELETE FROM upload_jobs WHERE media_id = ?', mediaId))
    events.raise('job.removed', { mediaId })
}
