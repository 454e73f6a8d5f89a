import type { Db } from '../../base/db'

/** Uploads that a moderator can decide on, as `q`, and their owners as `u`. */
export const uploadsIn = (table: 'moments' | 'avatars', where: string): string =>
  `${table} q CROSS JOIN users u ON u.pk = q.owner WHERE u.deleted_at IS NULL AND ${where}`

export const HELD_MOMENTS = uploadsIn('moments', "q.status = 'pending' AND q.held = 1")

export type Waiting = { reports: number; held: number; avatars: number }

/** How many decisions each queue is waiting for. */
export function countWaiting(db: Db): Waiting {
  return db.get(
    `SELECT (SELECT count(*) FROM (
         SELECT 1 FROM reports WHERE status = 'open' GROUP BY target, moment)) AS reports,
       (SELECT count(*) FROM ${HELD_MOMENTS}) AS held,
       (SELECT count(*) FROM ${uploadsIn('avatars', "q.status = 'held'")}) AS avatars`
  ) as Waiting
}
