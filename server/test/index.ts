import { execFileSync } from 'node:child_process'
import { once } from 'node:events'
import { existsSync, readFileSync } from 'node:fs'
import fc from 'fast-check'
import { onTestFinished, vi } from 'vitest'
import { WebSocket } from 'ws'
import { scenePhoto } from '../dev/scenes'
import { packagePath } from '../src/base/paths'
import { createWorld } from './world'

export * from '../dev/client'
export * from '../dev/clips'
export * from './clips'
export * from './world'

fc.configureGlobal({ seed: 24 })

export const photo = await scenePhoto(1, 300, 200)
export const PEEK = { kind: 'peek' }
export const range = (count) => Array.from({ length: count }, (_, index) => index)
export const eventually = (check) => vi.waitFor(check, { timeout: 60_000, interval: 20 })

/** Real phone files, which are not part of the project. Their tests skip without them. */
const SAMPLES = process.env.SAMPLES_DIR ?? packagePath('../shared/samples')
export const noSamples = !existsSync(SAMPLES)
export const sample = (name) => readFileSync(`${SAMPLES}/${name}`)

export async function startWorld(options) {
  const world = await createWorld(options)
  onTestFinished(world.end)
  return world
}

export const startCast = async (options) => (await startWorld(options)).cast()

/** A call's status, with the fields of its error if it has one. */
export async function outcome(client, ...call) {
  const response = await client.fetch(...call)
  const text = await response.text()
  return {
    status: response.status,
    ...(response.status >= 400 && JSON.parse(text).error),
  }
}
export const statusOf = async (...call) => (await outcome(...call)).status

export async function everyItem(client, path, betweenPages = async () => {}) {
  const items = []
  for (let cursor = ''; cursor !== null; await betweenPages()) {
    const page = await client.ok(
      `GET ${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`
    )
    items.push(...page.items)
    cursor = page.nextCursor
  }
  return items
}
export const idsIn = async (...list) => (await everyItem(...list)).map(({ id }) => id)

export async function listen(client, ...watched) {
  const socket = new WebSocket(`${client.url.replace('http', 'ws')}/api/socket`)
  const events = []
  socket.on('message', (data) => events.push(JSON.parse(data)))
  const closed = new Promise((resolve) => socket.on('close', resolve))
  await once(socket, 'open')
  const of = (type) => events.filter((event) => event.type === type)
  const ask = async (message, answer) => {
    const before = of(answer).length
    socket.send(JSON.stringify(message))
    await vi.waitUntil(
      () => of(answer).length > before || socket.readyState === socket.CLOSED,
      { interval: 2, timeout: 20_000 }
    )
  }
  await ask({ type: 'auth', token: client.token }, 'ready')
  await ask({ type: 'watch', momentIds: watched.map(({ id }) => id) }, 'watching')
  return {
    socket,
    closed,
    events,
    /** All events of a type that the server has sent until now. */
    async heard(type) {
      await ask({ type: 'ping' }, 'pong')
      return of(type)
    },
  }
}

export function probe(clip) {
  const args = '-v error -of json -show_streams -show_format -count_packets -i -'.split(
    ' '
  )
  return JSON.parse(execFileSync('ffprobe', args, { input: clip }))
}
