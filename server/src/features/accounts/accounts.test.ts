import { readFileSync } from 'node:fs'
import { DAY, HOUR } from '@moments/core'
import { expect, test } from 'vitest'
import {
  Client,
  eventually,
  idsIn,
  listen,
  outcome,
  photo,
  SAMPLE_PASSWORD,
  startCast,
  startWorld,
  statusOf,
  uploadForm,
} from '../../../test'
import { signIn } from '../../../test/signing-in'
import { resetPassword } from './operator'

const accounts = (world) => world.ctx.db.value('SELECT count(*) FROM users')

test("the age gate goes by the date in the server's zone, and leaves no account", async () => {
  const world = await startWorld({ env: { TIME_ZONE: 'Pacific/Honolulu' } })
  const attempt = signIn('teen', { create: true, birthDate: '2014-03-01' })
  expect(await outcome(world.visitor, ...attempt)).toMatchObject({
    status: 403,
    code: 'too_young',
  })
  expect(accounts(world)).toBe(0)
  world.advance(2 * HOUR)
  expect((await world.visitor.ok(...attempt)).user).toMatchObject({
    birthDate: '2014-03-01',
    handle: 'teen',
  })
})

test('only an explicit, complete sign-up makes an account', async () => {
  const world = await startWorld()
  const adult = { create: true, birthDate: '1990-01-01' }
  const tried = (...args) => outcome(world.visitor, ...signIn(...args))
  expect(await tried('new', { birthDate: '1990-01-01' })).toMatchObject({ status: 401 })
  expect(await tried('new', { create: true })).toMatchObject({
    status: 400,
    field: 'birthDate',
  })
  expect(await tried('new', adult, 'short')).toMatchObject({
    status: 400,
    field: 'credential.password',
  })
  expect(accounts(world)).toBe(0)
  expect(await tried(' @New ', adult)).toEqual({ status: 200 })
  expect(await tried('new', adult, 'another password')).toMatchObject({
    status: 409,
    field: 'credential.login',
  })
  expect(await tried('new', {}, 'another password')).toMatchObject({ status: 401 })
  expect(await tried('NEW')).toEqual({ status: 200 })
})

test('neither the database nor the log holds a secret, and the log holds no names', async () => {
  const world = await startWorld()
  const me = await Client.signUp(world.url, 'private_handle')
  await me.ok('GET /users?q=private')
  const stored = ['', '-wal']
    .map((end) => readFileSync(`${world.folder}/moments.sqlite${end}`, 'latin1'))
    .join()
  expect(stored).toContain('private_handle')
  expect(world.logs.join()).toContain('/users')
  for (const secret of [me.token, SAMPLE_PASSWORD])
    expect((stored + world.logs).includes(secret)).toBe(false)
  expect(world.logs.join()).not.toContain('private')
})

test('a token lasts 30 days from its last use', async () => {
  const { world, owner } = await startCast()
  for (const [idle, status] of [
    [30 * DAY, 200],
    [30 * DAY, 200],
    [30 * DAY + HOUR, 401],
  ]) {
    world.advance(idle)
    expect(await statusOf(owner, 'GET /me')).toBe(status)
  }
})

test('the cookie opens media alone, and signing out revokes it with the token', async () => {
  const { world, owner } = await startCast()
  const media = `GET /media/${(await owner.publish(photo)).mediaKey}`
  const header = (await owner.fetch('GET /me')).headers.get('set-cookie')
  expect(header).toMatch(/Path=\/api\/media;.*HttpOnly; SameSite=Strict/)
  const cookie = header.split(';')[0]
  const withCookie = (route) => statusOf(world.visitor, route, undefined, { cookie })
  expect([await withCookie(media), await withCookie('GET /me')]).toEqual([200, 401])
  expect(await statusOf(new Client(world.url, cookie.split('=')[1]), 'GET /me')).toBe(401)

  const { closed } = await listen(owner)
  await owner.ok('DELETE /auth/session')
  expect([
    await withCookie(media),
    await statusOf(owner, 'GET /me'),
    await closed,
  ]).toEqual([401, 401, 4401])
})

test('a handle is unique however it is typed', async () => {
  const { owner } = await startCast()
  expect(await outcome(owner, 'PATCH /me', { handle: '@Friend' })).toMatchObject({
    status: 409,
    field: 'handle',
  })
  const displayName = `Zoë "x'); DROP TABLE users; --`
  expect(await owner.ok('PATCH /me', { displayName })).toMatchObject({
    handle: 'owner',
    displayName,
  })
})

test('an avatar shows only once the check approves it, and replaces the last one', async () => {
  const { world, owner, friend } = await startCast()
  const send = async (verdict, avatarStatus) => {
    world.judge = async () => verdict
    await owner.ok('PUT /me/avatar', uploadForm(photo))
    await eventually(async () =>
      expect(await owner.ok('GET /me')).toMatchObject({ avatarStatus })
    )
    return (await friend.ok(`GET /users/${owner.id}`)).avatarKey
  }
  expect(await send('hold', 'pending')).toBeNull()
  const first = await send('approve', null)
  expect(await statusOf(friend, `GET /media/${first}`)).toBe(200)
  expect(await send('reject', 'rejected')).toBe(first)
  const second = await send('approve', null)
  await eventually(() => expect(world.files()).toHaveLength(1))
  expect((await owner.ok('DELETE /me/avatar')).avatarKey).toBeNull()
  expect(world.files()).toEqual([])
  // Apps cache by key, so none may come back with another picture.
  expect(new Set([first, second, await send('approve', null)]).size).toBe(3)
  expect(await statusOf(friend, `GET /media/${first}`)).toBe(404)
})

test('a deleted account vanishes at once and is purged in a week; its given time stays', async () => {
  const { world, owner, friend } = await startCast()
  const kept = await owner.publish(photo)
  const lost = await friend.publish(photo)
  await friend.ok('PUT /me/avatar', uploadForm(photo))
  await friend.tic(kept, 4)
  const [watching, leaving] = [await listen(owner, lost), await listen(friend)]

  await friend.ok('DELETE /me')
  expect([await statusOf(friend, 'GET /me'), await leaving.closed]).toEqual([401, 4401])
  expect(await watching.heard('moment.gone')).toMatchObject([{ momentId: lost.id }])
  expect(await idsIn(owner, '/feed')).toEqual([kept.id])
  expect((await owner.ok('GET /me')).friendsCount).toBe(0)

  world.advance(7 * DAY)
  await world.minuteJob()
  await eventually(() =>
    expect(world.files().filter((file) => !file.includes(kept.id))).toEqual([])
  )
  expect(world.ctx.db.get('SELECT * FROM users WHERE pk = ?', friend.pk)).toMatchObject({
    auth_subject: null,
    handle: null,
    display_name: null,
    birth_date: null,
    invite_code: null,
    avatar_key: null,
  })
  expect(await owner.ok(`GET /moments/${kept.id}/tics`)).toMatchObject({
    items: [{ giver: null, minutes: 180 }],
    totalMinutes: 180,
  })
})

test('a password reset ends the old password and its tokens', async () => {
  const world = await startWorld()
  const me = await Client.signUp(world.url, 'forgetful')
  const password = (await resetPassword(world.ctx.db, '@Forgetful')).split(' ').at(-1)
  expect(await statusOf(me, 'GET /me')).toBe(401)
  expect(await statusOf(world.visitor, ...signIn('forgetful'))).toBe(401)
  expect(await statusOf(world.visitor, ...signIn('forgetful', {}, password))).toBe(200)
})
