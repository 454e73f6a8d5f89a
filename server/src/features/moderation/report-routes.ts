import { invalid } from '../../base/errors'
import type { Limits } from '../../base/limits'
import type { Handlers } from '../../base/router'
import type { Records } from '../../records/events'
import { userPk } from '../../records/people'
import { addReport } from '../../records/reports'

export const reportRoutes = {
  'POST /reports': async (needs, { viewer, body }) => {
    const { db } = needs
    await needs.limits.spend('reports', viewer.pk)
    const target = userPk(db, body.targetUserId)
    if (target === viewer.pk) throw invalid('targetUserId', 'You cannot report yourself.')
    // What someone saw stays reportable after a block or its expiry. An id that was never
    // published makes this a report on the person, so the answer reveals nothing about it.
    const moment =
      db.value<number>(
        'SELECT pk FROM moments WHERE id = ? AND owner = ? AND published_at IS NOT NULL',
        body.momentId ?? null,
        target
      ) ?? null
    return { id: addReport(needs, { ...body, reporter: viewer.pk, target, moment }) }
  },
} satisfies Handlers<Records & { limits: Limits }>
