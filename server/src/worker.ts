import { mkdirSync } from 'node:fs'
import { join } from 'node:path'
import { lockDataDir } from './base/data-folder'
import { createLog } from './base/log'
import type { Settings } from './base/settings'
import { serveTasks } from './features/workers/serve-tasks'
import { createChecker } from './media/check/checker'
import { bucketOf } from './media/store/s3'
import { MediaStore } from './media/store/store'
import { localRunner } from './media/tasks'
import { findVideoToolFault } from './media/tool-check'

/** `moments worker`: converts and checks media for a server. It has no database and no port. */
export async function startWorker(
  settings: Settings
): Promise<{ close: () => Promise<void> }> {
  const { VALKEY_URL, DATA_DIR } = settings
  if (!VALKEY_URL)
    throw new Error("A worker needs the server's VALKEY_URL and S3 settings.")
  const scratch = join(DATA_DIR, 'worker')
  mkdirSync(scratch, { recursive: true, mode: 0o700 })
  const unlock = lockDataDir(scratch)
  const log = createLog(settings)
  const store = new MediaStore(scratch, bucketOf(settings))
  await store.recover()
  const fault = await findVideoToolFault()
  // It would take its share of the peeks, and fail each one.
  if (fault) throw new Error(fault)
  const checker = createChecker(log)
  const tasks = serveTasks(VALKEY_URL, { media: localRunner({ store, checker }), log })
  console.log('The worker is at work')

  async function close(): Promise<void> {
    await tasks.close()
    await Promise.all([checker.close(), store.close()])
    unlock()
  }
  return { close }
}
