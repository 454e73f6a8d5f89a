import { rmSync, writeFileSync } from 'node:fs'
import Sqlite from 'better-sqlite3'
import { expect, onTestFinished, test } from 'vitest'
import {
  eventually,
  photo,
  scratchFolder,
  startCast,
  startWorld,
  statusOf,
} from '../test'
import { tempFolder } from '../test/real-process'
import { Db, databaseFile } from './base/db'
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

test('a second server cannot share the folder', async () => {
  const { ctx } = await startWorld()
  await expect(startServer(ctx.settings)).rejects.toThrow(/Another server/)
})

test('a commit is fully synced, unless all of its group may be lost', async () => {
  const db = new Db(databaseFile(tempFolder()))
  const level = () => db.sqlite.pragma('synchronous', { simple: true })
  const mayBeLost = () => db.grouped(level, { durable: false })
  expect(await Promise.all([mayBeLost(), db.grouped(level)])).toEqual([2, 2])
  expect([await mayBeLost(), level()]).toEqual([1, 2])
  db.close()
})

test('a tic is answered only after its flush, and the server goes on meanwhile', async () => {
  const { world, owner, friend, stranger } = await startCast()
  const moment = await owner.publish(photo)
  const { db } = world.ctx
  const flushes = []
  const { flushLog } = db
  db.flushLog = () =>
    new Promise((resolve, reject) =>
      flushes.push({ end: () => resolve(flushLog()), reject })
    )
  const answers = []
  const tic = (giver) =>
    statusOf(giver, `POST /moments/${moment.id}/tics`, { level: 1 }).then((status) =>
      answers.push(status)
    )

  const first = tic(friend)
  await eventually(() => expect(flushes).toHaveLength(1))
  const second = tic(stranger)
  expect((await owner.download(moment.mediaKey)).length).toBeGreaterThan(0)
  expect(answers).toEqual([])

  flushes[0].end()
  await first
  // The first flush began before the second tic was written, so it cannot vouch for it.
  await eventually(() => expect(flushes).toHaveLength(2))
  expect(answers).toEqual([200])
  flushes[1].reject(new Error('The disk failed.'))
  await second
  expect(answers).toEqual([200, 500])
})

test('a long log is copied into the database behind the writer, and starts again', async () => {
  const { db } = (await startWorld()).ctx
  const pages = () => db.get('PRAGMA wal_checkpoint(NOOP)')
  db.sqlite.exec('CREATE TABLE filler AS SELECT zeroblob(8e6) AS bytes')
  const { log, checkpointed } = pages()
  expect(log - checkpointed).toBeGreaterThan(1900)
  await eventually(() => {
    db.run('INSERT INTO filler VALUES (1)')
    expect(pages().log).toBeLessThan(100)
  })
})
