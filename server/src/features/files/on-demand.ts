import { setTimeout as sleep } from 'node:timers/promises'
import { MINUTE } from '@moments/core'
import { ApiError } from '../../base/errors'
import type { MediaRunner, MediaTask } from '../../media/tasks'
import type { RecordsAndMedia } from '../../records/media-folders'
import { hurryJob } from '../../records/upload-jobs'

export type MakerNeeds = RecordsAndMedia & { media: MediaRunner }

const POLL_MS = 50
const LONGEST_WAIT_MS = 2 * MINUTE

/** Runs the task that stores a file: once for all who ask, and called off by a delete or a shutdown. */
export async function makeStored(
  { store, clock, media }: MakerNeeds,
  name: string,
  task: MediaTask,
  beforeMaking?: () => Promise<void>
): Promise<void> {
  await store.derived.get(task.id, name, clock(), async (_unused, signal) => {
    await beforeMaking?.()
    await media.run(task, { signal })
  })
}

/** The same, unless the file is there. */
export const ensureStored: typeof makeStored = async (
  needs,
  name,
  task,
  beforeMaking
) => {
  if (!(await needs.store.has(task.id, name)))
    await makeStored(needs, name, task, beforeMaking)
}

/** A peek goes live on its opening. Whoever needs more waits here for the rest to be encoded. */
export async function untilEncoded(
  { db }: RecordsAndMedia,
  id: string,
  signal?: AbortSignal
): Promise<void> {
  for (let waited = 0; waited < LONGEST_WAIT_MS; waited += POLL_MS) {
    if (!db.value("SELECT 1 FROM upload_jobs WHERE media_id = ? AND lane = 'rests'", id))
      return
    if (waited === 0) hurryJob({ db }, id)
    await sleep(POLL_MS, undefined, { signal, ref: false })
  }
  throw new ApiError(503, 'still_encoding', 'The rest of this peek is on its way.', {
    retryAfterSec: 5,
  })
}
