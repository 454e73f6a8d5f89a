import { stat } from 'node:fs/promises'
import { expect, test } from 'vitest'
import {
  Client,
  listen,
  outcome,
  range,
  SAMPLE_PASSWORD,
  startWorld,
  statusOf,
} from '../../../test'
import { signIn, signUp } from '../../../test/signing-in'
import { Limits } from '../../base/limits'
import { hashPassword } from '../../base/passwords'
import { limitGuesses } from '../../records/guesses'
import { userPk } from '../../records/people'
import { closeAccount, liftSuspension } from '../../records/users'

const NEXT = 'violet kettle harbour'

async function onTwoDevices(env) {
  const world = await startWorld({ env })
  const phone = await Client.signUp(world.url, 'owner')
  const { token, deviceKey } = await world.visitor.ok(...signIn('owner'))
  return { world, phone, laptop: new Client(world.url, token), deviceKey }
}

test('the commonest passwords are refused, in any letter case', async () => {
  const { visitor } = await startWorld()
  for (const password of [
    'password',
    'PassWord',
    '12345678',
    'ILOVEYOU',
    'aaaaaaaa',
    '87654321',
    'ｐａｓｓｗｏｒｄ',
  ])
    expect(await outcome(visitor, ...signUp('new', {}, password))).toMatchObject({
      status: 400,
      field: 'credential.password',
      message: expect.stringContaining('too common'),
    })
})

test('changing the password needs the old one, and signs out the other devices', async () => {
  const { world, phone, laptop } = await onTwoDevices()
  const change = (password, newPassword) =>
    outcome(phone, 'PUT /me/password', { password, newPassword })
  await phone.ok('POST /me/recovery-code', { password: SAMPLE_PASSWORD })
  expect(await change('wrong', NEXT)).toMatchObject({ status: 403, field: 'password' })
  expect(await change(SAMPLE_PASSWORD, 'password')).toMatchObject({
    status: 400,
    field: 'newPassword',
  })
  const { closed } = await listen(laptop)
  expect(await change(SAMPLE_PASSWORD, NEXT)).toEqual({ status: 200 })
  expect([await closed, await statusOf(laptop, 'GET /me')]).toEqual([4401, 401])
  expect(await phone.ok('GET /me')).toMatchObject({ hasRecoveryCode: false })
  expect(await statusOf(world.visitor, ...signIn('owner'))).toBe(401)
  expect(await statusOf(world.visitor, ...signIn('owner', {}, NEXT))).toBe(200)
})

test('"Sign out other devices" leaves this one', async () => {
  const { phone, laptop } = await onTwoDevices()
  const [here, there] = [await listen(phone), await listen(laptop)]
  await phone.ok('DELETE /me/other-sessions')
  expect([await there.closed, await statusOf(laptop, 'GET /me')]).toEqual([4401, 401])
  expect(await here.heard('pong')).toHaveLength(1)
})

test('the latest recovery code sets a new password once, and ends every session', async () => {
  const { world, phone } = await onTwoDevices()
  const make = (password = SAMPLE_PASSWORD) => ['POST /me/recovery-code', { password }]
  const recover = (code, password = NEXT, login = '@Owner') =>
    statusOf(world.visitor, 'POST /auth/recovery', { login, code, password })
  expect(await statusOf(phone, ...make('wrong'))).toBe(403)
  const [earlier, { code }] = [await phone.ok(...make()), await phone.ok(...make())]
  world.person('other')
  expect([
    await recover(earlier.code),
    await recover(code, NEXT, 'other'),
    await recover(code, 'password'),
  ]).toEqual([401, 401, 400])

  const typed = code.toUpperCase().replaceAll('-', ' ')
  expect((await Promise.all([recover(typed), recover(typed)])).sort()).toEqual([200, 401])
  expect(await statusOf(phone, 'GET /me')).toBe(401)
  expect(await statusOf(world.visitor, ...signIn('owner', {}, NEXT))).toBe(200)
})

test('wrong guesses stop the guesser, and not the owner elsewhere or on a known device', async () => {
  const { world, deviceKey } = await onTwoDevices({ TRUST_PROXY: '1' })
  const from = (address, call) =>
    statusOf(world.visitor, ...call, { 'x-forwarded-for': address })
  await Promise.all(range(20).map(() => from('127.0.0.2', signIn('owner', {}, 'wrong'))))
  expect([
    await from('127.0.0.2', signIn('owner')),
    await from('127.0.0.2', signUp('owner')),
    await from('127.0.0.2', signIn('owner', { deviceKey: 'made up' })),
    await from('127.0.0.2', signIn('owner', { deviceKey })),
    await from('127.0.0.3', signIn('owner')),
  ]).toEqual([429, 429, 429, 200, 200])
})

test('an IPv6 network is one guesser, and many guessers get few tries each', async () => {
  const limits = new Limits()
  const tries = async (addressOf) => {
    let count = 0
    for (const index of range(30))
      await limitGuesses(
        limits,
        'owner',
        { address: addressOf(index) },
        async () => void count++
      ).catch(() => {})
    return count
  }
  expect(await tries((index) => `2001:db8::${index}:0:0:1`)).toBe(20)
  for (const host of range(4)) expect(await tries(() => `192.0.2.${host}`)).toBe(20)
  expect(await tries(() => '192.0.2.99')).toBe(3)
  expect(
    await limitGuesses(limits, 'owner', { address: '192.0.2.100' }, async () => 'in')
  ).toBe('in')
})

test('hashing leaves threads for files', async () => {
  let hashed = 0
  const hashes = range(8).map(() => hashPassword(NEXT).then(() => hashed++))
  await stat('.')
  // Behind eight hashes on four threads, the file would have waited for five.
  expect(hashed).toBeLessThan(4)
  await Promise.all(hashes)
})

test('a suspended person is told why and whom to contact, when cut off and at sign-in', async () => {
  const { world, phone } = await onTwoDevices({
    OPERATOR_CONTACT: 'help@moments.example',
  })
  const pk = userPk(world.ctx.db, phone.id)
  const { closed } = await listen(phone)
  closeAccount(world.ctx, pk, 'suspended', 'Harassment')
  const told = {
    code: 'suspended',
    message: expect.stringMatching(/Harassment.*help@moments\.example/),
  }
  expect(await closed).toBe(4401)
  expect(await outcome(phone, 'GET /me')).toMatchObject({ status: 401, ...told })
  expect(await outcome(world.visitor, ...signIn('owner'))).toMatchObject({
    status: 403,
    ...told,
  })
  expect(await outcome(world.visitor, ...signIn('owner', {}, 'wrong'))).toMatchObject({
    code: 'wrong_credential',
  })
  liftSuspension(world.ctx, pk)
  expect(await outcome(phone, 'GET /me')).toMatchObject({
    status: 401,
    code: 'signed_out',
  })
  expect(await statusOf(world.visitor, ...signIn('owner'))).toBe(200)
})
