import { File } from 'expo-file-system'
import { tags as keptAwake } from 'expo-keep-awake'
import { uploadAvatar } from '@/lib/posting/upload'
import { after, emit, press, screen, setAppState, setOnline, wait } from './support/app'
import { cachedFiles, draftFiles, openCamera, pick } from './support/posting'
import { holdChunks, network } from './support/uploads'

const sees = (words) => expect(screen.getByText(words)).toBeOnTheScreen()
const posted = () => Object.values(network.moments)
const verdict = (type, fields) =>
  emit({ type, momentId: posted().at(-1).id, moment: { ...posted().at(-1), ...fields } })

async function composePhoto() {
  await openCamera()
  await press('Take photo')
}

test('a photo is streamed from disk, and its draft is kept until it is live', async () => {
  await composePhoto()
  const [kept] = draftFiles()
  const release = holdChunks()
  await press('Publish')
  await after(() => network.chunks[0].onProgress({ bytesSent: 7 }))
  sees('Sending…')
  sees('50%')
  expect(keptAwake.size).toBe(1)
  await after(release)
  expect(network.chunks).toMatchObject([
    {
      uri: kept.uri,
      httpMethod: 'PATCH',
      sessionType: 'background',
      headers: { Authorization: 'Bearer secret-token', 'Upload-Offset': '0' },
    },
  ])
  sees('Checking…')
  expect([keptAwake.size, draftFiles().length]).toEqual([0, 1])

  const progress = { type: 'upload.progress', momentId: posted()[0].id }
  await emit({ ...progress, state: 'waiting', percent: null })
  sees('Waiting its turn')
  await emit({ ...progress, state: 'working', percent: 40 })
  sees('Getting it ready · 40%')
  await verdict('moment.approved', { status: 'live' })
  expect([draftFiles(), cachedFiles()]).toEqual([[], []])
})

test('an upload goes on from the byte where it was cut, for as long as it gains ground', async () => {
  await openCamera()
  const clip = 'abcdefghijklmnopqrstuvwxyz'
  await pick('clip.mov', clip, { type: 'video', duration: 5000 })
  network.cutAfter = [3, 3, 3, 3, 3, 3]
  await press('Publish')
  await wait(10_000)
  expect(network.chunks.map(({ size }) => size)).toEqual([26, 23, 20, 17, 14, 11, 8])
  expect(network.uploads.map(({ bytes }) => `${bytes}`)).toEqual([clip])
  expect([network.claims.length, draftFiles().length]).toEqual([1, 1])
})

test('after three retries it waits, and then goes on by itself with the same upload', async () => {
  await composePhoto()
  Object.assign(network, { cutAfter: [0], headStatus: 502 })
  await press('Publish')
  await wait(30_000)
  expect(network.requests).toEqual(['POST /uploads', ...Array(3).fill('HEAD /uploads/0')])
  sees('Waiting to send')
  expect(keptAwake.size).toBe(0)
  network.headStatus = null
  await wait(30_000)
  sees('Checking…')
  expect(network.uploads).toHaveLength(1)
})

test('an upload that the server has forgotten starts again', async () => {
  await composePhoto()
  Object.assign(network, { cutAfter: [5], headStatus: 404 })
  await press('Publish')
  await wait(5000)
  expect(network.claims).toMatchObject([{ uploadId: '1' }])
})

test('offline, nothing is left hanging in the background session, and Cancel keeps the draft', async () => {
  await composePhoto()
  await setOnline(false)
  await press('Publish')
  sees('Waiting to send')
  expect(network.requests).toEqual([])

  holdChunks()
  await setOnline(true)
  sees('Sending…')
  await setOnline(false)
  sees('Waiting to send')
  await setOnline(true)
  await press('Cancel')
  expect(network.chunks.map(({ signal }) => signal.aborted)).toEqual([true, true])
  expect(network.uploads).toMatchObject([{ deleted: true }])
  sees('Your photo is kept as a draft')
  expect([network.claims, draftFiles().length]).toEqual([[], 1])
})

test('a silent upload is left alone in the background, and begun again after a stall in front', async () => {
  await composePhoto()
  holdChunks()
  await press('Publish')
  await setAppState('background')
  await wait(180_000)
  await setAppState('active')
  await wait(40_000)
  expect(network.chunks.map(({ signal }) => signal.aborted)).toEqual([false])
  await wait(10_000)
  expect(network.chunks.map(({ signal }) => signal.aborted)).toEqual([true, false])
})

test('with its reply lost a post is not called unpublished, and Cancel takes it down', async () => {
  await composePhoto()
  network.losesReplies = true
  await press('Publish')
  await wait(10_000)
  sees(/It may be live already/)
  await press('Cancel')
  await wait(10_000)
  sees('Taking your photo back…')
  expect(screen.queryByText(/kept as a draft/)).toBeNull()

  Object.assign(network, { up: true, losesReplies: false })
  await setAppState('background')
  await setAppState('active')
  for (const step of ['Open', 'Publish']) await press(step)
  expect(posted().map(({ status }) => status)).toEqual(['deleted', 'pending'])
})

test('a draft is offered again after a rejection, and its old moment goes when it is reposted', async () => {
  await composePhoto()
  await press('Publish')
  const rejection = { code: 'our_fault', message: 'Not published: the fault is ours.' }
  await verdict('moment.rejected', { status: 'rejected', rejection })
  sees('Your photo is kept as a draft')
  for (const step of ['Open', 'Publish']) await press(step)
  expect(posted().map(({ status }) => status)).toEqual(['deleted', 'pending'])
  expect(screen.queryByText(rejection.message)).toBeNull()
})

test('a draft goes when its pending moment is deleted', async () => {
  await composePhoto()
  await press('Publish')
  posted()[0].status = 'deleted'
  await emit({ type: 'moment.gone', momentId: posted()[0].id })
  expect(draftFiles()).toEqual([])
})

test('an avatar is shrunk, sent in a session that fails when offline, and then deleted', async () => {
  await openCamera()
  const picked = new File('file:///mock/cache/face.jpg')
  picked.write('pixels')
  File.prototype.upload.mockImplementation(async function (_, { sessionType }) {
    return { status: 200, body: JSON.stringify({ sessionType, sent: this.textSync() }) }
  })
  expect(await uploadAvatar(picked.uri)).toEqual({
    sessionType: 'foreground',
    sent: '1080x1440 jpeg',
  })
  expect(cachedFiles()).toEqual([])
})
