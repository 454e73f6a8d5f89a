jest.mock('expo-notifications', () => require('../support/notifications'))
