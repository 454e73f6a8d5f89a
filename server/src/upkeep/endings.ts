import { setImmediate as nextTurn } from 'node:timers/promises'
import { ENDING_SOON_MS, endingSoonNotice, LIFETIME_MS } from '@moments/core'
import type { Context } from '../context'
import { announceChange } from '../live/announce'
import { notify } from '../notices/notify'

/** Requests are served between batches, however large the backlog. */
const BATCH = 200

/** No life is shorter than a day, so younger moments need not be looked at. */
const ENDS_BY = `status = 'live' AND listed_at <= :by - ${LIFETIME_MS} AND expires_at <= :by`

export async function recordExpiries(ctx: Context, signal?: AbortSignal): Promise<void> {
  const by = ctx.clock()
  const due = ctx.db.values<number>(`SELECT pk FROM moments WHERE ${ENDS_BY}`, { by })
  while (due.length > 0) {
    const ids = ctx.db.values<string>(
      `UPDATE moments NOT INDEXED SET status = 'expired'
       WHERE pk IN (SELECT value FROM json_each(:pks)) AND ${ENDS_BY} RETURNING id`,
      { by, pks: JSON.stringify(due.splice(0, BATCH)) }
    )
    for (const id of ids) announceChange(ctx, id)
    if (due.length > 0) await nextTurn(undefined, { signal })
  }
}

export function warnOfEndings(ctx: Context): void {
  const now = ctx.clock()
  const ending = ctx.db.all<{ id: string; owner: number; lifeStart: number }>(
    `UPDATE moments SET ending_soon_sent = 1
     WHERE ${ENDS_BY} AND expires_at > :now AND NOT ending_soon_sent
     RETURNING id, owner, listed_at AS lifeStart`,
    { now, by: now + ENDING_SOON_MS }
  )
  for (const { id, owner, lifeStart } of ending)
    notify(ctx, owner, endingSoonNotice(id, lifeStart))
}
