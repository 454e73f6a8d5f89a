import { existsSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test, vi } from 'vitest'
import {
  clockClip,
  eventually,
  PEEK,
  range,
  readClock,
  startCast,
  statusOf,
} from '../../../test'
import { pathWithWrapped } from '../../../test/clips-and-tools'
import { startProcess, tempFolder } from '../../../test/real-process'

const framesOf = async (clip) => (await readClock(await clip)).frames

test('a peek goes live on its opening, and a request for more waits for the rest', async () => {
  const { world, owner, friend } = await startCast()
  const { media, db } = world.ctx
  const run = media.run.bind(media)
  let release = () => {}
  const released = new Promise((resolve) => (release = resolve))
  vi.spyOn(media, 'run').mockImplementation(async (task, options) => {
    if (task.type === 'peekRest') await released
    return run(task, options)
  })

  const peek = await owner.publish(await clockClip(12), PEEK)
  const openingKey = (await friend.moment(peek)).mediaKey
  const opening = await friend.download(openingKey)
  expect(await readClock(opening)).toMatchObject({ frames: range(90), tones: [] })
  expect(await statusOf(friend, `GET /media/${peek.mediaKey}`)).toBe(404)
  const longer = friend.download((await friend.tic(peek, 1)).mediaKey)
  const whole = owner.download(peek.mediaKey)
  await eventually(() => expect(db.value('SELECT awaited FROM upload_jobs')).toBe(1))

  release()
  expect([await framesOf(longer), await framesOf(whole)]).toEqual([
    range(240),
    range(360),
  ])
  await world.restart()
  expect((await friend.download(openingKey)).equals(opening)).toBe(true)
})

test('a kill between the opening and the rest loses nothing', async () => {
  const [hold, held] = ['hold', 'held'].map((name) => join(tempFolder(), name))
  writeFileSync(hold, '')
  const stall = `case "$*" in *libx264*peek.mp4) touch ${held}; while [ -e ${hold} ]; do sleep 0.1; done; exit 1;; esac`
  const server = await startProcess({ env: { PATH: pathWithWrapped('ffmpeg', stall) } })
  const [poster] = server.people
  const peek = await poster.publish(await clockClip(5), PEEK)
  const opening = await poster.download(peek.cutKey)
  await eventually(() => expect(existsSync(held)).toBe(true))

  await server.stop('SIGKILL')
  rmSync(hold)
  await server.start()
  expect(await poster.moment(peek)).toMatchObject({
    status: 'live',
    expiresAt: peek.expiresAt,
  })
  expect(await framesOf(poster.download(peek.mediaKey))).toEqual(range(150))
  expect((await poster.download(peek.cutKey)).equals(opening)).toBe(true)
})

test('a peek that is held is encoded whole, for the moderator', async () => {
  const { world, owner } = await startCast()
  world.judge = async () => 'hold'
  const peek = await owner.upload(await clockClip(5), PEEK)
  await eventually(async () => expect((await owner.moment(peek)).held).toBe(true))
  expect(await world.ctx.store.has(peek.id, 'peek.mp4')).toBe(true)
})
