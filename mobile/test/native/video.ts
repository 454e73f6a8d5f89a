jest.mock('expo-video/build/NativeVideoModule', () => ({
  VideoPlayer: require('../support/video').VideoPlayer,
}))
