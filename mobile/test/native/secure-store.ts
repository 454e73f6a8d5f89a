jest.mock('expo-secure-store', () => ({
  getItem: () => null,
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}))
