import { DAY, HOUR, MINUTE } from '@moments/core'
import { pin, postEach, scrollTo, syncClock } from './feed-support'
import { button, card, expect, photo, test, text, touch } from './support'

const feed = (page) => page.getByTestId('feed')

test("a friend's post, approval or revival appears in an open feed, and anyone else's raises the button", async ({
  world,
  cast: { a, b, stranger },
  open,
}) => {
  const memory = await a.publish(photo)
  world.advance(3 * DAY)
  await world.minuteJob()
  await postEach(world.crowd(2))
  const page = await open(b)
  await expect(card(page).first()).toBeVisible()

  const posted = await a.publish(photo)
  await expect(card(page, a)).toBeInViewport()
  await expect(text(page, "That's all from your friends")).toBeAttached()
  await a.ok(`DELETE /moments/${posted.id}`)
  await expect(card(page, a)).toHaveCount(0)

  await a.ok('POST /revivals', { momentId: memory.id })
  await expect(card(page, a)).toBeInViewport()
  await expect(button(page, 'New moments')).toHaveCount(0)

  await stranger.publish(photo)
  world.advance(MINUTE)
  await syncClock(page)
  await button(page, 'New moments').click()
  await expect(card(page, stranger)).toBeInViewport({ ratio: 0.9 })
  await expect(button(page, 'New moments')).toHaveCount(0)
})

test('tics, endings, deletions, new posts and a reconnect leave the reader in place', async ({
  world,
  cast: { a, b },
  open,
}) => {
  // The theme's toast would lie over the button.
  await b.ok('PATCH /me/notifications', { theme: false })
  const posters = world.crowd(24)
  const moments = await postEach(posters)
  const page = await open(b)
  const reading = card(page, posters[20])
  await scrollTo(feed(page), reading)
  await expect(card(page, posters[21])).toBeInViewport()
  const staysPut = await pin(reading)

  await a.tic(moments[20], 4)
  await expect(reading).toContainText('27:00')
  await staysPut()

  // The card that the top edge cuts, and then one that is wholly above.
  for (const index of [21, 22]) {
    await posters[index].ok(`DELETE /moments/${moments[index].id}`)
    await expect(card(page, posters[index])).toHaveCount(0)
    await staysPut()
  }

  world.goTo((await a.ok('GET /theme/today')).revealAt)
  await world.minuteJob()
  await expect(button(page, 'Answer')).toBeAttached()
  await staysPut()

  await a.publish(photo)
  await expect(button(page, 'New moments')).toBeVisible()
  await staysPut()
  await Promise.all([page.waitForResponse('**/api/feed'), world.restart()])
  await staysPut()

  await a.tic(moments[19], 4)
  world.goTo(moments[23].expiresAt)
  await syncClock(page)
  await expect(reading).toContainText(/3:00|2:59/)
  await staysPut()

  await button(page, 'New moments').click()
  await expect(card(page, a)).toBeInViewport()
  await expect(feed(page)).toHaveJSProperty('scrollTop', 0)
})

test('Back returns to the same place in the feed, in Memories and in a profile', async ({
  world,
  cast: { b },
  open,
}) => {
  await postEach(Array(19).fill(b))
  world.advance(DAY)
  await world.minuteJob()
  await postEach(Array(10).fill(b))
  const posters = world.crowd(2)
  await postEach(posters)
  const page = await open(b, undefined, { viewport: { width: 390, height: 700 } })
  const reading = card(page, posters[1])
  await scrollTo(feed(page), reading)
  const staysPut = await pin(reading)

  await reading.getByRole('link', { name: 'Photo by' }).click()
  await button(page, 'Back').click()
  await staysPut()

  for (const screen of ['Memories', 'Profile']) {
    await button(page, screen).click()
    const tile = page.getByRole('link', { name: /^Open the photo/ }).nth(9)
    await tile.evaluate((element) => element.scrollIntoView({ block: 'end' }))
    await page.mouse.move(195, 400)
    await page.mouse.wheel(0, 100)
    const scrolled = () =>
      page.getByRole('main').evaluate((main) => {
        return Math.max(...[...main.querySelectorAll('div')].map((one) => one.scrollTop))
      })
    await expect.poll(scrolled).toBeGreaterThan(0)
    await tile.click()
    await expect(page.getByTestId('stage')).toBeVisible()
    await page.goBack()
    await expect(tile).toBeInViewport()
    expect(await scrolled()).toBeGreaterThan(0)
    await button(page, 'Back').click()
    await staysPut()
  }
})

test('a card that is rescued off screen stays past its old end, and the others go out', async ({
  world,
  cast: { a, b },
  open,
}) => {
  const posters = world.crowd(8)
  const moments = await postEach(posters)
  const page = await open(b)
  await expect(card(page, posters[7])).toBeVisible()
  await expect(card(page, posters[0])).toHaveCount(0)
  await a.tic(moments[0], 4)
  const wentOut = text(page, 'Its time ran out').first().waitFor()
  world.goTo(moments[7].expiresAt)
  await syncClock(page)
  await wentOut
  await expect(card(page, posters[0])).toBeInViewport()
  await expect(card(page)).toHaveCount(1)
})

test('the Fading row follows the clock, and leads from one rescue to the next', async ({
  world,
  cast: { a, b, stranger },
  open,
}) => {
  const other = world.person('other_friend')
  await other.befriend(b)
  await postEach([a, stranger, b])
  world.advance(2 * HOUR)
  await other.publish(photo)
  const page = await open(b)
  await expect(card(page, other)).toBeVisible()
  const row = page.getByRole('list', { name: 'Fading' })
  await expect(row).toHaveCount(0)

  world.advance(20 * HOUR)
  await syncClock(page)
  await expect(row.getByRole('link')).toHaveText([/user_a/])
  await expect(row).toBeInViewport({ ratio: 1 })
  world.advance(1.5 * HOUR)
  await syncClock(page)
  await expect(row.getByRole('link')).toHaveText([/\d min\s*user_a/, /other_friend/])

  await row.getByRole('link').first().click()
  await expect(button(card(page, a), 'Give time')).toBeInViewport({ ratio: 1 })
  await (await touch(button(card(page, a), 'Give time'))).lift()
  await button(page, 'Next fading moment').click()
  await (await touch(button(card(page, other), 'Give time'))).lift()
  await expect(button(page, /^You gave/)).toBeVisible()
  await expect(button(page, 'Next fading moment')).toHaveCount(0)
  await button(page, 'Back').click()
  await expect(button(page, 'Camera')).toBeVisible()
  await expect(row).toHaveCount(0)
})

test('pulling down refreshes', async ({ world, cast: { b, stranger }, open }) => {
  await stranger.publish(photo)
  const page = await open(b)
  await expect(card(page)).toHaveCount(1)
  const other = world.person('another')
  await other.publish(photo)
  const finger = await touch(page.getByTestId('media'))
  await finger.slide(0, 200)
  await finger.lift()
  await expect(card(page, other)).toBeInViewport({ ratio: 0.9 })
})
