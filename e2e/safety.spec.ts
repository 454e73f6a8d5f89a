import { setModerator } from '../server/src/features/accounts/operator'
import { button, card, expect, photo, test, text, toast, typeCredential } from './support'

async function backOffice(world, open) {
  await world.member('moderator')
  setModerator(world.ctx.db, 'moderator', true)
  const page = await open(null, '/moderation')
  await typeCredential(page, 'moderator')
  await button(page, 'Sign in').click()
  return page
}

test('three reports hide a moment until a moderator removes it', async ({
  world,
  cast: { a, b },
  open,
}) => {
  const { id } = await a.publish(photo)
  for (const other of world.crowd(2))
    await other.ok('POST /reports', { targetUserId: a.id, momentId: id, reason: 'spam' })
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

  const office = await backOffice(world, open)
  await expect(text(office, '<i>Not kind</i>')).toBeVisible()
  await expect(office.locator('img').first()).toHaveJSProperty('naturalWidth', 600)
  await office.screenshot({ path: test.info().outputPath('back-office.png') })
  await button(office, 'Remove moment').first().click()
  await expect(card(owner)).toContainText('Removed: against guidelines')
})

test('a held upload goes live when a moderator approves it', async ({
  world,
  cast: { a },
  open,
}) => {
  world.judge = async () => 'hold'
  await a.upload(photo)
  const owner = await open(a)
  await expect(card(owner)).toContainText('Checking…')
  const office = await backOffice(world, open)
  await office.getByRole('link', { name: 'Held' }).click()
  await button(office, 'Approve').click()
  await expect(card(owner)).toContainText('24:00 left')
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
