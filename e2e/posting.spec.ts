import { writeFile } from 'node:fs/promises'
import { DAY, MINUTE } from '@moments/core'
import { clockClip, readClock } from '../server/test/clips'
import {
  button,
  card,
  compose,
  expect,
  photo,
  pickFile,
  playhead,
  post,
  signIn,
  test,
  text,
  touch,
} from './support'

const feedOf = async (person) => (await person.ok('GET /feed')).items
const KEPT = 'Your photo is kept as a draft'

test('the camera takes a photo and records a peek', async ({ cast: { a }, open }) => {
  const page = await open(a, null, { permissions: ['camera', 'microphone'] })
  for (const step of ['Camera', 'Take photo', 'Publish', 'Camera'])
    await button(page, step).click()
  await page.getByRole('radio', { name: 'peek' }).click()
  await button(page, 'Start recording').click()
  await expect(page.getByRole('timer')).toContainText(/0:(0[2-9]|[1-5]\d) \/ 1:00/)
  const framesShown = (video) => video.getVideoPlaybackQuality().totalVideoFrames
  const before = await page.locator('video').evaluate(framesShown)
  await expect
    .poll(() => page.locator('video').evaluate(framesShown))
    .toBeGreaterThan(before + 10)
  expect(await page.locator('video').evaluate(({ videoWidth }) => videoWidth)).toBe(1280)
  await button(page, 'Stop recording').click()
  await button(page, 'Publish').click()
  await expect
    .poll(() => feedOf(a))
    .toMatchObject([
      { kind: 'peek', status: 'live' },
      { kind: 'photo', status: 'live' },
    ])
})

test('the shutter waits for the camera now chosen, and not for one that has closed', async ({
  cast: { a },
  open,
}) => {
  const page = await open(a, '/camera', { permissions: ['camera', 'microphone'] })
  await expect(button(page, 'Take photo')).toBeEnabled()
  const slowCamera = await page.evaluateHandle(() => {
    const { mediaDevices } = navigator
    const openNow = mediaDevices.getUserMedia.bind(mediaDevices)
    const gate = Promise.withResolvers()
    mediaDevices.getUserMedia = (wish) => gate.promise.then(() => openNow(wish))
    return gate
  })
  await page.getByRole('radio', { name: 'peek' }).click()
  // A camera that is closed while it starts still reports that it plays.
  await page.locator('video').dispatchEvent('playing')
  await page.evaluate(() => new Promise(requestIdleCallback))
  expect(await button(page, 'Start recording').isDisabled()).toBe(true)
  await slowCamera.evaluate((gate) => gate.resolve())
  await expect(button(page, 'Start recording')).toBeEnabled()

  await page
    .locator('video')
    .evaluate(({ srcObject }) =>
      srcObject.getVideoTracks()[0].dispatchEvent(new Event('ended'))
    )
  await expect(text(page, 'No camera to use')).toBeVisible()
  await expect(button(page, 'Start recording')).toBeDisabled()
})

test('a denied camera is explained', async ({ cast: { a }, open }) => {
  const page = await open(a, '/camera', { permissions: [] })
  await expect(text(page, 'Camera access is off')).toBeVisible()
  await expect(button(page, 'Take photo')).toBeDisabled()
})

test('a long clip is trimmed, captioned and given a mention', async ({
  cast: { a, b },
  open,
}) => {
  const page = await open(a)
  const [clip, sent] = [await clockClip(80), []]
  page.on('request', (request) => sent.push(request.headers()['upload-length']))
  await compose(page, clip, 'video/quicktime')
  const lastFrameIsDrawn = (canvas) =>
    canvas.getContext('2d').getImageData(0, 0, 1, 1).data[3] === 255
  await expect
    .poll(() => page.getByTestId('frame').last().evaluate(lastFrameIsDrawn))
    .toBe(true)
  const strip = await page.getByTestId('frame').first().locator('..').boundingBox()
  const finger = await touch(page.getByRole('slider', { name: 'End' }))
  await finger.slide((-30 / 80) * strip.width, 0)
  await expect.poll(() => playhead(page)).toMatchObject({ at: 30, playing: false })
  await finger.lift()
  for (let step = 0; step < 15; step++)
    await page.getByRole('slider', { name: 'Start' }).press('ArrowRight')
  await expect(text(page, '0:15 to 0:30 · 15 s')).toBeVisible()
  await expect(text(page, 'Freezes at 0:18')).toBeVisible()
  await expect.poll(() => playhead(page)).toMatchObject({ at: 15, muted: true })
  for (const step of ['Turn sound on', 'Play the kept part'])
    await button(page, step).click()
  await expect.poll(() => playhead(page)).toMatchObject({ playing: true, muted: false })
  await button(page, 'Next').click()

  await page.getByLabel('Text on top').fill('👨‍👩‍👧'.repeat(121))
  await expect(button(page, 'Publish')).toBeDisabled()
  await page.getByLabel('Text on top').fill('<b>مرحبا</b> 👨‍👩‍👧')
  await button(page, 'Mention a friend').click()
  await page.getByRole('link', { name: 'user_b' }).click()
  await expect(text(page, '1 h of given time unlocks all of it')).toBeVisible()
  await button(page, 'Publish').click()
  await expect(card(page)).toContainText('24:00 left')
  await expect(card(page)).toContainText('<b>مرحبا</b> 👨‍👩‍👧')

  const [peek] = await feedOf(a)
  expect(peek).toMatchObject({ durationSec: 15, mentions: [b.id] })
  const { frames, tones } = await readClock(await a.download(peek.mediaKey))
  expect([frames[0], frames.at(-1), tones]).toEqual([15 * 30, 30 * 30 - 1, [3, 8, 13]])
  expect(sent.find(Boolean) / clip.length).toBeLessThan(0.3)
  await page.getByRole('link', { name: '@user_b' }).click()
  await expect(text(page, 'Friends')).toBeVisible()
})

test("a draft survives a closed page and a 401, and is only ever its maker's", async ({
  world,
  cast: { a },
  open,
}) => {
  const page = await open(a)
  await compose(page, photo)
  await expect(button(page, 'Publish')).toBeVisible()
  const draftUrl = page.url()
  await page.goto('/')
  await expect(text(page, KEPT)).toBeVisible()
  await button(page, 'Open').click()
  await page.route(
    '**/api/moments',
    (route) => {
      world.advance(40 * DAY)
      return route.continue()
    },
    { times: 1 }
  )
  await button(page, 'Publish').click()

  await signIn(page, 'user_b')
  await expect(text(page, 'No moments yet')).toBeVisible()
  await expect(text(page, /draft|Waiting|Sending/)).toHaveCount(0)
  await page.goto(draftUrl)
  await expect(text(page, "This isn't available")).toBeVisible()
  await page.goto('/settings')
  await button(page, 'Sign out').click()

  await signIn(page, 'user_a')
  await expect(card(page)).toContainText('24:00 left')
})

test('a mention of a former friend is named and taken off, and the clip is not sent again', async ({
  cast: { a, b },
  open,
}) => {
  const page = await open(a)
  const chunks = []
  page.on('request', (request) => request.method() === 'PATCH' && chunks.push(request))
  await compose(page, await clockClip(2), 'video/quicktime')
  await page.getByLabel('Text on top').pressSequentially('With @us')
  await button(page, 'Mention @user_b').click()
  await expect(page.getByLabel('Text on top')).toHaveValue('With ')
  await expect(page.getByTestId('draft-frame')).toContainText('@user_b')
  await b.ok(`DELETE /friends/${a.id}`)
  await button(page, 'Publish').click()
  await expect(text(page, 'You are no longer friends with @user_b')).toBeVisible()
  for (const step of ['Open', 'Publish']) await button(page, step).click()
  await expect
    .poll(() => feedOf(a))
    .toMatchObject([{ status: 'live', overlayText: 'With', mentions: [] }])
  expect(chunks).toHaveLength(1)
})

test('a double tap on the shutter, Next or Discard acts once, and Back from Trim asks', async ({
  cast: { a },
  open,
}) => {
  const page = await open(a, null, { permissions: ['camera', 'microphone'] })
  await button(page, 'Camera').click()
  await button(page, 'Take photo').dblclick()
  await expect(button(page, 'Publish')).toBeVisible()
  await button(page, 'Back').click()
  await button(page, 'Discard').dblclick()
  await pickFile(page, 'Pick from library', await clockClip(62), 'video/quicktime')
  await button(page, 'Next').dblclick()
  await button(page, 'Trim again').click()
  await expect(button(page, 'Next')).toBeVisible()
  for (const step of ['Back', 'Discard']) await button(page, step).click()
  await expect(button(page, 'Take photo')).toBeVisible()
  await button(page, 'Back').click()
  await expect(text(page, 'No moments yet')).toBeVisible()
  await expect(text(page, /draft/)).toHaveCount(0)
  expect(await feedOf(a)).toEqual([])
})

test('a file that is no photo is refused with its cause', async ({
  cast: { a },
  open,
}) => {
  const page = await open(a)
  await post(page, Buffer.from('plain text'))
  await expect(text(page, 'That file is not a photo.')).toBeVisible()
  for (const step of ['Open', 'Back', 'Discard']) await button(page, step).click()
  await expect(text(page, 'No moments yet')).toBeVisible()
  await expect(text(page, KEPT)).toHaveCount(0)
})

test('two tabs keep their own drafts, and neither brings back what the other discarded', async ({
  cast: { a },
  open,
}) => {
  const first = await open(a)
  const newTab = async () => {
    const tab = await first.context().newPage()
    await tab.goto('/')
    await expect(button(tab, 'Camera')).toBeVisible()
    return tab
  }
  const draftIn = async (tab) => {
    await compose(tab, photo)
    await expect(button(tab, 'Publish')).toBeVisible()
  }
  const second = await newTab()
  for (const tab of [first, second]) await draftIn(tab)
  const third = await newTab()
  await expect(text(third, KEPT)).toHaveCount(2)

  for (const step of ['Back', 'Discard']) await button(first, step).click()
  await draftIn(third)
  await expect(text(await newTab(), KEPT)).toHaveCount(2)
})

test('a clip that the browser cannot play says so, and is refused with its cause', async ({
  cast: { a },
  open,
}) => {
  const page = await open(a)
  await compose(page, Buffer.from('not a clip'), 'video/mp4')
  await expect(text(page, "This device can't preview the file")).toBeVisible()
  await button(page, 'Publish').click()
  await expect(text(page, 'Your peek is kept as a draft')).toBeVisible()
  await expect(text(page, 'That file is not a video.')).toBeVisible()
})

test('an oversized photo is refused before any upload', async ({ cast: { a }, open }) => {
  const file = test.info().outputPath('huge.jpg')
  await writeFile(file, Buffer.alloc(51 * 1024 * 1024))
  const page = await open(a, '/camera')
  page.on('filechooser', (chooser) => chooser.setFiles(file))
  await button(page, 'Pick from library').click()
  await expect(text(page, 'That photo is over 50 MB.')).toBeVisible()
})

test('after 30 minutes without a verdict the owner reads "Still checking"', async ({
  world,
  cast: { a },
  open,
}) => {
  world.judge = () => Promise.reject(new Error('The check is down.'))
  await a.upload(photo)
  world.advance(30 * MINUTE)
  const page = await open(a)
  await expect(card(page)).toContainText('Still checking…')
  world.judge = async () => 'approve'
  world.advance(MINUTE)
  await expect(card(page)).toContainText(/24:0[01] left/)
})
