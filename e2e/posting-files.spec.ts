import { readFileSync } from 'node:fs'
import sharp from 'sharp'
import { ffmpegOutput } from '../server/dev/clips'
import { button, card, compose, expect, post, test, text } from './support'

const feedOf = async (person) => (await person.ok('GET /feed')).items
const KEPT = /is kept as a draft/

/** Keeps the body of each tus request, as it leaves the page. */
async function watchSentFiles(page) {
  const bodies = await page.evaluateHandle(() => {
    const [sent, { send }] = [[], XMLHttpRequest.prototype]
    XMLHttpRequest.prototype.send = function (body) {
      if (body) sent.push(body)
      send.call(this, body)
    }
    return sent
  })
  return async () =>
    Buffer.from(
      await bodies.evaluate(async (sent) => [
        ...new Uint8Array(await sent.at(-1).arrayBuffer()),
      ])
    )
}

test('a photo leaves the device small, upright, in true colour and without its place', async ({
  cast: { a },
  open,
}) => {
  const RUST = [200, 60, 40]
  const solid = (width, height, background) => ({
    create: { width, height, channels: 3, background },
  })
  // Stored on its side: once upright, the white band is along the top.
  const original = await sharp(solid(4032, 3024, `rgb(${RUST})`))
    .composite([{ input: solid(1000, 3024, 'white'), left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 27/1' } })
    .withIccProfile('p3')
    .jpeg()
    .toBuffer()
  expect(await sharp(original).metadata()).toMatchObject({
    orientation: 6,
    hasProfile: true,
  })
  const page = await open(a)
  const lastSent = await watchSentFiles(page)
  await compose(page, original)
  const frame = await page.getByTestId('draft-frame').boundingBox()
  await button(page, 'Publish').click()
  await expect(card(page)).toContainText('24:00 left')
  const shown = await card(page).getByTestId('media').boundingBox()
  expect([frame.width, frame.height]).toEqual([shown.width, shown.height])

  const sent = sharp(await lastSent())
  const { width, height, exif } = await sent.metadata()
  expect({ width, height, exif }).toEqual({ width: 1080, height: 1440 })
  const pixels = await sent.raw().toBuffer()
  expect(pixels[3 * 1079 + 2]).toBeGreaterThan(250)
  for (const [channel, value] of RUST.entries())
    expect(Math.abs(pixels.at(channel - 3) - value)).toBeLessThan(6)

  await post(
    page,
    await sharp(solid(1080, 7200, 'teal'))
      .png()
      .toBuffer(),
    'image/png'
  )
  await expect
    .poll(async () => (await feedOf(a))[0])
    .toMatchObject({ status: 'live', width: 1080, height: 7200 })
})

test('a still GIF or WebP and a motion photo are photos, and a moving one is a peek', async ({
  cast: { a },
  open,
}) => {
  const drawn = (extension, options) =>
    ffmpegOutput(`-f lavfi -i testsrc=s=64x64:r=5 ${options}`, extension)
  const motionPhoto = Buffer.concat([
    await drawn('jpg', '-frames:v 1'),
    await drawn('mp4', '-t 1'),
  ])
  const page = await open(a)
  for (const [index, [file, type, kind, durationSec]] of [
    [await drawn('gif', '-frames:v 1'), 'image/gif', 'photo', null],
    [await drawn('gif', '-t 4'), 'image/gif', 'peek', 4],
    [await drawn('webp', '-t 4 -c:v libwebp_anim'), 'image/webp', 'peek', 4],
    [motionPhoto, 'image/jpeg', 'photo', null],
  ].entries()) {
    await compose(page, file, type)
    await expect(page.getByRole('heading', { name: `New ${kind}` })).toBeVisible()
    await expect(page.getByRole('img', { name: `Your ${kind}` })).toBeVisible()
    await button(page, 'Publish').click()
    await expect
      .poll(async () => (await feedOf(a)).reverse()[index])
      .toMatchObject({ status: 'live', kind, durationSec })
  }
})

test('drafts that 0.1.0 stored open whole and publish, and one that it had sent is not sent twice', async ({
  cast: { a, b },
  open,
}) => {
  const written = JSON.parse(readFileSync('mobile/test/posting-format-1.json', 'utf8'))
  const [[name, stored]] = Object.entries(written.localStorage)
  const [, clip, unanswered] = Object.values(JSON.parse(JSON.parse(stored).byId))
  const sent = await (await fetch(written.indexedDB[unanswered.file])).blob()
  await a.verdictOn(await a.upload(sent, {}, { 'Idempotency-Key': unanswered.id }))

  const page = await open(a, '/api/health')
  const ours = stored
    .replaceAll(clip.ownerId, a.id)
    .replaceAll(clip.mentioned[0].id, b.id)
  await page.evaluate(
    async ([key, value, files]) => {
      localStorage.setItem(key, value)
      const opening = indexedDB.open('moments')
      opening.onupgradeneeded = () => opening.result.createObjectStore('drafts')
      await new Promise((onsuccess) => Object.assign(opening, { onsuccess }))
      const writing = opening.result.transaction('drafts', 'readwrite')
      for (const [file, dataUrl] of Object.entries(files)) {
        const [, type, base64] = dataUrl.match(/^data:(.*);base64,(.*)/)
        const bytes = Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0))
        writing.objectStore('drafts').put(new Blob([bytes], { type }), file)
      }
      await new Promise((oncomplete) => Object.assign(writing, { oncomplete }))
    },
    [name, ours, written.indexedDB]
  )
  await page.goto('/')
  await expect(card(page)).toHaveCount(1)
  for (const left of [2, 1]) {
    await expect(text(page, KEPT)).toHaveCount(left)
    await button(page, 'Open').first().click()
    await button(page, 'Publish').click()
    await expect.poll(() => feedOf(a)).toHaveLength(4 - left)
  }
  await expect
    .poll(() => feedOf(a))
    .toMatchObject([
      { status: 'live', durationSec: 5, overlayText: 'שלום 🌅', mentions: [b.id] },
      { status: 'live', kind: 'photo', width: 48 },
      { status: 'live', kind: 'photo' },
    ])
})
