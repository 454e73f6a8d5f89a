// The tics that `:viewer`'s moments have received. In the SQL, `m` is a moment and `t` a tic.

import {
  type Notice,
  type NoticedTic,
  type Page,
  ticNotice,
  ticSummary,
} from '@moments/core'
import { iso } from '../../base/clock'
import type { Db } from '../../base/db'
import { PAGE_LIMIT, pageOf, readCursor, TOP } from '../../base/paging'
import { type StoredTic, ticId } from '../../records/moments/tics'
import { wantedSince } from '../../records/notifications'
import { findPerson } from '../../records/people'

type Received = StoredTic & { momentId: string; pk: number }

const RECEIVED = `m.id AS momentId, m.pk, t.giver, t.level, t.left_sec AS leftSec,
  t.running_total AS total, t.created_at AS at`
const OWN = "m.owner = :viewer AND m.status IN ('live', 'expired') AND m.expires_at > :at"

/** Each moment offers only its next page's worth, so a page costs the same however many follow. */
export const NEXT_TICS = `
  SELECT ${RECEIVED} FROM moments m CROSS JOIN tics t INDEXED BY tics_by_giver
  ON t.moment = m.pk AND t.giver IN (
    SELECT giver FROM tics
    WHERE moment = m.pk AND (created_at, running_total)
      > (:at, CASE WHEN m.pk < :pk THEN ${TOP} WHEN m.pk = :pk THEN :total ELSE 0 END)
    ORDER BY created_at, running_total LIMIT ${PAGE_LIMIT})
  WHERE ${OWN} ORDER BY t.created_at, m.pk, t.running_total LIMIT ${PAGE_LIMIT}`

/** SQLite takes the other columns from the row that has the minimum: the closest call. */
const SUMMED = `
  SELECT ${RECEIVED}, min(ifnull(t.left_sec, ${TOP})),
    count(*) AS count, count(DISTINCT t.giver) AS givers, sum(t.minutes) AS minutes
  FROM moments m CROSS JOIN tics t ON t.moment = m.pk
  WHERE ${OWN} AND t.created_at >= :at AND t.created_at < :until`

export function noticedTic(
  momentId: string,
  { level, leftSec, total, at }: StoredTic,
  giverHandle: string | null
): NoticedTic {
  return {
    id: ticId(momentId, total),
    momentId,
    level,
    leftSec,
    giverHandle,
    at: iso(at),
  }
}

function asSeenBy(db: Db, viewer: number, tic: Received): NoticedTic {
  return noticedTic(tic.momentId, tic, findPerson(db, viewer, tic.giver)?.handle ?? null)
}

export function ticPage(
  db: Db,
  viewer: number,
  since: number,
  cursor: string | undefined
): Page<Notice> {
  const position = readCursor<[number, number, number]>(cursor, [since, 0, 0])
  const wanted = wantedSince(db, viewer, 'tics')
  const [at, pk, total] = position[0] < wanted ? [wanted, 0, 0] : position
  return pageOf(
    db.all<Received>(NEXT_TICS, { viewer, at, pk, total }),
    (tic) => [tic.at, tic.pk, tic.total],
    (tic) => ticNotice(asSeenBy(db, viewer, tic))
  )
}

/** One notice at most, however many tics came from `since` until just before `until`. */
export function missedTics(
  db: Db,
  viewer: number,
  since: number,
  until: number
): Notice[] {
  const at = Math.max(since, wantedSince(db, viewer, 'tics'))
  const summed = db.get<Received & { count: number; givers: number; minutes: number }>(
    SUMMED,
    { viewer, at, until }
  )
  if (!summed?.count) return []
  const lead = asSeenBy(db, viewer, summed)
  return [summed.count === 1 ? ticNotice(lead) : ticSummary(lead, summed)]
}
