jest.mock('react-native-share', () => ({
  __esModule: true,
  Social: { InstagramStories: 'instagramstories', FacebookStories: 'facebookstories' },
  default: { open: jest.fn(), shareSingle: jest.fn(), isPackageInstalled: jest.fn() },
}))
