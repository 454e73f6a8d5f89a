import { randomUUID } from 'node:crypto'
import { DAY, HOUR, MINUTE } from '@moments/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import {
  idsIn,
  MONDAY,
  outcome,
  photo,
  range,
  startCast,
  startWorld,
} from '../../../test'
import { beginFriendship } from '../../records/friendships'
import { accessTo, isListedForAll, statusAt } from '../../records/moments/access'
import { findMoment } from '../../records/moments/read'
import { MANY_FRIENDS } from './queries'

function plant(
  { ctx },
  owner,
  {
    age = 0,
    left = DAY,
    status = 'live',
    hidden = false,
    locked = false,
    audience = 'everyone',
  } = {}
) {
  const id = randomUUID()
  // No life is shorter than a day.
  const listedAt = MONDAY - age - (DAY - left)
  ctx.db.run(
    `INSERT INTO moments (id, owner, kind, status, hidden, duration_sec, audience, listed_for_all, created_at, listed_at, expires_at)
     VALUES (?, ?, 'peek', ?, ?, ?, ?, ?, ?, ?, ?)`,
    id,
    owner.pk,
    status,
    +hidden,
    locked ? 40 : 2,
    audience,
    +(!locked && audience === 'everyone'),
    listedAt,
    listedAt,
    MONDAY + left
  )
  return id
}

test("the feed's SQL lists exactly what the access rule allows, friends first", async () => {
  const world = await startWorld()
  const { db } = world.ctx
  const standing = fc.constantFrom(
    'friend',
    'friend',
    'stranger',
    'stranger',
    'former',
    'blocked',
    'blocker',
    'suspended',
    'deleted'
  )
  const planted = fc.record({
    owner: fc.nat(6),
    age: fc.nat(5),
    left: fc.constantFrom(-1, 0, 1, DAY, DAY, DAY),
    status: fc.constantFrom(
      ...Array(8).fill('live'),
      'pending',
      'rejected',
      'expired',
      'deleted'
    ),
    hidden: fc.nat(7).map((roll) => roll === 0),
    locked: fc.boolean(),
    audience: fc.constantFrom('everyone', 'everyone', 'friends'),
  })
  let round = 0
  const property = fc.asyncProperty(
    fc.array(standing, { minLength: 6, maxLength: 6 }),
    fc.array(planted, { maxLength: 200, size: 'max' }),
    async (standings, moments) => {
      db.run('DELETE FROM moments')
      const people = world.crowd(7, `round${round++}`)
      const viewer = people[6]
      const ids = db.transaction(() =>
        moments.map((moment) => plant(world, people[moment.owner], moment))
      )
      for (const [index, how] of standings.entries()) {
        const other = people[index]
        if (how !== 'stranger') beginFriendship(db, viewer.pk, other.pk)
        if (how === 'former') await viewer.ok(`DELETE /friends/${other.id}`)
        if (how === 'blocked') await viewer.ok('POST /blocks', { userId: other.id })
        if (how === 'blocker') await other.ok('POST /blocks', { userId: viewer.id })
        if (how === 'deleted') await other.ok('DELETE /me')
        if (how === 'suspended')
          db.run('UPDATE users SET suspended_at = 1 WHERE pk = ?', other.pk)
      }
      const circle = people
        .filter((_, index) => (standings[index] ?? 'friend') === 'friend')
        .map(({ pk }) => pk)
      const near = (record) => circle.includes(record.owner)
      const expected = ids
        .map((id) => findMoment(db, viewer.pk, id))
        .filter((record) => statusAt(record, MONDAY) !== 'expired')
        .filter(
          (record) =>
            accessTo(viewer.pk, record, MONDAY) !== 'none' &&
            (near(record) || isListedForAll(record))
        )
        .sort((a, b) => near(b) - near(a) || b.createdAt - a.createdAt || b.pk - a.pk)
        .map(({ id }) => id)

      // Page by page: a short page would mean that the SQL chose something the rule then dropped.
      for (let cursor = ''; cursor !== null; ) {
        const page = await viewer.ok(`GET /feed?cursor=${cursor}`)
        expect(page.items.map(({ id }) => id)).toEqual(expected.splice(0, 20))
        expect(page.circleCount).toBe(
          page.items.filter(({ id }) => near(findMoment(db, viewer.pk, id))).length
        )
        expect(page.nextCursor === null).toBe(expected.length === 0)
        cursor = page.nextCursor
      }
    }
  )
  await fc.assert(property, { numRuns: 40 })
})

test('pages neither repeat nor skip while people post, befriend and unfriend', async () => {
  const { world, owner: viewer, friend, stranger } = await startCast()
  const before = [friend, stranger].flatMap((poster) =>
    range(50).map((age) => plant(world, poster, { age: age + 1 }))
  )
  let [near, far] = [friend, stranger]
  const seen = await idsIn(viewer, '/feed', async () => {
    await viewer.ok(`DELETE /friends/${near.id}`)
    await viewer.befriend(far)
    plant(world, friend)
    ;[near, far] = [far, near]
  })
  expect(seen).toEqual(before)
})

test('someone with very many friends gets the same order, however their posts are spread', async () => {
  const { world, owner: viewer, stranger } = await startCast()
  const [near, far] = [[], []]
  world.ctx.db.transaction(() => {
    const friends = world.crowd(MANY_FRIENDS)
    for (const { pk } of friends) beginFriendship(world.ctx.db, viewer.pk, pk)
    for (const index of range(1500)) {
      const fromFriend = index % (index < 300 ? 3 : 97) === 0
      const list = fromFriend ? near : far
      list.push(
        plant(world, fromFriend ? friends[index % MANY_FRIENDS] : stranger, {
          age: index * 50_000,
        })
      )
    }
  })
  expect(await idsIn(viewer, '/feed')).toEqual([...near, ...far])
})

test('a cursor from elsewhere is refused', async () => {
  const { owner } = await startCast()
  expect(await outcome(owner, 'GET /feed?cursor=abc')).toMatchObject({
    status: 400,
    field: 'cursor',
  })
})

test("fading lists friends' last three hours, soonest first, until you give a tic", async () => {
  const { world, owner: viewer, friend, stranger } = await startCast()
  const lefts = [3 * HOUR, ...range(30).map((index) => 1 + ((index * 7) % 30) * MINUTE)]
  const fading = lefts
    .map((left) => ({ left, id: plant(world, friend, { left, locked: left % 2 === 1 }) }))
    .sort((a, b) => a.left - b.left)
    .map(({ id }) => id)
  for (const unlisted of [
    { left: 3 * HOUR + 1 },
    { left: 0 },
    { left: HOUR, hidden: true },
  ])
    plant(world, friend, unlisted)
  for (const poster of [viewer, stranger]) plant(world, poster, { left: HOUR })
  expect(await idsIn(viewer, '/feed/fading')).toEqual(fading)
  await viewer.tic({ id: fading[0] }, 1)
  expect(await idsIn(viewer, '/feed/fading')).toEqual(fading.slice(1))
  await friend.ok('POST /blocks', { userId: viewer.id })
  expect(await idsIn(viewer, '/feed/fading')).toEqual([])
})

test('with no audience given, a moment is for friends until the 18th birthday in the server zone', async () => {
  const { world, owner } = await startCast({ env: { TIME_ZONE: 'Pacific/Honolulu' } })
  world.ctx.db.run("UPDATE users SET birth_date = '2009-03-01' WHERE pk = ?", owner.pk)
  const audienceOf = async (fields) => (await owner.upload(photo, fields)).audience
  expect([await audienceOf(), await audienceOf({ audience: 'everyone' })]).toEqual([
    'friends',
    'everyone',
  ])
  world.advance(2 * HOUR)
  expect([await audienceOf(), await audienceOf({ audience: 'friends' })]).toEqual([
    'everyone',
    'friends',
  ])
  await expect(audienceOf({ audience: 'all' })).rejects.toThrow('gave 400')
})

test('a page is compressed in a way that the caller reads', async () => {
  const { world, owner, friend } = await startCast()
  const ids = range(20).map((age) => plant(world, friend, { age }))
  for (const [offer, coding] of [
    ['gzip, br', 'br'],
    ['gzip, br;q=0', 'gzip'],
    ['identity', null],
  ]) {
    const response = await owner.fetch('GET /feed', undefined, {
      'accept-encoding': offer,
    })
    expect(response.headers.get('content-encoding')).toBe(coding)
    expect((await response.json()).items.map(({ id }) => id)).toEqual(ids)
  }
})
