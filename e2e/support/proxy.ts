// A bad network on loopback, for the browser tests and the benchmarks.
import { once } from 'node:events'
import {
  createServer,
  type IncomingMessage,
  request,
  type ServerResponse,
} from 'node:http'
import { type AddressInfo, connect, type Socket } from 'node:net'
import { pipeline } from 'node:stream/promises'
import { setTimeout as sleep } from 'node:timers/promises'

const BODY_CAP = 100_000_000

export type Proxy = {
  url: string
  /** Every byte of an upload that the browser has sent, wasted or not. */
  bytes: number
  /** Counts of `bytes` at which the connection is cut. Each is used once. */
  cutAt: number[]
  /** At this count, uploads stop moving until it is raised. */
  holdAt: number
  close: () => void
}

/** Stands before a server. It throttles, refuses bodies over 100 MB, and says 502 if that is down. */
export async function startProxy(
  target: string,
  bytesPerSec = 60_000_000
): Promise<Proxy> {
  const { hostname: host, port } = new URL(target)
  const sockets = new Set<Socket>()

  async function forward(req: IncomingMessage, res: ServerResponse): Promise<void> {
    const { method, url: path, headers } = req
    if (Number(headers['content-length']) > BODY_CAP) return void res.writeHead(413).end()
    const onward = request({ host, port, method, path, headers, agent: false })
    const replied = once(onward, 'response').then(
      ([reply]) => reply as IncomingMessage,
      () => null
    )
    onward.on('error', () => {})
    res.on('close', () => onward.destroy())
    const isUpload = /^\/api\/(uploads|moments$)/.test(path ?? '')
    let owedMs = 0
    for await (const piece of req) {
      while (isUpload && proxy.bytes >= proxy.holdAt && !res.destroyed) await sleep(20)
      if (isUpload) proxy.bytes += piece.length
      if (proxy.bytes >= (proxy.cutAt[0] ?? Number.POSITIVE_INFINITY)) {
        proxy.cutAt.shift()
        return void req.socket.resetAndDestroy()
      }
      // After an early answer it reads the rest of the body all the same, as nginx does.
      await Promise.race([
        replied,
        new Promise((resolve) => onward.write(piece, resolve)),
      ])
      owedMs += (1000 * piece.length) / bytesPerSec
      if (owedMs >= 10) owedMs = await sleep(owedMs, 0)
    }
    onward.end()
    const reply = await replied
    if (!reply) return void res.writeHead(502).end()
    await pipeline(reply, res.writeHead(reply.statusCode ?? 502, reply.headers))
  }

  const server = createServer((req, res) => forward(req, res).catch(() => res.destroy()))
  server.on('connection', (socket) => sockets.add(socket))
  server.on('upgrade', (req, socket) => {
    const onward = connect(Number(port), host)
    const headers = Object.entries(req.headers).map((header) => header.join(': '))
    onward.write([`GET ${req.url} HTTP/1.1`, ...headers, '\r\n'].join('\r\n'))
    for (const [from, to] of [
      [socket, onward],
      [onward, socket],
    ] as const)
      from
        .on('error', () => {})
        .on('close', () => to.destroy())
        .pipe(to)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const proxy: Proxy = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    bytes: 0,
    cutAt: [],
    holdAt: Number.POSITIVE_INFINITY,
    close() {
      server.close()
      for (const socket of sockets) socket.destroy()
    },
  }
  return proxy
}
