import { HOUR, MINUTE, SECOND, TICS } from '@moments/core'
import { Platform } from 'react-native'
import { getAnimatedStyle } from 'react-native-reanimated'
import {
  button,
  emit,
  friend,
  iso,
  lastToast,
  launch,
  me,
  photoBy,
  press,
  screen,
  sent,
  server,
  visit,
  wait,
} from './support/app'
import { holdFor } from './support/thumb'

const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen()

function saturation() {
  const { opacity, filter } = getAnimatedStyle(screen.getAllByTestId('fade').at(-1))
  return Platform.OS === 'android' ? Number(filter.match(/[\d.]+/)[0]) : 1 - opacity
}

function withTic(moment, level) {
  const { minutes } = TICS[level]
  const expiresAt = new Date(
    Date.parse(moment.expiresAt) + minutes * MINUTE
  ).toISOString()
  return { ...moment, expiresAt, totalTicMinutes: minutes, myTicLevel: level }
}

const extended = ({ id, expiresAt, totalTicMinutes }) => ({
  type: 'moment.expiresAt',
  momentId: id,
  expiresAt,
  totalTicMinutes,
})

const ticBy = (giver, level, leftSec) => ({
  id: `tic-${level}`,
  giver,
  level,
  minutes: TICS[level].minutes,
  leftSec,
  createdAt: iso(),
})

test('a hold floods the colour back, and a rescue says so and settles', async () => {
  const photo = photoBy(friend, { expiresAt: iso(17 * MINUTE) })
  await launch([photo], { [`POST /moments/${photo.id}/tics`]: () => withTic(photo, 3) })
  expect(saturation()).toBeCloseTo(0.1)
  const thumb = await holdFor(2900)
  expect(saturation()).toBeCloseTo(0.83, 1)
  await thumb.release()
  await wait(900)
  shows('You saved this with 17 min left')
  shows('Saved!')
  shows('2:17 left')
  expect(screen.getByTestId('flying-time', { hidden: true })).toHaveTextContent('+2 h')
  expect(saturation()).toBeCloseTo(1)
  await wait(2000)
  await wait(2500)
  expect(saturation()).toBeCloseTo(0.1)
  shows('You saved this with 17 min left')
})

test('the last minutes pulse, and the last one ticks in seconds', async () => {
  await launch([photoBy(friend, { expiresAt: iso(MINUTE + 30 * SECOND) })])
  shows('2 min left')
  shows('Almost gone')
  expect(screen.getByTestId('heartbeat', { hidden: true })).toBeTruthy()
  await wait(50 * SECOND)
  const seconds = () =>
    Number.parseInt(screen.getByText(/^\d+ s left$/).props.children, 10)
  const before = seconds()
  await wait(SECOND)
  expect([39, 40, 41]).toContain(before)
  expect(seconds()).toBe(before - 1)
})

test('a tic that lands after its timeout shows as given, and is not sent again', async () => {
  const photo = photoBy(friend, { expiresAt: iso(17 * MINUTE) })
  const lost = () => Promise.reject(new Error('Aborted'))
  await launch([photo], { [`POST /moments/${photo.id}/tics`]: lost })
  await (await holdFor(100)).release()
  expect(lastToast()).toMatch(/may not have arrived/)
  expect(button('Give time')).toBeOnTheScreen()

  const landed = withTic(photo, 1)
  server.replies[`GET /moments/${photo.id}`] = () => landed
  await emit(extended(landed))
  expect(button('You gave Thumbs-up, +30 min')).toBeDisabled()
  expect(lastToast()).toBe('Your tic arrived after all.')
  shows('You saved this with 17 min left')
  expect(sent('/tics')).toHaveLength(1)
})

test("a giver's face, level and rescue arrive on the owner's card, for a minute", async () => {
  const photo = photoBy(me, { expiresAt: iso(17 * MINUTE) })
  await launch([photo])
  await emit(extended(withTic(photo, 4)))
  await emit({
    type: 'tic.received',
    momentId: photo.id,
    tic: ticBy(friend, 4, 17 * 60),
    giverCount: 1,
  })
  expect(screen.getByLabelText('friend: Fire, +3 h')).toBeOnTheScreen()
  shows('saved this with 17 min left')
  await wait(900)
  expect(saturation()).toBeCloseTo(1)
  await wait(MINUTE)
  expect(screen.queryByLabelText('friend: Fire, +3 h')).toBeNull()
})

test('a memory tells its life, with a lifeline and its rescues', async () => {
  const memory = photoBy(me, {
    status: 'expired',
    expiresAt: iso(-HOUR),
    totalTicMinutes: 240,
    lifeMinutes: 28 * 60,
    giverCount: 2,
  })
  const items = [ticBy(friend, 4, 40), ticBy(null, 2, 5 * 3600)]
  await launch([], {
    [`GET /moments/${memory.id}`]: () => memory,
    [`GET /moments/${memory.id}/tics`]: () => ({ items, nextCursor: null }),
  })
  await visit(`/m/${memory.id}`)
  await wait(500)
  shows('Lived 28 h, thanks to 2 people')
  shows('240 min in total')
  expect(screen.getAllByText(/^saved this/)).toHaveLength(1)
  shows('saved this with 40 s left')
  expect(
    screen.getByLabelText('Lifeline: First 24 h, +1 h from someone, +3 h from friend')
  ).toBeOnTheScreen()
})

test('a newcomer practises the hold, which gives nothing', async () => {
  await launch([photoBy(friend)])
  await (await holdFor(100, 'practice')).release()
  shows(/a tap would give only \+30 min/)
  await (await holdFor(2400, 'practice')).release()
  shows(/that would give \+2 h/)
  expect(sent('/tics')).toEqual([])
  await press('Close practice')
  expect(screen.queryByLabelText('Practice')).toBeNull()
})

test('someone who has given a tic on another device gets no practice', async () => {
  await launch([photoBy(friend), photoBy(friend, { myTicLevel: 2 })])
  expect(screen.queryByLabelText('Practice')).toBeNull()
})
