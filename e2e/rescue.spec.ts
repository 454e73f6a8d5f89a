import { DAY, MINUTE } from '@moments/core'
import { button, card, expect, photo, test, text, touch } from './support'
import { colourShare } from './support/rescue'

test('a post appears, fades, is noticed and rescued, and its owner sees who saved it', async ({
  world,
  cast: { a: owner, b: rescuer },
  open,
}) => {
  const bystander = await world.member('user_c')
  await owner.befriend(bystander)
  const pages = await Promise.all(
    [owner, rescuer, bystander].map((person) => open(person))
  )
  const [owners, rescuers, bystanders] = pages
  const colourOn = (page) => expect.poll(() => colourShare(card(page), photo))
  const fading = (page) => page.getByRole('list', { name: 'Fading' })

  const moment = await test.step('it appears in open feeds, in full colour', async () => {
    for (const page of pages) await expect(text(page, 'No moments yet')).toBeVisible()
    const posted = await owner.publish(photo)
    for (const page of pages)
      await expect(card(page)).toContainText(/(24:00|23:5\d) left/)
    await colourOn(rescuers).toBeGreaterThan(0.9)
    return posted
  })

  await test.step('it fades, and shows in the Fading row', async () => {
    world.goTo(Date.parse(moment.expiresAt) - 18 * MINUTE)
    // The pages learn of the leap in time from their next heartbeat, or on waking.
    for (const page of pages)
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))
    for (const page of [rescuers, bystanders])
      await expect(fading(page)).toContainText(/1\d min/)
    await expect(button(owners, 'Ask for time')).toBeVisible()
    await colourOn(rescuers).toBeLessThan(0.15)
  })

  await test.step('a hold floods it with colour, and saves it', async () => {
    await fading(rescuers).getByRole('link').click()
    await expect(rescuers).toHaveURL(new RegExp(moment.id))
    const thumb = await touch(button(rescuers, 'Give time'))
    await expect(card(rescuers)).toContainText(/3:1\d left/)
    await colourOn(rescuers).toBeGreaterThan(0.9)
    await thumb.lift()
    await expect(card(rescuers)).toContainText(/You saved this with 1\d min left/)
    // 3 h 18 min is 14% of a day.
    await colourOn(rescuers).toBeLessThan(0.18)
    await colourOn(rescuers).toBeGreaterThan(0.11)
  })

  await test.step('its owner sees who saved it, and others that it is safe', async () => {
    await expect(
      card(owners).getByRole('img', { name: 'user_b: Fire, +3 h' })
    ).toBeVisible()
    await expect(card(owners)).toContainText(/saved this with 1\d min left/)
    await expect(card(bystanders)).toContainText(/3:1\d left/)
    await expect(card(bystanders)).not.toContainText('user_b')
    await expect(fading(bystanders)).toHaveCount(0)

    await bystander.tic(moment, 2)
    await button(owners, 'See tics').click()
    await expect(
      owners.getByRole('img', {
        name: 'Lifeline: First 24 h, +3 h from user_b, +1 h from user_c',
      })
    ).toBeVisible()
    await expect(text(owners, '240 min in total')).toBeVisible()
  })

  await test.step('its memory keeps the story', async () => {
    world.advance(DAY)
    await owners.reload()
    await expect(text(owners, 'Lived 28 h, thanks to 2 people')).toBeVisible()
    await expect(text(owners, /saved this with 1\d min left/)).toHaveCount(1)
  })
})
