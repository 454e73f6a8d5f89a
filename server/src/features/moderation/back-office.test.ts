import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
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
import { addModerator, officeBrowser, report } from '../../../test/office'
import { setModeratorRole } from '../../records/users'
import { firstModeratorOffer } from './first-moderator'

async function withOffice(options) {
  const cast = await startCast(options)
  return { ...cast, ...addModerator(cast.world) }
}
const logged = ({ ctx }) => ctx.db.values('SELECT action FROM moderation_log')
const waitingFor = async (person) => (await person.ok('GET /me/waiting')).moderation

test('a held upload waits for a moderator, who is told and can overturn a rejection', async () => {
  const { world, owner, friend, moderator, office } = await withOffice()
  const { heard } = await listen(moderator)
  world.judge = async () => 'hold'
  const { id } = await owner.upload(photo)
  await eventually(async () => expect(await waitingFor(moderator)).toBe(1))
  const { mediaKey } = await owner.moment({ id })
  expect([await waitingFor(owner), (await heard('me.changed')).length]).toEqual([null, 1])
  expect(await office.markup('?queue=held')).toContain(mediaKey)
  expect((await office.get(`/media/${mediaKey}`)).status).toBe(200)
  await office.act('reject', id)
  expect(await office.markup('?queue=rejected')).toContain(mediaKey)
  expect([await idsIn(friend, '/feed'), await waitingFor(moderator)]).toEqual([[], 0])
  await office.act('approve', id)
  expect(await idsIn(friend, '/feed')).toEqual([id])
  world.advance(DAY)
  expect((await office.get(`/media/${mediaKey}`)).status).toBe(404)
})

test("every queue offers Suspend, and a deleted account's uploads leave them", async () => {
  const { world, owner, friend, moderator, office } = await withOffice()
  world.judge = async () => 'reject'
  const rejected = await owner.publish(photo)
  world.judge = async () => 'hold'
  const held = await owner.upload(photo)
  await owner.ok('PUT /me/avatar', uploadForm(photo))
  await report(friend, { ownerId: owner.id })
  await eventually(async () => expect(await waitingFor(moderator)).toBe(3))
  for (const queue of ['reports', 'held', 'avatars', 'rejected'])
    expect(await office.read(`?queue=${queue}`), queue).toContain('Suspend account')

  await owner.ok('DELETE /me')
  for (const queue of ['held', 'avatars', 'rejected'])
    expect(await office.read(`?queue=${queue}`), queue).toContain('Nothing here')
  for (const { id } of [held, rejected]) expect(await office.act('approve', id)).toBe(409)
  expect(await waitingFor(moderator)).toBe(1)
})

test('Remove asks first, shows its result, is logged once, and can be undone', async () => {
  const { world, owner, friend, office } = await withOffice()
  const moment = await owner.publish(photo)
  await report(friend, moment, { reason: 'violence' })
  const form = { action: 'remove', id: moment.id }
  expect(await office.send(form)).toContain('Remove this moment by @owner?')
  expect(await office.markup(`?confirm=remove&id=${moment.id}`)).toContain(
    '"violence" checked'
  )
  expect([await idsIn(friend, '/feed'), logged(world)]).toEqual([[moment.id], []])

  const confirmed = () => office.send({ ...form, rule: 'violence', note: 'A knife' })
  for (const result of await Promise.all([confirmed(), confirmed()]))
    expect(result).toMatch(
      /Removed a moment by @owner Violence or self-harm. A knife By @warden.* Undo/
    )
  expect([await idsIn(friend, '/feed'), logged(world)]).toEqual([[], ['remove']])

  world.advance(5 * HOUR)
  await office.act('restore', moment.id)
  expect(Date.parse((await friend.moment(moment)).expiresAt) - world.now()).toBe(DAY)
  expect((await friend.ok('GET /reports')).items).toMatchObject([{ status: 'dismissed' }])
  const log = await office.read('?queue=log')
  expect(log).toMatch(/Restored a moment by @owner.*Removed a moment by @owner/)
  expect(log).not.toMatch(/Undo|[\da-f]{8}-/)
})

test('a removed avatar can be brought back for 7 days, however old it is', async () => {
  const { world, owner, office } = await withOffice()
  const key = async () => (await owner.ok('GET /me')).avatarKey
  await owner.ok('PUT /me/avatar', uploadForm(photo))
  await eventually(async () => expect(await key()).not.toBeNull())
  const original = await key()
  const [id] = original.split('_')
  for (const [days, after] of [
    [6, original],
    [7, null],
  ]) {
    world.advance(8 * DAY)
    await office.act('removeAvatar', id)
    expect(await key()).toBeNull()
    world.advance(days * DAY)
    await world.minuteJob()
    await office.act('approve', id)
    expect(await key()).toBe(after)
  }
})

test('Suspend asks first, tells the person why and whom to contact, and can be undone', async () => {
  const { world, friend, office } = await withOffice({
    env: { OPERATOR_CONTACT: 'help@school.example' },
  })
  const poster = await Client.signUp(world.url, 'poster')
  const { id } = await poster.publish(photo)
  const { closed } = await listen(poster)
  const signIn = () =>
    outcome(world.visitor, 'POST /auth/session', {
      provider: 'password',
      credential: { login: 'poster', password: SAMPLE_PASSWORD },
    })
  expect(await office.send({ action: 'suspend', id: poster.id })).toContain(
    'Suspend @poster?'
  )
  for (const _ of [1, 2])
    await office.act('suspend', poster.id, { note: 'Selling watches' })
  const message = expect.stringMatching(
    /Spam or deception. Selling watches.*help@school.example/s
  )
  expect(await signIn()).toMatchObject({ status: 403, message })
  expect(await outcome(poster, 'GET /me')).toMatchObject({ status: 401, message })
  expect([await closed, await idsIn(friend, '/feed'), logged(world)]).toEqual([
    4401,
    [],
    ['suspend'],
  ])

  await office.act('reinstate', poster.id)
  expect([(await signIn()).status, await idsIn(friend, '/feed')]).toEqual([200, [id]])
})

test('a moderator cannot suspend themselves', async () => {
  const { moderator, office } = await withOffice()
  expect(await office.read('?handle=warden')).not.toContain('Suspend')
  expect(await office.act('suspend', moderator.id)).toBe(403)
  expect(await statusOf(moderator, 'GET /me')).toBe(200)
})

test('an account page has an age band, live moments, reports and past actions, and no memory', async () => {
  const { world, owner, friend, stranger, office } = await withOffice()
  const memory = await owner.publish(photo)
  world.advance(DAY)
  const [live, removed] = [await owner.publish(photo), await owner.publish(photo)]
  await report(friend, removed, { note: 'Not nice' })
  await report(owner, { ownerId: stranger.id }, { reason: 'harassment' })
  await office.act('remove', removed.id)
  expect(await office.read('?handle=%20@Owner')).toMatch(
    /18 or older.*Suspend account.*about them ?From @friend: spam ?Not nice.*upheld.*by them ?About @stranger: harassment.*open.*Past actions ?Removed a moment/
  )
  world.ctx.db.run("UPDATE users SET birth_date = '2012-05-06' WHERE pk = ?", owner.pk)
  const markup = await office.markup('?handle=owner')
  for (const shown of ['Under 18', live.mediaKey]) expect(markup).toContain(shown)
  for (const kept of ['2012-05', memory.id]) expect(markup).not.toContain(kept)
  expect(await office.read('?handle=nobody')).toContain('Nobody has this handle')
})

test("users' text stays text in the back office", async () => {
  const { owner, friend, office } = await withOffice()
  await owner.ok('PATCH /me', { displayName: '<i>name</i>' })
  const moment = await owner.publish(photo, { overlayText: '<i>text</i>' })
  await report(friend, moment, { note: '"><i>note</i>' })
  for (const page of [await office.markup(), await office.markup('?handle=owner')]) {
    expect(page).not.toContain('<i>')
    for (const word of ['name', 'text', 'note'])
      expect(page).toContain(`&lt;i&gt;${word}`)
  }
  await office.act('suspend', owner.id, { note: '<i>why' })
  for (const query of ['?queue=log', '?handle=<i>'])
    expect(await office.markup(query)).not.toContain('<i>')
})

test('the back office admits only moderators, posting from its own pages', async () => {
  const { world, owner, moderator, office, asApiClient } = await withOffice()
  const { mediaKey } = await owner.publish(photo)
  await Client.signUp(world.url, 'ordinary')
  const visitor = officeBrowser(world)
  expect((await visitor.signIn('ordinary')).status).toBe(403)
  expect(await visitor.read('?handle=owner')).not.toContain('owner')
  expect((await visitor.get(`/media/${mediaKey}`)).status).toBe(401)
  const form = { action: 'suspend', id: owner.id, rule: 'spam' }
  for (const origin of ['https://elsewhere.example', 'null', ''])
    expect((await office.post('', form, origin)).status).toBe(403)
  expect(await statusOf(asApiClient, 'GET /me')).toBe(401)
  setModeratorRole(world.ctx.db, moderator.pk, false)
  expect([
    await office.act('suspend', owner.id),
    await statusOf(owner, 'GET /me'),
  ]).toEqual([401, 200])
})

test('while there is no moderator, the newest link makes one, once', async () => {
  const world = await startWorld()
  const [first, second] = await Promise.all(
    ['first', 'second'].map((name) => Client.signUp(world.url, name))
  )
  const newCode = () =>
    firstModeratorOffer(world.ctx)?.match(/\/moderation\/first\?code=(.+)$/)[1]
  const [stale, code] = [newCode(), newCode()]
  const visitor = officeBrowser(world)
  const claim = async (login, more) => (await visitor.signIn(login, more)).status
  expect(await visitor.read(`/first?code=${code}`)).toContain(
    'Become the first moderator'
  )
  expect([
    (await visitor.get(`/first?code=${stale}`)).status,
    await claim('first', { code: stale }),
    await claim('first', { code, password: 'not-the-password' }),
    await claim('first', { code }),
    await claim('second', { code }),
    await claim('first'),
  ]).toEqual([404, 404, 401, 303, 404, 303])
  expect([await waitingFor(first), await waitingFor(second), newCode()]).toEqual([
    0,
    null,
    undefined,
  ])
  await first.ok('DELETE /me')
  expect(await claim('second', { code })).toBe(404)
  expect(await claim('second', { code: newCode() })).toBe(303)
})

test("guidelines and privacy are public, with the operator's contact and terms as text", async () => {
  const world = await startWorld()
  const read = async (path) => (await fetch(world.url + path)).text()
  expect(await read('/guidelines')).toMatch(
    /Harassment or hate.*has not given a contact/s
  )
  const TERMS_FILE = join(world.folder, 'terms.txt')
  writeFileSync(TERMS_FILE, 'Pupils & <staff> only')
  await world.restart({ TERMS_FILE, OPERATOR_CONTACT: 'Ms Lee <lee@school.example>' })
  for (const path of ['/guidelines', '/privacy'])
    expect(await read(path)).toMatch(
      /Pupils &amp; &lt;staff&gt; only.*Ms Lee &lt;lee@school/s
    )
  expect(await read('/privacy')).toContain('erased with its moments 7 days later')
})
