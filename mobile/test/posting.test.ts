import { Directory, File, Paths, UploadType } from 'expo-file-system'
import { ImageManipulator } from 'expo-image-manipulator'
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker'
import { Linking } from 'react-native'
import {
  after,
  button,
  fireEvent,
  launch,
  me,
  photoBy,
  press,
  screen,
  setAppState,
  wait,
} from './support/app'
import { answers, CAMERA_DELAY_MS, recordings } from './support/camera'

const upload = jest.spyOn(File.prototype, 'upload')
const draftFiles = () => new Directory(Paths.document, 'drafts').list()

async function openCamera(permissions) {
  Object.assign(answers, { camera: true, microphone: true }, permissions)
  upload.mockResolvedValue({
    status: 200,
    body: JSON.stringify(photoBy(me, { status: 'pending' })),
  })
  await launch()
  await press('Camera')
  await wait(CAMERA_DELAY_MS)
}

async function choosePeek(delayMs = CAMERA_DELAY_MS) {
  await after(() => fireEvent.press(screen.getByRole('radio', { name: 'peek' })))
  await wait(delayMs)
}

test('a photo is shrunk, kept outside the cache, streamed from disk and then let go', async () => {
  await openCamera()
  await press('Take photo')
  expect(ImageManipulator.manipulate().resize).toHaveBeenCalledWith({ height: 2160 })
  const [kept] = draftFiles()
  expect(kept.textSync()).toBe('shot.jpg')

  await press('Publish')
  expect(upload.mock.contexts[0].uri).toBe(kept.uri)
  expect(upload.mock.calls).toMatchObject([
    [
      'http://localhost:3000/api/moments',
      {
        uploadType: UploadType.MULTIPART,
        fieldName: 'media',
        parameters: { kind: 'photo' },
        headers: { Authorization: 'Bearer secret-token' },
      },
    ],
  ])
  expect(screen.getByText('Checking…')).toBeOnTheScreen()
  expect(draftFiles()).toEqual([])
})

test('a failing upload is retried three times under one key, and its draft stays', async () => {
  await openCamera()
  upload.mockRejectedValue(new Error('The network is down.'))
  await press('Take photo')
  await press('Publish')
  await wait(30_000)
  const keys = upload.mock.calls.map(([, { headers }]) => headers['Idempotency-Key'])
  expect(keys).toEqual(Array(4).fill(keys[0]))
  expect(keys[0]).toHaveLength(21)
  expect(screen.getByText('Your photo is kept as a draft')).toBeOnTheScreen()
  expect(draftFiles()).toHaveLength(1)
})

test('a recording shows the time used and stops at 60 s', async () => {
  await openCamera()
  await choosePeek()
  await press('Start recording')
  await wait(12_000)
  expect(screen.getByText('0:12 / 1:00')).toBeOnTheScreen()
  await wait(48_000)
  await wait(100)
  expect(recordings.at(-1)).toEqual({ enableAudio: true })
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
  expect(recordings.at(-1)).toEqual({ enableAudio: false })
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

test('a long library clip goes through Trim, and the server is told where to cut', async () => {
  await openCamera()
  const clip = new File(Paths.cache, 'long.mov')
  clip.write('long')
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ type: 'video', uri: clip.uri, duration: 95_000 }],
  })
  await press('Pick from library')
  await after(() =>
    fireEvent(screen.getByLabelText('End'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    })
  )
  await press('Next')
  await after(() => fireEvent.changeText(screen.getByLabelText('Text on top'), 'שלום 🌅'))
  await press('Publish')
  expect(upload.mock.lastCall[1].parameters).toMatchObject({
    kind: 'peek',
    trimStartSec: '1',
    trimEndSec: '61',
    overlayText: 'שלום 🌅',
  })
})
