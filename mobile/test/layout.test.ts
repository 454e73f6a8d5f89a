import { HOUR, MINUTE } from '@moments/core'
import { router } from 'expo-router'
import { Platform } from 'react-native'
import { forgetSession } from '@/state/session/session'
import { store } from '@/state/store'
import {
  after,
  friend,
  iso,
  launch,
  me,
  peekBy,
  photoBy,
  press,
  visit,
  wait,
} from './support/app'
import { CAMERA_DELAY_MS } from './support/camera'
import { faultsIn, layoutFaultsOn } from './support/layoutFaults'
import { layOut } from './support/yoga'

const LARGEST_TEXT = Platform.select({ ios: 3.571, android: 2 })
const PHONES = [
  { width: 320, height: 568, top: 20, bottom: 0 },
  { width: 430, height: 932, top: 59, bottom: 34 },
].flatMap((phone) => [1, LARGEST_TEXT].map((fontScale) => ({ ...phone, fontScale })))

async function faultsOf(name) {
  const faults = []
  for (const phone of PHONES)
    for (const fault of await layoutFaultsOn(phone))
      faults.push(`${name}, ${phone.width} wide, text ×${phone.fontScale}: ${fault}`)
  return faults
}

const wordy = {
  ...friend,
  handle: 'a_twenty_long_handle',
  displayName: 'Someone With A Rather Long Name',
}
const page =
  (...items) =>
  () => ({ items, nextCursor: null, revival: 'available', totalMinutes: 180 })

async function launchBusy() {
  const fading = photoBy(wordy, {
    expiresAt: iso(17 * MINUTE),
    themePrompt: 'Something blue',
  })
  const own = photoBy(me, {
    expiresAt: iso(HOUR / 2),
    totalTicMinutes: 180,
    giverCount: 1,
  })
  const peek = { ...peekBy(wordy), width: 1280, height: 720, overlayText: 'Watch this' }
  const requester = { ...wordy, relation: 'incoming', requestId: wordy.id }
  const tic = {
    id: '1',
    giver: wordy,
    level: 4,
    minutes: 180,
    leftSec: 60,
    createdAt: iso(),
  }
  const theme = { id: me.id, date: '2027-03-04', revealAt: iso(), endsAt: iso(HOUR) }
  await launch([fading, own, peek], {
    'GET /theme/today': () => ({ ...theme, prompt: 'Something blue', upcoming: [] }),
    'GET /feed/fading': page(fading),
    'GET /memories': page(...[1, 2, 3].map(() => photoBy(me, { status: 'expired' }))),
    'GET /friend-requests': page(requester),
    'GET /blocks': page(wordy),
    [`GET /users/${wordy.id}`]: () => ({ ...wordy, relation: 'friends' }),
    [`GET /moments/${own.id}/tics`]: page(tic),
  })
  return { fading, own, peek }
}

test('the check finds controls that are off screen, of no size or covered', () => {
  const button = (name, style) => ({
    type: 'View',
    props: { role: 'button', 'aria-label': name, style: { height: 44, ...style } },
  })
  const tree = [
    button('covered'),
    button('cover', { position: 'absolute', width: 320 }),
    button('flat', { height: 0 }),
    button('wide', { width: 400 }),
    button('low', { marginTop: 500 }),
  ]
  expect(faultsIn(layOut(tree, PHONES[0]))).toEqual([
    '"covered" is under "cover"',
    '"flat" has no size',
    '"wide" is cut off at the side',
    '"low" is cut off above or below',
  ])
})

test("every control can be reached on a member's screens", async () => {
  const { fading, own, peek } = await launchBusy()
  const faults = await faultsOf('Feed')
  for (const [name, path] of Object.entries({
    "A friend's photo": `/m/${fading.id}`,
    "A friend's peek": `/m/${peek.id}`,
    'An own moment': `/m/${own.id}`,
    Memories: '/memories',
    Profile: '/profile',
    'Edit profile': '/edit-profile',
    Person: `/u/${wordy.id}`,
    Friends: '/friends',
    Blocked: '/blocked',
    Settings: '/settings',
  })) {
    await visit(path)
    await wait(200)
    faults.push(...(await faultsOf(name)))
    await after(router.back)
  }
  expect(faults).toEqual([])
})

test('every control can be reached while posting', async () => {
  await launchBusy()
  await press('Camera')
  await wait(CAMERA_DELAY_MS)
  const faults = await faultsOf('Camera')
  await press('Take photo')
  expect([...faults, ...(await faultsOf('Compose'))]).toEqual([])
})

test('every control can be reached before signing in', async () => {
  await launch()
  await after(() => store.dispatch(forgetSession()))
  const faults = await faultsOf('Welcome')
  for (const path of ['/sign-in', '/join']) {
    await visit(path)
    faults.push(...(await faultsOf(path)))
  }
  expect(faults).toEqual([])
})
