// Like the real one, it saves a new file in the cache, and fails on what it cannot decode.
jest.mock('expo-image-manipulator', () => {
  const { File, Paths } = require('expo-file-system')
  const manipulate = (uri) => ({
    size: { width: 3024, height: 4032 },
    release() {},
    resize(size) {
      return Object.assign(this, { size })
    },
    async renderAsync() {
      if (new File(uri).textSync() === 'undecodable') throw new Error('Could not load.')
      const { width, height } = this.size
      async function saveAsync({ format }) {
        const saved = new File(Paths.cache, `resized.${format}`)
        saved.write(`${width}x${height} ${format}`)
        return { uri: saved.uri, width, height }
      }
      return { width, height, saveAsync, release() {} }
    },
  })
  return { SaveFormat: { JPEG: 'jpeg', PNG: 'png' }, ImageManipulator: { manipulate } }
})
