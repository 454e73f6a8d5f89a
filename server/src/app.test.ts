import { routes } from '@moments/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import {
  Client,
  listen,
  outcome,
  photo,
  range,
  startCast,
  startWorld,
  statusOf,
  uploadForm,
} from '../test'
import { LIMITS } from './base/limits'
import { readSettings } from './base/settings'

const useUp = (world, name, key) =>
  Promise.allSettled(
    range(LIMITS[name].points).map(() => world.ctx.limits.spend(name, key))
  )
const wrongPassword = (login) => ({
  provider: 'password',
  credential: { login, password: 'wrong' },
})

test('no malformed request to any route gives a 500', async () => {
  const { world, owner } = await startCast()
  const moment = await owner.publish(photo)
  const known = fc.constantFrom(
    owner.id,
    moment.id,
    moment.mediaKey,
    'photo',
    'peek',
    'password',
    'oidc',
    'spam',
    'ios',
    1,
    4,
    -1,
    1e308,
    '\0',
    '\ud800',
    '2020-01-01'
  )
  const name = fc.constantFrom(
    ...'provider credential login password create birthDate handle displayName userId targetUserId momentId reason note level token platform tics kind mentions themeId overlayText trimStartSec trimEndSec cursor q since direction state __proto__'.split(
      ' '
    )
  )
  const fields = fc.dictionary(
    name,
    fc.oneof(known, fc.jsonValue({ maxDepth: 1 }), fc.dictionary(name, known))
  )
  const texts = fc.dictionary(name, fc.oneof(known, fc.string()))
  const request = fc.record({
    param: fc.oneof(
      fc.constantFrom(owner.id, moment.id, moment.mediaKey, '%', '%00', '%ff'),
      fc.webSegment()
    ),
    query: texts,
    body: fc.oneof(
      fields,
      fc.jsonValue(),
      fc.string(),
      texts.map((form) => uploadForm(photo, form))
    ),
    type: fc.constantFrom(
      '',
      '',
      '',
      'text/plain',
      'application/json; charset=x',
      'multipart/form-data',
      'multipart/form-data; boundary=x',
      'application/x-www-form-urlencoded'
    ),
  })
  for (const [index, route] of Object.keys(routes).entries()) {
    const sender = world.person(`sender_${index}`)
    const property = fc.asyncProperty(request, async ({ param, query, body, type }) => {
      const target = `${route.replace(/:\w+/, () => param)}?${new URLSearchParams(query)}`
      const result = await outcome(
        sender,
        target,
        route.startsWith('GET') ? undefined : body,
        type ? { 'content-type': type } : {}
      )
      expect(result.status, route).toBeLessThan(500)
      if (result.status >= 400)
        expect(result).toMatchObject({
          code: expect.any(String),
          message: expect.any(String),
        })
    })
    await fc.assert(property, { numRuns: 40 })
  }
})

test('every route but the public ones needs a token', async () => {
  const { visitor } = await startWorld()
  for (const [route, spec] of Object.entries(routes)) {
    expect((await statusOf(visitor, route)) === 401, route).toBe(!spec.public)
  }
})

test('real use stays under the limits: 100 sign-ups from one address, 30 posts in a row', async () => {
  const world = await startWorld()
  const [pupil] = await Promise.all(
    range(100).map((index) => Client.signUp(world.url, `pupil_${index}`))
  )
  for (const _ of range(30)) expect((await pupil.upload(photo)).status).toBe('pending')
})

test("past a limit the answer is 429, for that account's action alone", async () => {
  const { world, owner, friend, stranger } = await startCast()
  const { id } = await owner.publish(photo)
  for (const [limit, ...call] of [
    ['tics', `POST /moments/${id}/tics`, { level: 1 }],
    ['uploads', 'POST /moments', uploadForm(photo, { kind: 'photo' })],
    ['friendRequests', 'POST /friend-requests', { userId: owner.id }],
    ['reports', 'POST /reports', { targetUserId: owner.id, reason: 'other' }],
  ]) {
    await useUp(world, limit, stranger.pk)
    const refusal = await stranger.fetch(...call)
    expect([refusal.status, refusal.headers.has('retry-after')]).toEqual([429, true])
    expect((await refusal.json()).error.message).toMatch(
      /^Too many .* Try again in \d+ min/
    )
    expect(await statusOf(friend, ...call)).toBe(200)
  }
  await useUp(world, 'socketMessages', stranger.pk)
  expect(await (await listen(stranger)).closed).toBe(4429)
})

test('wrong passwords are limited for each sign-in name', async () => {
  const { visitor } = await startWorld()
  const statuses = await Promise.all(
    range(22).map(() => statusOf(visitor, 'POST /auth/session', wrongPassword('one')))
  )
  expect(statuses.sort()).toEqual([...Array(20).fill(401), 429, 429])
  expect(await statusOf(visitor, 'POST /auth/session', wrongPassword('two'))).toBe(401)
})

test('forwarded addresses count only as far as a configured proxy vouches for them', async () => {
  const world = await startWorld()
  const from = (address) =>
    statusOf(world.visitor, 'POST /auth/session', wrongPassword('one'), {
      'x-forwarded-for': address,
    })
  await useUp(world, 'signInsPerAddress', '127.0.0.1')
  expect(await from('127.0.0.2')).toBe(429)
  await world.restart({ TRUST_PROXY: '1' })
  await useUp(world, 'signInsPerAddress', '127.0.0.2')
  expect([await from('127.0.0.3, 127.0.0.2'), await from('127.0.0.3')]).toEqual([
    429, 401,
  ])
})

test('oversized bodies and bad socket messages are refused', async () => {
  const { owner } = await startCast()
  expect(
    await outcome(owner, 'PATCH /me', { displayName: 'x'.repeat(40_000) })
  ).toMatchObject({ status: 413 })
  for (const [message, code] of [
    ['x'.repeat(9000), 4413],
    ['x'.repeat(70_000), 1009],
    ['{', 4400],
    ['{"type":"other"}', 4400],
  ]) {
    const { socket, closed } = await listen(owner)
    socket.send(message)
    expect(await closed).toBe(code)
  }
})

test('link files are served once the app ids are set', async () => {
  const world = await startWorld()
  const files = () =>
    Promise.all(
      ['apple-app-site-association', 'assetlinks.json'].map((name) =>
        fetch(`${world.url}/.well-known/${name}`)
      )
    )
  expect((await files()).map(({ status }) => status)).toEqual([404, 404])
  await world.restart({
    IOS_APP_ID: 'TEAM.example.moments',
    ANDROID_PACKAGE: 'example.moments',
    ANDROID_CERT_SHA256: 'AA:BB, CC:DD',
  })
  const [apple, android] = await Promise.all((await files()).map((file) => file.json()))
  expect(apple.applinks.details).toEqual([
    { appIDs: ['TEAM.example.moments'], components: [{ '/': '/m/*' }, { '/': '/i/*' }] },
  ])
  expect(android[0].target).toMatchObject({
    package_name: 'example.moments',
    sha256_cert_fingerprints: ['AA:BB', 'CC:DD'],
  })
})

test('settings have safe defaults, and a bad one is named', () => {
  expect(
    readSettings({ PORT: '', PUBLIC_URL: 'https://moments.example/' })
  ).toMatchObject({
    PORT: 3000,
    HOST: '127.0.0.1',
    TRUST_PROXY: 0,
    PUBLIC_URL: 'https://moments.example',
  })
  for (const [name, value] of Object.entries({
    PORT: 'abc',
    TIME_ZONE: 'Mars/Base',
    PUBLIC_URL: 'moments.example',
    OIDC_ISSUERS: '[',
  })) {
    expect(() => readSettings({ [name]: value })).toThrow(name)
  }
})
