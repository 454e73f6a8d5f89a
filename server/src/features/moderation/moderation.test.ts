import { DAY } from '@moments/core'
import { expect, test } from 'vitest'
import {
  Client,
  eventually,
  idsIn,
  listen,
  photo,
  SAMPLE_PASSWORD,
  startCast,
  statusOf,
} from '../../../test'
import { setModerator } from '../accounts/operator'

async function withOffice() {
  const cast = await startCast()
  const { world } = cast
  const moderator = await Client.signUp(world.url, 'moderator')
  setModerator(world.ctx.db, 'moderator', true)
  let cookie = ''
  const get = (path = '') =>
    fetch(`${world.url}/moderation${path}`, { headers: { cookie } })
  const post = (path, form, origin = world.url) =>
    fetch(`${world.url}/moderation${path}`, {
      method: 'POST',
      redirect: 'manual',
      headers: { cookie, origin },
      body: new URLSearchParams(form),
    })
  const signIn = (handle) =>
    post('/sign-in', { login: `${handle}.login`, password: SAMPLE_PASSWORD })
  cookie = (await signIn('moderator')).headers.get('set-cookie').split(';')[0]
  return {
    ...cast,
    moderator,
    get,
    signIn,
    cookie,
    read: async (queue) => (await get(`?queue=${queue}`)).text(),
    act: async (action, id, origin) => (await post('', { action, id }, origin)).status,
  }
}

const report = (reporter, moment, note) =>
  reporter.ok('POST /reports', {
    targetUserId: moment.ownerId,
    momentId: moment.id,
    reason: 'spam',
    note,
  })

test("three different people's reports hide a moment, until one is dismissed", async () => {
  const { world, owner, friend, act, read } = await withOffice()
  const moment = await owner.publish(photo)
  const [mine, theirs] = [await listen(owner), await listen(friend, moment)]
  const [first, second, third] = world.crowd(3)
  for (const reporter of [first, first, first, second]) await report(reporter, moment)
  expect(await idsIn(friend, '/feed')).toEqual([moment.id])

  const last = await report(third, moment)
  expect([
    await idsIn(friend, '/feed'),
    (await theirs.heard('moment.gone')).length,
  ]).toEqual([[], 1])
  expect([await act('dismiss', last.id), await act('dismiss', last.id)]).toEqual([
    303, 409,
  ])
  expect(await idsIn(friend, '/feed')).toEqual([moment.id])
  expect(
    (await mine.heard('moment.changed')).map((event) => event.moment.underReview)
  ).toEqual([true, false])
  expect(await read('log')).toContain(`@moderator: dismiss <code>${last.id}`)
})

test('a hidden or removed moment cannot be revived or approved', async () => {
  const { world, owner, act, read } = await withOffice()
  const moment = await owner.publish(photo)
  for (const reporter of world.crowd(3)) await report(reporter, moment)
  world.advance(3 * DAY)
  const revive = () => statusOf(owner, 'POST /revivals', { momentId: moment.id })
  expect([
    await revive(),
    await act('remove', moment.id),
    await revive(),
    await act('approve', moment.id),
  ]).toEqual([403, 303, 403, 409])
  expect((await owner.moment(moment)).rejection.code).toBe('removed')
  expect(await read('reports')).toContain('Nothing here')
})

test('a held upload waits for a moderator, who can also overturn a rejection', async () => {
  const { world, owner, friend, act, read, get } = await withOffice()
  world.judge = async () => 'hold'
  const { id, mediaKey } = await owner.upload(photo)
  await eventually(async () => expect(await read('held')).toContain(mediaKey))
  expect((await get(`/media/${mediaKey}`)).status).toBe(200)
  await act('reject', id)
  expect(await read('rejected')).toContain(mediaKey)
  expect(await idsIn(friend, '/feed')).toEqual([])
  await act('approve', id)
  expect(await idsIn(friend, '/feed')).toEqual([id])
  expect((await get(`/media/${mediaKey}`)).status).toBe(404)
})

test('a suspension closes an account until it is reinstated', async () => {
  const { world, friend, act } = await withOffice()
  const poster = await Client.signUp(world.url, 'poster')
  const { id } = await poster.publish(photo)
  const { closed } = await listen(poster)
  const credential = { login: 'poster.login', password: SAMPLE_PASSWORD }
  const state = async () => [
    await statusOf(world.visitor, 'POST /auth/session', {
      provider: 'password',
      credential,
    }),
    await idsIn(friend, '/feed'),
  ]
  await act('suspend', poster.id)
  expect([await closed, ...(await state())]).toEqual([4401, 403, []])
  await act('reinstate', poster.id)
  expect(await state()).toEqual([200, [id]])
})

test("users' text stays text in the back office", async () => {
  const { owner, friend, read } = await withOffice()
  await owner.ok('PATCH /me', { displayName: '<i>name</i>' })
  await report(
    friend,
    await owner.publish(photo, { overlayText: '<i>text</i>' }),
    '"><i>note</i>'
  )
  const page = await read('reports')
  expect(page).not.toContain('<i>')
  for (const word of ['name', 'text', 'note']) expect(page).toContain(`&lt;i&gt;${word}`)
})

test('the back office admits only moderators, posting from its own pages', async () => {
  const { world, owner, act, signIn, cookie } = await withOffice()
  await Client.signUp(world.url, 'ordinary')
  expect((await signIn('ordinary')).status).toBe(403)
  for (const origin of ['https://elsewhere.example', 'null', ''])
    expect(await act('suspend', owner.id, origin)).toBe(403)
  expect(await statusOf(new Client(world.url, cookie.split('=')[1]), 'GET /me')).toBe(401)
  setModerator(world.ctx.db, 'moderator', false)
  expect([await act('suspend', owner.id), await statusOf(owner, 'GET /me')]).toEqual([
    401, 200,
  ])
})
