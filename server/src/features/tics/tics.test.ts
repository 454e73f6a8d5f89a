import { DAY, HOUR, MINUTE, TICS } from '@moments/core'
import { expect, test } from 'vitest'
import {
  everyItem,
  idsIn,
  listen,
  MONDAY,
  photo,
  range,
  startCast,
  statusOf,
} from '../../../test'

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
