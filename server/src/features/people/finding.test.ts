import { DAY, isAdult } from '@moments/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { everyItem, idsIn, listen, outcome, startCast, startWorld } from '../../../test'
import { addModerator } from '../../../test/office'
import { adultsBornBy } from '../../records/ages'
import { beginFriendship } from '../../records/friendships'

const ask = (from, to) => from.ok('POST /friend-requests', { userId: to.id })
const handlesIn = async (...list) =>
  (await everyItem(...list)).map(({ handle }) => handle)

/** Their 18th birthday is the day after the world starts. */
function minor(world, handle) {
  const person = world.person(handle)
  world.ctx.db.run("UPDATE users SET birth_date = '2009-03-02' WHERE pk = ?", person.pk)
  return person
}

test('the cut-off that lists use agrees with the age rule on every date', () => {
  const day = (from) =>
    fc.integer({ min: 0, max: 1461 }).map((n) => Date.parse(from) + n * DAY)
  const date = (ms) => new Date(ms).toISOString().slice(0, 10)
  fc.assert(
    fc.property(
      day('2026-01-01'),
      fc.integer({ min: 6572, max: 6577 }),
      (now, daysOld) => {
        const born = date(now - daysOld * DAY)
        const cutOff = adultsBornBy({ clock: () => now, settings: { TIME_ZONE: 'UTC' } })
        expect(born <= cutOff).toBe(isAdult(born, date(now)))
      }
    ),
    { numRuns: 3000 }
  )
})

test('search is no directory, and finds someone under 18 only by their whole handle', async () => {
  const { world, friend, stranger } = await startCast()
  const [kim, other] = [minor(world, 'kim'), minor(world, 'kim_two')]
  world.person('kit')
  await kim.befriend(friend)
  for (const query of ['', '?q=', '?q=k', '?q=%20@k'])
    expect(await handlesIn(stranger, `/users${query}`)).toEqual([])
  expect(await handlesIn(stranger, '/users?q=ki')).toEqual(['kit'])
  expect(await handlesIn(stranger, '/users?q=@Kim')).toEqual(['kim'])
  expect(await handlesIn(friend, '/users?q=ki')).toEqual(['kim', 'kit'])
  expect(await handlesIn(other, '/users?q=ki')).toEqual(['kim_two', 'kit'])
  world.advance(DAY)
  expect(await handlesIn(stranger, '/users?q=ki')).toEqual(['kim', 'kim_two', 'kit'])
})

test('no list of people gives someone under 18 to an adult who has nothing to do with them', async () => {
  const { world, owner, friend } = await startCast()
  const [child, peer] = [minor(world, 'child'), minor(world, 'peer')]
  for (const one of [child, peer]) await one.befriend(friend)
  for (const path of [
    '/users?q=ch',
    '/users?q=chil',
    '/friends?q=child',
    '/friend-requests',
    '/friend-requests?direction=outgoing',
    '/friend-suggestions',
    '/blocks',
    '/reports',
  ])
    expect(JSON.stringify(await everyItem(owner, path)), path).not.toContain('child')
  expect(await handlesIn(peer, '/friend-suggestions')).toEqual(['child', 'owner'])
  world.advance(DAY)
  expect(await handlesIn(owner, '/friend-suggestions')).toEqual(['child', 'peer'])
})

test('suggestions go by friends in common, and leave out anyone with a history', async () => {
  const { world, owner, friend } = await startCast()
  const { office } = addModerator(world)
  const names = 'second near far asked declined blocker former suspended'.split(' ')
  const [second, near, ...others] = names.map(world.person)
  const [, asked, declined, blocker, former, suspended] = others
  for (const one of [near, ...others]) await friend.befriend(one)
  for (const one of [owner, near]) await second.befriend(one)
  await ask(owner, asked)
  await owner.ok(`POST /friend-requests/${(await ask(declined, owner)).id}/decline`)
  await blocker.ok('POST /blocks', { userId: owner.id })
  await former.befriend(owner)
  await former.ok(`DELETE /friends/${owner.id}`)
  await office.act('suspend', suspended.id)
  expect(await everyItem(owner, '/friend-suggestions')).toMatchObject([
    { handle: 'near', mutualCount: 2, relation: 'none' },
    { handle: 'far', mutualCount: 1 },
  ])
})

test('with 2,000 friends a suggestion still counts every friend in common', async () => {
  const world = await startWorld()
  const { db } = world.ctx
  const [viewer, known] = ['viewer', 'known'].map(world.person)
  db.transaction(() => {
    for (const { pk } of world.crowd(2000))
      for (const one of [viewer, known]) beginFriendship(db, one.pk, pk)
  })
  expect(await everyItem(viewer, '/friend-suggestions')).toMatchObject([
    { handle: 'known', mutualCount: 2000 },
  ])
})

test('a declined request cannot be sent again for 30 days, by any way round', async () => {
  const { world, owner, friend, stranger } = await startCast()
  const { id } = await ask(stranger, owner)
  world.advance(5 * DAY)
  await owner.ok(`POST /friend-requests/${id}/decline`)
  await stranger.ok(`DELETE /friends/${owner.id}`)
  await stranger.ok('POST /blocks', { userId: owner.id })
  await stranger.ok(`DELETE /blocks/${owner.id}`)
  await stranger.fetch(`DELETE /friend-requests/${id}`)
  world.advance(30 * DAY - 1)
  for (const call of [
    ['POST /friend-requests', { userId: owner.id }],
    [`POST /invites/${owner.user.inviteCode}`],
  ])
    expect(await outcome(stranger, ...call)).toMatchObject({
      status: 409,
      code: 'declined_recently',
    })
  expect(await idsIn(owner, '/friend-requests')).toEqual([])
  world.advance(1)
  const again = await ask(stranger, owner)
  expect(again.status).toBe('pending')

  // The one who declined can change their mind at once.
  await owner.ok(`POST /friend-requests/${again.id}/decline`)
  await ask(owner, stranger)
  expect((await ask(stranger, owner)).status).toBe('accepted')
  expect(await idsIn(owner, '/friends')).toEqual([friend.id, stranger.id])
})

test('requests, friends and their counts follow a deletion and a suspension', async () => {
  const { world, owner, friend, stranger } = await startCast()
  const { office } = addModerator(world)
  const leaver = world.person('leaver')
  for (const one of [stranger, leaver]) await ask(one, owner)
  const { heard } = await listen(owner)
  const state = async () => [
    (await owner.ok('GET /me')).friendsCount,
    (await idsIn(owner, '/friends')).length,
    (await owner.ok('GET /me/waiting')).friendRequests,
    (await idsIn(owner, '/friend-requests')).length,
    (await heard('people.changed')).length,
  ]
  expect(await state()).toEqual([1, 1, 2, 2, 0])
  await leaver.ok('DELETE /me')
  expect(await state()).toEqual([1, 1, 1, 1, 1])
  for (const one of [friend, stranger]) await office.act('suspend', one.id)
  expect(await state()).toEqual([0, 0, 0, 0, 3])
  for (const one of [friend, stranger]) await office.act('reinstate', one.id)
  expect(await state()).toEqual([1, 1, 1, 1, 5])

  await office.act('suspend', friend.id)
  await owner.ok(`DELETE /friends/${friend.id}`)
  expect((await state())[0]).toBe(0)
  await office.act('reinstate', friend.id)
  expect((await state())[0]).toBe(0)
})

test("open apps hear of a friend's profile edit, and of a block between strangers", async () => {
  const { owner, friend, stranger } = await startCast()
  const apps = await Promise.all([owner, friend, stranger].map((one) => listen(one)))
  const cues = () =>
    Promise.all(apps.map(async ({ heard }) => (await heard('people.changed')).length))
  await owner.ok('PATCH /me', { displayName: 'New name' })
  expect(await cues()).toEqual([0, 1, 0])
  await owner.ok('POST /blocks', { userId: stranger.id })
  expect(await cues()).toEqual([1, 1, 1])
  await owner.ok(`DELETE /blocks/${stranger.id}`)
  expect(await cues()).toEqual([2, 1, 2])
})
