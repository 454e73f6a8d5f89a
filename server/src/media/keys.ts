// A media key is "<id of a moment or avatar>_<file name>".
import { FREE_PEEK_SEC } from '@moments/core'

export const SOURCE = 'source'
export const THUMB = 'thumb.jpg'
export const CARD = 'card.avif'
export const AVATAR = 'avatar.jpg'
export const WHOLE = { photo: 'photo.jpg', peek: 'peek.mp4' } as const

export function cutName(seconds: number): string {
  return `first${seconds}s.mp4`
}

/** The one cut that is stored: it is encoded first, so that a peek can go live on it. */
export const OPENING = cutName(FREE_PEEK_SEC)

export function mediaKey(id: string, name: string): string {
  return `${id}_${name}`
}

export function splitKey(key: string): { id: string; name: string } {
  const at = key.indexOf('_')
  return at < 0
    ? { id: key, name: '' }
    : { id: key.slice(0, at), name: key.slice(at + 1) }
}
