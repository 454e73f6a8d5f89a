import { type TicLevel, ticNotice } from '@moments/core'
import { iso } from '../../base/clock'
import { PAGE_LIMIT, pageOf, readCursor } from '../../base/paging'
import type { Handlers } from '../../base/router'
import type { Records } from '../../records/events'
import { ticId } from '../../records/moments/tics'
import { findPerson } from '../../records/people'
import { saveDeviceToken } from '../../records/sessions'
import { prefsOf, savePrefs } from '../../records/users'

type Missed = {
  momentId: string
  pk: number
  giver: number
  level: TicLevel
  total: number
  at: number
}

export const noticeRoutes = {
  'GET /me/notifications': ({ db }, { viewer }) => prefsOf(db, viewer.pk),

  'PATCH /me/notifications': ({ db }, { viewer, body }) => {
    const prefs = { ...prefsOf(db, viewer.pk), ...body }
    savePrefs(db, viewer.pk, prefs)
    return prefs
  },

  'PUT /device-token': (records, { viewer, body }) =>
    saveDeviceToken(records, viewer, body),

  'GET /notices': ({ db, clock }, { viewer, query }) => {
    const [at, pk, total] = readCursor<[number, number, number]>(query.cursor, [
      Date.parse(query.since),
      0,
      0,
    ])
    const rows = db.all<Missed>(
      `SELECT m.id AS momentId, m.pk, t.giver, t.level, t.running_total AS total, t.created_at AS at
       FROM users u CROSS JOIN moments m ON m.owner = u.pk CROSS JOIN tics t ON t.moment = m.pk
       WHERE u.pk = :viewer AND u.notify_tics
         AND m.status IN ('live', 'expired') AND m.expires_at > :at
         AND (t.created_at, m.pk, t.running_total) > (:at, :pk, :total)
       ORDER BY t.created_at, m.pk, t.running_total LIMIT ${PAGE_LIMIT}`,
      { viewer: viewer.pk, at, pk, total }
    )
    const page = pageOf(
      rows,
      (row) => [row.at, row.pk, row.total],
      (row) =>
        ticNotice({
          ...row,
          id: ticId(row.momentId, row.total),
          giverHandle: findPerson(db, viewer.pk, row.giver)?.handle ?? null,
        })
    )
    return { ...page, serverTime: iso(clock()) }
  },
} satisfies Handlers<Records>
