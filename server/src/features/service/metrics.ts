import { once } from 'node:events'
import { createServer, type Server } from 'node:http'
import type { AddressInfo } from 'node:net'
import { SECOND } from '@moments/core'
import type { Express } from 'express'
import type { Logger } from 'pino'
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client'
import { freeBytes } from '../../base/disk-space'
import type { Hub } from '../../base/hub'
import type { Settings } from '../../base/settings'
import type { Records } from '../../records/events'
import type { Health } from './health'

type Needs = Records & { settings: Settings; hub: Hub; health: Health; log: Logger }

function gaugesOf({
  db,
  clock,
  settings,
  hub,
  health,
}: Needs): [name: string, help: string, read: () => unknown][] {
  const count = (rows: string) => (): unknown => db.value(`SELECT count(*) FROM ${rows}`)
  const waiting = 'upload_jobs WHERE set_aside_at IS NULL'
  const oldestSec = (): number =>
    (clock() - (db.value<number>(`SELECT min(created_at) FROM ${waiting}`) ?? clock())) /
    SECOND
  return [
    ['sockets', 'Signed-in sockets', () => hub.connectionCount()],
    ['queue_depth', 'Uploads waiting or being worked on', count(waiting)],
    [
      'uploads_set_aside',
      'Uploads that kept failing',
      count('upload_jobs WHERE set_aside_at IS NOT NULL'),
    ],
    ['queue_oldest_seconds', 'The age of the oldest of them', oldestSec],
    [
      'held_uploads',
      'Moments and avatars that wait for a moderator',
      count(`(SELECT 1 FROM moments WHERE status = 'pending' AND held = 1
        UNION ALL SELECT 1 FROM avatars WHERE status = 'held')`),
    ],
    ['disk_free_bytes', 'Free space in the data folder', () => freeBytes(settings)],
    [
      'problems',
      'How many problems /api/health names',
      async () => (await health.problems()).length,
    ],
  ]
}

/** Call it before any route is mounted. */
export function timeRequests(app: Express): Registry {
  const registry = new Registry()
  const times = new Histogram({
    name: 'moments_request_seconds',
    help: 'From a request to the end of its answer',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.001, 0.005, 0.025, 0.1, 0.25, 1, 5, 30],
    registers: [registry],
  })
  app.use((req, res, next) => {
    const stop = times.startTimer()
    // The route's pattern, not the address: that can hold keys and search text.
    res.on('finish', () =>
      stop({
        method: req.method,
        route: String(req.route?.path ?? 'other'),
        status: res.statusCode,
      })
    )
    next()
  })
  return registry
}

/** Serves Prometheus on a port of its own. */
export async function serveMetrics(registry: Registry, needs: Needs): Promise<Server> {
  collectDefaultMetrics({ register: registry })
  for (const [name, help, read] of gaugesOf(needs)) {
    const gauge: Gauge = new Gauge({
      name: `moments_${name}`,
      help,
      registers: [registry],
      collect: async () => gauge.set(Number(await read())),
    })
  }
  const server = createServer((_req, res) => {
    registry.metrics().then(
      (text) => res.setHeader('Content-Type', registry.contentType).end(text),
      () => res.writeHead(500).end()
    )
  })
  const { METRICS_PORT, METRICS_HOST } = needs.settings
  await once(server.listen(METRICS_PORT, METRICS_HOST), 'listening')
  needs.log.info({ port: (server.address() as AddressInfo).port }, 'serving metrics')
  return server
}
