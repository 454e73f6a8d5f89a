import fc from 'fast-check'
import { expect, test } from 'vitest'
import { PEEK, range, startCast } from '../../../test'
import { colouredClip, isNear } from '../../../test/clips-and-tools'
import { FRAME_SIDE } from './frame'
import { FrameChooser } from './frame-chooser'

const [RED, BLUE, BLACK] = [
  [200, 0, 0],
  [0, 0, 200],
  [0, 0, 0],
]
/** As bright as the red, so that only its colour tells them apart. */
const GREY = [60, 60, 60]
const fade = (frame) => [
  Math.round(200 * Math.max(0, 1 - Math.abs(frame - 45) / 30)),
  0,
  0,
]

test.each([
  ['all but the first frame of each second', 90, (frame) => (frame % 30 ? RED : BLUE)],
  ['one frame, far into the locked part', 300, (frame) => (frame === 217 ? RED : GREY)],
  ['only the last frame', 100, (frame) => (frame === 99 ? RED : BLUE)],
  [
    'one frame of a flicker',
    90,
    (frame) => (frame === 47 ? RED : frame % 2 ? BLUE : BLACK),
  ],
  ['the middle of a slow fade', 90, fade],
])(
  'a clip that the check would refuse for %s is refused',
  async (_name, count, colourAt) => {
    const { world, owner } = await startCast()
    world.judge = async (frame) => (isNear(frame, RED, 65) ? 'reject' : 'approve')
    const peek = await owner.publish(await colouredClip(range(count).map(colourAt)), PEEK)
    expect(peek).toMatchObject({ status: 'rejected', rejection: { code: 'guidelines' } })
  }
)

test('what is trimmed away is not held against a clip', async () => {
  const { world, owner } = await startCast()
  world.judge = async (frame) => (isNear(frame, RED, 65) ? 'reject' : 'approve')
  const clip = await colouredClip(
    range(90).map((frame) => (frame >= 30 && frame < 60 ? BLUE : RED))
  )
  const trim = { trimStartSec: 1, trimEndSec: 2 }
  expect(await owner.publish(clip, { ...PEEK, ...trim })).toMatchObject({
    status: 'live',
  })
})

function chosenOf(levels) {
  const frames = levels.map((level) => Buffer.alloc(FRAME_SIDE ** 2 * 3, level))
  const chosen = []
  const chooser = new FrameChooser(30, (frame) => chosen.push(frames.indexOf(frame)))
  for (const frame of frames) chooser.see(frame)
  chooser.end()
  return chosen
}

test('the same clip is sampled at other times on each run', () => {
  const still = range(600).map(() => 0)
  expect(chosenOf(still)).not.toEqual(chosenOf(still))
})

test('the first frame and one of every second are chosen, and at most four a second', () => {
  const levels = fc.array(fc.nat(255), { minLength: 1, maxLength: 100, size: 'max' })
  fc.assert(
    fc.property(levels, (clip) => {
      const [first, ...rest] = chosenOf(clip)
      expect(first).toBe(0)
      for (const second of range(Math.ceil(clip.length / 30)))
        expect([1, 2, 3, 4]).toContain(
          rest.filter((frame) => Math.floor(frame / 30) === second).length
        )
    }),
    { numRuns: 25 }
  )
})
