// `received` is the type that the other app is told of, by the rules of the library's native code.
jest.mock('react-native-share', () => {
  const { Platform } = require('react-native')
  const received = jest.fn()
  const shareSingle = jest.fn(({ social, backgroundVideo }) => {
    const isAlwaysJpeg = social === 'facebookstories' && Platform.OS === 'android'
    received(backgroundVideo && !isAlwaysJpeg ? 'video/*' : 'image/jpeg')
  })
  const open = jest.fn(({ type }) => received(type))
  return {
    __esModule: true,
    Social: { InstagramStories: 'instagramstories', FacebookStories: 'facebookstories' },
    default: { open, shareSingle, received, isPackageInstalled: jest.fn() },
  }
})
