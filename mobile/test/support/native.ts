// Stand-ins for native code. Where a library has a seam below its JavaScript, that is used.
import { Image } from 'expo-image'

jest.mock('react-native-nitro-modules', () => ({}))
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
)
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
)
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock')
)
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}))
jest.mock('expo-video/build/NativeVideoModule', () => ({
  VideoPlayer: require('./video').VideoPlayer,
}))
jest.mock('react-native-vision-camera', () => require('./camera'))
jest.mock('expo-notifications', () => require('./notifications'))
jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: jest.fn(),
  Asset: { create: jest.fn() },
}))
jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchImageLibraryAsync: jest.fn(),
}))
jest.mock('expo-secure-store', () => ({
  getItem: () => null,
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}))
jest.mock('react-native-share', () => ({
  __esModule: true,
  Social: { InstagramStories: 'instagramstories', FacebookStories: 'facebookstories' },
  default: { open: jest.fn(), shareSingle: jest.fn(), isPackageInstalled: jest.fn() },
}))
jest.mock('expo-image-manipulator', () => {
  const resize = jest.fn()
  const manipulate = (uri) => ({
    resize,
    renderAsync: async () => ({
      width: 3024,
      height: 4032,
      saveAsync: async () => ({ uri }),
    }),
  })
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } }
})
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 400, height })
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(800),
    measureFirstChildLayout: sized(800),
    measureItemLayout: sized(550),
  }
})

Object.assign(Image, { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() })
