import { scenePhoto } from '../server/dev/scenes'
import { button, expect, test, touch } from './support'

const widthOf = async (target) => Math.round((await target.boundingBox()).width)

test('detail shows a picture whole, scrolls a tall one, and zooms in full screen', async ({
  cast: { a, b },
  open,
}) => {
  const portrait = await a.publish(await scenePhoto(1, 540, 960))
  const tall = await a.publish(await scenePhoto(2, 400, 2400))
  const page = await open(b, `/m/${portrait.id}`)
  const media = page.getByRole('article').getByTestId('media')
  await expect(media).toBeInViewport({ ratio: 0.99 })
  await expect.poll(() => widthOf(media)).toBeGreaterThan(300)
  const { width, height } = await media.boundingBox()
  expect(width / height).toBeCloseTo(540 / 960)
  await expect(button(page, 'Give time')).toBeInViewport({ ratio: 1 })

  await expect(page.locator('html')).toHaveJSProperty('scrollWidth', 390)

  await button(page, 'Full screen').click()
  const zoomed = page.getByTestId('zoomed')
  await expect.poll(() => widthOf(zoomed)).toBe(390)
  // Two taps make a double one only if the page is idle enough to see them close together.
  await expect(async () => {
    await page.mouse.dblclick(195, 400)
    await expect.poll(() => widthOf(zoomed), { timeout: 3000 }).toBe(4 * 390)
  }).toPass()
  await button(page, 'Close').click()
  await expect(zoomed).toHaveCount(0)

  await page.goto(`/m/${tall.id}`)
  await expect.poll(() => widthOf(media)).toBe(390)
  const finger = await touch(page.getByTestId('stage'))
  await finger.slide(0, -200)
  await finger.lift()
  await expect(page.getByTestId('tall')).not.toHaveJSProperty('scrollTop', 0)
  await expect(button(page, 'Give time')).toBeInViewport({ ratio: 1 })

  await button(page, 'Full screen').click()
  await expect.poll(async () => Math.round((await zoomed.boundingBox()).y)).toBe(0)
  const input = await page.context().newCDPSession(page)
  const pinch = (type, spread) =>
    input.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: spread
        ? [-1, 1].map((side) => ({ x: 195 + side * spread, y: 400 }))
        : [],
    })
  await pinch('touchStart', 40)
  for (let spread = 50; spread <= 140; spread += 10) await pinch('touchMove', spread)
  await pinch('touchEnd')
  await expect.poll(() => widthOf(zoomed)).toBeGreaterThan(500)
})
