import { DAY } from '@moments/core'
import { addIssuer } from '../server/test/issuer'
import {
  button,
  card,
  enterBirthDate,
  expect,
  hold,
  photo,
  pickFile,
  saveProfile,
  signIn,
  signUp,
  test,
  text,
  ticsOn,
  toast,
} from './support'

test('a visitor goes from a moment link through sign-up to a tic', async ({
  cast: { a },
  open,
}) => {
  const moment = await a.publish(photo)
  const owner = await open(a, `/m/${moment.id}`, { permissions: ['clipboard-read'] })
  await button(owner, 'Send link').click()
  const page = await open(
    null,
    await owner.evaluate(() => navigator.clipboard.readText())
  )
  await expect(text(page, 'Sign in to open your link.')).toBeVisible()
  expect(await page.content()).not.toMatch(/user_a|api\/media/)
  await signUp(page, 'visitor')
  await expect(page).toHaveURL(`/m/${moment.id}`)
  await hold(button(page, 'Give time'), 1400)
  await expect(text(owner, '60 min in total')).toBeVisible()
  await expect(owner.getByRole('link', { name: 'visitor' })).toBeVisible()
  expect(await ticsOn(a, moment)).toMatchObject([{ level: 2 }])
})

test('an invite link becomes a friendship', async ({ cast: { a, stranger }, open }) => {
  const inviter = await open(a, '/friends')
  const invited = await open(null, a.user.inviteUrl)
  await signIn(invited, 'stranger')
  await expect(text(invited, 'Requests you sent')).toBeVisible()
  await button(inviter, 'Accept').click()
  await expect(text(invited, 'Requests you sent')).toHaveCount(0)
  await expect(invited.getByRole('link', { name: 'user_a' })).toBeVisible()
  expect(await stranger.ok('GET /me')).toMatchObject({ friendsCount: 1 })
})

test('search, ask, cancel, decline and remove', async ({
  cast: { a, stranger },
  open,
}) => {
  const page = await open(a, '/friends')
  const search = page.getByLabel('Search by handle')
  await search.fill('%')
  await expect(text(page, 'Nobody has that handle')).toBeVisible()
  await search.fill(' @Stra')
  await button(page, 'Add friend').click()
  await button(page, 'Cancel request').click()
  await expect(button(page, 'Add friend')).toBeVisible()
  await stranger.ok('POST /friend-requests', { userId: a.id })
  await button(page, 'Decline').click()
  await search.clear()
  for (const step of ['More about @user_b', 'Remove friend', 'Remove'])
    await button(page, step).click()
  await expect(text(page, 'No friends yet')).toBeVisible()
})

test('a profile takes an avatar, and keeps what was typed when a handle is taken', async ({
  cast: { a },
  open,
}) => {
  const page = await open(a, '/profile')
  await button(page, 'Edit profile').click()
  await pickFile(page, 'Add a photo (optional)', photo)
  await expect(button(page, 'Remove photo')).toBeVisible()
  await saveProfile(page, 'user_b')
  await expect(page.getByRole('alert')).toContainText('taken')
  await expect(page.getByLabel('Handle')).toHaveValue('user_b')
  await saveProfile(page, 'renamed')
  await expect(page.getByRole('heading', { name: '@renamed' })).toBeVisible()
  await expect(page.locator('img[src*="avatar"]')).toHaveJSProperty('naturalWidth', 320)
})

test('the theme is revealed and answered, and a late answer goes without its badge', async ({
  world,
  cast: { a },
  open,
}) => {
  const page = await open(a)
  await expect(text(page, 'No moments yet')).toBeVisible()
  await expect(button(page, 'Answer')).toHaveCount(0)
  await expect.poll(() => world.ctx.hub.onlineUsers()).toHaveLength(1)
  world.goTo((await a.ok('GET /theme/today')).revealAt)
  await world.minuteJob()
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

test('a notification toggle is kept by the server', async ({ cast: { a }, open }) => {
  const page = await open(a, '/settings')
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(3)
  await page.getByRole('switch', { name: 'A tic on your moment' }).click()
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(2)
  expect(await a.ok('GET /me/notifications')).toEqual({
    tics: false,
    endingSoon: true,
    theme: true,
  })
})

test('OpenID Connect creates an account only by choice, then signs it in', async ({
  world,
  open,
}) => {
  const stopIssuer = await addIssuer(world)
  const page = await open(null, '/')
  await button(page, 'Sign in with Sample ID').click()
  await button(page, 'Try again').click()
  expect(world.ctx.db.value('SELECT count(*) FROM users')).toBe(0)

  await enterBirthDate(page, '3', '2', '2001')
  await button(page, 'Continue with Sample ID').click()
  await saveProfile(page, 'federated')
  for (const step of [
    'Profile',
    'Settings',
    'Sign out',
    'Sign in with Sample ID',
    'Profile',
  ])
    await button(page, step).click()
  await expect(page.getByRole('heading', { name: '@federated' })).toBeVisible()
  stopIssuer()
})
