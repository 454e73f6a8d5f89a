import { readFileSync } from 'node:fs'
import Sqlite from 'better-sqlite3'
import { expect, test } from 'vitest'
import { Client, outcome, SAMPLE_PASSWORD, startWorld, statusOf } from '../../../test'
import { signIn, signUp } from '../../../test/signing-in'
import { migrate } from '../../base/migrate'
import { hashPassword } from '../../base/passwords'
import { packagePath } from '../../base/paths'
import { closeAccount, createAccount } from '../../records/users'
import { isReserved } from './reserved-handles'

const idAt = async ({ visitor }, ...call) =>
  (await visitor.ok(...signIn(...call))).user.id

test('people have one name, and the one that they began with stays theirs', async () => {
  const world = await startWorld()
  const { token, user } = await world.visitor.ok(...signUp(' @Sample '))
  expect(user).toMatchObject({ handle: 'sample', displayName: 'sample' })
  const me = new Client(world.url, token)
  await me.ok('PATCH /me', { handle: 'sample', displayName: 'Sample' })
  await me.ok('PATCH /me', { handle: 'renamed' })
  expect([await idAt(world, 'renamed'), await idAt(world, 'sample')]).toEqual([
    user.id,
    user.id,
  ])

  const other = world.person('other')
  for (const name of ['sample', 'renamed']) {
    expect(await statusOf(other, 'PATCH /me', { handle: name })).toBe(409)
    expect(await statusOf(world.visitor, ...signUp(name, {}, 'another password'))).toBe(
      409
    )
  }
  expect((await me.ok('PATCH /me', { handle: 'sample' })).handle).toBe('sample')
})

test('a sign-in name that is no handle leaves the handle to be chosen', async () => {
  const world = await startWorld()
  const { token, user } = await world.visitor.ok(...signUp('me@mail.example'))
  expect(user.handle).toBeNull()
  await new Client(world.url, token).ok('PATCH /me', { handle: 'chosen' })
  for (const name of ['chosen', 'me@mail.example'])
    expect(await idAt(world, name)).toBe(user.id)
})

test("format 1's sign-in names work even where one is someone else's handle, or reserved", async () => {
  const world = await startWorld()
  const old = async (login, handle, password) => {
    createAccount(
      world.ctx,
      `password:${login}`,
      '2001-02-03',
      await hashPassword(password),
      handle
    )
    return world.visitor.ok(...signIn(login, {}, password))
  }
  const first = await old('sam', 'moderator', SAMPLE_PASSWORD)
  const second = await old('second', 'sam', 'password')
  expect(await idAt(world, 'sam')).toBe(first.user.id)
  expect(await idAt(world, 'sam', {}, 'password')).toBe(second.user.id)
  for (const { token, user } of [first, second]) {
    const fields = { handle: user.handle, displayName: 'Kept' }
    expect(await new Client(world.url, token).ok('PATCH /me', fields)).toMatchObject(
      fields
    )
  }
})

test('a sign-up that is sent again, or twice at once, signs in', async () => {
  const { visitor } = await startWorld()
  const send = async () => (await visitor.ok(...signUp('retried'))).user.id
  const ids = [...(await Promise.all([send(), send()])), await send()]
  expect(new Set(ids).size).toBe(1)
})

test('handles that pose as staff are reserved', async () => {
  const posing =
    'moderator admin the_admin m0derator moderator_2 moments_team mod_support help'
  const plain = 'badminton admiral supporter staffan mod_squad my_moments real_sam'
  expect(posing.split(' ').filter((handle) => !isReserved(handle))).toEqual([])
  expect(plain.split(' ').filter(isReserved)).toEqual([])
  const world = await startWorld()
  const reserved = { status: 409, code: 'handle_reserved' }
  expect(await outcome(world.visitor, ...signUp('Moderator'))).toMatchObject(reserved)
  expect(
    await outcome(world.person('sly'), 'PATCH /me', { handle: 'staff' })
  ).toMatchObject(reserved)
})

test('stored names that were invisible or turned text around are mended, and others kept', () => {
  const kept = ['Sam', 'محمد\u200f', '👩🏽‍🚀', '-', '^]', 'e\u0301']
  const sqlite = new Sqlite(':memory:')
  sqlite.exec(readFileSync(packagePath('server/migrations/001_initial.sql'), 'utf8'))
  sqlite.pragma('user_version = 1')
  const add = sqlite.prepare(
    'INSERT INTO users (id, handle, display_name, created_at) VALUES (?, ?, ?, 0)'
  )
  for (const [index, name] of [
    '\u3164\u2800 \u200d',
    'a\u202eb\u2066',
    null,
    ...kept,
  ].entries())
    add.run(`id${index}`, `handle${index}`, name)
  migrate(sqlite)
  expect(
    sqlite.prepare('SELECT display_name FROM users ORDER BY pk').pluck().all()
  ).toEqual(['handle0', 'ab', null, ...kept])
})

test("an invite-only server admits its first account, and then only members' present invites", async () => {
  const world = await startWorld({ env: { INVITE_ONLY: 'true' } })
  const inviteOnly = async () => (await world.visitor.ok('GET /server')).inviteOnly
  expect(await inviteOnly()).toBe(false)
  const first = await Client.signUp(world.url, 'first')
  expect(await inviteOnly()).toBe(true)

  const renewed = await first.ok('POST /me/invite')
  const banned = world.person('banned')
  closeAccount(world.ctx, banned.pk, 'suspended')
  for (const inviteCode of [
    undefined,
    'made-up',
    first.user.inviteCode,
    banned.user.inviteCode,
  ])
    expect(
      await outcome(world.visitor, ...signUp('second', { inviteCode }))
    ).toMatchObject({
      status: 403,
      code: 'invite_required',
    })
  expect(await statusOf(world.visitor, ...signUp('second', renewed))).toBe(200)
  expect(await statusOf(world.visitor, ...signUp('first'))).toBe(200)
  expect(
    await statusOf(world.person('late'), `POST /invites/${first.user.inviteCode}`)
  ).toBe(404)
})
