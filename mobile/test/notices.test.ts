import { endingSoonNotice, HOUR, MINUTE, themeNotice, ticNotice } from '@moments/core'
import { Switch } from 'react-native'
import {
  after,
  emit,
  fireEvent,
  iso,
  lastToast,
  launch,
  me,
  photoBy,
  press,
  screen,
  sent,
  server,
  setAppState,
  visit,
  wait,
} from './support/app'
import { registered, wakeApp } from './support/background'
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
  Object.assign(system, { granted: true, lateMs: 0 })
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
  expect(system.shown).toMatchObject([
    { title: '😍 @friend gave you +2 h', banner: true },
  ])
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
  expect([system.scheduled.size, registered.size]).toEqual([0, 0])
})

test('a refused permission leaves the toggles off, and nothing is shown', async () => {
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
  await emit({ type: 'notice', notice: themeNotice('today') })
  expect([system.shown, lastToast()]).toEqual([[], undefined])
})

test('an open app shows a notice on time, though the system would put it off', async () => {
  system.lateMs = 3 * MINUTE
  await launchWithOwnPhoto(HOUR + 10_000)
  await wait(11_000)
  expect(system.shown).toMatchObject([{ title: 'Your moment is about to end' }])
  expect(minutesUntil('ending')).toEqual([])
})

const ticAt = (at, momentId) =>
  ticNotice({ id: at, momentId, level: 4, giverHandle: 'friend', at })

/** Has the server remember these notices, as the real one does. */
function serverHas(...notices) {
  server.replies['GET /notices/missed'] = (query) => ({
    items: notices.filter(({ at }) => !at || at >= query.get('since')),
    serverTime: iso(),
  })
}

test('a return announces only what was missed, with several endings as one', async () => {
  const photo = await launchWithOwnPhoto(5 * HOUR)
  const heard = ticAt(iso(), photo.id)
  await emit({ type: 'notice', notice: heard })
  const endings = [endingSoonNotice('first', 1), endingSoonNotice('second', 1)]
  serverHas({ ...heard, id: 'tic:summary' }, ...endings)
  for (const _ of [1, 2]) await emit({ type: 'ready', serverTime: iso() })
  expect(system.shown).toMatchObject([
    { title: heard.title },
    { title: '2 of your moments are about to end', data: { momentId: 'first' } },
  ])
})

test('a tic heard after a failed catch-up does not hide those before it', async () => {
  const photo = await launchWithOwnPhoto(5 * HOUR)
  const missed = ticAt(iso(), photo.id)
  server.replies['GET /notices/missed'] = () => ({ error: { status: 503 } })
  await emit({ type: 'ready', serverTime: iso() })
  await emit({ type: 'notice', notice: ticAt(iso(), photo.id) })
  serverHas(missed)
  await setAppState('active')
  expect(system.shown.at(-1).data.id).toBe(missed.id)
})

test('a closed app announces a tic once, and moves the hour-left notice', async () => {
  const photo = await launchWithOwnPhoto(3 * HOUR)
  expect([...registered.values()]).toEqual([15])
  await setAppState('background')
  screen.unmount()
  serverHas(ticAt(iso(), photo.id))
  Object.assign(photo, { expiresAt: iso(6 * HOUR), totalTicMinutes: 180 })
  for (const _ of [1, 2]) await after(wakeApp)
  expect(system.shown).toMatchObject([{ title: '🔥 @friend gave you +3 h' }])
  expect(minutesUntil('ending')).toEqual([300])
})
