import { apiUrl, authHeaders } from './http'

export type MediaSource = { uri: string; headers?: Record<string, string> }

export function mediaSource(key: string): MediaSource {
  return { uri: apiUrl(`/media/${key}`), headers: authHeaders() }
}
