import { setImmediate as nextTurn } from 'node:timers/promises'
import { ENDING_SOON_MS, LIFETIME_MS } from '@moments/core'
import type { Db } from '../../base/db'
import type { Records } from '../../records/events'
import { expireMoments, markEndingSoon } from '../../records/moments/write'

/** Requests are served between batches, however large the backlog. */
const BATCH = 200

/** Hands over the live moments that may end by a time. No life is shorter than a day. */
async function inBatches(
  db: Db,
  by: number,
  signal: AbortSignal | undefined,
  work: (pks: number[]) => void
): Promise<void> {
  for (let last = { at: 0, pk: 0 }; ; await nextTurn(undefined, { signal })) {
    const batch = db.all<typeof last>(
      `SELECT listed_at AS at, pk FROM moments INDEXED BY moments_live
       WHERE status = 'live' AND listed_at <= :by - ${LIFETIME_MS} AND (listed_at, pk) > (:at, :pk)
       ORDER BY listed_at, pk LIMIT ${BATCH}`,
      { ...last, by }
    )
    work(batch.map(({ pk }) => pk))
    if (batch.length < BATCH) return
    last = batch[BATCH - 1] as typeof last
  }
}

export function recordExpiries(records: Records, signal?: AbortSignal): Promise<void> {
  const by = records.clock()
  return inBatches(records.db, by, signal, (pks) => expireMoments(records, pks, by))
}

export function warnOfEndings(records: Records, signal?: AbortSignal): Promise<void> {
  const by = records.clock() + ENDING_SOON_MS
  return inBatches(records.db, by, signal, (pks) => markEndingSoon(records, pks))
}
