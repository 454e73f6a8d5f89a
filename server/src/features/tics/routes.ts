import { ApiError } from '../../base/errors'
import type { Limits } from '../../base/limits'
import { PAGE_LIMIT, pageOf, readCursor, TOP } from '../../base/paging'
import type { Handlers } from '../../base/router'
import type { Records } from '../../records/events'
import { requireOwnMoment, requireVisibleMoment } from '../../records/moments/access'
import { presentMoment } from '../../records/moments/present'
import { presentTic, type StoredTic } from '../../records/moments/tics'
import { ticMoment } from '../../records/moments/write'
import { requireProfile } from '../../records/sessions'

export const ticRoutes = {
  'POST /moments/:id/tics': async (needs, { viewer, params, body }) => {
    requireProfile(viewer)
    await needs.limits.spend('tics', viewer.pk)
    // Access and the tic are one transaction, so neither can race a block or another tic.
    return needs.db.grouped(() => {
      const moment = requireVisibleMoment(needs, viewer.pk, params.id)
      if (moment.owner === viewer.pk)
        throw new ApiError(403, 'own_moment', 'You cannot give time to your own moment.')
      return presentMoment(needs, viewer.pk, ticMoment(needs, moment, viewer, body.level))
    })
  },

  'GET /moments/:id/tics': (needs, { viewer, params, query }) => {
    const record = requireOwnMoment(needs, viewer.pk, params.id)
    const below = readCursor(query.cursor, [TOP, TOP])
    const rows = needs.db.all<StoredTic>(
      `SELECT giver, level, left_sec AS leftSec, running_total AS total, created_at AS at FROM tics
       WHERE moment = ? AND (created_at, running_total) < (?, ?)
       ORDER BY created_at DESC, running_total DESC LIMIT ${PAGE_LIMIT}`,
      record.pk,
      ...below
    )
    const page = pageOf(
      rows,
      ({ at, total }) => [at, total],
      (tic) => presentTic(needs.db, record, tic)
    )
    return { ...page, totalMinutes: record.totalTicMinutes }
  },
} satisfies Handlers<Records & { limits: Limits }>
