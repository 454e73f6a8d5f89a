import { rmSync } from 'node:fs'
import { keptPhotoSize } from '@moments/core'
import fc from 'fast-check'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import {
  clockClip,
  ffmpegOutput,
  noSamples,
  outcome,
  PEEK,
  photo,
  probe,
  range,
  readClock,
  sample,
  startCast,
  uploadForm,
} from '../../test'
import { coloursOf, isNear, solid } from '../../test/clips-and-tools'
import { splitKey } from './keys'

async function publishedPeek(clip, fields) {
  const { owner } = await startCast()
  const peek = await owner.publish(clip, { ...PEEK, ...fields })
  expect(peek).toMatchObject({ status: 'live' })
  return { ...peek, bytes: await owner.download(peek.mediaKey) }
}

test.skipIf(noSamples).each([
  ['hlg_no_matrix.mp4', { kind: 'peek', durationSec: 4 }],
  ['still_ending_10s.mp4', { kind: 'peek', durationSec: 10 }],
  ['screenshot_1080x7200.png', { kind: 'photo', width: 1080, height: 7200 }],
  ['still.gif', { kind: 'photo' }],
  ['animated_4s.gif', { kind: 'peek', durationSec: 4 }],
  ['animated_4s.webp', { kind: 'peek', durationSec: 4 }],
])('the sample %s publishes', async (name, expected) => {
  const { owner } = await startCast()
  const moment = await owner.publish(sample(`failing/${name}`), { kind: expected.kind })
  expect(moment).toMatchObject({ status: 'live', ...expected })
  const bytes = await owner.download(moment.mediaKey)
  if (moment.kind === 'peek')
    expect(Number(probe(bytes).streams[0].duration)).toBeCloseTo(moment.durationSec, 1)
})

const BRICK = [140, 45, 30]
const [UNTAGGED, RESERVED] = [2, 3]
const HLG = 'p=bt2020:t=arib-std-b67:m=bt2020nc'
test.each([
  ['HLG with no matrix', HLG, [9, 18, UNTAGGED]],
  ['HLG and nothing else', HLG, [UNTAGGED, 18, UNTAGGED]],
  ['PQ with reserved tags', 'p=bt2020:t=smpte2084:m=bt2020nc', [RESERVED, 16, RESERVED]],
  ['only a BT.2020 matrix', 'p=bt2020:t=bt709:m=bt2020nc', [UNTAGGED, UNTAGGED, 9]],
  ['only Display P3 primaries', 'p=smpte432:t=bt709:m=bt709', [12, UNTAGGED, UNTAGGED]],
  ['only BT.709 primaries', 'p=bt709:t=bt709:m=bt709', [1, RESERVED, UNTAGGED]],
  ['no tags, and small', 'p=bt709:t=bt709:m=170m', [UNTAGGED, UNTAGGED, UNTAGGED]],
  [
    'no tags, in HD',
    'p=bt709:t=bt709:m=bt709:w=1280:h=720',
    [UNTAGGED, UNTAGGED, UNTAGGED],
  ],
])(
  'a clip with %s keeps its colour',
  async (_name, space, [primaries, transfer, matrix]) => {
    const tags = `colour_primaries=${primaries}:transfer_characteristics=${transfer}:matrix_coefficients=${matrix}`
    const stream = await ffmpegOutput(
      `-i - -vf format=gbrp,zscale=pin=bt709:tin=bt709:${space}:r=tv:npl=203,format=yuv420p10 -bsf:v h264_metadata=${tags}`,
      'h264',
      await solid(`rgb(${BRICK})`).png().toBuffer()
    )
    const { bytes } = await publishedPeek(
      await ffmpegOutput('-f h264 -i - -c copy', 'mp4', stream)
    )
    const [colour] = await coloursOf(bytes)
    expect(isNear(colour, BRICK, 7), `${colour}`).toBe(true)
  }
)

/** As a screen recording is made: no frames while nothing moves, and sound throughout. */
async function screenRecording(keptFrames) {
  return ffmpegOutput(
    `-i - -vf select='${keptFrames}' -fps_mode passthrough -preset ultrafast -c:a copy`,
    'mov',
    await clockClip(10)
  )
}

test('a picture that ends before the sound stays to its end, and can be trimmed there', async () => {
  const clip = await screenRecording('lt(n,60)')
  const whole = await publishedPeek(clip)
  expect(whole.durationSec).toBe(10)
  expect(await readClock(whole.bytes)).toMatchObject({
    frames: range(300).map((frame) => Math.min(frame, 59)),
    tones: [3, 8],
  })
  const still = await publishedPeek(clip, { trimStartSec: 6, trimEndSec: 9 })
  expect(await readClock(still.bytes)).toMatchObject({
    frames: range(90).map(() => 59),
    tones: [2],
  })
})

test('a trim that starts in a pause shows the frame that was on screen', async () => {
  const clip = await screenRecording('lt(n,30)+gte(n,180)')
  const { bytes } = await publishedPeek(clip, { trimStartSec: 5, trimEndSec: 7 })
  expect((await readClock(bytes)).frames).toEqual(
    range(60).map((frame) => (frame < 30 ? 29 : 150 + frame))
  )
})

test('a photo keeps its shape, and a readable short side up to 12 megapixels', () => {
  const side = fc.integer({ min: 1, max: 16_000 })
  fc.assert(
    fc.property(side, side, (width, height) => {
      const kept = keptPhotoSize(width, height)
      const [short, pixels] = [
        Math.min(kept.width, kept.height),
        kept.width * kept.height,
      ]
      expect(kept.width).toBeLessThanOrEqual(width)
      expect(pixels).toBeLessThan(12.02e6)
      expect(short >= Math.min(width, height, 1080) || pixels > 11.98e6).toBe(true)
      expect(Math.abs(kept.width * height - kept.height * width)).toBeLessThanOrEqual(
        width + height
      )
      expect(keptPhotoSize(kept.width, kept.height).width).toBeGreaterThanOrEqual(
        kept.width - 2
      )
    })
  )
})

test.each([
  ['screenshot', 1080, 7200, { left: 340, top: 6700 }, [1080, 7200]],
  ['panorama', 8000, 1200, { left: 3800, top: 400 }, [7200, 1080]],
])(
  'a long %s stays readable, and the check sees each part large',
  async (_name, width, height, at, kept) => {
    const { world, owner } = await startCast()
    const mark = await solid('red', 400, 400).png().toBuffer()
    const shares = []
    world.judge = async (frame) => {
      const red = frame.filter((level, index) => index % 3 === 1 && level < 60).length
      shares.push(red / (frame.length / 3))
      return 'approve'
    }
    const file = await solid('white', width, height)
      .composite([{ input: mark, ...at }])
      .jpeg()
      .toBuffer()
    const moment = await owner.publish(file)
    expect([moment.width, moment.height]).toEqual(kept)
    // Squeezed into one frame, the mark would be a fiftieth of it.
    expect(Math.max(...shares)).toBeGreaterThan(0.05)
    expect((await sharp(await owner.download(moment.cardKey)).metadata()).width).toBe(
      1080
    )
  }
)

const SCENES = [
  [200, 30, 30],
  [30, 160, 60],
  [255, 255, 255],
]
test.each(['gif', 'webp'])(
  'a still %s is a photo, and a moving one a peek',
  async (format) => {
    const { owner } = await startCast()
    const frames = await Promise.all(
      [`rgb(${SCENES[0]})`, `rgb(${SCENES[1]})`, '#0000'].map((colour) =>
        solid(colour, 65, 49).png().toBuffer()
      )
    )
    const still = await sharp(frames[0]).toFormat(format).toBuffer()
    const moving = await sharp(frames, { join: { animated: true } })
      .toFormat(format, { delay: [500, 2500, 1000], lossless: true })
      .toBuffer()
    const refusal = (file, kind) =>
      outcome(owner, 'POST /moments', uploadForm(file, { kind }))
    expect(await owner.publish(still)).toMatchObject({ status: 'live', width: 65 })
    expect(await refusal(moving, 'photo')).toMatchObject({
      status: 422,
      message: expect.stringMatching(/as a peek/),
    })
    expect(await refusal(still, 'peek')).toMatchObject({
      status: 422,
      message: expect.stringMatching(/as a photo/),
    })

    for (const [trim, counts] of [
      [{}, [15, 75, 30]],
      [{ trimStartSec: 2, trimEndSec: 3.5 }, [0, 30, 15]],
    ]) {
      const peek = await owner.publish(moving, { ...PEEK, ...trim })
      const colours = await coloursOf(await owner.download(peek.mediaKey))
      expect(
        colours.map((colour) => SCENES.findIndex((scene) => isNear(colour, scene)))
      ).toEqual(counts.flatMap((count, scene) => range(count).map(() => scene)))
    }
  }
)

test('no file that is served carries the position of a photo or a clip', async () => {
  const { owner } = await startCast()
  const GPS = { GPSLatitudeRef: 'N', GPSLatitude: '10/1 30/1 0/1', GPSMapDatum: 'at-sea' }
  const located = {
    photo: await sharp(photo)
      .withExif({ IFD3: GPS })
      .withXmp('<x>at-sea</x>')
      .jpeg()
      .toBuffer(),
    peek: await ffmpegOutput(
      '-f lavfi -i testsrc2=s=96x96:d=5 -metadata location=+10.5000-030.5000/ -metadata:s:v handler_name=at-sea',
      'mov'
    ),
  }
  const POSITION = /at-sea|\+10\.5000|Exif\0|©xyz|loci/
  expect(located.photo.toString('latin1')).toMatch(/Exif\0.*at-sea/s)
  expect(located.peek.toString('latin1')).toMatch(/\+10\.5000/)

  for (const [kind, file] of Object.entries(located)) {
    const moment = await owner.publish(file, {
      kind,
      ...(kind === 'peek' && { overlayText: 'Hi' }),
    })
    const copies = await Promise.all(
      ['story', 'export'].map((use) => owner.ok(`GET /moments/${moment.id}/${use}`))
    )
    const keys = [
      moment.thumbKey,
      moment.cardKey ?? moment.cutKey,
      ...[moment, ...copies].map(({ mediaKey }) => mediaKey),
    ]
    for (const key of keys)
      expect(POSITION.test((await owner.download(key)).toString('latin1')), key).toBe(
        false
      )
  }
})

test('a lost thumbnail is made again', async () => {
  const { world, owner } = await startCast()
  for (const moment of [
    await owner.publish(photo),
    await owner.publish(await clockClip(4), PEEK),
  ]) {
    const size = async () =>
      (await sharp(await owner.download(moment.thumbKey)).metadata()).width
    const before = await size()
    rmSync(world.ctx.store.disk.path(moment.id, splitKey(moment.thumbKey).name))
    expect(await size()).toBe(before)
  }
})
