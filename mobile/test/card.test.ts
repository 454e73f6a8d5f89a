import { HOUR, MINUTE } from '@moments/core'
import { Platform } from 'react-native'
import { getAnimatedStyle } from 'react-native-reanimated'
import {
  after,
  button,
  emit,
  friend,
  iso,
  launch,
  me,
  photoBy,
  screen,
  sent,
  server,
  setOnline,
  wait,
} from './support/app'

const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen()

async function saturation() {
  await wait(500)
  const layer = screen.getByTestId('fade')
  const { opacity, filter } = getAnimatedStyle(layer)
  if (Platform.OS === 'android') return Number(filter.match(/^saturate\((.*)\)$/)[1])
  expect(layer).toHaveStyle({ mixBlendMode: 'saturation', backgroundColor: 'grey' })
  return 1 - opacity
}

test("a card fades by the platform's own means, and someone's tic brings colour back", async () => {
  const photo = photoBy(friend, { expiresAt: iso(6 * HOUR) })
  await launch([photo])
  shows('6:00 left')
  expect(await saturation()).toBeCloseTo(0.25)
  await emit({
    type: 'moment.expiresAt',
    momentId: photo.id,
    expiresAt: iso(9 * HOUR),
    totalTicMinutes: 180,
  })
  shows('9:00 left')
  expect(await saturation()).toBeCloseTo(0.375)
})

test('a reply that a tic has overtaken does not take its time back', async () => {
  const photo = photoBy(friend)
  await launch([photo])
  await emit({
    type: 'moment.expiresAt',
    momentId: photo.id,
    expiresAt: iso(26 * HOUR),
    totalTicMinutes: 120,
  })
  await emit({ type: 'watching', moments: [photo], goneIds: [] })
  shows('26:00 left')
})

test("setting the phone's clock changes no countdown", async () => {
  await launch([photoBy(friend, { expiresAt: iso(HOUR) })])
  jest.setSystemTime(Date.now() + 5 * HOUR)
  await wait(3000)
  shows('1:00 left')
})

test('the socket ends "Checking…" either way', async () => {
  const [good, bad] = [1, 2].map(() => photoBy(me, { status: 'pending' }))
  await launch([good, bad])
  expect(screen.getAllByText('Checking…')).toHaveLength(2)
  const rejection = { code: 'guidelines', message: 'Not published: against guidelines' }
  await emit({
    type: 'moment.approved',
    momentId: good.id,
    moment: { ...good, status: 'live' },
  })
  await emit({
    type: 'moment.rejected',
    momentId: bad.id,
    moment: { ...bad, status: 'rejected', rejection },
  })
  shows('24:00 left')
  shows(rejection.message)
  expect(screen.queryByRole('button', { name: 'Give time' })).toBeNull()
})

test('offline, tics are off and cached cards still expire', async () => {
  await launch([photoBy(friend, { expiresAt: iso(MINUTE) })])
  await setOnline(false)
  shows("You're offline")
  expect(button('Give time')).toBeDisabled()
  await wait(MINUTE)
  expect(screen.queryByTestId('media')).toBeNull()
})

test('a dropped socket comes back after a pause, and the feed is fetched again', async () => {
  await launch([photoBy(friend)])
  const fetches = sent('GET /feed').length
  await after(() => server.sockets[0].onclose({ code: 1006 }))
  expect(server.sockets).toHaveLength(1)
  await wait(1000)
  expect(server.sockets).toHaveLength(2)
  expect(sent('GET /feed')).toHaveLength(fetches + 1)
})

test.each([
  [401, 'Create an account'],
  [403, 'Showing saved moments.'],
  [500, 'Showing saved moments.'],
])('after a %i the user reads "%s"', async (status, text) => {
  await launch([photoBy(friend)])
  server.replies['GET /feed'] = () => ({ error: { status } })
  await emit({ type: 'people.changed' })
  shows(text)
})
