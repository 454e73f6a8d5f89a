import { readFileSync } from 'node:fs'
import { DAY } from '@moments/core'
import { button, card, expect, photo, test, text } from './support'

async function downloaded(page, trigger) {
  const [download] = await Promise.all([page.waitForEvent('download'), trigger.click()])
  return [download.suggestedFilename(), readFileSync(await download.path())]
}

test('memories are kept by month, saved, and brought back after a question', async ({
  world,
  cast: { a, b, stranger },
  open,
}) => {
  const march = await a.publish(photo)
  await b.tic(march, 4)
  await stranger.tic(march, 2)
  world.goTo('2027-03-20T12:00:00Z')
  const reported = await a.publish(photo)
  for (const reporter of [b, stranger, world.person('third')])
    await reporter.ok('POST /reports', {
      targetUserId: a.id,
      momentId: reported.id,
      reason: 'spam',
    })
  world.goTo('2027-04-05T08:00:00Z')
  const april = await a.publish(photo)
  world.advance(3 * DAY)

  const page = await open(a, undefined, { timezoneId: 'UTC', locale: 'en-GB' })
  await expect(text(page, 'One memory can come back for a day.')).toBeVisible()
  await button(page, 'Choose one').click()
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'April 2027',
    'March 2027',
  ])
  for (const words of [
    /^5 Apr$/,
    /^Lived 24 h$/,
    'Lived 28 h, thanks to 2 people',
    'Under review',
  ])
    await expect(text(page, words)).toBeVisible()
  const bringBack = button(page, 'Bring back for a day')
  await expect(bringBack).toHaveCount(2)

  await page.getByRole('link', { name: 'Open the photo from 5 Apr 2027' }).click()
  await button(page, 'More').click()
  expect(await downloaded(page, button(page, 'Save photo'))).toEqual([
    'moment.jpg',
    await a.download(april.mediaKey),
  ])
  await button(page, 'Back').click()

  await bringBack.last().click()
  await expect(page.getByRole('dialog')).toContainText('Everyone can see it again')
  expect((await a.ok('GET /memories')).revival).toBe('available')
  await button(page, 'Bring it back').click()
  await expect(bringBack).toHaveCount(1)
  await expect(bringBack).toBeDisabled()
  await button(page, 'Back').click()
  await expect(card(page)).toHaveCount(1)
  await expect(button(page, 'Choose one')).toHaveCount(0)
  expect((await b.moment(march)).status).toBe('live')
})

test('Settings downloads a zip of my data', async ({ cast: { a }, open }) => {
  const { mediaKey } = await a.publish(photo)
  const page = await open(a, '/settings')
  const [name, zip] = await downloaded(page, button(page, 'Download my data'))
  expect(name).toBe('my-moments.zip')
  expect([zip.includes(await a.download(mediaKey)), zip.includes('data.json')]).toEqual([
    true,
    true,
  ])
})
