import { MINUTE } from '@moments/core'
import { hasPicture, pin, postEach, scrollTo } from './feed-support'
import { button, card, expect, photo, signIn, test, text, toast } from './support'

const feed = (page) => page.getByTestId('feed')

test('offline, the saved page has its pictures; back online, the feed catches up and goes on', async ({
  world,
  cast: { a, b },
  open,
}) => {
  const posters = world.crowd(22)
  const moments = await postEach(posters)
  const page = await open()
  await page.goto('/')
  const lastOfPage = page.waitForEvent('requestfinished', (request) =>
    request.url().includes(`/media/${moments[2].id}`)
  )
  await signIn(page, b.user.handle)
  await lastOfPage
  await page.context().setOffline(true)
  await a.publish(photo)
  for (const poster of [posters[14], posters[8], posters[2]]) {
    await scrollTo(feed(page), card(page, poster))
    await hasPicture(card(page, poster))
  }
  await expect(text(page, 'Tics need a connection.')).toBeInViewport({ ratio: 1 })

  await page.context().setOffline(false)
  await expect(button(page, 'New moments')).toBeVisible()
  await expect(button(page, 'Try again')).toHaveCount(0)
  await scrollTo(feed(page), text(page, "That's everything"))
  await expect(card(page, posters[0])).toBeInViewport()
  await button(page, 'New moments').click()
  await expect(card(page, a)).toBeInViewport()
})

test('with the server stopped, a scrolled feed shows a banner and the smiley is off', async ({
  world,
  cast: { b },
  open,
}) => {
  const posters = world.crowd(4)
  await postEach(posters)
  const page = await open(b)
  const reading = card(page, posters[1])
  await scrollTo(feed(page), reading)
  const staysPut = await pin(reading)
  await world.stop()
  await expect(text(page, 'Tics need a connection.')).toBeInViewport({ ratio: 1 })
  await expect(button(reading, /^Give time/)).toBeDisabled()
  await staysPut()
  await world.start()
  await expect(text(page, 'Tics need a connection.')).toHaveCount(0, { timeout: MINUTE })
  await expect(button(reading, /^Give time/)).toBeEnabled()
})

test('a picture that failed loads once the connection is back', async ({
  world,
  cast: { a, b },
  open,
}) => {
  const page = await open(b)
  await page.route('**/api/media/*', (route) => route.abort())
  await Promise.all([page.waitForEvent('requestfailed'), a.publish(photo)])
  await expect(card(page, a)).toBeVisible()
  await expect(page.locator('img[src*="/api/media/"]')).toHaveCount(0)
  await page.unrouteAll()
  await world.restart()
  await hasPicture(card(page, a))
})

test('a launch without the server shows the saved feed, which signing out clears', async ({
  cast: { a, b, stranger },
  open,
}) => {
  const { id } = await a.publish(photo)
  const page = await open(b)
  await expect(card(page, a)).toBeVisible()
  await page.route('**/api/feed*', (route) => route.abort())
  await page.routeWebSocket(/socket/, (socket) => socket.close())
  await page.reload()
  await expect(card(page, a)).toBeVisible()
  await expect(text(page, 'Showing saved moments.')).toBeVisible()

  await page.goto('/settings')
  await button(page, 'Sign out').click()
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`${id}|user_`))
  await signIn(page, stranger.user.handle)
  await expect(text(page, "That didn't load")).toBeVisible()
  await page.unroute('**/api/feed*')
  await button(page, 'Try again').click()
  await expect(card(page, a)).toBeVisible()
})

test('tics missed while away are announced once on return, and open their moment', async ({
  cast: { a, b },
  open,
}) => {
  const moment = await a.publish(photo)
  const page = await open(a)
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(/caughtUpTo\W+2027/)
  await page.goto('about:blank')
  await b.tic(moment, 2)
  await page.goto('/')
  await expect(toast(page)).toContainText('@user_b gave you +1 h')
  await button(toast(page), 'Open').click()
  await expect(text(page, '60 min in total')).toBeVisible()
  await Promise.all([page.waitForResponse('**/api/notices/missed*'), page.reload()])
  await expect(text(page, '60 min in total')).toBeVisible()
  await expect(text(page, 'gave you')).toHaveCount(0)
})
