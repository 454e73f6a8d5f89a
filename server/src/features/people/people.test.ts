import { DAY, routes } from '@moments/core'
import { expect, test } from 'vitest'
import {
  Client,
  everyItem,
  idsIn,
  listen,
  photo,
  startCast,
  statusOf,
} from '../../../test'

const relation = async (viewer, other) =>
  (await viewer.ok(`GET /users/${other.id}`)).relation
const ask = (from, to) => from.ok('POST /friend-requests', { userId: to.id })

test('a request can be cancelled, declined and accepted, each by the right side only', async () => {
  const { world, owner, friend, stranger } = await startCast()
  const first = await ask(stranger, owner)
  expect(await ask(stranger, owner)).toEqual(first)
  expect(await everyItem(owner, '/friend-requests')).toMatchObject([
    { id: stranger.id, relation: 'incoming', requestId: first.id },
  ])
  expect(await idsIn(stranger, '/friend-requests?direction=outgoing')).toEqual([owner.id])
  for (const other of [stranger, friend])
    expect(await statusOf(other, `POST /friend-requests/${first.id}/accept`)).toBe(404)
  expect(await statusOf(owner, `DELETE /friend-requests/${first.id}`)).toBe(404)
  await stranger.ok(`DELETE /friend-requests/${first.id}`)
  expect(await statusOf(owner, `POST /friend-requests/${first.id}/accept`)).toBe(404)

  await owner.ok(`POST /friend-requests/${(await ask(stranger, owner)).id}/decline`)
  expect(await relation(stranger, owner)).toBe('none')
  world.advance(30 * DAY - 1)
  await Promise.all([owner, stranger].map((person) => person.ok('GET /me')))
  world.advance(1)
  const accept = `POST /friend-requests/${(await ask(stranger, owner)).id}/accept`
  await Promise.all([owner.ok(accept), owner.ok(accept)])
  expect(await idsIn(owner, '/friends')).toEqual([friend.id, stranger.id])

  await stranger.ok(`DELETE /friends/${owner.id}`)
  expect([
    await statusOf(owner, accept),
    (await owner.ok('GET /me')).friendsCount,
  ]).toEqual([404, 1])
})

test('crossed requests make one friendship', async () => {
  const { owner, stranger } = await startCast()
  await Promise.all([ask(owner, stranger), ask(stranger, owner)])
  expect((await ask(stranger, owner)).status).toBe('accepted')
  expect(await idsIn(stranger, '/friends')).toEqual([owner.id])
})

test('an invite sends its owner a request', async () => {
  const { owner, stranger } = await startCast()
  const invite = `POST /invites/${owner.user.inviteCode.toUpperCase()}`
  expect(owner.user.inviteUrl).toMatch(/^http.*\/i\/\w{8}$/)
  expect(await stranger.ok(invite)).toMatchObject({ id: owner.id, relation: 'outgoing' })
  expect(await owner.ok(invite)).toMatchObject({ relation: 'self' })
  expect(await statusOf(stranger, 'POST /invites/00000000')).toBe(404)
})

test('search takes _ and % as plain characters, and pages', async () => {
  const { world, owner } = await startCast()
  for (const handle of ['a_b', 'axb']) world.person(handle)
  const many = world.crowd(45).map(({ user }) => user.handle)
  const found = async (q) =>
    (await everyItem(owner, `/users?q=${encodeURIComponent(q)}`)).map(
      ({ handle }) => handle
    )
  expect([await found(' @A_'), await found('%'), await found('a%')]).toEqual([
    ['a_b'],
    [],
    [],
  ])
  expect(await found('crowd')).toEqual(many.sort())
})

test('a block works at once and both ways, and unblocking restores no friendship', async () => {
  const { owner, friend } = await startCast()
  const moment = await owner.publish(photo)
  await friend.tic(moment, 2)
  const { heard } = await listen(friend, moment)
  await owner.ok('POST /blocks', { userId: friend.id })

  expect(await heard('moment.gone')).toHaveLength(1)
  for (const [one, other] of [
    [owner, friend],
    [friend, owner],
  ]) {
    expect([
      await idsIn(one, `/users?q=${other.user.handle}`),
      await idsIn(one, '/friends'),
    ]).toEqual([[], []])
    expect(await statusOf(one, `GET /users/${other.id}`)).toBe(404)
    expect(await statusOf(one, 'POST /friend-requests', { userId: other.id })).toBe(404)
    expect(await statusOf(one, `POST /invites/${other.user.inviteCode}`)).toBe(404)
    expect(
      await statusOf(one, 'POST /reports', {
        targetUserId: other.id,
        reason: 'harassment',
      })
    ).toBe(200)
  }
  expect(await owner.ok(`GET /moments/${moment.id}/tics`)).toMatchObject({
    items: [{ giver: null }],
    totalMinutes: 60,
  })
  await friend.ok(`DELETE /blocks/${owner.id}`)
  expect([await idsIn(owner, '/blocks'), await idsIn(friend, '/blocks')]).toEqual([
    [friend.id],
    [],
  ])
  await owner.ok(`DELETE /blocks/${friend.id}`)
  expect(await relation(owner, friend)).toBe('none')
})

test('replies about another person fit their schemas, and hold nothing private', async () => {
  const { world, owner, friend, stranger } = await startCast()
  const other = await Client.signUp(world.url, 'other')
  await other.befriend(owner)
  await ask(other, stranger)
  const mine = await owner.publish(photo, { mentions: other.id })
  const theirs = await other.publish(photo)
  await other.tic(mine, 1)
  const blocker = world.person('blocker')
  await blocker.ok('POST /blocks', { userId: other.id })

  for (const [viewer, route, id, query = ''] of [
    [owner, 'GET /feed'],
    [owner, 'GET /users', '', '?q=ot'],
    [owner, 'GET /friends'],
    [owner, 'GET /users/:id', other.id],
    [owner, 'GET /users/:id/moments', other.id],
    [owner, 'GET /moments/:id', theirs.id],
    [owner, 'GET /moments/:id/tics', mine.id],
    [owner, 'POST /invites/:code', other.user.inviteCode],
    [stranger, 'GET /friend-requests'],
    [blocker, 'GET /blocks'],
    [friend, 'GET /friend-suggestions'],
  ]) {
    const reply = await viewer.ok(route.replace(/:\w+/, id) + query)
    expect(routes[route].reply.parse(reply), route).toEqual(reply)
    expect(JSON.stringify(reply), route).toContain(other.id)
    expect(JSON.stringify(reply), route).not.toMatch(
      new RegExp(`2001-02-03|other\\.login|${other.user.inviteCode}`)
    )
  }
})
