import { DAY, HOUR, MINUTE } from '@moments/core'
import { button, card, expect, photo, pickFile, test, text, toast } from './support'

const hasCaughtUp = (page) =>
  expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(/caughtUpTo\W+2027/)

const setHidden = (page, hidden) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true })
    const state = { value: value ? 'hidden' : 'visible', configurable: true }
    Object.defineProperty(document, 'visibilityState', state)
    document.dispatchEvent(new Event('visibilitychange'))
  }, hidden)

test('a return shows one summary, the theme and the last hour, each once', async ({
  world,
  cast: { a, b, stranger },
  open,
}) => {
  world.goTo('2027-03-01T22:00:00Z')
  const [saved, ending] = [await a.publish(photo), await a.publish(photo)]
  const page = await open(a)
  await hasCaughtUp(page)
  await page.goto('about:blank')
  world.advance(23 * HOUR + 30 * MINUTE)
  await world.minuteJob()
  await b.tic(saved, 4)
  await stranger.tic(saved, 1)

  await page.goto('/')
  await expect(toast(page)).toContainText('🔥 @user_b and 1 other gave you +3 h 30 min')
  await expect(toast(page)).toContainText(/@user_b saved your moment with \d+ min left/)
  await expect(toast(page)).toContainText("Today's theme is here")
  const warning = toast(page).getByRole('status').filter({ hasText: 'about to end' })
  await button(warning, 'Open').click()
  await expect(page).toHaveURL(`/m/${ending.id}`)
  await expect(button(page, 'Ask for time')).toBeVisible()

  await Promise.all([page.waitForResponse('**/api/notices/missed*'), page.reload()])
  await expect(button(page, 'Ask for time')).toBeVisible()
  await expect(text(page, /gave you|about to end|theme is here/)).toHaveCount(0)
})

test('a hidden tab saves its tics up for one summary', async ({
  cast: { a, b, stranger },
  open,
}) => {
  const moment = await a.publish(photo)
  const page = await open(a, `/m/${moment.id}`)
  await hasCaughtUp(page)
  await expect(text(page, 'Who gave time')).toBeVisible()
  await setHidden(page, true)
  await b.tic(moment, 1)
  await stranger.tic(moment, 2)
  await expect(text(page, '90 min in total')).toBeVisible()
  await setHidden(page, false)
  await expect(toast(page)).toContainText('and 1 other gave you +1 h 30 min')
  await expect(text(toast(page), 'gave you')).toHaveCount(1)
})

test('the theme is announced with its banner, and a late answer goes without its badge', async ({
  world,
  cast: { a },
  open,
}) => {
  const page = await open(a)
  await hasCaughtUp(page)
  await expect(button(page, 'Answer')).toHaveCount(0)
  world.goTo((await a.ok('GET /theme/today')).revealAt)
  const { prompt } = await a.ok('GET /theme/today')
  await expect(toast(page)).toContainText("Today's theme is here")
  await button(toast(page), 'Open').click()
  await expect(page.getByRole('switch', { name: "Answer today's theme" })).toBeChecked()
  await pickFile(page, 'Pick from library', photo)
  await button(page, 'Publish').click()
  await expect(card(page)).toContainText(prompt)

  await button(page, 'Answer').click()
  await pickFile(page, 'Pick from library', photo)
  await expect(button(page, 'Publish')).toBeVisible()
  world.advance(DAY)
  await button(page, 'Publish').click()
  await expect(toast(page)).toContainText('without its badge')
  await expect
    .poll(async () => (await a.ok('GET /feed')).items)
    .toMatchObject([{ status: 'live', themeId: null }])
})

test('a toggle is kept by the server, and an error shows above an open sheet', async ({
  cast: { a },
  open,
}) => {
  const moment = await a.publish(photo)
  const page = await open(a, '/settings')
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(3)
  await page.getByRole('switch', { name: 'A tic on your moment' }).click()
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(2)
  expect(await a.ok('GET /me/notifications')).toEqual({
    tics: false,
    endingSoon: true,
    theme: true,
  })

  await page.goto(`/m/${moment.id}`)
  await page.route('**/story', (route) => route.abort())
  await button(page, 'More').click()
  await button(page.getByRole('dialog'), 'Instagram story').click()
  // A trial click waits until nothing covers its target.
  await text(toast(page), "Can't reach Moments").click({ trial: true })
  await expect(page.getByRole('dialog')).toBeVisible()
})
