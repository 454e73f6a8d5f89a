import { pino } from 'pino'
import { expect, test, vi } from 'vitest'
import { sandPhoto } from '../../../dev/scenes'
import { noSamples, photo, sample, startCast } from '../../../test'
import { createChecker } from './checker'
import { strictest, THRESHOLDS, verdictFor } from './verdict'

const withModel = (thresholds) =>
  startCast({ checker: createChecker(pino({ level: 'silent' }), thresholds) })

test.each([
  [0.29, 1, 'approve'],
  [0.3, 0.49, 'approve'],
  [0.3, 0.5, 'hold'],
  [0.7, 0, 'hold'],
  [0.85, 0.84, 'hold'],
  [0.85, 0.85, 'reject'],
  [Number.NaN, Number.NaN, 'hold'],
])('scores of %f and %f mean %s', async (quick, careful, verdict) => {
  const askCareful = vi.fn(async () => careful)
  expect(await verdictFor(quick, askCareful, THRESHOLDS)).toBe(verdict)
  expect(askCareful).toHaveBeenCalledTimes(quick < 0.3 ? 0 : 1)
})

test("a peek gets its worst frame's verdict", () => {
  expect(['approve', 'hold', 'approve'].reduce(strictest)).toBe('hold')
  expect(['hold', 'reject', 'hold', 'approve'].reduce(strictest)).toBe('reject')
})

test('both real models run, and reject under a lowered threshold', async () => {
  const { owner } = await withModel({ ...THRESHOLDS, clear: 1e-9, reject: 1e-9 })
  expect((await owner.publish(photo)).rejection).toMatchObject({ code: 'guidelines' })
})

test('a harmless picture that the real check doubts is held for a moderator', async () => {
  const { world, owner } = await withModel()
  const moment = await owner.upload(await sandPhoto())
  await expect
    .poll(() => world.ctx.db.value('SELECT held FROM moments'), { timeout: 90_000 })
    .toBe(1)
  expect((await owner.moment(moment)).status).toBe('pending')
})

test.skipIf(noSamples)('the real check approves every phone sample', async () => {
  const { owner } = await withModel()
  const photos = [
    'Landscape_1.jpg',
    'Landscape_2.jpg',
    'Landscape_5.jpg',
    'Landscape_6.jpg',
    'iphone6_gps.jpg',
    'ios18_gainmap_gps.heic',
  ]
  for (const name of [
    ...photos,
    'h264_rot90_5s.mov',
    'iphone16_hdr_rot90_gps.mov',
    'jellyfish_gps.mov',
    'no_audio.mp4',
  ]) {
    const kind = photos.includes(name) ? 'photo' : 'peek'
    expect((await owner.publish(sample(name), { kind })).status, name).toBe('live')
  }
})
