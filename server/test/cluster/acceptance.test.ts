import { DAY, HOUR } from '@moments/core'
import { expect, test } from 'vitest'
import { sandPhoto } from '../../dev/scenes'
import { applyMomentVerdict } from '../../src/records/moments/write'
import {
  clockClip,
  eventually,
  idsIn,
  listen,
  MONDAY,
  outcome,
  PEEK,
  photo,
  readClock,
  SAMPLE_PASSWORD,
  startCast,
  statusOf,
} from '..'
import { startCluster } from './cluster'

// The API runs in this process so that the test can move its clock. All else is as deployed.
test('the acceptance checks that the server decides pass with workers and a bucket', async () => {
  const { env } = await startCluster()
  const { world, owner, friend, stranger } = await startCast({ env })
  world.judge = () => expect.unreachable('The API process checked a picture itself.')
  const left = ({ expiresAt }) => Date.parse(expiresAt) - world.now()

  const credential = { login: 'twelve', password: SAMPLE_PASSWORD }
  const signUp = {
    provider: 'password',
    credential,
    create: true,
    birthDate: '2015-01-01',
  }
  expect(await statusOf(world.visitor, 'POST /auth/session', signUp)).toBe(403)
  expect(world.ctx.db.value('SELECT count(*) FROM users')).toBe(3)
  expect(await idsIn(owner, '/feed')).toEqual([])

  const pending = await owner.upload(photo)
  expect(pending.status).toBe('pending')
  const moment = await owner.verdictOn(pending)
  expect([moment.status, left(moment)]).toEqual(['live', DAY])
  expect((await friend.download(moment.cardKey)).length).toBeGreaterThan(0)

  const { heard } = await listen(owner)
  expect(left(await friend.tic(moment, 3))).toBe(26 * HOUR)
  expect(await heard('notice')).toMatchObject([{ notice: { kind: 'tic' } }])
  expect(await statusOf(friend, `POST /moments/${moment.id}/tics`, { level: 1 })).toBe(
    409
  )
  expect(await owner.ok(`GET /moments/${moment.id}/tics`)).toMatchObject({
    items: [{ giver: { handle: 'friend' }, minutes: 120 }],
    totalMinutes: 120,
  })

  const peek = await owner.publish(await clockClip(40), {
    ...PEEK,
    overlayText: 'Sample',
  })
  const framesFor = async (viewer) =>
    (await readClock(await viewer.download((await viewer.moment(peek)).mediaKey))).frames
      .length
  expect(await framesFor(friend)).toBe(3 * 30)
  expect(await idsIn(stranger, '/feed')).not.toContain(peek.id)
  await friend.tic(peek, 4)
  expect(await framesFor(friend)).toBe(33 * 30)
  await world.person('another').tic(peek, 1)
  expect(await idsIn(stranger, '/feed')).toContain(peek.id)
  expect(await framesFor(stranger)).toBe(40 * 30)
  const saved = await owner.ok(`GET /moments/${peek.id}/export`)
  expect((await owner.download(saved.mediaKey)).length).toBeGreaterThan(0)

  // The workers run the real check, which holds this picture. A moderator then refuses it.
  const flagged = await owner.upload(await sandPhoto())
  await eventually(async () => expect((await owner.moment(flagged)).held).toBe(true))
  applyMomentVerdict(world.ctx, flagged.id, 'reject')
  expect((await owner.moment(flagged)).rejection.message).toContain('Not published')
  expect(await statusOf(friend, `GET /moments/${flagged.id}`)).toBe(404)

  const untouched = await owner.publish(photo)
  world.advance(DAY)
  expect(await idsIn(friend, '/feed')).not.toContain(untouched.id)
  expect(await idsIn(owner, '/memories')).toEqual([untouched.id])

  world.goTo(MONDAY + 3 * DAY)
  expect(left(await owner.ok('POST /revivals', { momentId: untouched.id }))).toBe(DAY)
  expect(await outcome(owner, 'POST /revivals', { momentId: moment.id })).toMatchObject({
    code: 'revival_used',
  })

  const theirs = await friend.publish(photo)
  await owner.ok('POST /blocks', { userId: friend.id })
  expect(await idsIn(friend, '/feed')).toEqual([theirs.id])
  expect(await idsIn(owner, '/feed')).not.toContain(theirs.id)
  expect(await statusOf(friend, `POST /moments/${untouched.id}/tics`, { level: 1 })).toBe(
    404
  )

  const zip = Buffer.from(await (await owner.fetch('GET /me/export')).arrayBuffer())
  expect(zip.includes(await owner.download(moment.mediaKey))).toBe(true)
})
