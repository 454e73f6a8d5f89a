import { randomUUID } from 'node:crypto'
import type { Context } from '../context'
import { invalid } from '../http/errors'
import type { Handlers } from '../http/router'
import { announceChange } from '../live/announce'
import { userPk } from '../people/people'

const REPORTERS_TO_HIDE = 3

/** Hides or shows a moment, according to how many people have an open report on it. */
export function recountReports(ctx: Context, moment: number | null): void {
  const { db } = ctx
  const reporters = db.value(
    "SELECT count(DISTINCT reporter) FROM reports WHERE moment = ? AND status = 'open'",
    moment
  ) as number
  const changed = db.values<string>(
    `UPDATE moments SET hidden = :hidden
     WHERE pk = :moment AND hidden != :hidden AND status IN ('live', 'expired') RETURNING id`,
    { moment, hidden: Number(reporters >= REPORTERS_TO_HIDE) }
  )
  for (const id of changed) announceChange(ctx, id)
}

export const reportRoutes = {
  'POST /reports': async (ctx, { viewer, body }) => {
    const { db } = ctx
    await ctx.limits.spend('reports', viewer.pk)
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
    const id = randomUUID()
    db.transaction(() => {
      db.run(
        `INSERT INTO reports (id, reporter, target, moment, reason, note, status, created_at)
         VALUES (?, ?, ?, ?, ?, ?, 'open', ?)`,
        id,
        viewer.pk,
        target,
        moment,
        body.reason,
        body.note || null,
        ctx.clock()
      )
      recountReports(ctx, moment)
    })
    return { id }
  },
} satisfies Handlers
