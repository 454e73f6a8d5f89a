import { apiUrl } from './http'

/** A browser cannot put a header on a picture or video, so the media cookie speaks for it. */
export function mediaSource(key: string): { uri: string } {
  return { uri: apiUrl(`/media/${key}`) }
}
