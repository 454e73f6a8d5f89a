import { setTimeout as sleep } from 'node:timers/promises'
import { DAY, MINUTE } from '@moments/core'
import fc from 'fast-check'
import { expect, test, vi } from 'vitest'
import { Db, databaseFile } from '../src/base/db'
import { clockClip, everyItem, PEEK, photo } from '.'
import { startProcess } from './real-process'

test('20 kill -9s lose no acknowledged tic or upload, and leave nothing stuck or stray', {
  timeout: 15 * MINUTE,
}, async () => {
  const clip = await clockClip(5)
  const server = await startProcess({ people: 400 })
  const [owner, ...givers] = server.people
  const targets = []
  for (let round = 0; round < 20; round++) targets.push(await owner.publish(photo))
  const uploads = []
  const tics = []
  let killsDuringEncoding = 0
  const db = new Db(databaseFile(server.DATA_DIR))

  const lifetimes = fc.sample(fc.noBias(fc.integer({ min: 200, max: 1800 })), 20)
  for (const [round, target] of targets.entries()) {
    const poster = givers[round]
    const post = async (...file) =>
      uploads.push({ poster, moment: await poster.upload(...file) })
    const working = Promise.allSettled([
      post(clip, PEEK),
      (async () => {
        for (;;) await Promise.all([post(photo), sleep(200)])
      })(),
      (async () => {
        for (const giver of givers)
          tics.push({ giver, moment: await giver.tic(target, 1) })
      })(),
    ])
    await sleep(lifetimes[round])
    await server.stop('SIGKILL')
    await working
    killsDuringEncoding += db.value(
      "SELECT count(*) > 0 FROM upload_jobs WHERE kind = 'peek'"
    )
    await server.start()
  }

  await vi.waitUntil(() => !db.value('SELECT count(*) FROM upload_jobs'), {
    timeout: 5 * MINUTE,
  })
  expect(Math.min(killsDuringEncoding, tics.length, uploads.length)).toBeGreaterThan(5)
  expect(db.values('SELECT DISTINCT status FROM moments')).toEqual(['live'])
  expect(db.value('PRAGMA integrity_check')).toBe('ok')
  for (const { poster, moment } of uploads) {
    expect(
      (await poster.download((await poster.moment(moment)).mediaKey)).length
    ).toBeGreaterThan(1000)
  }
  for (const target of targets) {
    const stored = (await everyItem(owner, `/moments/${target.id}/tics`)).map(
      ({ giver }) => giver.id
    )
    const promised = tics
      .filter(({ moment }) => moment.id === target.id)
      .map(({ giver }) => giver.id)
    expect(stored).toEqual(expect.arrayContaining(promised))
    const { expiresAt, publishedAt } = await owner.moment(target)
    expect(Date.parse(expiresAt) - Date.parse(publishedAt)).toBe(
      DAY + stored.length * 30 * MINUTE
    )
  }

  expect(await server.stop()).toBe(0)
  const owned = db
    .all('SELECT id, kind FROM moments')
    .flatMap(({ id, kind }) =>
      [
        'thumb.jpg',
        ...(kind === 'peek' ? ['first3s.mp4', 'peek.mp4'] : ['photo.jpg']),
      ].map((name) => `media/${id.slice(0, 2)}/${id}/${name}`)
    )
  // A card that a kill cut short is made when somebody asks for it.
  const files = server.files().filter((file) => !/^media\/.*\/card\.avif$/.test(file))
  expect(files.sort()).toEqual(owned.sort())
  db.close()
})
