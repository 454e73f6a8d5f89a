// The browser's own cache is the shelf. It keeps to the server's terms: never past a moment's end.
import { Image } from 'expo-image'
import { AppError, UNREACHABLE } from './http'
import { mediaSource } from './mediaSource'

export const pictureSource = mediaSource

export async function shelvePicture(key: string): Promise<void> {
  if (!(await Image.prefetch(mediaSource(key).uri))) throw new AppError(UNREACHABLE)
}

export function dropPicturesExcept(_keys: string[]): void {}
