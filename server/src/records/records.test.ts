import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { Db } from '../base/db'
import { packagePath } from '../base/paths'
import { recordsOf } from './events'

test('each table has one writer, which is a record', () => {
  const root = packagePath('server/src')
  const tables = new Db(':memory:').values(
    "SELECT name FROM sqlite_schema WHERE type = 'table'"
  )
  const sources = readdirSync(root, { recursive: true })
    .filter((file) => /(?<!\.test)\.ts$/.test(file))
    .map((file) => [file, readFileSync(join(root, file), 'utf8')])
  for (const table of tables) {
    const writes = new RegExp(`(INTO|UPDATE( OR \\w+)?|DELETE FROM) ${table}\\b`)
    const writers = sources.filter(([, text]) => writes.test(text)).map(([file]) => file)
    expect(writers, table).toEqual([expect.stringMatching(/^records\//)])
  }
})

test('an event is heard after its commit, and never if its write rolled back', async () => {
  const { db, events } = recordsOf(new Db(':memory:'))
  const heard = []
  events.on('account.changed', () => {
    throw new Error('One listener failing stops no other.')
  })
  events.on('account.changed', ({ user }) => heard.push([user, db.sqlite.inTransaction]))
  const raise = (user) => events.raise('account.changed', { user })
  const failing = (user) => () => {
    raise(user)
    throw new Error('refused')
  }

  db.transaction(() => {
    raise(1)
    expect(() => db.transaction(failing(2))).toThrow()
    expect(heard).toEqual([])
  })
  expect(() =>
    db.transaction(() => {
      db.transaction(() => raise(3))
      failing(4)()
    })
  ).toThrow()
  await Promise.allSettled([db.grouped(failing(5)), db.grouped(() => raise(6))])
  raise(7)
  expect(heard).toEqual([1, 6, 7].map((user) => [user, false]))
})
