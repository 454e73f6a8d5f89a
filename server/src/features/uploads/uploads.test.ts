import { DAY, MINUTE } from '@moments/core'
import { expect, test, vi } from 'vitest'
import {
  clockClip,
  eventually,
  idsIn,
  listen,
  outcome,
  PEEK,
  photo,
  range,
  startCast,
  uploadForm,
} from '../../../test'

const attempts = (world) => world.ctx.db.value('SELECT attempts FROM upload_jobs')

test('one Idempotency-Key makes one moment, for its own sender only', async () => {
  const { world, owner, friend } = await startCast()
  const send = (sender) => sender.upload(photo, {}, { 'idempotency-key': 'draft-1' })
  const copies = [
    ...(await Promise.all(range(4).map(() => send(owner)))),
    await send(owner),
  ]
  expect(await idsIn(owner, '/feed')).toEqual([...new Set(copies.map(({ id }) => id))])
  await owner.download((await owner.verdictOn(copies[0])).cardKey)
  await eventually(() =>
    expect(world.files()).toEqual(Array(3).fill(expect.stringContaining(copies[0].id)))
  )
  await owner.ok(`DELETE /moments/${copies[0].id}`)
  expect(await send(owner)).toMatchObject({ id: copies[0].id, status: 'deleted' })
  expect((await send(friend)).id).not.toBe(copies[0].id)
})

test.each(['photo', 'peek'])(
  'while the check is down a %s waits, through a restart too',
  async (kind) => {
    const { world, owner, friend } = await startCast()
    world.judge = () => Promise.reject(new Error('down'))
    const pending = await owner.upload(kind === 'peek' ? await clockClip(5) : photo, {
      kind,
    })
    await eventually(() => expect(attempts(world)).toBe(1))
    await world.restart()
    expect([(await owner.moment(pending)).status, await idsIn(friend, '/feed')]).toEqual([
      'pending',
      [],
    ])

    const { heard } = await listen(owner)
    world.judge = vi.fn(async () => 'approve')
    world.advance(40 * MINUTE)
    expect(Date.parse((await owner.verdictOn(pending)).expiresAt)).toBe(world.now() + DAY)
    expect(world.judge).toHaveBeenCalled()
    expect(await heard('moment.approved')).toMatchObject([
      { moment: { id: pending.id, status: 'live' } },
    ])
  }
)

test('the check sees each second of a peek, and its last locked one can reject it', async () => {
  const { world, owner } = await startCast()
  const { heard } = await listen(owner)
  const frames = new Set()
  world.judge = async (frame) =>
    frames.add(Buffer.from(frame).toString('hex')).size === 12 ? 'reject' : 'approve'
  const peek = await owner.publish(await clockClip(12), PEEK)
  expect(peek.rejection.message).toBe('Not published: against guidelines')
  expect(await heard('moment.rejected')).toHaveLength(1)
  world.advance(7 * DAY)
  await world.minuteJob()
  expect([world.files(), await idsIn(owner, '/feed')]).toEqual([[], []])
})

test('a photo does not wait behind a peek', async () => {
  const { world, owner } = await startCast()
  let release = null
  world.judge = vi
    .fn(async () => 'approve')
    .mockReturnValueOnce(
      new Promise((resolve) => {
        release = resolve
      })
    )
  const peek = await owner.upload(await clockClip(5), PEEK)
  await eventually(() => expect(world.judge).toHaveBeenCalled())
  expect([
    (await owner.publish(photo)).status,
    (await owner.moment(peek)).status,
  ]).toEqual(['live', 'pending'])
  release('approve')
})

test('deleting a moment removes its tics and files, at any point of its processing', async () => {
  const { world, owner, friend } = await startCast()
  const clip = await clockClip(20)
  for (const wait of [0, 100, 300, 600, 900]) {
    const { id } = await owner.upload(clip, PEEK)
    await new Promise((resolve) => setTimeout(resolve, wait))
    await owner.ok(`DELETE /moments/${id}`)
  }
  const peek = await owner.publish(clip, { ...PEEK, overlayText: 'Saved' })
  await owner.ok(`GET /moments/${peek.id}/export`)
  await friend.tic(peek, 1)
  await owner.ok(`DELETE /moments/${peek.id}`)
  expect([
    world.files(),
    world.ctx.db.all('SELECT * FROM tics'),
    attempts(world),
  ]).toEqual([[], [], undefined])
})

test('mentions must be friends, send no notice, and go with a block', async () => {
  const { owner, friend, stranger } = await startCast()
  const clip = await clockClip(1)
  const tried = (fields) =>
    outcome(owner, 'POST /moments', uploadForm(clip, { ...PEEK, ...fields }))
  expect(await tried({ mentions: stranger.id })).toMatchObject({
    status: 400,
    field: 'mentions',
  })
  expect(await tried({ overlayText: '🔥'.repeat(121) })).toMatchObject({
    status: 400,
    field: 'overlayText',
  })

  const { heard } = await listen(friend)
  const peek = await owner.publish(clip, {
    ...PEEK,
    mentions: JSON.stringify([friend.id, friend.id]),
  })
  expect(await stranger.moment(peek)).toMatchObject({
    mentions: [friend.id],
    mentioned: [{ handle: 'friend' }],
  })
  expect(await heard('notice')).toEqual([])
  await friend.ok('POST /blocks', { userId: owner.id })
  expect((await stranger.moment(peek)).mentions).toEqual([])
})
