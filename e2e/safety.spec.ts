import { firstModeratorOffer } from '../server/src/features/moderation/first-moderator'
import { report } from '../server/test/office'
import { button, card, expect, photo, test, text, toast, typeCredential } from './support'

const link = (page, name) => page.getByRole('link', { name })

/** Makes the first moderator, by the link that a start prints. */
async function backOffice(world, open, options) {
  const moderator = await world.member('warden')
  const page = await open(null, firstModeratorOffer(world.ctx).split('\n')[1], options)
  await typeCredential(page, 'warden')
  await button(page, 'Sign in').click()
  await expect(link(page, 'Log')).toBeVisible()
  return [page, moderator]
}

async function expectFitsPhone(page) {
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(
    page.viewportSize().width
  )
}

test('three reports hide a moment, a moderator removes it and undoes that, and the reporter sees', async ({
  world,
  cast: { a, b },
  open,
}) => {
  const moment = await a.publish(photo)
  for (const other of world.crowd(2))
    await report(other, moment, { note: 'w'.repeat(200) })
  const [owner, reporter] = [await open(a), await open(b)]
  for (const step of ['More', 'Report']) await button(reporter, step).click()
  await reporter.getByLabel('Note (optional)').fill('<i>Not kind</i>')
  await button(reporter, 'Send report').click()
  await expect(reporter.getByRole('alert')).toContainText('reason')
  await reporter.getByRole('radio', { name: 'harassment' }).click()
  await button(reporter, 'Send report').click()
  await expect(toast(reporter)).toContainText('Report sent')
  await expect(card(reporter)).toHaveCount(0)
  await expect(card(owner)).toContainText('Under review')
  await reporter.goto('/reports')
  await expect(text(reporter, 'Waiting for a moderator')).toBeVisible()

  const [office] = await backOffice(world, open)
  await expect(text(office, '<i>Not kind</i>')).toBeVisible()
  await expect(office.locator('img')).toHaveJSProperty('naturalWidth', 600)
  await expectFitsPhone(office)
  for (const step of ['Remove moment', 'Remove']) await button(office, step).click()
  await expect(office.getByRole('status')).toContainText('Removed a moment by @user_a')
  await expect(card(owner)).toContainText('Removed: against guidelines')
  await expect(text(reporter, 'a moderator agreed')).toBeVisible()

  const opened = owner.context().waitForEvent('page')
  await link(card(owner), 'Guidelines').click()
  await expect(text(await opened, 'Harassment or hate')).toBeVisible()
  await owner.bringToFront()

  await button(office, 'Undo').click()
  await expect(card(owner)).toContainText(/\d\d:\d\d/)
  await office.getByLabel('Handle to look up').fill('@User_A')
  await button(office, 'Look up').click()
  await expect(text(office, '18 or older')).toBeVisible()
  await expectFitsPhone(office)
})

test("a held upload shows on a moderator's Profile, and goes live when approved", async ({
  world,
  cast: { a },
  open,
}) => {
  const [office, moderator] = await backOffice(world, open)
  const profile = await open(moderator, '/profile')
  await expect(button(profile, 'Moderation')).toBeVisible()
  world.judge = async () => 'hold'
  await a.upload(photo)
  const owner = await open(a)
  await expect(card(owner)).toContainText(/a person will look/i)
  const badge = profile.getByRole('img', { name: '1 waiting' })
  await expect(badge).toBeVisible()
  await link(office, 'Held').click()
  await button(office, 'Approve').click()
  await expect(card(owner)).toContainText('24:00')
  await expect(badge).toHaveCount(0)
})

test('a block between strangers reaches their open screens, and ends on the feed', async ({
  cast: { a, stranger },
  open,
}) => {
  const moment = await stranger.publish(photo)
  await a.tic(moment, 1)
  const [blocker, blocked] = [
    await open(a, `/u/${stranger.id}`),
    await open(stranger, `/m/${moment.id}`),
  ]
  await expect(link(blocked, 'user_a').first()).toBeVisible()
  for (const step of ['More about @stranger', 'Block @stranger', 'Block'])
    await button(blocker, step).click()
  await expect(toast(blocker)).toContainText('Blocked @stranger')
  await expect(blocker).toHaveURL('/')
  await expect(button(blocker, 'Camera')).toBeVisible()
  await expect(link(blocked, 'user_a')).toHaveCount(0)
  await expect(text(blocker, 'Blocked @stranger'), 'a toast goes by itself').toHaveCount(
    0
  )

  await blocked.goto(`/u/${a.id}`)
  for (const step of ['Profile', 'Blocked users', 'Unblock'])
    await button(blocker, step).click()
  await expect(blocked.getByRole('heading', { name: '@user_a' })).toBeVisible()
  await a.ok('POST /blocks', { userId: stranger.id })
  await expect(blocked.getByRole('heading', { name: '@user_a' })).toHaveCount(0)
})

test('deleting a moment, then the account, takes each from a friend at once', async ({
  cast: { a, b },
  open,
}) => {
  const [{ id }] = [await a.publish(photo), await a.publish(photo)]
  const [owner, friend] = [await open(a, `/m/${id}`), await open(b)]
  await expect(card(friend)).toHaveCount(2)
  for (const step of ['More', 'Delete', 'Delete']) await button(owner, step).click()
  await expect(card(friend)).toHaveCount(1)
  for (const step of ['Profile', 'Settings', 'Delete account', 'Delete for good'])
    await button(owner, step).click()
  await expect(button(owner, 'Create an account')).toBeVisible()
  await expect(card(friend)).toHaveCount(0)
  expect((await a.fetch('GET /me')).status).toBe(401)
})
