import { VideoView } from 'expo-video'
import {
  after,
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
  expect(screen.getByText('37 s locked · 3 h 30 min opens all')).toBeOnTheScreen()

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

test('a hold says how many seconds it opens', async () => {
  await launch([peekBy(friend)])
  await holdFor(1500)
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
