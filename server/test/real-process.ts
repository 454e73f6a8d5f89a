import { execFile } from 'node:child_process'
import { rmSync } from 'node:fs'
import { promisify } from 'node:util'
import { onTestFinished } from 'vitest'
import { BUILT_SERVER, spawnServer } from '../dev/process'
import { Db, databaseFile } from '../src/base/db'
import { recordsOf } from '../src/records/events'
import { addPerson, mediaFiles, scratchFolder } from './world'

export function tempFolder() {
  const folder = scratchFolder()
  onTestFinished(() => rmSync(folder, { recursive: true, maxRetries: 5 }))
  return folder
}

/** The built command in a process of its own, with the real check and some signed-in people. */
export async function startProcess({
  people: count = 2,
  env = {},
  command = [BUILT_SERVER],
} = {}) {
  const DATA_DIR = tempFolder()
  const db = new Db(databaseFile(DATA_DIR))
  const ctx = { ...recordsOf(db), publicUrl: '' }
  const people = db.transaction(() =>
    Array.from({ length: count }, (_, index) => addPerson(ctx, '', `person_${index}`))
  )
  db.close()

  const server = {
    people,
    DATA_DIR,
    files: () => mediaFiles(DATA_DIR),
    async start(moreEnv, program) {
      server.env = moreEnv
      Object.assign(server, await spawnServer({ DATA_DIR, ...moreEnv }, program))
      for (const person of people) person.url = server.url
    },
    async command(...args) {
      const options = { env: { ...process.env, DATA_DIR, ...server.env } }
      return (await promisify(execFile)(BUILT_SERVER, args, options)).stdout
    },
  }
  await server.start(env, command)
  onTestFinished(() => server.stop('SIGKILL'))
  return server
}
