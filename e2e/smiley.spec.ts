import { DAY, HOUR, SECOND } from '@moments/core'
import { button, card, expect, photo, test, text, ticsOn, toast, touch } from './support'
import { colourShare, jerkFrom, swipeFrom } from './support/rescue'

const scrolled = (page) => page.getByTestId('feed').evaluate((feed) => feed.scrollTop)
const face = (page, name) => page.getByTestId(`face-${name}`).first()

test('the smiley rises above the thumb, and a quick tap gives the first level', async ({
  cast: { a, b },
  open,
}) => {
  const [tapped, held] = [await a.publish(photo), await a.publish(photo)]
  const page = await open(b)
  await expect(card(page).first()).toContainText('Hold to give time')
  const smiley = button(page, 'Give time').first()
  const finger = await touch(smiley)
  await expect(face(page, 4)).toHaveCSS('opacity', '1')
  await expect(card(page).first()).toContainText(/(27:00|26:59) left/)
  const bubble = await page.getByTestId('hold-bubble').first().boundingBox()
  expect(bubble.y + bubble.height).toBeLessThan((await smiley.boundingBox()).y)
  expect(bubble.x + bubble.width).toBeLessThan(page.viewportSize().width)
  await finger.lift()
  await expect(text(page, 'Hold to give time')).toHaveCount(0)
  await button(page, 'Give time').tap()
  await expect.poll(() => ticsOn(a, tapped)).toMatchObject([{ level: 1 }])
  expect(await ticsOn(a, held)).toMatchObject([{ level: 4 }])
})

test('a mouse holds it too, and the words and colour survive reduced motion', async ({
  world,
  cast: { a, b },
  open,
}) => {
  const moment = await a.publish(photo)
  world.advance(DAY - HOUR / 2)
  const page = await open(b, null, {
    hasTouch: false,
    isMobile: false,
    reducedMotion: 'reduce',
    viewport: { width: 1280, height: 900 },
  })
  await button(page, 'Give time').hover()
  await page.mouse.down()
  await expect(face(page, 4)).toHaveCSS('opacity', '1')
  await expect(card(page).getByTestId('fade')).toHaveCSS('filter', 'saturate(1)')
  await page.mouse.up()
  await expect(card(page)).toContainText(/You saved this with \d+ min left/)
  await expect(page.getByTestId('flying-time')).toHaveCount(0)
  await expect.poll(() => ticsOn(a, moment)).toMatchObject([{ level: 4 }])
  expect(await card(page).boundingBox()).toMatchObject({ x: 400, width: 480 })
})

test('a keyboard chooses a level without a hold', async ({ cast: { a, b }, open }) => {
  const moment = await a.publish(photo)
  const page = await open(b)
  await button(page, 'Give time').press('Enter')
  await button(page, 'Fire, +3 h').press('Enter')
  await expect.poll(() => ticsOn(a, moment)).toMatchObject([{ level: 4 }])
})

test('sliding off, scrolling and leaving the page each give nothing, but a thumb may drift', async ({
  cast: { a, b },
  open,
}) => {
  for (let count = 0; count < 3; count++) await a.publish(photo)
  const page = await open(b)
  const sent = []
  page.on(
    'request',
    (request) => request.url().endsWith('/tics') && sent.push(request.postData())
  )
  const smiley = button(page, 'Give time').first()

  const sliding = await touch(smiley)
  await sliding.slide(-90, 0)
  await expect(face(page, 'slidOff')).toHaveCSS('opacity', '1')
  await sliding.lift()

  const leaving = await touch(smiley)
  const setVisibility = (value) =>
    page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', {
        value: state,
        configurable: true,
      })
      document.dispatchEvent(new Event('visibilitychange'))
    }, value)
  await setVisibility('hidden')
  await expect(face(page, 'cancelled')).toHaveCSS('opacity', '1')
  await setVisibility('visible')
  await leaving.lift()

  await swipeFrom(smiley, -120)
  await expect.poll(() => scrolled(page)).toBeGreaterThan(50)
  await expect(card(page).first()).toContainText(/(24:00|23:59) left/)

  const drifting = await touch(smiley)
  await expect(face(page, 4)).toHaveCSS('opacity', '1')
  const before = await scrolled(page)
  await drifting.slide(-20, -55)
  await expect(card(page).first().getByTestId('reach')).toHaveCSS('opacity', '1')
  expect(await scrolled(page)).toBe(before)
  await drifting.lift()
  await expect.poll(() => sent).toEqual(['{"level":4}'])
})

for (const [name, dx, dy, holdsFirst] of [
  ['a short flick', 0, -45, false],
  ['a jerk off the smiley', -120, 0, true],
])
  test(`${name} gives nothing, even when it is reported as one move`, async ({
    cast: { a, b },
    open,
  }) => {
    const moment = await a.publish(photo)
    const page = await open(b)
    const smiley = button(page, 'Give time')
    await expect(smiley).toBeEnabled()
    await jerkFrom(
      smiley,
      dx,
      dy,
      () => holdsFirst && expect(face(page, 4)).toHaveCSS('opacity', '1')
    )
    // The one tic is still there to give, at a level that neither gesture reached.
    await smiley.press('Enter')
    await button(page, /^Laughing/).press('Enter')
    await expect.poll(() => ticsOn(a, moment)).toMatchObject([{ level: 2 }])
  })

test('a moment that ends mid-hold leaves by itself, and its neighbour gets no tic', async ({
  world,
  cast: { a, b, stranger },
  open,
}) => {
  const ending = await a.publish(photo)
  world.advance(HOUR)
  const neighbour = await stranger.publish(photo)
  const page = await open(b)
  world.goTo(Date.parse(ending.expiresAt) - 10 * SECOND)
  await page.reload()
  const finger = await touch(button(card(page, a), 'Give time'))
  await expect(card(page, a)).toHaveCount(0)
  await finger.lift()
  await expect(card(page, stranger)).toContainText(/1:0[01] left/)
  await page.reload()
  expect([await ticsOn(a, ending), await ticsOn(stranger, neighbour)]).toEqual([[], []])
})

test('a tic with no answer is taken back and never sent again, and shows if it lands late', async ({
  cast: { a, b },
  open,
}) => {
  const moment = await a.publish(photo)
  const page = await open(b)
  await page.route('**/tics', () => {}, { times: 1 })
  await button(page, 'Give time').tap()
  await expect(card(page)).toContainText('You gave')
  await expect(toast(page)).toContainText("It won't be sent again")
  await expect(button(page, 'Give time')).toBeEnabled()
  await expect(card(page)).toContainText(/(24:00|23:59) left/)
  expect(await ticsOn(a, moment)).toEqual([])

  await b.tic(moment, 1)
  await expect(button(page, 'You gave Thumbs-up, +30 min')).toBeDisabled()
})

test('a tic already given elsewhere shows what was given then', async ({
  cast: { a, b },
  open,
}) => {
  const moment = await a.publish(photo)
  const page = await open(b)
  await expect(button(page, 'Give time')).toBeEnabled()
  await page.route('**/tics', (route) => b.tic(moment, 4).then(() => route.continue()))
  await button(page, 'Give time').tap()
  await expect(toast(page)).toContainText('You already gave this moment a tic.')
  await expect(button(page, 'You gave Fire, +3 h')).toBeDisabled()
})

test('colour drains by server time, whatever the device clock says, and a hold brings it back', async ({
  world,
  cast: { a, b },
  open,
}) => {
  const { expiresAt } = await a.publish(photo)
  const page = await open(b)
  await page.clock.setSystemTime(world.now() + 400 * DAY)
  const share = () => colourShare(card(page), photo)
  await expect.poll(share).toBeCloseTo(1, 1.5)

  for (const [hoursLeft, saturation] of [
    [12, 0.5],
    [1, 0.1],
    [3, 0.125],
  ]) {
    world.goTo(Date.parse(expiresAt) - hoursLeft * HOUR)
    await page.reload()
    await expect(card(page)).toContainText(`${hoursLeft}:00 left`)
    await expect.poll(share).toBeCloseTo(saturation, 1.5)
  }
  await touch(button(page, 'Give time'))
  await expect(card(page)).toContainText('6:00 left')
  await expect.poll(share).toBeCloseTo(1, 1.5)
})

test('a newcomer practises the hold, gives nothing by it, and is not shown it again', async ({
  cast: { a, b },
  open,
}) => {
  const moment = await a.publish(photo)
  const page = await open(b, `/m/${moment.id}`)
  const practice = page.getByRole('group', { name: 'Practice' })
  const smiley = button(practice, /Practice smiley/)
  await smiley.tap()
  await expect(practice).toContainText(/a tap would give only|that would give/)
  const finger = await touch(smiley)
  await expect(smiley).toHaveText('🔥')
  await finger.lift()
  await expect(practice).toContainText('that would give +3 h')
  expect(await ticsOn(a, moment)).toEqual([])
  await button(page, 'Close practice').click()
  await page.goto('/')
  await expect(button(page, 'Give time')).toBeEnabled()
  await expect(practice).toHaveCount(0)
})
