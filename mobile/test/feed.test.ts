import { FADING_MS, HOUR, MINUTE, SECOND } from '@moments/core'
import { Share } from 'react-native'
import { selectFeedRows } from '@/state/feed/rows'
import { store } from '@/state/store'
import {
  after,
  emit,
  friend,
  iso,
  launch,
  me,
  photoBy,
  press,
  screen,
  sent,
  server,
  setOnline,
  visit,
  wait,
} from './support/app'
import { holdFor } from './support/thumb'

const rows = () => selectFeedRows(store.getState())
const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen()
const posted = (moment) => emit({ type: 'moment.posted', momentId: moment.id, moment })
const page =
  (items, circleCount = items.length) =>
  () => ({ items, circleCount, nextCursor: null, serverTime: iso() })
const noNetwork = () => Promise.reject(new Error('No network'))
const fadingRow = () =>
  screen.queryAllByRole('link', { name: /^@\w+, .* left$/ }).map((one) => one.props)

test('opening the app fetches the feed, the profile and the theme once', async () => {
  await launch([photoBy(friend)])
  await wait(10 * SECOND)
  for (const route of ['GET /feed', 'GET /me', 'GET /theme/today'])
    expect(sent(route)).toHaveLength(1)
})

test('a change that is announced while the feed is on its way is not missed', async () => {
  const [old, fresh] = [photoBy(friend), photoBy(friend)]
  await launch([old])
  server.replies['GET /feed'] = () =>
    new Promise((resolve) => setTimeout(() => resolve(page([old])()), SECOND))
  await emit({ type: 'people.changed' })
  server.replies['GET /feed'] = page([fresh, old])
  await emit({ type: 'people.changed' })
  await wait(SECOND)
  expect(rows()).toEqual([fresh.id, old.id])
})

test("a friend's post waits for a hold to end, and a restored one goes back to its place", async () => {
  const [held, fresh] = [photoBy(friend), photoBy(friend)]
  await launch([held], {
    [`POST /moments/${held.id}/tics`]: () => ({ ...held, myTicLevel: 1 }),
  })
  const thumb = await holdFor(500)
  await posted(fresh)
  expect(rows()).toEqual([held.id])
  await thumb.release()
  await wait(5 * SECOND)
  expect(rows()).toEqual([fresh.id, held.id])

  const restored = photoBy(friend, { publishedAt: iso(-HOUR) })
  server.replies['GET /feed'] = page([fresh, held, restored])
  await posted(restored)
  expect(rows()).toEqual([fresh.id, held.id, restored.id])
})

test('a moment posted on another device appears once it is approved', async () => {
  await launch([])
  const moment = photoBy(me)
  server.replies['GET /feed'] = page([moment])
  await emit({ type: 'moment.approved', momentId: moment.id, moment })
  expect(rows()).toEqual([moment.id])
})

test("within a minute, someone else's post raises the button, which leads past the mark", async () => {
  const [friends, others] = [photoBy(friend), photoBy({ ...friend, handle: 'other' })]
  await launch([friends])
  server.replies['GET /feed/new'] = () => ({ ids: [others.id], serverTime: iso() })
  server.replies['GET /feed'] = page([friends, others], 1)
  await wait(MINUTE)
  await press('New moments')
  await wait(SECOND)
  expect(rows()).toEqual([friends.id, 'others', others.id])
  expect(screen.queryByText('New moments')).toBeNull()
})

test('an off-screen card is checked before its end, and stays if it was rescued', async () => {
  const last = photoBy(friend, { expiresAt: iso(15 * SECOND) })
  await launch([...Array.from({ length: 10 }, () => photoBy(friend)), last], {
    'GET /feed/fading': page([]),
  })
  await wait(SECOND)
  expect(server.sockets.at(-1).watched).toContain(last.id)
  const rescued = { ...last, expiresAt: iso(4 * HOUR), totalTicMinutes: 240 }
  await emit({ type: 'watching', moments: [rescued], goneIds: [] })
  await wait(20 * SECOND)
  expect(rows()).toContain(last.id)
  expect(server.sockets.at(-1).watched).not.toContain(last.id)
})

test('a moment joins the Fading row as it crosses 3 h, with no request', async () => {
  const crossing = photoBy(friend, { expiresAt: iso(FADING_MS + 10 * SECOND) })
  const given = photoBy(friend, { expiresAt: iso(HOUR), myTicLevel: 1 })
  const [own, others] = [me, friend].map((one) => photoBy(one, { expiresAt: iso(HOUR) }))
  await launch([], { 'GET /feed': page([crossing, given, own, others], 3) })
  expect(fadingRow()).toHaveLength(0)
  await wait(11 * SECOND)
  expect(fadingRow()).toHaveLength(1)
  expect(sent('GET /feed/fading')).toHaveLength(1)
})

test('a moment that ends on screen says so before it leaves, in the feed and in detail', async () => {
  const [first, second] = [3, 10].map((sec) =>
    photoBy(friend, { expiresAt: iso(sec * SECOND) })
  )
  await launch([first, second])
  await wait(3 * SECOND)
  shows('Its time ran out')
  await wait(4 * SECOND)
  expect(rows()).toEqual([second.id])
  await visit(`/m/${second.id}`)
  server.replies[`GET /moments/${second.id}`] = () => ({ error: { status: 404 } })
  await wait(5 * SECOND)
  shows('@friend keeps it as a memory.')
  expect(screen.queryByTestId('media')).toBeNull()
})

test('only an own fading moment offers Ask for time, which shares its link', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  const fading = photoBy(me, { expiresAt: iso(HOUR) })
  await launch([fading, photoBy(me)])
  expect(screen.getAllByText('Ask for time')).toHaveLength(1)
  await visit(`/m/${fading.id}`)
  await press('Ask for time')
  expect(Share.share.mock.lastCall[0].message).toContain(
    `https://moments.example/m/${fading.id}`
  )
})

test('offline with nothing saved, the feed says so, and does not call itself empty', async () => {
  await launch([])
  shows('No moments yet — invite friends')
  await setOnline(false)
  shows("You're offline")
  expect(screen.queryByText(/No moments yet/)).toBeNull()
})

test('a lost socket is an outage only if requests fail too', async () => {
  await launch([photoBy(friend)])
  const dropSocket = () => after(() => server.sockets.at(-1).onclose({ code: 1006 }))
  await dropSocket()
  expect(screen.queryByText("Can't reach Moments")).toBeNull()
  await wait(SECOND)
  server.replies['GET /health'] = noNetwork
  await dropSocket()
  shows("Can't reach Moments")
  await press('Try again')
  expect(screen.queryByText("Can't reach Moments")).toBeNull()
})

test('a card marks a Friends moment, and tells its owner of a hold or a rule', async () => {
  const rejection = { code: 'guidelines', message: 'Not published: against guidelines' }
  await launch([
    photoBy(me, { status: 'pending', held: true, audience: 'friends' }),
    photoBy(me, { status: 'rejected', rejection }),
  ])
  expect(screen.getAllByLabelText('For friends only')).toHaveLength(1)
  shows('A person will look at this first')
  expect(screen.getByRole('link', { name: 'Guidelines' })).toBeOnTheScreen()
})
