import { DAY, HOUR } from '@moments/core'
import { expect, test } from 'vitest'
import { idsIn, outcome, photo, startCast, statusOf } from '../../../test'

const revive = (owner, { id }) => outcome(owner, 'POST /revivals', { momentId: id })

test("Thursday is the server zone's, and a revival lives a day plus its new tics", async () => {
  const { world, owner, friend, stranger } = await startCast({
    env: { TIME_ZONE: 'Asia/Tokyo' },
  })
  const memory = await owner.publish(photo)
  await friend.tic(memory, 4)
  world.goTo('2027-03-03T23:59:59+09:00')
  const newer = await owner.publish(photo)
  expect(await revive(owner, memory)).toMatchObject({ status: 403, code: 'not_thursday' })

  world.advance(1000)
  expect((await owner.ok('GET /memories')).revival).toBe('available')
  expect(await revive(owner, newer)).toMatchObject({ status: 403 })
  expect(await revive(owner, memory)).toEqual({ status: 200 })
  expect(await idsIn(friend, '/feed')).toEqual([memory.id, newer.id])
  expect(await statusOf(friend, `POST /moments/${memory.id}/tics`, { level: 1 })).toBe(
    409
  )
  const after = await stranger.tic(memory, 2)
  expect([Date.parse(after.expiresAt) - world.now(), after.totalTicMinutes]).toEqual([
    25 * HOUR,
    240,
  ])
  world.advance(25 * HOUR)
  expect(await idsIn(owner, '/memories')).toEqual([memory.id, newer.id])
})

test('one revival a week, though requests race or the moment is deleted', async () => {
  const { world, owner } = await startCast()
  const memories = [await owner.publish(photo), await owner.publish(photo)]
  world.advance(3 * DAY)
  const statuses = (
    await Promise.all(memories.map((memory) => revive(owner, memory)))
  ).map(({ status }) => status)
  expect(statuses.toSorted()).toEqual([200, 409])
  await owner.ok(`DELETE /moments/${memories[statuses.indexOf(200)].id}`)
  const other = memories[statuses.indexOf(409)]
  expect(await revive(owner, other)).toMatchObject({ code: 'revival_used' })
  expect((await owner.ok('GET /memories')).revival).toBe('used')
  world.advance(7 * DAY)
  expect(await revive(owner, other)).toEqual({ status: 200 })
})

test('memories can be listed by when they were posted', async () => {
  const { world, owner, friend } = await startCast()
  const older = await owner.publish(photo)
  world.advance(HOUR)
  const newer = await owner.publish(photo)
  await friend.tic(older, 4)
  world.advance(2 * DAY)
  expect(await idsIn(owner, '/memories')).toEqual([older.id, newer.id])
  expect(await idsIn(owner, '/memories?order=posted')).toEqual([newer.id, older.id])
})
