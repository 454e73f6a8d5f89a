import { setImmediate as nextTurn } from 'node:timers/promises'
import { ENDING_SOON_MS, endingSoonNotice } from '@moments/core'
import type { Context } from '../context'
import { announceChange } from '../live/announce'
import { notify } from '../notices/notify'

/** Requests are served between batches, however large the backlog. */
const BATCH = 200

export async function recordExpiries(ctx: Context, signal?: AbortSignal): Promise<void> {
  for (;;) {
    const ids = ctx.db.values<string>(
      `UPDATE moments SET status = 'expired' WHERE pk IN (
         SELECT pk FROM moments WHERE status = 'live' AND expires_at <= ? LIMIT ${BATCH})
       RETURNING id`,
      ctx.clock()
    )
    for (const id of ids) announceChange(ctx, id)
    if (ids.length < BATCH) return
    await nextTurn(undefined, { signal })
  }
}

export function warnOfEndings(ctx: Context): void {
  const now = ctx.clock()
  const ending = ctx.db.all<{ id: string; owner: number; lifeStart: number }>(
    `UPDATE moments SET ending_soon_sent = 1
     WHERE status = 'live' AND expires_at > ? AND expires_at <= ? AND NOT ending_soon_sent
     RETURNING id, owner, listed_at AS lifeStart`,
    now,
    now + ENDING_SOON_MS
  )
  for (const { id, owner, lifeStart } of ending)
    notify(ctx, owner, endingSoonNotice(id, lifeStart))
}
