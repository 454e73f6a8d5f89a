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
