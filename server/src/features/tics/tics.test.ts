import { DAY, HOUR, MINUTE, TICS } from '@moments/core'
import { expect, test } from 'vitest'
import {
  eventually,
  everyItem,
  idsIn,
  listen,
  MONDAY,
  photo,
  range,
  startCast,
  statusOf,
} from '../../../test'
import { findMoment } from '../../records/moments/read'
import { ticMoment } from '../../records/moments/write'
import { warnOfEndings } from '../upkeep/endings'

const lifeOf = (moment) => Date.parse(moment.expiresAt) - MONDAY
const tryTic = (giver, moment, level = 1) =>
  statusOf(giver, `POST /moments/${moment.id}/tics`, { level })

async function posted() {
  const cast = await startCast()
  return { ...cast, moment: await cast.owner.publish(photo) }
}

test('a tic adds its time, reaches the owner and watchers, and is listed for the owner', async () => {
  const { owner, friend, stranger, moment } = await posted()
  expect(lifeOf(moment)).toBe(DAY)
  const [mine, theirs] = [await listen(owner), await listen(stranger, moment)]

  const after = await friend.tic(moment, 3)
  expect(after).toMatchObject({ myTicLevel: 3, totalTicMinutes: 120 })
  expect(lifeOf(after)).toBe(26 * HOUR)
  expect(await friend.moment(moment)).toEqual(after)
  for (const { heard } of [mine, theirs]) {
    expect(await heard('moment.expiresAt')).toMatchObject([
      { momentId: moment.id, expiresAt: after.expiresAt },
    ])
  }
  expect(await mine.heard('notice')).toMatchObject([
    { notice: { kind: 'tic', title: '😍 @friend gave you +2 h' } },
  ])
  expect(await theirs.heard('notice')).toEqual([])
  expect(await owner.ok(`GET /moments/${moment.id}/tics`)).toMatchObject({
    items: [{ giver: { handle: 'friend' }, level: 3, minutes: 120 }],
    totalMinutes: 120,
  })
})

test('200 people at once add exactly their sum', async () => {
  const { world, owner, moment } = await posted()
  const levels = range(200).map((index) => 1 + (index % 4))
  await Promise.all(
    world.crowd(200).map((giver, index) => giver.tic(moment, levels[index]))
  )
  const sum = levels.reduce((total, level) => total + TICS[level].minutes, 0)
  expect(lifeOf(await owner.moment(moment))).toBe(DAY + sum * MINUTE)
  const givers = await everyItem(owner, `/moments/${moment.id}/tics`)
  expect(new Set(givers.map(({ giver }) => giver.id)).size).toBe(200)
  expect(new Set(await idsIn(owner, `/notices?since=${moment.createdAt}`)).size).toBe(200)
})

test('one person 50 times at once adds one tic', async () => {
  const { owner, friend, moment } = await posted()
  const statuses = await Promise.all(range(50).map(() => tryTic(friend, moment, 2)))
  expect(statuses.sort()).toEqual([200, ...Array(49).fill(409)])
  expect(lifeOf(await owner.moment(moment))).toBe(25 * HOUR)
})

test('409 means nothing but a second tic', async () => {
  const { world, owner, friend, moment } = await posted()
  expect(await tryTic(owner, moment)).toBe(403)
  for (const level of [0, 5, 1.5, '2', null])
    expect(await tryTic(friend, moment, level)).toBe(400)
  await friend.tic(moment, 1)
  world.advance(2 * DAY)
  expect(await tryTic(friend, moment)).toBe(404)
})

test.each([
  [-1, 200, 'live'],
  [0, 404, 'expired'],
])('a tic at expiry %i ms, racing the job, gives %i', async (offset, status, state) => {
  const { world, owner, friend, moment } = await posted()
  world.advance(DAY + offset)
  expect((await Promise.all([tryTic(friend, moment), world.minuteJob()]))[0]).toBe(status)
  world.advance(MINUTE)
  await world.minuteJob()
  expect((await owner.moment(moment)).status).toBe(state)
})

test('a moment ends by the clock, and the job only records it', async () => {
  const { world, owner, friend, moment } = await posted()
  const { heard } = await listen(friend, moment)
  world.advance(DAY - 5000)
  const media = `GET /media/${moment.mediaKey}`
  expect((await friend.fetch(media)).headers.get('cache-control')).toBe(
    'private, max-age=5'
  )
  expect(await idsIn(owner, '/memories')).toEqual([])

  world.advance(5000)
  for (const step of [async () => {}, world.minuteJob]) {
    await step()
    expect([await idsIn(friend, '/feed'), await idsIn(owner, '/feed')]).toEqual([[], []])
    expect(await idsIn(owner, '/memories')).toEqual([moment.id])
    expect([await statusOf(friend, media), await statusOf(owner, media)]).toEqual([
      404, 200,
    ])
  }
  expect(await heard('moment.gone')).toHaveLength(1)
})

test('a start catches up on what ended while the server was down', async () => {
  const { world } = await posted()
  await world.stop()
  world.advance(3 * DAY)
  await world.start()
  expect(world.ctx.db.values('SELECT status FROM moments')).toEqual(['expired'])
})

test('ending-soon is sent once in each life', async () => {
  const { world, owner, friend, moment } = await posted()
  const { heard } = await listen(owner)
  const warningsAfter = async (ms) => {
    world.advance(ms)
    await world.minuteJob()
    return (await heard('notice')).filter(({ notice }) => notice.kind === 'endingSoon')
      .length
  }
  expect(await warningsAfter(23 * HOUR - 1)).toBe(0)
  expect(await warningsAfter(1)).toBe(1)
  await friend.tic(moment, 4)
  expect(await warningsAfter(3.5 * HOUR)).toBe(1)
  world.goTo(MONDAY + 3 * DAY)
  await owner.ok('POST /revivals', { momentId: moment.id })
  expect(await warningsAfter(23.5 * HOUR)).toBe(2)
})

test('a kind of notice that is switched off is neither sent nor caught up on', async () => {
  const { owner, friend, moment } = await posted()
  expect(await owner.ok('PATCH /me/notifications', { tics: false })).toEqual({
    tics: false,
    endingSoon: true,
    theme: true,
  })
  const { heard } = await listen(owner)
  await friend.tic(moment, 1)
  expect(await heard('notice')).toEqual([])
  expect(await idsIn(owner, `/notices?since=${moment.createdAt}`)).toEqual([])
})

test('a rescue records the time that was left, and its owner hears who gave it', async () => {
  const { world, owner, friend, moment } = await posted()
  await owner.ok('PATCH /me/notifications', { tics: false })
  world.advance(DAY - 17 * MINUTE)
  const { heard } = await listen(owner)
  expect(await friend.tic(moment, 4)).not.toHaveProperty('giverCount')
  const tic = { giver: { handle: 'friend' }, level: 4, minutes: 180, leftSec: 17 * 60 }
  expect(await heard('tic.received')).toMatchObject([
    { momentId: moment.id, giverCount: 1, tic },
  ])
  expect((await owner.ok(`GET /moments/${moment.id}/tics`)).items).toMatchObject([tic])
  expect(await owner.moment(moment)).toMatchObject({
    giverCount: 1,
    lifeMinutes: 27 * 60,
  })
})

test('a crowd of watchers hears a burst of tics merged, and ends on the true total', async () => {
  const { world, moment } = await posted()
  const crowd = world.crowd(60)
  const watchers = await Promise.all(crowd.map((watcher) => listen(watcher, moment)))
  const give = (giver) =>
    ticMoment(world.ctx, findMoment(world.ctx.db, giver.pk, moment.id), giver, 1)
  world.ctx.db.transaction(() => crowd.map(give))
  for (const { heard } of watchers)
    await eventually(async () =>
      expect(
        (await heard('moment.expiresAt')).map((event) => event.totalTicMinutes)
      ).toEqual([30, 1800])
    )
})

test('the passes over a large backlog let requests through, and miss nothing', async () => {
  const { world, owner } = await startCast()
  const { db } = world.ctx
  db.run(
    `WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 1000)
     INSERT INTO moments (id, owner, kind, status, listed_for_all, created_at, listed_at, expires_at)
     SELECT i, ?, 'photo', 'live', 1, 0, ? + i / 300, ? + i % 2 * ${DAY} FROM n`,
    ...[owner.pk, MONDAY, MONDAY + DAY + 4].map(BigInt)
  )
  const count = (where) => db.value(`SELECT count(*) FROM moments WHERE ${where}`)
  world.advance(DAY - MINUTE)
  const warning = warnOfEndings(world.ctx)
  expect(count('ending_soon_sent')).toBe(100)
  await warning
  expect(count('ending_soon_sent')).toBe(500)
  world.advance(HOUR)
  await world.minuteJob()
  expect(count("status = 'expired'")).toBe(500)
})
