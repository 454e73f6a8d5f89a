import type { TicLevel } from '@moments/core'
import { requireProfile } from '../accounts/sessions'
import { iso } from '../http/iso'
import { PAGE_LIMIT, pageOf, readCursor, TOP } from '../http/paging'
import type { Handlers } from '../http/router'
import { requireOwn } from '../moments/access'
import { findPerson } from '../people/people'
import { giveTic, ticId } from './give'

type TicRow = {
  giver: number
  level: TicLevel
  minutes: number
  total: number
  at: number
}

export const ticRoutes = {
  'POST /moments/:id/tics': async (ctx, { viewer, params, body }) => {
    requireProfile(viewer)
    await ctx.limits.spend('tics', viewer.pk)
    return giveTic(ctx, viewer, params.id, body.level)
  },

  'GET /moments/:id/tics': (ctx, { viewer, params, query }) => {
    const record = requireOwn(ctx, viewer.pk, params.id)
    const [below] = readCursor(query.cursor, [TOP])
    const rows = ctx.db.all<TicRow>(
      `SELECT giver, level, minutes, running_total AS total, created_at AS at FROM tics
       WHERE moment = ? AND running_total < ? ORDER BY running_total DESC LIMIT ${PAGE_LIMIT}`,
      record.pk,
      below
    )
    const page = pageOf(
      rows,
      ({ total }) => [total],
      ({ giver, level, minutes, total, at }) => ({
        id: ticId(record.id, total),
        giver: findPerson(ctx.db, viewer.pk, giver),
        level,
        minutes,
        createdAt: iso(at),
      })
    )
    return { ...page, totalMinutes: record.totalTicMinutes }
  },
} satisfies Handlers
