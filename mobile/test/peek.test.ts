import { VideoView } from 'expo-video'
import { getAnimatedStyle } from 'react-native-reanimated'
import {
  after,
  button,
  emit,
  friend,
  launch,
  me,
  peekBy,
  press,
  screen,
  setAppState,
  visit,
  wait,
} from './support/app'
import { holdFor } from './support/thumb'
import { players } from './support/video'

const clip = (name, state) => ({
  source: { uri: `http://localhost:3000/api/media/${name}` },
  ...state,
})

test('only the peek in view plays: muted, with the token, on a surface that can fade', async () => {
  await launch([peekBy(friend), peekBy(friend)])
  expect(players).toMatchObject([clip('first3s.mp4', { playing: true, muted: true })])
  expect(players[0].source.headers).toEqual({ Authorization: 'Bearer secret-token' })
  expect(screen.UNSAFE_getByType(VideoView).props.surfaceType).toBe('textureView')
})

test('it freezes under frost, and a tic takes it on from there', async () => {
  const peek = peekBy(friend)
  await launch([peek])
  await press('Turn sound on')
  await after(() => players[0].finish(3))
  expect(screen.getByTestId('frost')).toBeOnTheScreen()
  expect(screen.getByText('❄️ Frozen · 37 s locked')).toBeOnTheScreen()
  expect(screen.getByText('One 🔥 opens 30 s more')).toBeOnTheScreen()

  await emit({
    type: 'peek.unlocked',
    momentId: peek.id,
    unlockedSec: 8,
    fullyUnlocked: false,
    mediaKey: 'first8s.mp4',
  })
  const longer = clip('first8s.mp4', { playing: true, muted: false })
  expect(players).toMatchObject([clip('first3s.mp4'), { ...longer, currentTime: 3 }])
  players[1].currentTime = 3.1
  await wait(200)
  expect(players).toMatchObject([longer])
  expect(screen.queryByTestId('frost')).toBeNull()
})

test('an unlock during playback waits for the freeze point, and a full one is celebrated', async () => {
  const peek = peekBy(friend)
  await launch([peek])
  await emit({
    type: 'peek.unlocked',
    momentId: peek.id,
    unlockedSec: 40,
    fullyUnlocked: true,
    mediaKey: 'whole.mp4',
  })
  expect(players).toMatchObject([{ playing: true }, { playing: false, currentTime: 3 }])
  expect(screen.getByText('Unlocked for everyone')).toBeOnTheScreen()
  await after(() => players[0].finish(3))
  expect(players[1].playing).toBe(true)
})

test('a hold says how many seconds it opens, and melts the frost', async () => {
  await launch([peekBy(friend)])
  await after(() => players[0].finish(3))
  await wait(600)
  const frost = () => getAnimatedStyle(screen.getByTestId('frost')).opacity
  expect(frost()).toBe(1)
  await holdFor(1900)
  expect(frost()).toBeCloseTo(0.42, 1)
  expect(screen.getByText('This tic opens 10 s more')).toBeOnTheScreen()
})

test.each([
  ['leaving the app', () => setAppState('background')],
  ['opening another screen', () => visit('/memories')],
])('%s releases the player', async (_name, leave) => {
  await launch([peekBy(friend)])
  expect(players).toHaveLength(1)
  await leave()
  expect(players).toEqual([])
})

test('the owner plays all of it, and is told where friends freeze', async () => {
  await launch([peekBy(me)])
  expect(players).toMatchObject([clip('whole.mp4')])
  await after(() => players[0].finish(40))
  expect(screen.queryByTestId('frost')).toBeNull()
  expect(screen.getByText(/Friends freeze at 0:03/)).toBeOnTheScreen()
})

test('a longer cut that is slow says so, and one that fails goes on from the freeze', async () => {
  const peek = peekBy(friend)
  await launch([peek])
  await after(() => players[0].finish(3))
  await emit({
    type: 'peek.unlocked',
    momentId: peek.id,
    unlockedSec: 8,
    fullyUnlocked: false,
    mediaKey: 'first8s.mp4',
  })
  await wait(1000)
  expect(screen.getByText('Loading…')).toBeOnTheScreen()
  await after(() => players[1].emit('statusChange', { status: 'error' }))
  await press('Try again')
  expect(players).toMatchObject([
    clip('first3s.mp4', { currentTime: 3 }),
    clip('first8s.mp4', { currentTime: 3, playing: true }),
  ])
})

test('its place is kept from card to detail, and a whole one starts over once watched', async () => {
  const peek = peekBy(me)
  await launch([peek])
  players[0].currentTime = 20
  await wait(200)
  await visit(`/m/${peek.id}`)
  expect(players).toMatchObject([{ currentTime: 19.7 }])
  await after(() => players[0].finish(40))
  await setAppState('background')
  await setAppState('active')
  expect(players).toMatchObject([{ currentTime: 0, playing: true }])
})

test('after your own tic, a frozen peek offers to ask a friend', async () => {
  await launch([
    { ...peekBy(friend), myTicLevel: 4, totalTicMinutes: 180, unlockedSec: 33 },
  ])
  await after(() => players[0].finish(33))
  expect(screen.getByText('One 👍 opens the rest')).toBeOnTheScreen()
  expect(button('Ask a friend')).toBeEnabled()
})
