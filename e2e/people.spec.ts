import { DAY } from '@moments/core'
import { button, expect, hold, photo, signIn, test, text, toast } from './support'

const ask = (from, to) => from.ok('POST /friend-requests', { userId: to.id })
const badge = (page, count) => page.getByRole('img', { name: `${count} waiting` })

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
  await search.fill('s')
  await expect(text(page, 'Keep typing')).toBeVisible()
  await search.fill('%%')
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

test('requests wear a badge, and a double tap answers one of them', async ({
  world,
  cast: { a },
  open,
}) => {
  const page = await open(a)
  const [leaver, ...askers] = world.crowd(3)
  for (const one of [leaver, ...askers]) await ask(one, a)
  await expect(badge(page, 3)).toBeVisible()
  await button(page, 'Profile').click()
  await leaver.ok('DELETE /me')
  await expect(button(page, 'Friends')).toBeVisible()
  await expect(badge(page, 2)).toBeVisible()
  await button(page, 'Friends').click()
  const accept = button(page, 'Accept')
  await expect(accept).toHaveCount(2)
  await expect(badge(page, 2)).toBeVisible()
  await accept.first().click({ trial: true })

  // The guard is timed by an animation. With those stopped, the second tap is soon enough
  // however long the list takes to shift.
  const browser = await page.context().newCDPSession(page)
  await browser.send('Animation.setPlaybackRate', { playbackRate: 0 })
  const box = await accept.first().boundingBox()
  const tap = () => page.touchscreen.tap(box.x + 30, box.y + 20)
  await tap()
  await expect(accept).toHaveCount(1)
  expect(await accept.boundingBox()).toEqual(box)
  await tap()
  await browser.send('Animation.setPlaybackRate', { playbackRate: 1 })
  await button(page, 'Decline').click()
  await expect(accept).toHaveCount(0)
  expect((await a.ok('GET /me')).friendsCount).toBe(2)
})

test('a friend of a friend is suggested, and asked once by a double tap', async ({
  cast: { a, b, stranger },
  open,
}) => {
  await b.befriend(stranger)
  const page = await open(a, '/friends')
  await expect(text(page, '1 friend in common')).toBeVisible()
  await button(page, 'Add friend').dblclick()
  await expect(button(page, 'Cancel request')).toBeVisible()
  const [{ requestId }] = (await stranger.ok('GET /friend-requests')).items
  await stranger.ok(`POST /friend-requests/${requestId}/decline`)
  await page.getByLabel('Search by handle').fill('stranger')
  await button(page, 'Add friend').click()
  await expect(toast(page)).toContainText('30 days')
})

test("a tic on a stranger's moment offers to add them", async ({
  cast: { a, stranger },
  open,
}) => {
  const { id } = await a.publish(photo)
  const page = await open(stranger, `/m/${id}`)
  await expect(button(page, 'Give time')).toBeVisible()
  await expect(button(page, 'Add friend')).toHaveCount(0)
  await hold(button(page, 'Give time'), 100)
  await button(page, 'Add friend').click()
  await expect(text(page, 'Request sent')).toBeVisible()
  expect((await a.ok('GET /me/waiting')).friendRequests).toBe(1)
})

test('a double tap brings a memory back with one request', async ({
  world,
  cast: { a },
  open,
}) => {
  await a.publish(photo)
  world.advance(3 * DAY)
  const page = await open(a, '/memories')
  const sent = []
  page.on(
    'request',
    (request) => request.url().endsWith('/revivals') && sent.push(request)
  )
  await button(page, 'Bring back for a day').dblclick()
  await button(page, 'Bring it back').dblclick()
  await expect(button(page, 'Bring it back')).toHaveCount(0)
  expect(sent).toHaveLength(1)
  expect((await a.ok('GET /feed')).items).toMatchObject([{ status: 'live' }])
})
