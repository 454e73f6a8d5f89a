jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}))
