import { HOUR } from '@moments/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { clockClip, everyItem, PEEK, photo, startCast, statusOf } from '../../../test'
import { Db, databaseFile } from '../../base/db'
import { MAX_CACHED } from './cache'

test("whatever happens, lists and pictures agree with what a moment's own route gives that viewer", async () => {
  const { world, owner, friend, stranger } = await startCast()
  const people = [owner, friend, stranger, ...world.crowd(2)]
  const moments = [
    await owner.publish(await clockClip(30), { ...PEEK, mentions: friend.id }),
  ]
  const steps = {
    post: async (who) => moments.push(await who.publish(photo)),
    tic: (who, _other, { id }) => who.fetch(`POST /moments/${id}/tics`, { level: 2 }),
    rename: (who, _other, { id }) =>
      who.ok('PATCH /me', { displayName: `"${id.slice(0, 8)}" 🌅` }),
    report: (who, _other, { id, ownerId }) =>
      who.fetch('POST /reports', { targetUserId: ownerId, momentId: id, reason: 'spam' }),
    block: (who, other) => who.fetch('POST /blocks', { userId: other.id }),
    unblock: (who, other) => who.fetch(`DELETE /blocks/${other.id}`),
    wait: () => world.advance(5 * HOUR),
  }
  const step = fc.constantFrom('post', 'tic', 'tic', 'unblock', ...Object.keys(steps))
  let compared = 0
  const statuses = new Set()
  for (const [name, who, other, which] of fc.sample(
    fc.noBias(fc.tuple(step, fc.nat(4), fc.nat(4), fc.nat())),
    90
  )) {
    await steps[name](people[who], people[other], moments[which % moments.length])
    for (const viewer of people) {
      for (const listed of [
        ...(await everyItem(viewer, '/feed')),
        ...(await everyItem(viewer, '/memories')),
      ]) {
        expect(listed, name).toEqual(await viewer.moment(listed))
        compared++
      }
      for (const { id, thumbKey } of moments.slice(-4)) {
        const status = await statusOf(viewer, `GET /moments/${id}`)
        expect(await statusOf(viewer, `GET /media/${thumbKey}`), name).toBe(status)
        statuses.add(status)
      }
    }
  }
  expect(compared).toBeGreaterThan(500)
  expect(statuses).toEqual(new Set([200, 404]))
})

test('two moments that are far apart in the table are both listed', async () => {
  const { world, owner, friend } = await startCast()
  const [older, newer] = [await owner.publish(photo), await owner.publish(photo)]
  world.ctx.db.run(
    'UPDATE moments SET pk = pk - 1 + ? WHERE id = ?',
    MAX_CACHED,
    newer.id
  )
  const expected = [await friend.moment(newer), await friend.moment(older)]
  for (const _read of ['fresh', 'kept'])
    expect((await friend.ok('GET /feed')).items).toEqual(expected)
})

test("another process's write shows in the next page", async () => {
  const { world, owner, friend } = await startCast()
  await owner.publish(photo)
  await friend.ok('GET /feed')
  const other = new Db(databaseFile(world.folder))
  other.run("UPDATE users SET display_name = 'Edited'")
  other.close()
  expect((await friend.ok('GET /feed')).items).toMatchObject([
    { owner: { displayName: 'Edited' } },
  ])
})
