// Like the real one, it keeps what it shows on disk unless told not to, until the disk is
// cleared. On iOS it keeps a placeholder there whatever it is told (ImageView.swift).
import { Image } from 'expo-image'
import { Platform } from 'react-native'

const disk = new Set()

function cacheOnDisk({ props: { source, placeholder, cachePolicy = 'disk' } }, before) {
  if (source?.uri && cachePolicy.includes('disk')) disk.add(source.uri)
  const blurhash = Platform.OS === 'ios' && placeholder?.blurhash
  if (blurhash && blurhash !== before?.placeholder?.blurhash) disk.add(blurhash)
}

Object.assign(Image.prototype, {
  componentDidMount() {
    cacheOnDisk(this)
  },
  componentDidUpdate(before) {
    cacheOnDisk(this, before)
  },
})

Object.assign(Image, {
  disk,
  clearDiskCache: jest.fn(async () => disk.clear()),
  clearMemoryCache: jest.fn(),
})
