import { writeFile } from 'node:fs/promises'
import { DAY, MINUTE } from '@moments/core'
import { clockClip, readClock } from '../server/test/clips'
import {
  button,
  card,
  compose,
  expect,
  photo,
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
  await expect(page.getByRole('timer')).toContainText(/0:0[2-9] \/ 1:00/)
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
  await compose(page, await clockClip(80), 'video/quicktime')
  const finger = await touch(page.getByRole('slider', { name: 'End' }))
  await finger.slide(-150, 0)
  await finger.lift()
  for (let step = 0; step < 5; step++)
    await page.getByRole('slider', { name: 'Start' }).press('ArrowRight')
  await expect(text(page, /0:05 to 0:(19|20) · 15 s/)).toBeVisible()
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
  expect((await readClock(await a.download(peek.mediaKey))).frames[0]).toBe(5 * 30)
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
  await expect(text(page, KEPT)).toHaveCount(0)
  await page.goto(draftUrl)
  await expect(text(page, "This isn't available")).toBeVisible()
  await page.goto('/settings')
  await button(page, 'Sign out').click()

  await signIn(page, 'user_a')
  await button(page, 'Open').click()
  await button(page, 'Publish').click()
  await expect(card(page)).toContainText('24:00 left')
})

test('an upload is retried three times, and makes one moment though its replies are lost', async ({
  cast: { a },
  open,
}) => {
  const page = await open(a)
  let lost = 0
  const network = await page.context().newCDPSession(page)
  network.on('Fetch.requestPaused', ({ requestId }) => {
    lost++
    return network.send('Fetch.failRequest', {
      requestId,
      errorReason: 'ConnectionReset',
    })
  })
  await network.send('Fetch.enable', {
    patterns: [{ urlPattern: '*/api/moments', requestStage: 'Response' }],
  })
  await post(page, photo)
  await expect(text(page, "Can't reach Moments")).toBeVisible()
  expect(lost).toBe(4)

  await network.send('Fetch.disable')
  await button(page, 'Open').click()
  await button(page, 'Publish').click()
  await expect(card(page)).toContainText(/(24:00|23:59) left/)
  await expect(page.getByRole('status')).toHaveCount(0)
  expect(await feedOf(a)).toHaveLength(1)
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
