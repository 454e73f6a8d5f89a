import { rmSync, writeFileSync } from 'node:fs'
import Sqlite from 'better-sqlite3'
import { expect, onTestFinished, test } from 'vitest'
import { scratchFolder, startWorld } from '../test'
import { Db } from './base/db'
import { migrate } from './base/migrate'
import { startServer } from './server'

test('migrations run once, in order, whole or not at all, and never on a newer database', () => {
  const folder = scratchFolder()
  onTestFinished(() => rmSync(folder, { recursive: true }))
  const sqlite = new Sqlite(':memory:')
  const rows = () => sqlite.prepare('SELECT * FROM t').all()
  writeFileSync(`${folder}/001_a.sql`, 'CREATE TABLE t (a); INSERT INTO t VALUES (1);')
  migrate(sqlite, folder)
  writeFileSync(`${folder}/002_b.sql`, 'DELETE FROM t; NONSENSE;')
  expect(() => migrate(sqlite, folder)).toThrow()
  writeFileSync(`${folder}/002_b.sql`, 'ALTER TABLE t ADD b DEFAULT 2;')
  migrate(sqlite, folder)
  expect(rows()).toEqual([{ a: 1, b: 2 }])
  rmSync(`${folder}/002_b.sql`)
  expect(() => migrate(sqlite, folder)).toThrow(/newer release/)
})

test('a write that fails in a group undoes only itself', async () => {
  const db = new Db(':memory:')
  const write = (id) => db.run('INSERT INTO loose_media VALUES (?)', id)
  const results = await Promise.allSettled(
    [() => write('a'), () => write('b') + write('a'), () => write('c')].map((work) =>
      db.grouped(work)
    )
  )
  expect(results.map(({ status }) => status)).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ])
  expect(db.values('SELECT * FROM loose_media')).toEqual(['a', 'c'])
})

test('commits are fully synced, and a second server cannot share the folder', async () => {
  const { ctx } = await startWorld()
  const level = () => ctx.db.sqlite.pragma('synchronous', { simple: true })
  const mayBeLost = () => ctx.db.grouped(level, { durable: false })
  expect(await Promise.all([mayBeLost(), ctx.db.grouped(level)])).toEqual([2, 2])
  expect([await mayBeLost(), level()]).toEqual([1, 2])
  await expect(startServer(ctx.settings)).rejects.toThrow(/Another server/)
})
