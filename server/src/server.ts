import { once } from 'node:events'
import { mkdirSync } from 'node:fs'
import { type AddressInfo, isIPv6 } from 'node:net'
import { MINUTE, SECOND } from '@moments/core'
import { type Logger, pino } from 'pino'
import { type Checker, createChecker } from './check/checker'
import type { Clock, Context } from './context'
import { Db, databaseFile } from './db/db'
import { lockDataDir } from './db/lock'
import { mountApp } from './http/app'
import { Limits } from './http/limits'
import { createListener } from './http/listener'
import { Hub } from './live/hub'
import { serveSockets } from './live/socket'
import { MediaStore } from './media/store'
import { Cards } from './moments/cards'
import type { Settings } from './settings'
import { runMinuteJob } from './upkeep/minute-job'
import { processUpload } from './uploads/process'
import { UploadQueue } from './uploads/queue'

export type ServerParts = { clock?: Clock; checker?: Checker; db?: Db; log?: Logger }
export type RunningServer = { url: string; ctx: Context; close: () => Promise<void> }

const SHUTDOWN_GRACE_MS = 5 * SECOND

export async function startServer(
  settings: Settings,
  parts: ServerParts = {}
): Promise<RunningServer> {
  const { DATA_DIR, HOST, PORT } = settings
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 })
  const unlock = lockDataDir(DATA_DIR)
  const {
    clock = () => Date.now(),
    log = pino({ level: settings.LOG_LEVEL, base: undefined }),
    db = new Db(databaseFile(DATA_DIR)),
  } = parts
  const store = new MediaStore(DATA_DIR, db)
  await store.recover()

  const { app, http } = createListener()
  await once(http.listen({ port: PORT, host: HOST, backlog: 4096 }), 'listening')
  const url = `http://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${(http.address() as AddressInfo).port}`
  const ctx: Context = {
    settings,
    publicUrl: settings.PUBLIC_URL ?? url,
    clock,
    log,
    db,
    cards: new Cards(db),
    store,
    checker: parts.checker ?? createChecker(log),
    queue: new UploadQueue({ db, clock, log }, (job, signal) =>
      processUpload(ctx, job, signal)
    ),
    hub: new Hub(),
    limits: new Limits(),
  }
  mountApp(app, ctx)
  const closeSockets = serveSockets(ctx, http)
  ctx.queue.start()

  const stopping = new AbortController()
  let upkeep = runMinuteJob(ctx, stopping.signal)
  const timer = setInterval(() => {
    upkeep = upkeep.then(() => runMinuteJob(ctx, stopping.signal))
  }, MINUTE)

  async function close(): Promise<void> {
    stopping.abort()
    clearInterval(timer)
    closeSockets()
    const deadline = setTimeout(() => http.closeAllConnections(), SHUTDOWN_GRACE_MS)
    await Promise.all([
      once(http.close(), 'close'),
      ctx.queue.stop(),
      ctx.checker.close(),
      upkeep,
    ])
    clearTimeout(deadline)
    await store.close()
    db.close()
    unlock()
  }
  return { url, ctx, close }
}
