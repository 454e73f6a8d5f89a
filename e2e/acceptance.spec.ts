import { DAY } from '@moments/core'
import { clockClip } from '../server/test/clips'
import {
  button,
  card,
  enterBirthDate,
  expect,
  hold,
  PEEK,
  photo,
  playhead,
  post,
  saveProfile,
  stallCheck,
  test,
  text,
  ticsOn,
  toast,
  typeCredential,
} from './support'

test('1. a twelve-year-old is stopped, and no account exists', async ({
  world,
  open,
}) => {
  const page = await open(null, '/')
  await enterBirthDate(page, '2', '3', '2014')
  await expect(text(page, 'Moments is for people aged 13 and older')).toBeVisible()
  await expect(page.getByRole('textbox')).toHaveCount(0)
  expect(world.ctx.db.value('SELECT count(*) FROM users')).toBe(0)
})

test('2. a new user with no friends sees the empty feed and an invite button', async ({
  open,
}) => {
  const page = await open(null, '/', { permissions: ['clipboard-read'] })
  await enterBirthDate(page, '1', '3', '2014')
  await typeCredential(page, 'newcomer')
  await button(page, 'Create account').click()
  await saveProfile(page, ' @NewComer ')
  await expect(text(page, 'No moments yet — invite friends')).toBeVisible()
  await button(page, 'Invite friends').click()
  await expect(toast(page)).toContainText('Link copied')
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/\/i\/\w{8}$/)
})

test('3. a photo shows "Checking…", then is live with 24:00 left', async ({
  world,
  cast,
  open,
}) => {
  const answer = stallCheck(world)
  const page = await open(cast.a)
  await post(page, photo)
  await expect(card(page)).toContainText('Checking…')
  answer('approve')
  await expect(card(page)).toContainText('24:00 left')
})

test('4, 5, 6. a 2.5 s hold gives two hours, once, and the owner is told who gave', async ({
  cast: { a, b },
  open,
}) => {
  const moment = await a.publish(photo)
  const [owner, friend] = [await open(a), await open(b)]

  await hold(button(friend, 'Give time'), 2500)
  await expect(toast(owner)).toContainText('@user_b')
  await expect(card(owner)).toContainText(/(26:00|25:59) left/)
  expect(await ticsOn(a, moment)).toMatchObject([{ level: 3, minutes: 120 }])
  expect(
    Date.parse((await a.moment(moment)).expiresAt) - Date.parse(moment.expiresAt)
  ).toBe(7_200_000)

  await expect(button(friend, /You gave/)).toBeDisabled()
  await friend.reload()
  await expect(button(friend, /You gave .*\+2 h/)).toBeDisabled()
  await hold(button(friend, /You gave/), 1200)
  expect(await ticsOn(a, moment)).toHaveLength(1)

  await button(owner, 'See tics').click()
  await expect(owner.getByRole('link', { name: 'user_b' })).toBeVisible()
  await expect(
    owner.getByRole('img', { name: 'Heart-eyes, +2 h', exact: true })
  ).toBeVisible()
  await expect(text(owner, '120 min in total')).toBeVisible()
})

test('7. after 24 hours a moment leaves every feed for Memories', async ({
  world,
  cast: { a, b, stranger },
  open,
}) => {
  await a.publish(photo)
  const pages = [await open(a), await open(b), await open(stranger)]
  for (const page of pages) await expect(card(page)).toHaveCount(1)
  world.advance(DAY)
  await world.minuteJob()
  for (const page of pages) await expect(card(page)).toHaveCount(0)
  await button(pages[0], 'Memories').click()
  await pages[0].getByRole('link', { name: 'Open the photo' }).click()
  await expect(card(pages[0])).toContainText('A memory from')
})

test('8. a 40 s peek freezes at 3 s, and 210 minutes open it to everyone', async ({
  world,
  cast: { a, b, stranger },
  open,
}) => {
  const peek = await a.publish(await clockClip(40), PEEK)
  const friend = await open(b)
  await expect(friend.getByTestId('frost')).toBeVisible()
  expect(await playhead(friend)).toMatchObject({ at: 3, length: 3, playing: false })
  const outsider = await open(stranger)
  await expect(text(outsider, 'No moments yet')).toBeVisible()

  await world.person('giver').tic(peek, 1)
  await expect
    .poll(() => playhead(friend))
    .toMatchObject({ at: 8, length: 8, playing: false })
  await expect(friend.getByTestId('frost')).toBeVisible()

  await hold(button(friend, 'Give time'), 3400)
  await expect(text(friend, 'Unlocked for everyone')).toBeVisible()
  expect(await a.moment(peek)).toMatchObject({
    totalTicMinutes: 210,
    fullyUnlocked: true,
  })
  await friend.close()

  await outsider.reload()
  await expect.poll(() => playhead(outsider)).toMatchObject({ length: 40, playing: true })
  await outsider
    .locator('video')
    .evaluate((video) => Object.assign(video, { playbackRate: 8 }))
  await expect(button(outsider, /Replay/)).toBeVisible()
  expect(await playhead(outsider)).toMatchObject({ at: 40 })
  await expect(outsider.getByTestId('frost')).toHaveCount(0)
})

test('9. on a Thursday one memory comes back for 24 hours, and a second does not', async ({
  world,
  cast: { a, b },
  open,
}) => {
  const [older] = [await a.publish(photo), await a.publish(photo)]
  world.advance(3 * DAY)
  const page = await open(a)
  await button(page, 'Memories').click()
  const bringBack = button(page, 'Bring back for a day')
  await expect(bringBack).toHaveCount(2)
  await bringBack.first().click()
  await button(page, 'Bring it back').click()
  await expect(bringBack).toHaveCount(1)
  await expect(bringBack).toBeDisabled()
  expect((await a.fetch('POST /revivals', { momentId: older.id })).status).toBe(409)
  await button(page, 'Back').click()
  await expect(card(page)).toContainText('24:00 left')
  expect((await b.ok('GET /feed')).items).toHaveLength(1)
})

test("10. after a block neither sees the other's moments, and tics fail", async ({
  cast: { a, b },
  open,
}) => {
  const [ofA] = [await a.publish(photo), await b.publish(photo)]
  const [blocker, blocked] = [await open(a), await open(b)]
  await expect(card(blocked, a)).toHaveCount(1)
  await button(card(blocker, b), 'More').click()
  await button(blocker, 'Block @user_b').click()
  await button(blocker, 'Block').click()
  await expect(toast(blocker)).toContainText('Blocked @user_b')
  await expect(card(blocker, b)).toHaveCount(0)
  await expect(card(blocked, a)).toHaveCount(0)
  expect((await b.fetch(`POST /moments/${ofA.id}/tics`, { level: 1 })).status).toBe(404)
  await blocked.goto(`/m/${ofA.id}`)
  await expect(text(blocked, "This isn't available")).toBeVisible()

  await blocker.goto('/blocked')
  await button(blocker, 'Unblock').click()
  await expect(text(blocker, 'You have blocked nobody')).toBeVisible()
  expect(await a.ok('GET /me')).toMatchObject({ friendsCount: 0 })
})

test('11. a flagged upload is "Not published", and nobody else sees it', async ({
  world,
  cast: { a, b },
  open,
}) => {
  world.judge = async () => 'reject'
  const owner = await open(a)
  await post(owner, photo)
  await expect(card(owner)).toContainText('Not published: against guidelines')
  await expect(text(await open(b), 'No moments yet')).toBeVisible()
})

test('12. offline, the cached feed shows with a banner and no tics', async ({
  cast: { a, b },
  open,
}) => {
  const moment = await a.publish(photo)
  const page = await open(b)
  await expect(button(page, 'Give time')).toBeEnabled()
  await page.context().setOffline(true)
  await expect(text(page, "You're offline")).toBeVisible()
  await expect(card(page, a)).toBeVisible()
  await expect(button(page, 'Give time')).toBeDisabled()
  await hold(button(page, 'Give time'), 300)

  await page.context().setOffline(false)
  await expect(button(page, 'Give time')).toBeEnabled()
  await expect(text(page, "You're offline")).toHaveCount(0)
  expect(await ticsOn(a, moment)).toEqual([])
})
