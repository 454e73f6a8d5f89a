import type { OwnReport } from '@moments/core'
import { iso } from '../../base/clock'
import { invalid } from '../../base/errors'
import type { Limits } from '../../base/limits'
import { PAGE_LIMIT, pageOf, readCursor, TOP } from '../../base/paging'
import type { Handlers } from '../../base/router'
import type { Records } from '../../records/events'
import { countIncomingRequests } from '../../records/friendships'
import { moderatorsOf } from '../../records/moderation-staff'
import { userPk } from '../../records/people'
import { addReport, reportableMoment } from '../../records/reports'
import { countWaiting } from './waiting'

export const reportRoutes = {
  'POST /reports': async (needs, { viewer, body }) => {
    await needs.limits.spend('reports', viewer.pk)
    const target = userPk(needs.db, body.targetUserId)
    if (target === viewer.pk) throw invalid('targetUserId', 'You cannot report yourself.')
    // Any other id makes this a report on the person, so the answer reveals nothing about it.
    const moment = reportableMoment(needs, viewer.pk, target, body.momentId ?? '')
    return { id: addReport(needs, { ...body, reporter: viewer.pk, target, moment }) }
  },

  'GET /reports': ({ db }, { viewer, query }) => {
    const [before] = readCursor(query.cursor, [TOP])
    const rows = db.all<Omit<OwnReport, 'createdAt'> & { pk: number; at: number }>(
      `SELECT r.pk, r.id, r.reason, r.status, r.created_at AS at,
         iif(u.deleted_at IS NULL AND NOT EXISTS (
           SELECT 1 FROM blocks WHERE blocker = u.pk AND blocked = :viewer), u.handle, NULL)
           AS targetHandle
       FROM reports r JOIN users u ON u.pk = r.target
       WHERE r.reporter = :viewer AND r.pk < :before ORDER BY r.pk DESC LIMIT ${PAGE_LIMIT}`,
      { viewer: viewer.pk, before }
    )
    return pageOf(
      rows,
      ({ pk }) => [pk],
      ({ pk: _, at, ...report }) => ({ ...report, createdAt: iso(at) })
    )
  },

  'GET /me/waiting': ({ db }, { viewer }) => {
    const queues = moderatorsOf(db).includes(viewer.pk) ? countWaiting(db) : null
    return {
      friendRequests: countIncomingRequests(db, viewer.pk),
      moderation: queues && queues.reports + queues.held + queues.avatars,
    }
  },
} satisfies Handlers<Records & { limits: Limits }>
