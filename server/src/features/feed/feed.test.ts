import { randomUUID } from 'node:crypto'
import { DAY } from '@moments/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { idsIn, MONDAY, outcome, range, startCast, startWorld } from '../../../test'
import { beginFriendship } from '../../records/friendships'
import { accessTo, statusAt } from '../../records/moments/access'
import { findMoment } from '../../records/moments/read'
import { MANY_FRIENDS } from './queries'

function plant(
  { ctx },
  owner,
  { age = 0, left = DAY, status = 'live', hidden = false, locked = false } = {}
) {
  const id = randomUUID()
  // No life is shorter than a day.
  const listedAt = MONDAY - age - (DAY - left)
  ctx.db.run(
    `INSERT INTO moments (id, owner, kind, status, hidden, duration_sec, listed_for_all, created_at, listed_at, expires_at)
     VALUES (?, ?, 'peek', ?, ?, ?, ?, ?, ?, ?)`,
    id,
    owner.pk,
    status,
    +hidden,
    locked ? 40 : 2,
    +!locked,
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
        .filter((record) =>
          ['all', near(record) && 'start'].includes(accessTo(viewer.pk, record, MONDAY))
        )
        .sort((a, b) => near(b) - near(a) || b.createdAt - a.createdAt || b.pk - a.pk)
        .map(({ id }) => id)

      // Page by page: a short page would mean that the SQL chose something the rule then dropped.
      for (let cursor = ''; cursor !== null; ) {
        const page = await viewer.ok(`GET /feed?cursor=${cursor}`)
        expect(page.items.map(({ id }) => id)).toEqual(expected.splice(0, 20))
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
