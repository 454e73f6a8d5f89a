import { MAX_FILE } from '@moments/core'
import decodeHeic from 'heic-decode'
import sharp from 'sharp'
import { describe, expect, test } from 'vitest'
import { ffmpegOutput } from '../../dev/clips'
import { noSamples, outcome, photo, sample, startCast, uploadForm } from '../../test'

async function served(owner, file) {
  const moment = await owner.publish(file)
  const files = await Promise.all(
    [moment.mediaKey, moment.thumbKey].map((key) => owner.download(key))
  )
  for (const bytes of files) {
    const { exif, xmp, iptc, icc, orientation, comments, space } =
      await sharp(bytes).metadata()
    expect({ exif, xmp, iptc, icc, orientation, comments, space }).toEqual({
      space: 'srgb',
    })
  }
  expect(await sharp(files[0]).metadata()).toMatchObject({
    width: moment.width,
    height: moment.height,
  })
  expect(moment.placeholder).toHaveLength(16)
  return { ...moment, bytes: files[0] }
}

const solid = (background, width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 4, background } })
const tiny = (image) =>
  image.resize(48, 48, { fit: 'fill' }).removeAlpha().raw().toBuffer()

describe.skipIf(noSamples)('real phone photos', () => {
  test.each([2, 5, 6])(
    'orientation %i comes out like the upright picture',
    async (orientation) => {
      const { owner } = await startCast()
      const result = await served(owner, sample(`Landscape_${orientation}.jpg`))
      expect([result.width, result.height]).toEqual([1620, 1080])
      const [got, upright] = await Promise.all(
        [result.bytes, sample('Landscape_1.jpg')].map((file) => tiny(sharp(file)))
      )
      expect(
        got.reduce((sum, value, index) => sum + Math.abs(value - upright[index]), 0) /
          got.length
      ).toBeLessThan(3)
    }
  )

  test.each([
    ['Landscape_1.jpg', 1620, 1080],
    ['iphone6_gps.jpg', 1440, 1080],
  ])('%s is %i by %i, with no metadata', async (name, width, height) => {
    expect(await served((await startCast()).owner, sample(name))).toMatchObject({
      width,
      height,
    })
  })

  test('a Display P3 HEIC is upright, and richer than its unconverted pixels', async () => {
    const buffer = sample('ios18_gainmap_gps.heic')
    const { owner } = await startCast()
    const result = await served(owner, buffer)
    expect([result.width, result.height]).toEqual([1080, 1440])
    const { data, width, height } = await decodeHeic({ buffer })
    const chroma = (pixels) =>
      pixels.reduce(
        (sum, value, at) => sum + (at % 3 ? Math.abs(value - pixels[at - 1]) : 0),
        0
      )
    const dull = chroma(await tiny(sharp(data, { raw: { width, height, channels: 4 } })))
    expect(chroma(await tiny(sharp(result.bytes))) / dull).toBeGreaterThan(1.08)
    // The same picture, with Display P3 named by number in place of its profile.
    const coded = Buffer.from(buffer)
    while (coded.includes('colrprof'))
      coded.write('colrnclx\0\x0c\0\x0d\0\x06\x80', coded.indexOf('colrprof'), 'latin1')
    expect((await sharp(coded).metadata()).icc).toBeUndefined()
    const { bytes } = await served(owner, coded)
    expect(
      chroma(await tiny(sharp(bytes))) / chroma(await tiny(sharp(result.bytes)))
    ).toBeCloseTo(1, 1.5)
    const cutOff = uploadForm(buffer.subarray(0, 900_000), { kind: 'photo' })
    expect(await outcome(owner, 'POST /moments', cutOff)).toMatchObject({
      code: 'damaged_photo',
    })
  })
})

const RUST = [200, 60, 40]
const rust = () => solid(`rgb(${RUST})`)
/** Dark enough that tone mapping, which compresses highlights, must leave it alone. */
const BRICK = [140, 45, 30]

/** That colour in another space, which the file names by number and not by a profile. */
const codedAvif = async (primaries, transfer, pixels) => {
  const space = `-color_primaries ${primaries} -color_trc ${transfer} -colorspace bt709 -color_range pc`
  const file = await ffmpegOutput(
    `-i - -vf format=gbrp,zscale=pin=bt709:tin=iec61966-2-1:p=${primaries}:t=${transfer}:m=bt709:r=pc:npl=203,format=${pixels} ${space} -c:v libaom-av1`,
    'avif',
    await solid(`rgb(${BRICK})`).png().toBuffer()
  )
  return { toBuffer: () => file }
}

test.each([
  ['Display P3 AVIF', () => codedAvif('smpte432', 'iec61966-2-1', 'yuv420p'), BRICK],
  ['PQ AVIF', () => codedAvif('bt2020', 'smpte2084', 'yuv420p10'), BRICK],
  ['HLG AVIF', () => codedAvif('bt2020', 'arib-std-b67', 'yuv420p10'), BRICK],
  ['PNG', () => rust().png(), RUST],
  ['16-bit PNG', () => rust().toColourspace('rgb16').png(), RUST],
  ['WebP', () => rust().webp(), RUST],
  ['AVIF', () => rust().avif(), RUST],
  ['Display P3 JPEG', () => rust().withIccProfile('p3').jpeg(), RUST],
  [
    'CMYK JPEG',
    () => solid('#888').withIccProfile('cmyk').toColourspace('cmyk').jpeg(),
    // What ImageMagick reads from this file through its profile.
    [116, 115, 117],
  ],
  ['grey JPEG', () => solid('#888').toColourspace('b-w').jpeg(), [136, 136, 136]],
  ['transparent PNG', () => solid('#0000').png(), [255, 255, 255]],
  ['sliver of a panorama', () => solid(`rgb(${RUST})`, 9000, 2).png(), RUST],
])('a %s keeps its colour', async (_name, make, colour) => {
  const { bytes } = await served(
    (await startCast()).owner,
    await (await make()).toBuffer()
  )
  const pixels = await tiny(sharp(bytes))
  for (const [channel, value] of colour.entries())
    expect(Math.abs(pixels[channel] - value)).toBeLessThan(6)
})

test("a motion photo's video is left behind", async () => {
  const { world, owner } = await startCast()
  const { bytes } = await served(
    owner,
    Buffer.concat([photo, Buffer.from('....ftypmp42 hidden clip')])
  )
  expect(bytes.includes('ftyp')).toBe(false)
  expect(
    world
      .files()
      .map((file) => file.split('/').at(-1))
      .filter((name) => name !== 'card.avif')
      .sort()
  ).toEqual(['photo.jpg', 'thumb.jpg'])
})

function claimingSize(side) {
  const jpeg = Buffer.from(photo)
  const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0]))
  for (const offset of [5, 7]) jpeg.writeUInt16BE(side, frame + offset)
  return jpeg
}
const half = (file) => file.subarray(0, file.length / 2)

test.each([
  ['empty', () => Buffer.alloc(0), 422, /empty/],
  ['a cut-off JPEG', () => half(photo), 422, /cut off/],
  [
    'a cut-off PNG',
    async () => half(await sharp(photo).png().toBuffer()),
    422,
    /cut off/,
  ],
  [
    'a cut-off WebP',
    async () => half(await sharp(photo).webp().toBuffer()),
    422,
    /cut off/,
  ],
  ['text', () => Buffer.from('not a picture'), 422, /not a photo/],
  [
    'SVG',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    422,
    /not a photo/,
  ],
  ['a byte over the limit', () => Buffer.alloc(MAX_FILE.photo.bytes + 1), 413, /50 MB/],
  ['far over the limit', () => Buffer.alloc(MAX_FILE.photo.bytes * 2), 413, /50 MB/],
  ['225 megapixels', () => claimingSize(15_000), 413, /210 megapixels/],
])(
  'a file that is %s is refused by name and leaves nothing',
  async (_name, make, status, message) => {
    const { world, owner } = await startCast()
    const refusal = await outcome(
      owner,
      'POST /moments',
      uploadForm(await make(), { kind: 'photo' })
    )
    expect(refusal).toMatchObject({ status, message: expect.stringMatching(message) })
    expect([world.files(), (await owner.ok('GET /feed')).items]).toEqual([[], []])
  }
)
