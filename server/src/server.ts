import { once } from 'node:events'
import { mkdirSync } from 'node:fs'
import { type AddressInfo, isIPv6 } from 'node:net'
import { MINUTE, SECOND } from '@moments/core'
import type { Logger } from 'pino'
import { mountApp } from './app'
import type { Clock } from './base/clock'
import { lockDataDir, noteBucket, requireWholeFolder } from './base/data-folder'
import { Db, databaseFile } from './base/db'
import { Hub } from './base/hub'
import { Limits } from './base/limits'
import { closeListener, createListener } from './base/listener'
import { createLog } from './base/log'
import { fileSender } from './base/send-file'
import type { Settings } from './base/settings'
import { startWalThreads } from './base/wal'
import type { Context } from './context'
import { prepareCards } from './features/files/cards'
import { prepareCuts } from './features/files/cuts'
import { announceChanges } from './features/live/announce'
import { sendCues } from './features/live/cues'
import { serveSockets } from './features/live/socket'
import { sendNotices } from './features/notices/notify'
import { Health } from './features/service/health'
import { serveMetrics, timeRequests } from './features/service/metrics'
import { recoverIncoming } from './features/uploads/incoming'
import { UploadQueue } from './features/uploads/queue'
import type { Checker } from './media/check/checker'
import { bucketOf } from './media/store/s3'
import { MediaStore } from './media/store/store'
import { findVideoToolFault } from './media/tool-check'
import { runMinuteJob } from './minute-job'
import { Events } from './records/events'
import { MomentCache } from './records/moments/cache'
import { createSessionCache } from './records/sessions'
import { startMediaWork } from './worker-choice'

export type ServerParts = { clock?: Clock; checker?: Checker; db?: Db; log?: Logger }
export type RunningServer = { url: string; ctx: Context; close: () => Promise<void> }

const SHUTDOWN_GRACE_MS = 5 * SECOND

export async function startServer(
  settings: Settings,
  parts: ServerParts = {}
): Promise<RunningServer> {
  const { DATA_DIR, HOST, PORT } = settings
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 })
  requireWholeFolder(DATA_DIR)
  const unlock = lockDataDir(DATA_DIR)
  noteBucket(settings)
  const {
    clock = () => Date.now(),
    log = createLog(settings),
    db = new Db(databaseFile(DATA_DIR)),
  } = parts
  const store = new MediaStore(DATA_DIR, bucketOf(settings))
  const stored = { db, clock, events: new Events(db, log), store }
  await store.recover()
  await recoverIncoming({ ...stored, settings })
  const work = await startMediaWork(settings, { store, log, checker: parts.checker })

  const { app, http } = createListener(settings.IDLE_TIMEOUT_SEC * SECOND)
  const metrics = settings.METRICS_PORT !== undefined && timeRequests(app)
  await once(http.listen({ port: PORT, host: HOST, backlog: 4096 }), 'listening')
  const url = `http://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${(http.address() as AddressInfo).port}`
  const hub = new Hub()
  const { media } = work
  const ctx: Context = {
    settings,
    publicUrl: settings.PUBLIC_URL ?? url,
    ...stored,
    log,
    momentCache: new MomentCache(db),
    sessionCache: createSessionCache(db),
    media,
    uploads: new UploadQueue({ ...stored, settings, log, hub, media }, work.slots),
    hub,
    health: new Health(settings, {
      video_unavailable: { ask: findVideoToolFault, trustMs: 5 * MINUTE },
      workers_down: { ask: async () => work.problem() },
      store_down: { ask: async () => void (await store.s3?.list('health')) },
    }),
    limits: new Limits(),
    sendFile: fileSender(settings),
  }
  for (const listen of [
    prepareCuts,
    prepareCards,
    announceChanges,
    sendCues,
    sendNotices,
  ])
    listen(ctx)
  mountApp(app, ctx)
  const closeSockets = serveSockets(ctx, http)
  const stopWalThreads = startWalThreads(db, log)
  ctx.uploads.start()
  const metricsServer = metrics && (await serveMetrics(metrics, ctx))
  void ctx.health.problems().then((problems) => {
    for (const { code, message } of problems) log.warn({ code }, message)
  })

  const stopping = new AbortController()
  let upkeep = runMinuteJob(ctx, stopping.signal)
  const timer = setInterval(() => {
    upkeep = upkeep.then(() => runMinuteJob(ctx, stopping.signal))
  }, MINUTE)

  async function close(): Promise<void> {
    stopping.abort()
    clearInterval(timer)
    closeSockets()
    await Promise.all([
      closeListener(http, SHUTDOWN_GRACE_MS),
      metricsServer && closeListener(metricsServer, 0),
      ctx.uploads.stop(),
      work.close(),
      stopWalThreads(),
      upkeep,
    ])
    await store.close()
    db.close()
    unlock()
  }
  return { url, ctx, close }
}
