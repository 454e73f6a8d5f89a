jest.mock('expo-task-manager', () => require('../support/background'))
jest.mock('expo-background-task', () => require('../support/background'))
