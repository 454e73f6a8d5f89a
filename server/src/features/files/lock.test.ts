import { expect, test } from 'vitest'
import {
  clockClip,
  idsIn,
  listen,
  PEEK,
  range,
  readClock,
  startCast,
  statusOf,
} from '../../../test'

const cutsOnDisk = (world) =>
  world.files().flatMap((file) => file.match(/(?<=^tmp.*)first\d+s/) ?? [])

async function lockedPeek(seconds) {
  const cast = await startCast()
  return {
    ...cast,
    peek: await cast.owner.publish(await clockClip(seconds), {
      ...PEEK,
      overlayText: 'Wait',
    }),
  }
}

test('at every step a friend gets each unlocked frame, and no locked frame or sound', async () => {
  const { world, owner, friend, stranger, peek } = await lockedPeek(40)
  const { heard } = await listen(friend, peek)
  const steps = [3, 8, 13, 18, 23, 28, 33]

  for (const [step, seconds] of steps.entries()) {
    const seen = await friend.moment(peek)
    expect(seen).toMatchObject({
      unlockedSec: seconds,
      fullyUnlocked: false,
      totalTicMinutes: step * 30,
    })
    const { frames, tones, soundSec } = await readClock(
      await friend.download(seen.mediaKey)
    )
    expect(frames).toEqual(range(seconds * 30))
    expect(tones).toEqual(steps.slice(0, step))
    expect(soundSec).toBeGreaterThan(seconds - 0.1)
    expect(await statusOf(friend, `GET /media/${peek.id}_first${seconds + 5}s.mp4`)).toBe(
      404
    )
    expect(await idsIn(stranger, '/feed')).toEqual([])
    await world.person(`giver_${step}`).tic(peek, 1)
  }

  const [whole] = (await stranger.ok('GET /feed')).items
  expect(whole).toMatchObject({
    id: peek.id,
    unlockedSec: 40,
    fullyUnlocked: true,
    totalTicMinutes: 210,
  })
  expect((await readClock(await stranger.download(whole.mediaKey))).frames).toEqual(
    range(1200)
  )
  const unlocks = await heard('peek.unlocked')
  expect(unlocks.map(({ unlockedSec }) => unlockedSec)).toEqual([...steps.slice(1), 40])
  expect(unlocks.at(-1).mediaKey).toBe((await owner.moment(peek)).mediaKey)
})

test("neither the owner's keys, an altered key nor a Range reaches the locked part", async () => {
  const { owner, friend, peek } = await lockedPeek(20)
  const { mediaKey } = await friend.moment(peek)
  const saved = await owner.ok(`GET /moments/${peek.id}/export`)
  const altered = [
    'source',
    'first4s.mp4',
    'first20s.mp4',
    'first03s.mp4',
    'first3s.mp4%2F..%2Fpeek.mp4',
    '',
  ]
  for (const key of [
    peek.mediaKey,
    saved.mediaKey,
    ...altered.map((name) => `${peek.id}_${name}`),
  ]) {
    expect(await statusOf(friend, `GET /media/${key}`), key).toBe(404)
  }
  const cut = await friend.download(mediaKey)
  const from = (start) =>
    friend.fetch(`GET /media/${mediaKey}`, undefined, {
      range: `bytes=${start}-99999999`,
    })
  const tail = await from(cut.length - 10)
  expect([tail.status, Buffer.from(await tail.arrayBuffer())]).toEqual([
    206,
    cut.subarray(-10),
  ])
  expect((await from(cut.length)).status).toBe(416)
})

test('many viewers cause one cut, old cuts go, and a key keeps its bytes', async () => {
  const { world, friend, peek } = await lockedPeek(20)
  const oldKey = (await friend.moment(peek)).mediaKey
  const oldBytes = await friend.download(oldKey)
  const { mediaKey } = await friend.tic(peek, 1)
  await Promise.all(world.crowd(30).map((viewer) => viewer.download(mediaKey)))
  await world.minuteJob()
  expect(cutsOnDisk(world)).toEqual(['first8s'])
  expect((await friend.download(oldKey)).equals(oldBytes)).toBe(true)
  world.goTo(peek.expiresAt)
  await world.minuteJob()
  expect(cutsOnDisk(world)).toEqual([])
})
