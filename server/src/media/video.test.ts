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

async function published(clip, fields) {
  const { world, owner } = await startCast()
  const peek = await owner.publish(clip, { ...PEEK, ...fields })
  expect(peek).toMatchObject({ status: 'live' })
  const bytes = await owner.download(peek.mediaKey)
  const { streams, format } = probe(bytes)
  expect(streams[0]).toMatchObject({
    codec_name: 'h264',
    pix_fmt: 'yuv420p',
    r_frame_rate: '30/1',
    width: peek.width,
    height: peek.height,
    color_space: 'bt709',
    color_transfer: 'bt709',
    color_primaries: 'bt709',
  })
  expect(JSON.stringify([streams, format.tags])).not.toMatch(
    /\blocation|creation_time|apple|core media|rotat|side_data|secret/i
  )
  expect(world.files().filter((file) => file.endsWith('source'))).toEqual([])
  return {
    ...peek,
    owner,
    bytes,
    sound: streams.slice(1).map((stream) => stream.codec_name),
  }
}

test.skipIf(noSamples).each([
  [
    'iphone16_hdr_rot90_gps.mov',
    { width: 720, height: 1280, durationSec: 2, fullyUnlocked: true, sound: ['aac'] },
  ],
  [
    'h264_rot90_5s.mov',
    { width: 720, height: 1280, durationSec: 5, unlockedSec: 3, fullyUnlocked: false },
  ],
  ['jellyfish_gps.mov', { durationSec: 3, fullyUnlocked: true }],
  ['no_audio.mp4', { durationSec: 1, sound: [] }],
])('the phone clip %s publishes upright and bare', async (name, expected) => {
  expect(await published(sample(name))).toMatchObject(expected)
})

const bars = (size, more = '') => `-f lavfi -i testsrc2=s=${size}:d=2${more}`
test.each([
  [
    'browser WebM with no duration',
    `${bars('320x240')} -f lavfi -i sine=d=2 -c:v libvpx -live 1`,
    'webm',
    { durationSec: 2, sound: ['aac'] },
  ],
  [
    '1080p HEVC with a title',
    `${bars('1920x1080', ':r=5')} -c:v libx265 -preset ultrafast -metadata title=secret`,
    'mp4',
    { width: 1280, height: 720 },
  ],
  ['wide pixels', bars('320x240', ',setsar=2'), 'mp4', { width: 640, height: 240 }],
  [
    'odd sides',
    `${bars('320x240', ',scale=321:241')} -pix_fmt yuv444p`,
    'mp4',
    { width: 322, height: 242 },
  ],
  [
    'a single frame',
    `${bars('320x240')} -frames:v 1`,
    'mp4',
    { durationSec: 1, fullyUnlocked: true },
  ],
])('%s publishes', async (_name, options, extension, expected) => {
  expect(await published(await ffmpegOutput(options, extension))).toMatchObject(expected)
})

test('a long clip needs a trim, and the server cuts it to the frame', async () => {
  const clip = await clockClip(75)
  const { owner, bytes, durationSec } = await published(clip, {
    trimStartSec: 10.5,
    trimEndSec: 70.5,
  })
  expect(durationSec).toBe(60)
  expect((await readClock(bytes)).frames).toEqual(range(1800).map((frame) => frame + 315))
  for (const [trim, code] of [
    [{}, 'video_too_long'],
    [{ trimStartSec: 80 }, 'trim_outside'],
    [{ trimEndSec: 70 }, 'invalid_input'],
  ]) {
    expect(
      await outcome(owner, 'POST /moments', uploadForm(clip, { ...PEEK, ...trim }))
    ).toMatchObject({ code })
  }
})

const cutOff = async (...make) => {
  const clip = await ffmpegOutput(...make)
  return clip.subarray(0, clip.length * 0.6)
}
test.each([
  ['cut off before its index', () => cutOff(bars('320x240')), /cut off/],
  [
    'cut off after its index',
    () => cutOff(`${bars('320x240')} -movflags +faststart`),
    /cut off/,
  ],
  ['a cut-off WebM', () => cutOff(`${bars('320x240')} -c:v libvpx`, 'webm'), /cut off/],
  ['audio only', () => ffmpegOutput('-f lavfi -i sine=d=2'), /audio only/],
  [
    'a playlist',
    () =>
      Buffer.from(
        '#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\nclip.ts\n#EXT-X-ENDLIST\n'
      ),
    /not a video/,
  ],
  [
    'a concat list',
    () => Buffer.from('ffconcat version 1.0\nfile clip.mp4\n'),
    /not a video/,
  ],
  ['a photo', () => photo, /not a video/],
])(
  'a peek that is %s is refused by name and leaves nothing',
  async (_name, make, message) => {
    const { world, owner } = await startCast()
    const refusal = await outcome(owner, 'POST /moments', uploadForm(await make(), PEEK))
    expect(refusal).toMatchObject({
      status: 422,
      message: expect.stringMatching(message),
    })
    expect(world.files()).toEqual([])
  }
)

test('damage that shows only in decoding is named, and not tried for ever', async () => {
  const { world, owner } = await startCast()
  const clip = await ffmpegOutput(`${bars('320x240')} -movflags +faststart`)
  const peek = await owner.publish(clip.fill(0xff, clip.indexOf('mdat') + 4), PEEK)
  expect(peek).toMatchObject({
    status: 'rejected',
    rejection: { code: 'damaged_video' },
    mediaKey: null,
  })
  await world.restart()
  expect([world.files(), world.ctx.db.all('SELECT * FROM upload_jobs')]).toEqual([[], []])
})

test.each([`<b>50%</b> & 'it': %{pts} שלום 🔥`, 'a\n'.repeat(60)])(
  'a saved peek has its text drawn on it: %j',
  async (overlayText) => {
    const black = await ffmpegOutput('-f lavfi -i color=black:s=360x640:d=1')
    const {
      owner,
      id,
      bytes,
      overlayText: stored,
    } = await published(black, { overlayText })
    expect(stored).toBe(overlayText.trim())
    const saved = await owner.download(
      (await owner.ok(`GET /moments/${id}/export`)).mediaKey
    )
    const brightest = async (clip) =>
      (await sharp(await ffmpegOutput('-i - -update 1', 'png', clip)).stats()).channels[0]
        .max
    expect(await brightest(bytes)).toBeLessThan(10)
    expect(await brightest(saved)).toBeGreaterThan(180)
  }
)
