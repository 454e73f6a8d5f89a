import { requestMediaLibraryPermissionsAsync } from 'expo-image-picker'
import { tags as keptAwake } from 'expo-keep-awake'
import { router } from 'expo-router'
import { Linking, StyleSheet } from 'react-native'
import {
  after,
  button,
  fireEvent,
  friend,
  me,
  press,
  screen,
  setAppState,
  wait,
} from './support/app'
import { CAMERA_DELAY_MS, recordings } from './support/camera'
import {
  cachedFiles,
  choose,
  choosePeek,
  draftFiles,
  generated,
  openCamera,
  pick,
} from './support/posting'
import { network } from './support/uploads'
import { players } from './support/video'

const longClip = generated(
  'long.mov',
  '-f lavfi -i testsrc2=s=64x48:r=2:d=95 -f lavfi -i sine=d=95:r=8000 -g 10 -preset ultrafast -metadata location=+48.8577+002.2950/'
)
const VIDEO = { type: 'video', duration: 95_000 }

async function nudge(handle, actionName, times = 1) {
  for (let time = 0; time < times; time++)
    await after(() =>
      fireEvent(screen.getByRole('adjustable', { name: handle }), 'accessibilityAction', {
        nativeEvent: { actionName },
      })
    )
}

test.each([
  ['a.heic', 'pixels', '1080x1440 jpeg'],
  ['clear.png', 'pixels', '1080x1440 png'],
  ['odd.avif', 'undecodable', 'undecodable'],
])(
  '%s is kept as the server would keep it, and no copy stays in a cache',
  async (name, content, kept) => {
    await openCamera()
    await pick(name, content, { type: 'image' })
    expect(draftFiles().map((file) => file.textSync())).toEqual([kept])
    expect(cachedFiles()).toEqual([])
    expect(
      screen.UNSAFE_getAllByProps({ accessibilityLabel: 'Your photo' })[0].props
        .cachePolicy
    ).toBe('none')
  }
)

test.each([
  ['still.gif', '-frames:v 1', 'New photo'],
  ['still.webp', '-frames:v 1', 'New photo'],
  ['moving.gif', '-t 4', 'New peek'],
  ['moving.webp', '-t 4 -c:v libwebp_anim', 'New peek'],
  ['long.gif', '-t 70', 'Trim'],
])('%s leads to the right screen', async (name, options, title) => {
  await openCamera()
  await pick(name, generated(name, `-f lavfi -i testsrc=s=32x32:r=2 ${options}`), {
    type: 'image',
  })
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen()
})

test('a recording keeps the screen on, outlasts a banner, and is kept when the app is left', async () => {
  await openCamera()
  await choosePeek()
  await press('Start recording')
  expect(keptAwake.size).toBe(1)
  await setAppState('inactive')
  await setAppState('active')
  await wait(5000)
  expect(button('Stop recording')).toBeEnabled()
  await setAppState('background')
  await setAppState('active')
  expect(screen.getByText(/30 min of given time unlocks/)).toBeOnTheScreen()
  expect([keptAwake.size, draftFiles().length, cachedFiles()]).toEqual([0, 1, []])
})

test('a recording shows the time used and stops at 60 s', async () => {
  await openCamera()
  await choosePeek()
  await press('Start recording')
  await wait(12_000)
  expect(screen.getByText('0:12 / 1:00')).toBeOnTheScreen()
  await wait(48_000)
  await wait(100)
  expect(recordings.at(-1)).toEqual({
    enableAudio: true,
    targetResolution: { width: 720, height: 1280 },
    targetBitRate: 4_000_000,
  })
  expect(screen.getByText(/5 h 30 min of given time unlocks all of it/)).toBeOnTheScreen()
})

test('the shutter waits out each change of the camera, and a double tap stops nothing', async () => {
  await openCamera()
  const changes = [
    () => choosePeek(0),
    () => press('Switch camera'),
    async () => {
      await setAppState('background')
      await wait(CAMERA_DELAY_MS)
      await setAppState('active')
    },
  ]
  for (const change of changes) {
    await change()
    expect(button('Start recording')).toBeDisabled()
    await wait(CAMERA_DELAY_MS)
    expect(button('Start recording')).toBeEnabled()
  }
  await press('Start recording')
  expect(button('Stop recording')).toBeDisabled()
  await wait(1000)
  await press('Stop recording')
  expect(screen.getByText(/starts unlocked/)).toBeOnTheScreen()
})

test('a denied microphone still records, silently, and says so', async () => {
  await openCamera({ microphone: false })
  await choosePeek()
  expect(screen.getByText(/this peek will be silent/)).toBeOnTheScreen()
  await press('Start recording')
  await wait(2000)
  await press('Stop recording')
  expect(recordings.at(-1)).toMatchObject({ enableAudio: false })
  expect(screen.getByText(/starts unlocked/)).toBeOnTheScreen()
})

test('a denied camera or library is explained, with a link to settings', async () => {
  await openCamera({ camera: false })
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen()
  await press('Open settings')
  requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: false })
  await press('Pick from library')
  expect(screen.getByText('Library access is off')).toBeOnTheScreen()
  await press('Open settings')
  expect(Linking.openSettings).toHaveBeenCalledTimes(2)
})

test('a long clip is cut on the phone from a key frame, without its place, and the server is told where', async () => {
  await openCamera()
  await pick('long.mov', longClip, VIDEO)
  await nudge('Start', 'increment', 47)
  await nudge('End', 'increment', 7)
  expect(screen.getByText('0:47 to 1:07 · 20 s')).toBeOnTheScreen()
  expect(screen.getByText(/Freezes at 0:50/)).toBeOnTheScreen()
  expect(players.map(({ currentTime }) => Math.round(currentTime))).toContain(67)
  await press('Next')
  await after(() => fireEvent.changeText(screen.getByLabelText('Text on top'), 'שלום 🌅'))
  await press('Publish')
  await wait(1000)
  expect(network.claims).toMatchObject([
    { kind: 'peek', trimStartSec: '2.000', trimEndSec: '22.000', overlayText: 'שלום 🌅' },
  ])
  const [{ bytes }] = network.uploads
  expect(bytes.length / longClip.length).toBeLessThan(0.3)
  expect([longClip.includes('+48.8577'), bytes.includes('+48.8577')]).toEqual([
    true,
    false,
  ])
})

test('a clip that cannot be cut here goes whole, and one of unknown length keeps its first minute', async () => {
  await openCamera()
  await pick('odd.mov', 'unreadable', VIDEO)
  await nudge('End', 'increment')
  for (const step of ['Next', 'Publish', 'Camera']) await press(step)
  await pick('odder.mov', 'unreadable', { type: 'video', duration: null })
  expect(screen.getByText(/its first minute is published/)).toBeOnTheScreen()
  await press('Publish')
  expect(network.claims).toMatchObject([
    { trimStartSec: '1.000', trimEndSec: '61.000' },
    { trimStartSec: '0.000', trimEndSec: '60.000' },
  ])
  expect(network.uploads.map(({ bytes }) => `${bytes}`)).toEqual([
    'unreadable',
    'unreadable',
  ])
})

test('Trim asks for frames once the player is ready, and keeps its handles out of the way of Back', async () => {
  await openCamera()
  await pick('long.mov', longClip, VIDEO)
  const hidden = { includeHiddenElements: true }
  expect(screen.queryAllByTestId('frame', hidden)).toEqual([])
  for (const player of players) {
    player.generateThumbnailsAsync = async (times) =>
      times.map((requestedTime) => ({ requestedTime }))
    await after(() => player.emit('statusChange', { status: 'readyToPlay' }))
  }
  expect(screen.getAllByTestId('frame', hidden)).toHaveLength(7)

  const SCREEN_PADDING = 24
  const { marginHorizontal } = StyleSheet.flatten(
    screen.getByTestId('trimmer').props.style
  )
  expect(SCREEN_PADDING + marginHorizontal).toBeGreaterThan(30)
  expect(screen.UNSAFE_getAllByType('RNSScreen').at(-1).props.gestureEnabled).toBe(false)
})

test.each(['Trim', 'Compose'])(
  "the system's Back asks before leaving %s",
  async (name) => {
    await openCamera()
    await pick('long.mov', longClip, VIDEO)
    if (name === 'Compose') await press('Next')
    await after(() => router.back())
    expect(screen.getByText('Leave without publishing?')).toBeOnTheScreen()
    await press('Discard')
    expect(screen.getByRole('heading', { name: 'New moment' })).toBeOnTheScreen()
    expect(draftFiles()).toEqual([])
  }
)

test('the field is above the picture, out of reach of the keyboard, and @ offers friends', async () => {
  const friends = (query) => ({
    items: [friend].filter(({ handle }) => handle.startsWith(query.get('q'))),
    nextCursor: null,
  })
  await openCamera({}, { 'GET /friends': friends })
  await pick('short.mov', 'clip', { type: 'video', duration: 9000 })
  const order = screen.root
    .findAll(({ type, props }) => type === 'TextInput' || props.testID === 'draft-frame')
    .map(({ type }) => type)
  expect(order[0]).toBe('TextInput')

  const type = (text) =>
    after(() => fireEvent.changeText(screen.getByLabelText('Text on top'), text))
  await type('Lunch with @x')
  expect(screen.getByText(/No friend matches/)).toBeOnTheScreen()
  await type('Lunch with @f')
  await press('Mention @friend')
  expect(button('Remove @friend')).toBeOnTheScreen()
  await press('Publish')
  expect(network.claims).toMatchObject([
    { overlayText: 'Lunch with ', mentions: `["${friend.id}"]` },
  ])
})

test.each([
  [30, 'Everyone', 'Friends'],
  [15, 'Friends', 'Everyone'],
])(
  'at %i, each post starts at %s, whatever was chosen last',
  async (age, usual, other) => {
    const user = { ...me, birthDate: `${new Date().getFullYear() - age}-01-01` }
    await openCamera({}, { 'GET /me': () => user })
    await press('Take photo')
    await choose(other)
    for (const step of ['Publish', 'Camera']) await press(step)
    await wait(CAMERA_DELAY_MS)
    await press('Take photo')
    expect(screen.getByRole('radio', { name: usual })).toBeChecked()
    expect(
      screen.getByText(
        usual === 'Friends' ? /^Only your friends/ : /^Everyone on Moments/
      )
    ).toBeOnTheScreen()
    await press('Publish')
    expect(network.claims.map(({ audience }) => audience)).toEqual(
      [other, usual].map((name) => name.toLowerCase())
    )
  }
)
