// The only pictures on a phone's disk. expo-image's own cache cannot forget one picture for
// certain, and ignores how long the server says to keep it, so `Picture` leaves it empty.
import { Directory, File, Paths } from 'expo-file-system'
import { Image } from 'expo-image'
import { type MediaSource, mediaSource } from './mediaSource'

const shelf = (): Directory => new Directory(Paths.cache, 'pictures')

export function pictureSource(key: string): MediaSource {
  const file = new File(shelf(), key)
  return file.exists ? { uri: file.uri } : mediaSource(key)
}

export async function shelvePicture(key: string): Promise<void> {
  const file = new File(shelf(), key)
  if (file.exists) return
  const { uri, headers } = mediaSource(key)
  shelf().create({ idempotent: true })
  // Android writes as it downloads, so a picture gets its name only once it is whole.
  const arriving = new File(Paths.cache, 'arriving-picture')
  await File.downloadFileAsync(uri, arriving, { headers, idempotent: true })
  await arriving.move(file)
}

export function dropPicturesExcept(keys: string[]): void {
  for (const file of shelf().exists ? shelf().list() : [])
    if (!keys.includes(file.name)) file.delete()
  // iOS puts a picture's blurred placeholder there whatever the cache policy.
  void Image.clearDiskCache()
}
