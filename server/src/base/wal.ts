import type { Logger } from 'pino'
import { Piscina } from 'piscina'
import type { Db } from './db'
import { packagePath } from './paths'

const LOOK_EVERY_MS = 100
const WORTH_COPYING_PAGES = 500
/** Only the writer can start the log again. At this length it copies the few pages left, and does. */
const LONGEST_LOG_PAGES = 8000

/**
 * Moves two waits for the disk off the event loop: flushing the write-ahead log after a group of
 * writes, and copying the log into the database. Gives the function that ends this.
 */
export function startWalThreads(db: Db, log: Logger): () => Promise<void> {
  // With links followed, since the log lies beside the real file.
  const file = db.value<string>(
    "SELECT file FROM pragma_database_list WHERE name = 'main'"
  )
  if (!file) return async () => {}
  const threads = new Piscina<string, void>({
    filename: packagePath('dist/server/src/wal-worker.js'),
    name: 'flush',
    minThreads: 1,
    maxThreads: 2,
    idleTimeout: 60_000,
  }).on('error', (err) => log.error({ err }, 'a database thread failed'))
  db.flushLog = (): Promise<void> => threads.run(file)

  db.sqlite.pragma(`wal_autocheckpoint = ${LONGEST_LOG_PAGES}`)
  let isCopying = false
  async function copyIfWorthIt(): Promise<void> {
    const pages = db.get<{ log: number; checkpointed: number }>(
      'PRAGMA wal_checkpoint(NOOP)'
    )
    if (pages && pages.log - pages.checkpointed >= WORTH_COPYING_PAGES)
      await threads.run(file as string, { name: 'checkpoint' })
  }
  const timer = setInterval(async () => {
    if (isCopying) return
    isCopying = true
    await copyIfWorthIt().catch((err) => log.debug({ err }, 'a checkpoint failed'))
    isCopying = false
  }, LOOK_EVERY_MS)

  return () => {
    clearInterval(timer)
    db.flushLog = undefined
    return threads.close()
  }
}
