import { endingSoonNotice, HOUR, MINUTE, ticNotice } from '@moments/core'
import { Switch } from 'react-native'
import {
  after,
  emit,
  fireEvent,
  iso,
  launch,
  me,
  photoBy,
  press,
  screen,
  sent,
  visit,
  wait,
} from './support/app'
import { system } from './support/notifications'

const minutesUntil = (kind) =>
  [...system.scheduled]
    .filter(([id]) => id.startsWith(kind))
    .map(([, { seconds }]) => Math.round(seconds / 60))

async function launchWithOwnPhoto(left) {
  const photo = photoBy(me, { expiresAt: iso(left) })
  await launch([photo])
  await wait(1000)
  return photo
}

beforeEach(() => {
  system.granted = true
})

test('a tic becomes one notification, which opens its moment', async () => {
  const photo = await launchWithOwnPhoto(5 * HOUR)
  expect(sent('PUT /device-token')).toMatchObject([
    { body: { platform: process.env.EXPO_OS } },
  ])
  const notice = ticNotice({
    id: '1',
    momentId: photo.id,
    level: 3,
    giverHandle: 'friend',
  })
  await emit({ type: 'notice', notice })
  await emit({ type: 'notice', notice })
  expect(system.shown).toMatchObject([{ title: '😍 @friend gave you +2 h' }])
  await after(() => system.tap(system.shown[0]))
  expect(screen.getByText('Who gave time')).toBeOnTheScreen()
})

test('ending-soon is scheduled, moves with the expiry, and goes with the moment', async () => {
  const photo = await launchWithOwnPhoto(3 * HOUR)
  expect(minutesUntil('ending')).toEqual([120])
  await emit({
    type: 'moment.expiresAt',
    momentId: photo.id,
    expiresAt: iso(4 * HOUR),
    totalTicMinutes: 60,
  })
  await wait(1000)
  expect(minutesUntil('ending')).toEqual([180])
  for (const step of ['More', 'Delete', 'Delete']) await press(step)
  await wait(1000)
  expect(minutesUntil('ending')).toEqual([])
})

test('ending-soon is shown once, though the phone and the server both tell of it', async () => {
  const photo = await launchWithOwnPhoto(HOUR + MINUTE)
  await wait(MINUTE + 5000)
  expect(system.shown).toMatchObject([{ title: 'Your moment is about to end' }])
  await emit({
    type: 'notice',
    notice: endingSoonNotice(photo.id, Date.parse(photo.publishedAt)),
  })
  await emit({
    type: 'moment.expiresAt',
    momentId: photo.id,
    expiresAt: iso(4 * HOUR),
    totalTicMinutes: 180,
  })
  await wait(2000)
  expect(system.shown).toHaveLength(1)
  expect(minutesUntil('ending')).toEqual([])
})

test('the theme is scheduled for its reveal, and signing out cancels everything', async () => {
  await launchWithOwnPhoto(3 * HOUR)
  expect(minutesUntil('theme')).toEqual([300])
  await visit('/settings')
  await press('Sign out')
  await wait(2000)
  expect(system.scheduled.size).toBe(0)
})

test('a refused permission leaves the toggles off', async () => {
  system.granted = false
  await launchWithOwnPhoto(3 * HOUR)
  await visit('/settings')
  await after(() =>
    fireEvent(screen.getByLabelText("Today's theme"), 'valueChange', true)
  )
  expect(screen.UNSAFE_getAllByType(Switch).map(({ props }) => props.value)).toEqual([
    false,
    false,
    false,
  ])
  expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen()
  expect(system.scheduled.size).toBe(0)
})
