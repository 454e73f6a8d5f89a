import { randomUUID } from 'node:crypto'
import { mkdtempSync, readdirSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { pino } from 'pino'
import { Client } from '../dev/client'
import { readSettings } from '../src/base/settings'
import { runMinuteJob } from '../src/minute-job'
import { openSession } from '../src/records/sessions'
import { createAccount, ownAccount } from '../src/records/users'
import { startServer } from '../src/server'

export const MONDAY = Date.parse('2027-03-01T08:00:00Z')

export const scratchFolder = () => mkdtempSync(join(tmpdir(), 'moments-test-'))

/** Every file in a data folder but the database's own. A workspace may go while it is listed. */
export function mediaFiles(folder, below = '') {
  try {
    return readdirSync(join(folder, below), { withFileTypes: true }).flatMap((entry) => {
      const path = join(below, entry.name)
      if (entry.isDirectory()) return mediaFiles(folder, path)
      return below ? [path] : []
    })
  } catch (error) {
    if (below && error.code === 'ENOENT') return []
    throw error
  }
}

/** A signed-in person, without the cost of a password hash. */
export function addPerson(ctx, url, handle) {
  const pk = createAccount(ctx, `password:${randomUUID()}`, '2001-02-03', null)
  ctx.db.run(
    'UPDATE users SET handle = ?, display_name = ? WHERE pk = ?',
    handle,
    `Sample ${handle}`,
    pk
  )
  return Object.assign(
    new Client(url, openSession(ctx, pk, 'app'), ownAccount(ctx, pk)),
    { pk }
  )
}

/**
 * The real server with its own data folder. Its clock stands still unless `ticking`, and its
 * check answers with `world.judge` unless another `checker` is given.
 */
export async function createWorld({
  env = {},
  checker,
  ticking = false,
  start = MONDAY,
} = {}) {
  const folder = scratchFolder()
  const born = Date.now()
  let moved = 0
  let server = null

  const world = {
    folder,
    logs: [],
    judge: async () => 'approve',
    now: () => start + moved + (ticking ? Date.now() - born : 0),
    advance(ms) {
      moved += ms
    },
    goTo: (time) => world.advance(new Date(time).getTime() - world.now()),
    minuteJob: () => runMinuteJob(world.ctx),
    files: () => mediaFiles(folder),

    person: (handle) => addPerson(world.ctx, world.url, handle),
    crowd: (count, prefix = 'crowd') =>
      Array.from({ length: count }, (_, index) => world.person(`${prefix}_${index}`)),
    /** An owner, their friend and a stranger. */
    async cast() {
      const [owner, friend, stranger] = ['owner', 'friend', 'stranger'].map(world.person)
      await owner.befriend(friend)
      return { world, owner, friend, stranger }
    },

    async start(moreEnv = {}) {
      const PORT = world.url ? new URL(world.url).port : '0'
      server = await startServer(
        readSettings({ PORT, DATA_DIR: folder, TIME_ZONE: 'UTC', ...env, ...moreEnv }),
        {
          clock: world.now,
          log: pino({ level: 'debug' }, { write: (line) => world.logs.push(line) }),
          checker: checker ?? {
            judge: (frame) => world.judge(frame),
            close: async () => {},
          },
        }
      )
      Object.assign(world, {
        url: server.url,
        ctx: server.ctx,
        visitor: new Client(server.url),
      })
    },
    stop: () => server.close(),
    async restart(moreEnv) {
      await world.stop()
      await world.start(moreEnv)
    },
    async end() {
      await world.stop()
      rmSync(folder, { recursive: true })
    },
  }
  await world.start()
  return world
}
