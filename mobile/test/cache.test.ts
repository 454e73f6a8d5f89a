import { MINUTE } from '@moments/core'
import { router } from 'expo-router'
import { store } from '@/state/store'
import {
  after,
  emit,
  friend,
  launch,
  me,
  photoBy,
  press,
  screen,
  server,
  setOnline,
  visit,
  wait,
} from './support/app'

const storedIds = () => Object.keys(store.getState().moments.byId).sort()
const idsOf = (...moments) => moments.map(({ id }) => id).sort()
const page =
  (items, nextCursor = null) =>
  () => ({ items, nextCursor })
const failure = () => ({ error: { status: 500, message: 'Broken.' } })

test("moments that leave the feed are forgotten, except the user's own live ones", async () => {
  const [old, own, fresh] = [photoBy(friend), photoBy(me), photoBy(friend)]
  await launch([old, own])
  server.replies['GET /feed'] = page([fresh])
  await emit({ type: 'people.changed' })
  await wait(1000)
  expect(storedIds()).toEqual(idsOf(own, fresh))
})

test("a screen's moments stay while it is open, even after a failed reload, and then go", async () => {
  const [memory, linked] = [photoBy(me, { status: 'expired' }), photoBy(friend)]
  await launch([], {
    'GET /memories': page([memory]),
    [`GET /moments/${linked.id}`]: () => linked,
  })
  await visit('/memories')
  await visit(`/m/${linked.id}`)
  server.replies['GET /memories'] = failure
  await emit({ type: 'ready', serverTime: new Date().toISOString() })
  await wait(2 * MINUTE)
  expect(storedIds()).toEqual(idsOf(memory, linked))
  expect(JSON.stringify(store.getState().api)).not.toContain(memory.thumbKey)

  await after(() => router.dismissAll())
  await wait(2 * MINUTE)
  expect(storedIds()).toEqual([])
})

test("the feed's next page can be tried again, and goes when the feed starts anew", async () => {
  const [first, second, fresh] = [1, 2, 3].map(() => photoBy(friend))
  let nextPage = failure
  await launch([], {
    'GET /feed': (query) => (query.get('cursor') ? nextPage() : page([first], 'more')()),
  })
  expect(screen.getByText('Broken.')).toBeOnTheScreen()
  nextPage = page([second])
  await press('Try again')
  await wait(2 * MINUTE)
  expect(screen.getByText("That's everything for now.")).toBeOnTheScreen()
  expect(storedIds()).toEqual(idsOf(first, second))

  server.replies['GET /feed'] = page([fresh])
  await emit({ type: 'people.changed' })
  await wait(1000)
  expect(storedIds()).toEqual(idsOf(fresh))
})

test('a list that cannot load without a network says so, and can be tried again', async () => {
  await launch([], { 'GET /blocks': () => Promise.reject(new Error('No network')) })
  await setOnline(false)
  await visit('/blocked')
  expect(screen.getByRole('heading', { name: "You're offline" })).toBeOnTheScreen()
  server.replies['GET /blocks'] = page([friend])
  await press('Try again')
  expect(screen.getByText('Unblock')).toBeOnTheScreen()
})
