import { rmSync } from 'node:fs'
import sharp from 'sharp'
import { expect, test, vi } from 'vitest'
import { scenePhoto } from '../../../dev/scenes'
import {
  clockClip,
  eventually,
  ffmpegOutput,
  outcome,
  PEEK,
  photo,
  probe,
  readClock,
  startCast,
  statusOf,
} from '../../../test'
import { solid } from '../../../test/clips-and-tools'
import { CARD } from '../../media/keys'

const storyKey = async (viewer, { id }) =>
  (await viewer.ok(`GET /moments/${id}/story`)).mediaKey

/** Whether the top, middle and bottom thirds of a black picture have letters on them. */
async function letteredThirds(picture) {
  const pixels = await sharp(picture).greyscale().raw().toBuffer()
  const third = Math.floor(pixels.length / 3)
  return [0, 1, 2].map((at) =>
    pixels.subarray(at * third, (at + 1) * third).some((level) => level > 180)
  )
}

test("only the owner, and a friend for everyone's moments, gets a story or can use its key", async () => {
  const { owner, friend, stranger } = await startCast()
  for (const [audience, allowed] of [
    ['everyone', [200, 200, 403]],
    ['friends', [200, 403, 403]],
  ]) {
    const moment = await owner.publish(photo, { audience })
    const key = await storyKey(owner, moment)
    const asked = (route) =>
      Promise.all([owner, friend, stranger].map((viewer) => statusOf(viewer, route)))
    expect(await asked(`GET /moments/${moment.id}/story`)).toEqual(allowed)
    expect(await asked(`GET /media/${key}`)).toEqual(
      allowed.map((status) => (status === 200 ? 200 : 404))
    )
  }
})

test("a photo's story is signed, and a new handle gives a new key in place of the old", async () => {
  const { world, owner, friend } = await startCast()
  const moment = await owner.publish(await solid('black', 600, 800).png().toBuffer())
  const key = await storyKey(friend, moment)
  expect(await letteredThirds(await friend.download(key))).toEqual([false, false, true])
  await owner.ok('PATCH /me', { handle: 'renamed' })
  expect(await storyKey(friend, moment)).not.toBe(key)
  expect(await statusOf(friend, `GET /media/${key}`)).toBe(404)
  expect(world.files().filter((file) => file.includes('story-'))).toHaveLength(1)
})

test("a peek's story has its text and signature", async () => {
  const { owner, friend } = await startCast()
  const black = await ffmpegOutput('-f lavfi -i color=black:s=360x640:d=1')
  const peek = await owner.publish(black, { ...PEEK, overlayText: 'Wait for it' })
  const story = await friend.download(await storyKey(friend, peek))
  expect(
    await letteredThirds(await ffmpegOutput('-i - -update 1', 'png', story))
  ).toEqual([true, false, true])
})

test("a peek's story holds only what is unlocked, even for its owner", async () => {
  const { world, owner, friend } = await startCast()
  const peek = await owner.publish(await clockClip(12), PEEK)
  for (const [seconds, tones] of [
    [3, []],
    [8, [3]],
    [12, [3, 8]],
  ]) {
    const story = await owner.download(await storyKey(owner, peek))
    expect(Number(probe(story).streams[0].nb_read_packets)).toBe(seconds * 30)
    expect((await readClock(story)).tones).toEqual(tones)
    expect(await storyKey(friend, peek)).toBe(await storyKey(owner, peek))
    await world.person(`giver_${seconds}`).tic(peek, 1)
  }
})

test('a card is made once its photo is live: 1080 wide, lighter, and alike', async () => {
  const { world, owner, friend } = await startCast()
  const moment = await owner.publish(await scenePhoto(4, 2000, 1500))
  await eventually(async () =>
    expect(await world.ctx.store.has(moment.id, CARD)).toBe(true)
  )
  const response = await friend.fetch(`GET /media/${moment.cardKey}`)
  const [card, whole] = [
    Buffer.from(await response.arrayBuffer()),
    await friend.download(moment.mediaKey),
  ]
  expect(response.headers.get('content-type')).toBe('image/avif')
  expect(await sharp(card).metadata()).toMatchObject({ width: 1080, height: 810 })
  expect(card.length / whole.length).toBeLessThan(0.5)
  const [a, b] = await Promise.all(
    [card, whole].map((file) => sharp(file).resize(1080).raw().toBuffer())
  )
  expect(
    a.reduce((sum, level, at) => sum + Math.abs(level - b[at]), 0) / a.length
  ).toBeLessThan(2)

  const again = (headers) =>
    friend.fetch(`GET /media/${moment.cardKey}`, undefined, headers)
  expect((await again({ 'if-none-match': response.headers.get('etag') })).status).toBe(
    304
  )
  const part = await again({ range: 'bytes=4-11' })
  expect([part.status, part.headers.get('content-type'), await part.text()]).toEqual([
    206,
    'image/avif',
    'ftypavif',
  ])
  await owner.ok('POST /blocks', { userId: friend.id })
  expect(await outcome(friend, `GET /media/${moment.cardKey}`)).toMatchObject({
    status: 404,
  })
})

test('a stored photo gets its card on demand, once, and is shown itself while none can be made', async () => {
  const { world, owner } = await startCast()
  const { id, cardKey, mediaKey } = await owner.publish(photo)
  await eventually(async () => expect(await world.ctx.store.has(id, CARD)).toBe(true))
  await world.restart()
  rmSync(world.ctx.store.disk.path(id, CARD))

  const run = vi
    .spyOn(world.ctx.media, 'run')
    .mockRejectedValueOnce(new Error('No worker'))
  expect((await owner.fetch(`GET /media/${cardKey}`)).headers.get('location')).toBe(
    mediaKey
  )
  await Promise.all(world.crowd(10).map((viewer) => viewer.download(cardKey)))
  expect(run).toHaveBeenCalledTimes(2)
})
