import { HOUR } from '@moments/core'
import { impactAsync } from 'expo-haptics'
import { getAnimatedStyle } from 'react-native-reanimated'
import {
  after,
  button,
  emit,
  fireEvent,
  friend,
  iso,
  lastToast,
  launch,
  photoBy,
  press,
  screen,
  sent,
  server,
  setAppState,
  setOnline,
  wait,
} from './support/app'
import { holdFor } from './support/thumb'

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}))

async function launchWithPhoto(answer = () => new Promise(() => {}), left = 12 * HOUR) {
  const photo = photoBy(friend, { expiresAt: iso(left) })
  await launch([photo], { [`POST /moments/${photo.id}/tics`]: () => answer(photo) })
}

const isShown = (face) =>
  getAnimatedStyle(screen.getByTestId(`face-${face}`, { hidden: true })).opacity === 1

test.each([
  [100, 1, '12:30'],
  [900, 1, '12:30'],
  [1200, 2, '13:00'],
  [2500, 3, '14:00'],
  [3200, 4, '15:00'],
  [9000, 4, '15:00'],
])(
  'a %i ms hold shows, previews and gives level %i, with a haptic at each step',
  async (ms, level, countdown) => {
    await launchWithPhoto()
    const thumb = await holdFor(ms)
    expect([1, 2, 3, 4].filter(isShown)).toEqual([level])
    expect(screen.getByText(`${countdown} left`)).toBeOnTheScreen()
    expect(impactAsync).toHaveBeenCalledTimes(level)
    expect(sent('/tics')).toEqual([])
    await thumb.release()
    expect(sent('/tics')).toMatchObject([{ body: { level } }])
    expect(button(/You gave/)).toBeDisabled()
  }
)

test.each([
  ['sliding off', (thumb) => thumb.slide(-80)],
  ['a scroll that takes the touch', (thumb) => thumb.lose()],
  [
    'a scroll that leaves the touch alive',
    () => after(() => fireEvent(screen.getByTestId('feed'), 'scrollBeginDrag')),
  ],
  ['leaving the app', () => setAppState('background').then(() => setAppState('active'))],
  ['losing the network', () => setOnline(false).then(() => setOnline(true))],
  [
    'the cell being reused for another moment',
    async () => {
      const [held] = server.replies['GET /feed']().items
      const items = [photoBy(friend, { expiresAt: iso(12 * HOUR) })]
      server.replies['GET /feed'] = () => ({ items, nextCursor: null })
      await emit({ type: 'moment.gone', momentId: held.id })
      await emit({ type: 'people.changed' })
      await wait(5000)
    },
  ],
])('%s gives nothing', async (_name, interrupt) => {
  await launchWithPhoto()
  const thumb = await holdFor(1500)
  await interrupt(thumb)
  await thumb.release()
  expect(sent('/tics')).toEqual([])
  expect(screen.getByText('12:00 left')).toBeOnTheScreen()
  expect(button('Give time')).toBeEnabled()
})

test('sliding off says that it will cancel, and sliding back goes on', async () => {
  await launchWithPhoto()
  const thumb = await holdFor(1200)
  await thumb.slide(-80)
  expect(isShown('slidOff')).toBe(true)
  await thumb.slide(80)
  await thumb.release()
  expect(sent('/tics')).toMatchObject([{ body: { level: 2 } }])
})

test.each([
  [0, -70, 1],
  [-50, 50, 1],
  [-55, -55, 0],
])(
  'the reach is round: a drift of %i, %i shows it and gives %i',
  async (dx, dy, count) => {
    await launchWithPhoto()
    const thumb = await holdFor(500)
    const reach = () =>
      getAnimatedStyle(screen.getAllByTestId('reach', { hidden: true }).at(-1))
    expect(reach().opacity).toBe(0)
    await thumb.slide(dx, dy)
    expect(reach().opacity).toBe(1)
    await thumb.release()
    expect(sent('/tics')).toHaveLength(count)
  }
)

test('an expiry mid-hold gives nothing', async () => {
  await launchWithPhoto(undefined, 3000)
  await (await holdFor(4000)).release()
  expect(sent('/tics')).toEqual([])
  expect(screen.getByText('Its time ran out')).toBeOnTheScreen()
})

test('a refused tic is taken back with a toast', async () => {
  await launchWithPhoto(() => ({ error: { status: 429, message: 'Too many tics.' } }))
  await (await holdFor(100)).release()
  expect(lastToast()).toBe('Too many tics.')
  expect(screen.getByText('Too many tics.')).toBeOnTheScreen()
  expect(screen.getByText('12:00 left')).toBeOnTheScreen()
  expect(button('Give time')).toBeEnabled()
})

test('a screen reader chooses any level', async () => {
  await launchWithPhoto((photo) => ({ ...photo, myTicLevel: 3 }))
  await after(() => fireEvent(button('Give time'), 'accessibilityAction'))
  await press('Heart-eyes, +2 h')
  expect(sent('/tics')).toMatchObject([{ body: { level: 3 } }])
  expect(button('You gave Heart-eyes, +2 h')).toBeDisabled()
})
