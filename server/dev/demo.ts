// The real server on an in-memory database, filled through its own API with sample content.
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { HOUR, type Moment } from '@moments/core'
import { Db } from '../src/base/db'
import { readSettings } from '../src/base/settings'
import { startServer } from '../src/server'
import { Client, SAMPLE_PASSWORD } from './client'
import { sunriseClip } from './clips'
import { scenePhoto } from './scenes'

const folder = await mkdtemp(join(tmpdir(), 'moments-demo-'))
const settings = readSettings({ LOG_LEVEL: 'warn', ...process.env, DATA_DIR: folder })
let hoursAgo = 100
const server = await startServer(settings, {
  db: new Db(':memory:'),
  clock: () => Date.now() - Math.round(hoursAgo * HOUR),
})
const stopped = new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop))
console.log('Drawing the sample moments…')

const sample = (name: string): Promise<Client> =>
  Client.signUp(server.url, `sample_${name.toLowerCase()}`, `Sample ${name}`)
const people = await Promise.all([
  sample('One'),
  sample('Two'),
  sample('Three'),
  sample('Four'),
])
const [one, two, three, four] = people
await Promise.all([one.befriend(two), one.befriend(three), two.befriend(three)])
await four.ok('POST /friend-requests', { userId: one.id })

async function post(
  age: number,
  poster: Client,
  file: Promise<Buffer>,
  fields?: Record<string, string>
): Promise<Moment> {
  hoursAgo = age
  return poster.publish(await file, fields)
}

for (const seed of [8, 9, 10, 11]) await post(120 - seed * 8, one, scenePhoto(seed))
await post(23.2, four, scenePhoto(7, 1440, 960))
await post(20, three, scenePhoto(5))
await post(12, two, scenePhoto(1, 1440, 1080))
const own = await post(9, one, scenePhoto(4))
await Promise.all([two.tic(own, 3), three.tic(own, 1)])
await post(6, four, scenePhoto(13, 1152, 1440))
const unlocked = await post(5, three, sunriseClip(3, 8), {
  kind: 'peek',
  overlayText: 'Worth the wait ✨',
})
await two.tic(unlocked, 2)
await post(3, two, sunriseClip(2, 30), {
  kind: 'peek',
  overlayText: 'Wait for it…',
  mentions: one.id,
})
await post(2, three, scenePhoto(0))
hoursAgo = 0

console.log(
  `\nThe demo is at ${server.url}\nSample sign-ins, all with the password ${SAMPLE_PASSWORD}:`
)
for (const { user } of people) console.log(`  ${user.handle}`)
await stopped
await server.close()
await rm(folder, { recursive: true })
