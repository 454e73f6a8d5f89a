import { File } from 'expo-file-system'
import { Asset, requestPermissionsAsync } from 'expo-media-library'
import { Linking, Share } from 'react-native'
import StoryShare from 'react-native-share'
import {
  friend,
  lastToast,
  launch,
  me,
  peekBy,
  photoBy,
  press,
  screen,
  visit,
} from './support/app'

async function chooseOn(moment, action) {
  const story = moment.kind === 'peek' ? 'story.mp4' : 'story.jpg'
  await launch([moment], {
    [`GET /moments/${moment.id}/export`]: () => ({ mediaKey: 'captioned.mp4' }),
    [`GET /moments/${moment.id}/story`]: () => ({ mediaKey: story }),
  })
  await press('More')
  await press(action)
  return `https://moments.example/m/${moment.id}`
}

function phoneHas({ appId, installed }) {
  process.env.EXPO_PUBLIC_FACEBOOK_APP_ID = appId
  Linking.canOpenURL.mockResolvedValue(installed)
  StoryShare.isPackageInstalled.mockResolvedValue({ isInstalled: installed })
}

const downloaded = (name) => `file:///mock/cache/shared/${name}`

test.each([
  ['peek', peekBy, () => 'captioned.mp4'],
  ['photo', photoBy, ({ mediaKey }) => mediaKey],
])(
  'saving adds an own %s to the library, asking only to write',
  async (kind, by, file) => {
    requestPermissionsAsync.mockResolvedValue({ granted: true })
    const moment = by(me)
    await chooseOn(moment, `Save ${kind}`)
    expect(requestPermissionsAsync).toHaveBeenCalledWith(true, [])
    expect(Asset.create).toHaveBeenCalledWith(downloaded(file(moment)))
  }
)

test('saving without permission says so', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false })
  await chooseOn(peekBy(me), 'Save peek')
  expect(lastToast()).toBe("Can't save without permission")
  expect(Asset.create).not.toHaveBeenCalled()
})

test.each([
  ['Instagram', peekBy, { backgroundVideo: downloaded('story.mp4') }],
  ['Facebook', photoBy, { backgroundImage: downloaded('story.jpg') }],
])("a story in %s gets the server's story copy", async (app, by, background) => {
  phoneHas({ appId: '123', installed: true })
  const link = await chooseOn(by(me), `${app} story`)
  expect(StoryShare.shareSingle).toHaveBeenCalledWith({
    social: `${app.toLowerCase()}stories`,
    appId: '123',
    attributionURL: link,
    ...background,
  })
})

test('Facebook is told that a peek is a video', async () => {
  phoneHas({ appId: '123', installed: true })
  await chooseOn(peekBy(me), 'Facebook story')
  expect(StoryShare.received.mock.calls).toEqual([[expect.stringMatching(/^video\//)]])
})

test.each([
  { appId: '', installed: true },
  { appId: '123', installed: false },
])('with %j a story goes through the system sheet', async (phone) => {
  phoneHas(phone)
  const link = await chooseOn(peekBy(me), 'Instagram story')
  expect(StoryShare.open.mock.calls).toMatchObject([
    [{ url: downloaded('story.mp4'), message: link }],
  ])
})

test.each([
  ['friends', 'everyone', 2],
  ['friends', 'friends', 0],
  ['none', 'everyone', 0],
])(
  'with relation %s, a moment for %s offers %i stories',
  async (relation, audience, count) => {
    await launch([photoBy(friend, { audience })], {
      [`GET /users/${friend.id}`]: () => ({ ...friend, relation }),
    })
    await press('More')
    expect(screen.getByText('Send link')).toBeOnTheScreen()
    expect(screen.queryAllByText(/ story$/)).toHaveLength(count)
    expect(screen.queryByText('Save photo')).toBeNull()
  }
)

test('a link goes through the system sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({})
  const link = await chooseOn(peekBy(me), 'Send link')
  expect(share.mock.lastCall[0].message).toContain(link)
})

test('my data is streamed to disk with the token, and offered to the system sheet', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync')
  await launch()
  await visit('/settings')
  await press('Download my data')
  expect(download.mock.lastCall).toMatchObject([
    expect.stringMatching(/\/api\/me\/export$/),
    {},
    { headers: { Authorization: 'Bearer secret-token' } },
  ])
  expect(StoryShare.open.mock.lastCall).toMatchObject([
    { url: downloaded('my-moments.zip'), type: 'application/zip' },
  ])
})
