import { Asset, requestPermissionsAsync } from 'expo-media-library'
import { Linking, Share } from 'react-native'
import StoryShare from 'react-native-share'
import { lastToast, launch, me, peekBy, press } from './support/app'

async function chooseOnOwnPeek(action) {
  const peek = peekBy(me)
  await launch([peek], {
    [`GET /moments/${peek.id}/export`]: () => ({ mediaKey: 'captioned.mp4' }),
  })
  await press('More')
  await press(action)
  return `https://moments.example/m/${peek.id}`
}

function phoneHas({ appId, installed }) {
  process.env.EXPO_PUBLIC_FACEBOOK_APP_ID = appId
  Linking.canOpenURL.mockResolvedValue(installed)
  StoryShare.isPackageInstalled.mockResolvedValue({ isInstalled: installed })
}

const UNLOCKED_PART = 'file:///mock/cache/shared/first3s.mp4'

test('saving adds the captioned peek to the library, asking only to write', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true })
  await chooseOnOwnPeek('Save peek')
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, [])
  expect(Asset.create).toHaveBeenCalledWith('file:///mock/cache/shared/captioned.mp4')
})

test('saving without permission says so', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false })
  await chooseOnOwnPeek('Save peek')
  expect(lastToast()).toBe("Can't save without permission")
  expect(Asset.create).not.toHaveBeenCalled()
})

test.each(['Instagram', 'Facebook'])(
  "a locked peek's %s story gets only its unlocked part",
  async (app) => {
    phoneHas({ appId: '123', installed: true })
    const link = await chooseOnOwnPeek(`${app} story`)
    expect(StoryShare.shareSingle).toHaveBeenCalledWith({
      social: `${app.toLowerCase()}stories`,
      appId: '123',
      attributionURL: link,
      backgroundVideo: UNLOCKED_PART,
    })
  }
)

test.each([
  { appId: '', installed: true },
  { appId: '123', installed: false },
])('with %j a story goes through the system sheet', async (phone) => {
  phoneHas(phone)
  const link = await chooseOnOwnPeek('Instagram story')
  expect(StoryShare.open.mock.calls).toMatchObject([
    [{ url: UNLOCKED_PART, message: link }],
  ])
})

test('a link goes through the system sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({})
  const link = await chooseOnOwnPeek('Send link')
  expect(share.mock.lastCall[0].message).toContain(link)
})
