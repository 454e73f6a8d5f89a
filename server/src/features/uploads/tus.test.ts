import { once } from 'node:events'
import { statSync } from 'node:fs'
import { request } from 'node:http'
import { join } from 'node:path'
import { DAY, HOUR, MAX_FILE } from '@moments/core'
import { Upload } from 'tus-js-client'
import { expect, test } from 'vitest'
import {
  announce,
  beginUpload,
  chunkHeaders,
  claim,
  claimForm,
  offsetOf,
  sendChunk,
  tusFetch,
  uploadWhole,
} from '../../../dev/resumable'
import {
  Client,
  clockClip,
  eventually,
  idsIn,
  outcome,
  PEEK,
  photo,
  startCast,
  uploadForm,
} from '../../../test'
import { startProcess } from '../../../test/real-process'
import { openSession } from '../../records/sessions'
import { closeAccount } from '../../records/users'

const GB = 2 ** 30
const errorOf = async (reply) => ({
  status: (await reply).status,
  ...(await (await reply).json()).error,
})
const tryClaim = (sender, ...form) => outcome(sender, 'POST /moments', claimForm(...form))
const incoming = (world) => world.files().filter((file) => file.startsWith('incoming/'))

/** Sends a file from `from` to `to` in a request that promises the rest, and leaves it open. */
async function stall(sender, folder, id, file, from, to) {
  const sending = request(`${sender.url}/api/uploads/${id}`, {
    method: 'PATCH',
    headers: {
      authorization: `Bearer ${sender.token}`,
      'tus-resumable': '1.0.0',
      'content-length': file.length - from,
      ...chunkHeaders(from),
    },
  }).on('error', () => {})
  sending.write(file.subarray(from, to))
  await eventually(() => expect(statSync(join(folder, 'incoming', id)).size).toBe(to))
  return sending
}

test('the usual tus client uploads in chunks, and its claim can be repeated', async () => {
  const { world, owner } = await startCast()
  const clip = await clockClip(4)
  const id = await new Promise((resolve, onError) => {
    const upload = new Upload(clip, {
      endpoint: `${world.url}/api/uploads`,
      headers: { authorization: `Bearer ${owner.token}` },
      chunkSize: 100_000,
      onError,
      onSuccess: () => resolve(upload.url.split('/').pop()),
    })
    upload.start()
  })
  const claims = await Promise.all([claim(owner, id, PEEK), claim(owner, id, PEEK)])
  claims.push(await claim(owner, id, PEEK))
  expect(await idsIn(owner, '/feed')).toEqual([...new Set(claims.map(({ id }) => id))])
  expect(await owner.verdictOn(claims[0])).toMatchObject({
    status: 'live',
    durationSec: 4,
  })
  expect(incoming(world)).toEqual([])
  const underNewKey = [claimForm(id, PEEK), { 'idempotency-key': 'another' }]
  expect(await outcome(owner, 'POST /moments', ...underNewKey)).toMatchObject({
    status: 404,
    code: 'upload_not_found',
  })
})

test('an upload goes on after a cut, a connection that hangs, and a new sign-in', async () => {
  const { world, owner } = await startCast()
  const id = await beginUpload(owner, photo.length)
  const cut = await stall(owner, world.folder, id, photo, 0, 500)
  cut.destroy()
  expect(await offsetOf(owner, id)).toBe(500)
  const hanging = await stall(owner, world.folder, id, photo, 500, 900)
  const answered = once(hanging, 'response')

  const again = new Client(world.url, openSession(world.ctx, owner.pk, 'app'))
  expect(await offsetOf(again, id)).toBe(900)
  await answered
  expect(await tryClaim(again, id)).toMatchObject({
    status: 409,
    code: 'upload_incomplete',
  })
  expect((await sendChunk(again, id, 500, photo.subarray(500))).status).toBe(409)
  expect((await sendChunk(again, id, 900, photo)).status).toBe(413)
  expect((await sendChunk(again, id, 900, photo.subarray(900))).status).toBe(204)
  expect(await again.verdictOn(await claim(again, id))).toMatchObject({ status: 'live' })
})

test('an upload goes on after kill -9, in the middle of a request or before its claim', async () => {
  const server = await startProcess()
  const [poster] = server.people
  const restart = () => server.stop('SIGKILL').then(() => server.start())
  const id = await beginUpload(poster, photo.length)
  await stall(poster, server.DATA_DIR, id, photo, 0, 700)
  await restart()
  expect(await offsetOf(poster, id)).toBe(700)
  await sendChunk(poster, id, 700, photo.subarray(700))
  await restart()
  expect(await poster.verdictOn(await claim(poster, id))).toMatchObject({
    status: 'live',
  })
})

test("an upload is its owner's alone, and nobody can read it back", async () => {
  const { world, owner, friend } = await startCast()
  const id = await uploadWhole(owner, photo)
  const decoy = await beginUpload(friend, 10)
  for (const method of ['HEAD', 'PATCH', 'DELETE']) {
    expect((await tusFetch(friend, method, id, chunkHeaders(0))).status).toBe(404)
    expect((await tusFetch(world.visitor, method, id, chunkHeaders(0))).status).toBe(401)
  }
  expect(await offsetOf(friend, `${decoy}?then=/${id}`)).toBe(0)
  expect((await announce(world.visitor, 10)).status).toBe(401)
  expect(await tryClaim(friend, id)).toMatchObject({ status: 404 })
  expect(await errorOf(tusFetch(owner, 'GET', id))).toMatchObject({ status: 404 })
  const head = await tusFetch(owner, 'HEAD', id, { origin: 'https://elsewhere.example' })
  expect(head.headers.get('access-control-allow-origin')).toBeNull()
  expect(head.headers.get('upload-offset')).toBe(`${photo.length}`)
})

test('a refusal over the fields keeps the bytes, and one over the file removes them', async () => {
  const { world, owner, stranger } = await startCast()
  const id = await uploadWhole(owner, await clockClip(2))
  for (const fields of [{ mentions: stranger.id }, { trimStartSec: 30 }])
    expect((await tryClaim(owner, id, { ...PEEK, ...fields })).status).toBeGreaterThan(
      399
    )
  expect(
    await outcome(owner, 'POST /moments', uploadForm(photo, { ...PEEK, uploadId: id }))
  ).toMatchObject({ status: 400, field: 'uploadId' })
  expect(await claim(owner, id, PEEK)).toMatchObject({ status: 'pending' })

  const junk = await uploadWhole(owner, Buffer.from('not a photo at all'))
  expect(await tryClaim(owner, junk)).toMatchObject({ status: 422, code: 'not_a_photo' })
  for (const [size, status] of [
    [0, 422],
    [MAX_FILE.peek.bytes + 1, 413],
    [-1, 400],
  ])
    expect(await errorOf(announce(owner, size))).toMatchObject({ status })
  const deferred = tusFetch(owner, 'POST', '', { 'upload-defer-length': '1' })
  expect(await errorOf(deferred)).toMatchObject({ status: 400 })
  expect(incoming(world)).toEqual([])
})

test('an upload ends a day after its last bytes, when cancelled, or with its account', async () => {
  const { world, owner, friend } = await startCast()
  const [idle, moving, cancelled] = await Promise.all(
    [1, 2, 3].map(() => beginUpload(owner, 100))
  )
  expect((await tusFetch(owner, 'DELETE', cancelled)).status).toBe(204)
  world.advance(DAY - HOUR)
  await sendChunk(owner, moving, 0, Buffer.alloc(10))
  world.advance(HOUR)
  expect((await tusFetch(owner, 'HEAD', idle)).status).toBe(404)
  await world.minuteJob()
  expect(incoming(world)).toEqual([`incoming/${moving}`])

  const others = await beginUpload(friend, 100)
  closeAccount(world.ctx, owner.pk, 'deleted')
  await eventually(() => expect(incoming(world)).toEqual([`incoming/${others}`]))
})

test('both ways of uploading share a daily allowance, which outlasts a restart', async () => {
  const { world, owner, friend } = await startCast()
  const key = { 'idempotency-key': 'first' }
  const first = await owner.upload(photo, {}, key)
  await owner.ok(`DELETE /moments/${first.id}`)
  world.advance(HOUR)
  const unsent = await beginUpload(owner, GB)
  await beginUpload(owner, GB - photo.length)
  await world.restart()

  const refusal = { status: 429, code: 'allowance_used' }
  const refused = await announce(owner, 1)
  expect(refused.headers.get('retry-after')).toBe(`${23 * 3600}`)
  expect(await errorOf(refused)).toMatchObject({
    ...refusal,
    message: 'You can upload 2 GB a day. Try again in 23 h.',
  })
  for (const route of ['POST /moments', 'PUT /me/avatar'])
    expect(
      await outcome(owner, route, uploadForm(photo, { kind: 'photo' }))
    ).toMatchObject(refusal)
  expect((await owner.upload(photo, {}, key)).id).toBe(first.id)
  expect((await announce(friend, GB)).status).toBe(201)

  await sendChunk(owner, unsent, 0, Buffer.alloc(1000))
  await tusFetch(owner, 'DELETE', unsent)
  expect((await announce(owner, GB - 999)).status).toBe(429)
  expect((await announce(owner, GB - 1000)).status).toBe(201)
  world.advance(DAY)
  expect((await announce(owner, GB)).status).toBe(201)
})
