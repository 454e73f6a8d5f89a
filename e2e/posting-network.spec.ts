import { writeFile } from 'node:fs/promises'
import { ffmpegOutput } from '../server/dev/clips'
import {
  test as base,
  button,
  card,
  compose,
  expect,
  photo,
  pickFile,
  post,
  signIn,
  text,
} from './support'
import { startProxy } from './support/proxy'

const MB = 1_000_000
const LIVE = /(24:00|23:5\d) left/

const test = base.extend({
  async network({ world }, use) {
    const network = await startProxy(world.url)
    await use(network)
    network.close()
  },
})

const feedOf = async (person) => (await person.ok('GET /feed')).items
const sending = (page) => page.getByRole('group', { name: /on its way/ })

/** Uncompressed, so that it is large and yet quick to make and to encode: 4.1 MB a frame. */
async function publishRawClip(page, frames) {
  const file = test.info().outputPath('raw.mov')
  const clip = await ffmpegOutput(
    `-f lavfi -i color=teal:s=1920x1080:r=30 -frames:v ${frames} -c:v rawvideo -pix_fmt uyvy422`,
    'mov'
  )
  await writeFile(file, clip)
  await button(page, 'Camera').click()
  page.once('filechooser', (chooser) => chooser.setFiles(file))
  await button(page, 'Pick from library').click()
  await button(page, 'Publish').click({ timeout: 60_000 })
  return clip.length
}

/** The server gets each claim, and then the page hears nothing more of its drafts. */
async function loseReplies(page) {
  await page.route('**/api/drafts/*', (route) => route.abort())
  await page.route('**/api/moments', async (route) => {
    await route.fetch()
    await route.abort()
  })
}

test('a 300 MB clip is published once through a capped proxy that cuts it five times', async ({
  cast: { a },
  open,
  network,
}) => {
  test.slow()
  network.cutAt = [25, 80, 135, 190, 245].map((megabytes) => megabytes * MB)
  const page = await open(a, null, { baseURL: network.url })
  const size = await publishRawClip(page, 73)
  await expect(sending(page).getByRole('progressbar', { name: 'Sending' })).toBeVisible()
  await expect(card(page)).toContainText(LIVE, { timeout: 400_000 })
  expect(size).toBeGreaterThan(300 * MB)
  expect(network.cutAt).toEqual([])
  expect(network.bytes / size).toBeLessThanOrEqual(1.2)
  expect(await feedOf(a)).toMatchObject([{ kind: 'peek', status: 'live' }])
})

test('an upload goes on after a closed app, a new sign-in and a restarted server', async ({
  world,
  cast: { a },
  open,
  network,
}) => {
  const page = await open(a, null, { baseURL: network.url })
  const offsets = []
  page.on('request', (request) => offsets.push(request.headers()['upload-offset']))
  async function sendUpTo(megabytes) {
    network.holdAt = megabytes * MB
    await expect
      .poll(() => network.bytes, { timeout: 60_000 })
      .toBeGreaterThanOrEqual(network.holdAt)
  }
  network.holdAt = 0
  await publishRawClip(page, 10)

  await sendUpTo(10)
  await page.goto('/settings')
  await sendUpTo(20)
  await button(page, 'Sign out').click()
  await signIn(page, 'user_a')
  await expect(sending(page)).toBeVisible()
  await sendUpTo(30)
  await world.restart()
  network.holdAt = Number.POSITIVE_INFINITY

  await expect(card(page)).toContainText(LIVE, { timeout: 90_000 })
  expect(offsets.filter((offset) => offset === '0')).toHaveLength(1)
  expect(await feedOf(a)).toHaveLength(1)
})

test('a post made offline waits with its card in view, and goes out by itself', async ({
  cast: { a, b },
  open,
}) => {
  for (let count = 0; count < 4; count++) await b.publish(photo)
  const page = await open(a)
  await card(page, b).nth(2).scrollIntoViewIfNeeded()
  await compose(page, photo)
  await expect(button(page, 'Publish')).toBeVisible()
  await page.context().setOffline(true)
  await button(page, 'Publish').dblclick()
  await expect(sending(page)).toContainText('Waiting to send')
  await expect(sending(page).getByRole('img', { name: 'Your photo' })).toBeInViewport()
  await expect(button(sending(page), 'Cancel')).toBeInViewport()

  await page.context().setOffline(false)
  await expect(card(page, a)).toContainText(LIVE)
  await expect(card(page, a)).toBeInViewport({ ratio: 0.9 })
  await expect(sending(page)).toHaveCount(0)
  expect(await feedOf(a)).toHaveLength(5)

  // Again, from the top of the feed, where no scroll follows to set the list right.
  await compose(page, photo)
  await expect(button(page, 'Publish')).toBeVisible()
  await page.context().setOffline(true)
  await button(page, 'Publish').click()
  await expect(sending(page)).toContainText('Waiting to send')
  await page.evaluate(() => new Promise(requestIdleCallback))
  await expect(sending(page).getByTestId('draft-frame')).toBeInViewport({ ratio: 0.9 })
})

test('with its reply lost, a post is found by asking, or is taken down before it is edited', async ({
  cast: { a },
  open,
}) => {
  const page = await open(a)
  await loseReplies(page)
  await post(page, photo)
  await expect(sending(page)).toContainText('It may be live already')
  await page.unrouteAll({ behavior: 'ignoreErrors' })
  await page.reload()
  await expect(card(page)).toContainText(LIVE)
  await expect(sending(page)).toHaveCount(0)
  const [first] = await feedOf(a)

  await loseReplies(page)
  await post(page, photo)
  await expect.poll(() => feedOf(a)).toMatchObject([{ status: 'live' }, { id: first.id }])
  await button(sending(page), 'Cancel').click()
  await expect(text(page, 'Taking your photo back…')).toBeVisible()
  await page.unrouteAll({ behavior: 'ignoreErrors' })
  await page.reload()
  await button(page, 'Open').click()
  expect(await feedOf(a)).toHaveLength(1)
  await page.getByRole('radio', { name: 'Friends' }).click()
  await button(page, 'Publish').click()
  await expect
    .poll(() => feedOf(a))
    .toMatchObject([{ status: 'live', audience: 'friends' }, { id: first.id }])
})

test('a clip is cut and sent though its libraries failed to load at first', async ({
  cast: { a },
  open,
}) => {
  const page = await open(a, '/camera')
  await expect(button(page, 'Pick from library')).toBeVisible()
  const failed = new Set()
  await page.route(/\/assets\/(clips|resumable)-/, (route) => {
    const url = route.request().url()
    if (failed.has(url)) return route.continue()
    failed.add(url)
    return route.abort()
  })
  const clip = await ffmpegOutput(
    '-f lavfi -i color=teal:s=64x64:r=5:d=4 -pix_fmt yuv420p'
  )
  await pickFile(page, 'Pick from library', clip, 'video/mp4')
  await button(page, 'Trim').click()
  await page.getByRole('slider', { name: 'End' }).press('ArrowLeft')
  for (const step of ['Next', 'Publish']) await button(page, step).click()
  await expect(card(page)).toContainText(LIVE)
  expect(failed.size).toBe(2)
  expect(await feedOf(a)).toMatchObject([{ durationSec: 3 }])
})
