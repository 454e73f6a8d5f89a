import { DAY } from '@moments/core'
import { SAMPLE_PASSWORD } from '../server/dev/client'
import { userPk } from '../server/src/records/people'
import { closeAccount } from '../server/src/records/users'
import { addIssuer } from '../server/test/issuer'
import {
  button,
  card,
  enterBirthDate,
  expect,
  photo,
  pickFile,
  saveProfile,
  signIn,
  signUp,
  test,
  text,
  toast,
  typeCredential,
} from './support'

const field = (page, name) => page.getByRole('textbox', { name, exact: true })

async function press(page, ...names) {
  for (const name of names) await button(page, name).click()
}

test('a sign-up refuses a common password, survives a lost reply, and keeps its invite through Back', async ({
  cast: { a },
  open,
}) => {
  const page = await open(null, a.user.inviteUrl)
  await enterBirthDate(page, '3', '2', '2001')
  await field(page, 'Handle').fill('newcomer')
  await field(page, 'Password').fill('PASSWORD')
  await expect(field(page, 'Password')).toHaveJSProperty('type', 'password')
  await press(page, 'Show password', 'Create account')
  await expect(field(page, 'Password')).toHaveJSProperty('type', 'text')
  await expect(page.getByRole('alert')).toContainText('too common')

  await typeCredential(page, 'newcomer')
  await page.route(
    '**/api/auth/session',
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 }
  )
  await press(page, 'Create account')
  await expect(page.getByRole('alert')).toContainText("Can't reach")
  await press(page, 'Create account')
  await expect(field(page, 'Display name')).toHaveValue('newcomer')
  await page.goBack()
  await press(page, 'Skip for now')
  await expect(text(page, 'Requests you sent')).toBeVisible()
})

test('a password is changed, and recovered with a code, which signs out other devices', async ({
  cast: { a },
  open,
}) => {
  const page = await open(a, '/settings')
  await press(page, 'Sign out other devices', 'Sign them out')
  await expect.poll(async () => (await a.fetch('GET /me')).status).toBe(401)
  await press(page, /^Recovery code/)
  await field(page, 'Password').fill('not my password')
  await press(page, 'Make a code')
  await expect(page.getByRole('alert')).toContainText('not your password')
  await field(page, 'Password').fill(SAMPLE_PASSWORD)
  await press(page, 'Make a code', 'I have saved it')
  await expect(text(page, 'None yet')).toHaveCount(0)
  await press(page, 'Change password')
  await field(page, 'Current password').fill(SAMPLE_PASSWORD)
  await field(page, 'New password').fill('violet kettle harbour')
  await press(page, 'Save password')
  const code = await page.getByTestId('recovery-code').innerText()

  const other = await open(null, '/')
  await press(other, 'Sign in with a password', 'Forgot password?')
  await field(other, 'Recovery code').fill(code)
  await field(other, 'Handle').fill('user_a')
  await field(other, 'New password').fill('amber window thistle')
  await press(other, 'Set password and sign in')
  await expect(button(other, 'Camera')).toBeVisible()
  await expect(button(page, 'Create an account')).toBeVisible()
})

test("nothing of one person's reaches the next: no link, toast or screen", async ({
  cast: { a, b, stranger },
  open,
}) => {
  const moment = await b.publish(photo)
  const page = await open(a, `/m/${moment.id}`)
  const otherTab = await page.context().newPage()
  await otherTab.goto(`/m/${moment.id}`)
  await expect(button(otherTab, 'Give time')).toBeVisible()
  await page.bringToFront()
  await press(page, 'Send link')
  await expect(toast(page)).toContainText('Link copied')
  await a.ok('DELETE /me/other-sessions')
  for (const tab of [page, otherTab])
    await expect(text(tab, 'Photos that live for a day')).toBeVisible()
  expect(await text(page, 'Link copied').count()).toBe(0)
  await otherTab.close()
  await signIn(page, 'stranger')
  await expect(page).toHaveURL('/')
  await press(page, 'Profile', 'Settings', 'Sign out')
  await expect(button(page, 'Create an account')).toBeVisible()

  await page.goto(b.user.inviteUrl)
  await press(page, 'Not your link?')
  await expect(text(page, 'An invite from')).toHaveCount(0)
  await page.goto(b.user.inviteUrl)
  await expect(button(page, 'Not your link?')).toBeVisible()
  await page.goto('/')
  await signIn(page, 'stranger')
  await expect(button(page, 'Camera')).toBeVisible()
  await expect(page).toHaveURL('/')
  expect((await stranger.ok(`GET /users/${b.id}`)).relation).toBe('none')
})

test("a sign-out with no connection is finished at the next contact, and spares the next person's media", async ({
  world,
  cast: { a, b },
  open,
}) => {
  await a.publish(photo)
  const page = await open(a, '/settings')
  const sessions = () =>
    world.ctx.db.value(
      'SELECT count(*) FROM sessions WHERE user = ?',
      userPk(world.ctx.db, a.id)
    )
  await page.route('**/api/auth/session', (route) =>
    route.request().method() === 'DELETE' ? route.abort() : route.fallback()
  )
  await press(page, 'Sign out')
  await signIn(page, b.user.handle)
  expect(sessions()).toBe(2)
  await page.unrouteAll()
  await page.evaluate(() => dispatchEvent(new Event('online')))
  await page.waitForFunction(
    () => localStorage.getItem('moments.abandonedTokens') === '[]'
  )
  expect(sessions()).toBe(1)
  expect((await page.context().cookies()).map(({ name }) => name)).toEqual([
    'moments_media',
  ])
})

test('a device remembers for a day that its user was too young', async ({
  world,
  open,
}) => {
  const page = await open(null, '/')
  const refusal = text(page, 'Moments is for people aged 13 and older')
  await enterBirthDate(page, '2', '3', '2014')
  await press(page, 'Back', 'Create an account')
  await expect(refusal).toBeVisible()
  await page.reload()
  await expect(refusal).toBeVisible()
  world.advance(DAY)
  await page.reload()
  await expect(field(page, 'Year')).toBeVisible()
})

test('a suspended person reads why, when cut off and when signing in', async ({
  world,
  cast: { a },
  open,
}) => {
  const page = await open(a)
  await expect.poll(() => world.ctx.hub.onlineUsers()).toHaveLength(1)
  closeAccount(world.ctx, userPk(world.ctx.db, a.id), 'suspended', 'Spam')
  await expect(page.getByRole('status')).toContainText(/suspended.*Spam.*contact/)
  await press(page, 'Sign in with a password')
  await typeCredential(page, 'user_a')
  await press(page, 'Sign in')
  await expect(page.getByRole('alert')).toContainText(/suspended.*Spam.*contact/)
})

test('an invite-only server asks for a present invite', async ({
  world,
  cast: { a },
  open,
}) => {
  await world.restart({ INVITE_ONLY: 'true' })
  const member = await open(a, '/settings')
  await press(member, 'Replace invite link', 'Replace')
  await expect(toast(member)).toContainText('new invite link')
  const page = await open(null, '/join')
  await field(page, 'Invite link').fill(a.user.inviteUrl)
  await press(page, 'Use invite')
  await expect(page.getByRole('alert')).toContainText('does not work')
  await field(page, 'Invite link').fill(`${(await a.ok('GET /me')).inviteUrl}.`)
  await press(page, 'Use invite', 'Back')
  await signUp(page, 'invited')
  await expect(text(page, 'Requests you sent')).toBeVisible()
})

test("a profile changes only on Save, only where edited, and friends' open apps follow", async ({
  cast: { a, b },
  open,
}) => {
  await a.publish(photo)
  const friend = await open(b)
  await expect(card(friend, a)).toBeVisible()
  const page = await open(a, '/profile')
  await press(page, 'Edit profile')
  await pickFile(page, 'Add a photo (optional)', photo)
  await expect(button(page, 'Remove photo')).toBeVisible()
  await press(page, 'Back', 'Edit profile')
  expect(await a.ok('GET /me')).toMatchObject({ avatarKey: null, avatarStatus: null })

  await pickFile(page, 'Add a photo (optional)', photo)
  await saveProfile(page, 'user_b')
  await expect(page.getByRole('alert')).toContainText('taken')
  await expect(field(page, 'Handle')).toHaveValue('user_b')
  await field(page, 'Handle').fill('user_a')
  await a.ok('PATCH /me', { handle: 'renamed' })
  const patch = page.waitForRequest((request) => request.method() === 'PATCH')
  await press(page, 'Save profile')
  expect((await patch).postDataJSON()).toEqual({ displayName: 'Sample person' })
  await expect(page.getByRole('heading', { name: '@renamed' })).toBeVisible()
  await expect(page.locator('img[src*="avatar"]')).toHaveJSProperty('naturalWidth', 320)
  await expect(card(friend, { user: { handle: 'renamed' } })).toContainText(
    'Sample person'
  )
  await expect(friend.locator('img[src*="avatar"]')).toBeVisible()
})

test('an issuer is asked who is signing in each time, and a newcomer is offered an account', async ({
  world,
  open,
}) => {
  const people = ['first', 'second']
  const stopIssuer = await addIssuer(world, () => people.shift())
  const page = await open(null, '/')
  await press(page, 'Sign in with Sample ID')
  await expect(text(page, 'You have no Moments account yet')).toBeVisible()
  expect(world.ctx.db.value('SELECT count(*) FROM users')).toBe(0)
  await enterBirthDate(page, '3', '2', '2001')
  await press(page, 'Create account')
  await field(page, 'Handle').fill('federated')
  await expect(field(page, 'Display name')).toHaveValue('federated')
  await press(
    page,
    'Save profile',
    'Profile',
    'Settings',
    'Sign out',
    'Sign in with Sample ID'
  )
  await expect(text(page, 'You have no Moments account yet')).toBeVisible()

  people.push('first')
  await press(page, 'Back', 'Sign in with Sample ID', 'Profile')
  await expect(page.getByRole('heading', { name: '@federated' })).toBeVisible()
  stopIssuer()
})
