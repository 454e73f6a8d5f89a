jest.mock('expo-keep-awake', () => {
  const tags = new Set()
  return {
    ...jest.requireActual('expo-keep-awake'),
    tags,
    activateKeepAwakeAsync: async (tag) => void tags.add(tag),
    deactivateKeepAwake: async (tag) => void tags.delete(tag),
  }
})
