import { readFile } from 'node:fs/promises'
import { DAY } from '@moments/core'
import { ffmpegOutput } from '../server/dev/clips'
import { clockClip, readClock } from '../server/test/clips'
import {
  button,
  card,
  expect,
  PEEK,
  playhead,
  scrollFeed,
  test,
  text,
  touch,
} from './support'

/** From now on, notes the earliest second that any player shows. */
const noteEarliest = (page) =>
  page.evaluate(() => {
    window.earliest = Number.POSITIVE_INFINITY
    setInterval(() => {
      for (const video of document.querySelectorAll('video'))
        if (video.parentElement.style.opacity === '1')
          window.earliest = Math.min(window.earliest, video.currentTime)
    }, 20)
  })
const earliest = (page) => page.evaluate(() => window.earliest)

test('a hold previews its seconds, and the peek goes on with no restart or blank frame', async ({
  cast: { a, b },
  open,
}) => {
  await a.publish(await clockClip(50), PEEK)
  const page = await open(b)
  await expect(page.getByTestId('frost')).toBeVisible()
  await expect(card(page)).toContainText('47 s locked')
  await page.evaluate(() => {
    window.shown = []
    const note = () => {
      const top = [...document.querySelectorAll('video')].findLast(
        (video) => getComputedStyle(video.parentElement).opacity === '1'
      )
      window.shown.push(top?.readyState >= 2 ? top.currentTime : -1)
      requestAnimationFrame(note)
    }
    note()
  })
  const finger = await touch(button(page, 'Give time'))
  await expect(card(page)).toContainText('This tic opens 30 s more')
  await expect(page.getByTestId('frost')).toHaveCSS('opacity', '0')
  const bubble = await page.getByTestId('hold-bubble').boundingBox()
  const line = await page.getByTestId('timeline').boundingBox()
  expect(line.x + line.width).toBeLessThan(bubble.x)
  await finger.lift()
  await expect.poll(async () => (await playhead(page)).at).toBeGreaterThan(4)
  await expect(page.getByTestId('frost')).toHaveCount(0)
  await expect(page.locator('video')).toHaveCount(1)
  expect(await page.evaluate(() => Math.min(...window.shown))).toBeCloseTo(3, 1)
})

test('a frozen peek replays with one tap, and is silenced by leaving it', async ({
  cast: { a, b },
  open,
}) => {
  await a.publish(await clockClip(12), PEEK)
  const page = await open(b)
  await button(page, /Replay/).click()
  await expect.poll(() => playhead(page)).toMatchObject({ playing: true, muted: true })
  await button(page, 'Turn sound on').click()
  await expect.poll(() => playhead(page)).toMatchObject({ muted: false })
  await button(page, 'Memories').click()
  await expect(page.locator('video')).toHaveCount(0)
  await button(page, 'Back').click()
  await expect.poll(() => playhead(page)).toMatchObject({ at: 3, playing: false })
  await expect(page.getByTestId('frost')).toBeVisible()
})

test('a peek that is left while it loads plays on return', async ({
  cast: { a, b },
  open,
}) => {
  const page = await open(b)
  await a.publish(await clockClip(12), PEEK)
  const asked = page.waitForRequest(/\.mp4$/)
  await page.route(/\.mp4$/, () => {}, { times: 1 })
  await page.reload({ waitUntil: 'commit' })
  await asked
  await button(page, 'Memories').click()
  await expect(page.locator('video')).toHaveCount(0)
  await button(page, 'Back').click()
  await expect(page.getByTestId('frost')).toBeVisible()
})

test('scrolling through 50 peeks plays one at a time, with at most 3 players', async ({
  cast: { a, b },
  open,
}) => {
  test.slow()
  const clip = await clockClip(2)
  const uploads = await Promise.all(
    Array.from({ length: 50 }, () => a.upload(clip, PEEK))
  )
  for (const upload of uploads) await a.verdictOn(upload)
  const page = await open(b)
  await button(page, 'Close practice').click()
  await expect(card(page).nth(1)).toBeAttached()
  const [first, second] = await card(page).evaluateAll((cards) =>
    cards.map((each) => each.getBoundingClientRect().top).sort((a, b) => a - b)
  )
  const pitch = second - first
  const played = new Set()
  for (let step = 0; step < 50; step++) {
    await expect(async () => {
      const source = await page.locator('video').last().getAttribute('src')
      expect(played).not.toContain(source)
      played.add(source)
    }).toPass({ intervals: [50], timeout: 20_000 })
    const paused = await page
      .locator('video')
      .evaluateAll((videos) => videos.map((video) => video.paused))
    expect(paused.length).toBeLessThanOrEqual(3)
    expect(paused.filter((still) => !still).length).toBeLessThanOrEqual(1)
    await scrollFeed(page, pitch)
  }
})

test('the owner watches all of it, saves it, shares only its start, and keeps it as a memory', async ({
  world,
  cast: { a },
  open,
}) => {
  await a.publish(await clockClip(6), { ...PEEK, overlayText: 'Hi' })
  const page = await open(a)
  await expect(card(page)).toContainText('Friends freeze at 0:03')
  await expect.poll(() => playhead(page)).toMatchObject({ at: 6, playing: false })

  for (const [action, seconds] of [
    ['Save peek', 6],
    ['Instagram story', 3],
  ]) {
    await button(page, 'More').click()
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      button(page, action).click(),
    ])
    const { frames } = await readClock(await readFile(await download.path()))
    expect(frames).toHaveLength(seconds * 30)
  }

  world.advance(DAY)
  await page.goto('/memories')
  await page.getByRole('link', { name: 'Open the peek' }).click()
  await expect(text(page, 'A memory from')).toBeVisible()
  await expect.poll(() => playhead(page)).toMatchObject({ length: 6, playing: true })
})

test('a longer cut says when it is slow, goes on after a failure, and keeps its place in detail', async ({
  cast: { a, b },
  open,
}) => {
  await a.publish(await clockClip(20), PEEK)
  const page = await open(b, null, { permissions: ['clipboard-read', 'clipboard-write'] })
  await expect(card(page)).toContainText('One 😍 opens the rest')
  await expect(page.getByTestId('frost')).toBeVisible()
  const longer = new Promise((resolve) => page.route(/\.mp4$/, resolve, { times: 1 }))
  await button(page, 'Give time').press('Enter')
  await button(page, 'Thumbs-up, +30 min').press('Enter')
  await expect(card(page)).toContainText('Loading…')
  await (await longer).fulfill({ status: 500 })
  await expect(card(page)).toContainText("Can't play this")

  await noteEarliest(page)
  await button(card(page), 'Try again').click()
  await expect.poll(() => playhead(page)).toMatchObject({ at: 8, playing: false })
  expect(await earliest(page)).toBeGreaterThan(2.9)

  await noteEarliest(page)
  await button(page, 'Open peek').click()
  await expect(page).toHaveURL(/\/m\//)
  await button(page, 'Ask a friend').click()
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(new URL(page.url()).pathname)
  expect(await earliest(page)).toBeGreaterThan(7.4)
})

test('120 characters and 10 mentions leave the controls free at every ratio', async ({
  world,
  cast: { a, b },
  open,
}) => {
  const friends = world.crowd(10, 'a_rather_long_name')
  for (const friend of friends) await a.befriend(friend)
  const fields = {
    ...PEEK,
    overlayText: 'We walked all the way round the lake before sunrise. '
      .repeat(3)
      .slice(0, 120),
    mentions: friends.map(({ id }) => id).join(),
  }
  const page = await open(b, null, { viewport: { width: 360, height: 640 } })
  for (const [size, inFeed] of [
    ['192x80', false],
    ['192x108', true],
    ['108x192', false],
  ]) {
    const clip = await ffmpegOutput(`-f lavfi -i testsrc=s=${size}:d=5 -pix_fmt yuv420p`)
    const { id } = await a.publish(clip, fields)
    await page.goto(inFeed ? '/' : `/m/${id}`)
    const peek = card(page).first()
    await button(peek, 'Replay').click()
    const [caption, footer, sound] = await Promise.all(
      [
        peek.getByTestId('caption'),
        peek.getByTestId('peek-footer'),
        button(peek, 'Turn sound on'),
      ].map((part) => part.boundingBox())
    )
    expect(caption.y).toBeGreaterThanOrEqual(sound.y + sound.height)
    expect(caption.y + caption.height).toBeLessThanOrEqual(footer.y + 1)
    expect(
      await peek
        .getByTestId('caption')
        .evaluate((room) => room.scrollHeight - room.clientHeight)
    ).toBe(0)
    await button(peek, /all mentions/).click()
    await expect(page.getByRole('button', { name: /^@a_rather/ })).toHaveCount(10)
  }
})
