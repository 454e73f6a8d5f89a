jest.mock('react-native-vision-camera', () => require('../support/camera'))
