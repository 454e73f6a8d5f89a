import { setImmediate as nextTurn } from 'node:timers/promises'
import type { Records } from '../../records/events'
import { ENDS_BY, expireMoments } from '../../records/moments/write'

/** Requests are served between batches, however large the backlog. */
const BATCH = 200

export async function recordExpiries(
  records: Records,
  signal?: AbortSignal
): Promise<void> {
  const by = records.clock()
  const due = records.db.values<number>(`SELECT pk FROM moments WHERE ${ENDS_BY}`, { by })
  while (due.length > 0) {
    expireMoments(records, due.splice(0, BATCH), by)
    if (due.length > 0) await nextTurn(undefined, { signal })
  }
}
