import { once } from 'node:events'
import { request } from 'node:http'
import { json } from 'node:stream/consumers'
import { expect, test } from 'vitest'
import { claimForm, uploadWhole } from '../../../dev/resumable'
import { eventually, idsIn, outcome, photo, startCast, uploadForm } from '../../../test'
import { closeAccount } from '../../records/users'

const KEY = { 'idempotency-key': 'draft-1' }

/** Sends all of a post but its end. The function that it gives sends that, and gives the reply. */
async function almostPost(world, sender) {
  const form = new Response(uploadForm(photo, { kind: 'photo' }))
  const body = Buffer.from(await form.arrayBuffer())
  const sending = request(`${world.url}/api/moments`, {
    method: 'POST',
    headers: {
      ...Object.fromEntries(form.headers),
      ...KEY,
      authorization: `Bearer ${sender.token}`,
    },
  })
  sending.write(body.subarray(0, -200))
  await eventually(() => expect(world.files()).toHaveLength(1))
  return async () => json((await once(sending.end(body.subarray(-200)), 'response'))[0])
}

test('the server says what became of a key, to its sender only', async () => {
  const { owner, friend } = await startCast()
  const unknown = { state: 'unknown', moment: null }
  expect(await owner.ok('GET /drafts/draft-1')).toEqual(unknown)
  const { id } = await owner.verdictOn(await owner.upload(photo, {}, KEY))
  expect(await friend.ok('GET /drafts/draft-1')).toEqual(unknown)
  await friend.ok('DELETE /drafts/draft-1')
  expect(await owner.ok('GET /drafts/draft-1')).toMatchObject({
    state: 'posted',
    moment: { id, status: 'live' },
  })
})

test('a key that comes back with an edit is refused, and a plain retry is not', async () => {
  const { owner } = await startCast()
  const { id } = await owner.upload(photo, { overlayText: 'Hello' }, KEY)
  for (const edit of [
    { overlayText: 'Bye' },
    { overlayText: 'Hello', audience: 'friends' },
  ])
    expect(
      await outcome(
        owner,
        'POST /moments',
        uploadForm(photo, { kind: 'photo', ...edit }),
        KEY
      )
    ).toMatchObject({ status: 409, code: 'key_reused' })
  const resent = claimForm(await uploadWhole(owner, photo), { overlayText: 'Hello' })
  expect((await owner.ok('POST /moments', resent, KEY)).id).toBe(id)
  expect(await idsIn(owner, '/feed')).toEqual([id])
})

test('discarding a draft takes down the moment that it made', async () => {
  const { world, owner, friend } = await startCast()
  await owner.verdictOn(await owner.upload(photo, {}, KEY))
  for (const _ of [1, 2])
    expect(await owner.ok('DELETE /drafts/draft-1')).toMatchObject({
      state: 'discarded',
      moment: { status: 'deleted' },
    })
  expect([await idsIn(friend, '/feed'), world.files()]).toEqual([[], []])
})

test('discarding a draft hides no reported moment from moderators', async () => {
  const { world, owner, friend } = await startCast()
  const { id } = await owner.verdictOn(await owner.upload(photo, {}, KEY))
  await friend.ok('POST /reports', {
    targetUserId: owner.id,
    momentId: id,
    reason: 'spam',
  })
  for (const _ of [1, 2]) await owner.ok('DELETE /drafts/draft-1')
  expect(await idsIn(friend, '/feed')).toEqual([])
  expect(await world.ctx.store.list(id)).toContain('photo.jpg')
})

test('a request that is under way cannot post a draft that was discarded', async () => {
  const { world, owner } = await startCast()
  const finish = await almostPost(world, owner)
  expect(await owner.ok('DELETE /drafts/draft-1')).toEqual({
    state: 'discarded',
    moment: null,
  })
  expect((await finish()).error.code).toBe('draft_discarded')
  expect(
    await outcome(owner, 'POST /moments', uploadForm(photo, { kind: 'photo' }), KEY)
  ).toMatchObject({ status: 410 })
  expect([await idsIn(owner, '/feed'), world.files()]).toEqual([[], []])
})

test('a request that is under way cannot post for an account that was deleted', async () => {
  const { world, owner } = await startCast()
  const finish = await almostPost(world, owner)
  closeAccount(world.ctx, owner.pk, 'deleted')
  expect((await finish()).error.code).toBe('signed_out')
  expect([world.ctx.db.all('SELECT id FROM moments'), world.files()]).toEqual([[], []])
})
