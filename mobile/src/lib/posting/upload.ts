import { MINUTE, type ReplyOf, SECOND } from '@moments/core'
import {
  apiUrl,
  authHeaders,
  type RawReply,
  readReply,
  toAppError,
} from '@/lib/server/http'
import { readToken } from '@/lib/storage/token'
import type { UploadRequest } from './captured'
import { sendFile } from './files'

const RETRIES = 3
const STALL_MS = 2 * MINUTE

type UploadRoute = 'POST /moments' | 'PUT /me/avatar'
type Options = Partial<Pick<UploadRequest, 'headers' | 'fields' | 'onProgress'>>

function sendOnce(route: UploadRoute, uri: string, options: Options): Promise<RawReply> {
  const { headers, fields = {}, onProgress } = options
  const [method, path] = route.split(' ') as [UploadRequest['method'], string]
  const stalled = new AbortController()
  let timer: ReturnType<typeof setTimeout> | undefined
  const progressed = (fraction: number): void => {
    clearTimeout(timer)
    timer = setTimeout(() => stalled.abort(), STALL_MS)
    onProgress?.(fraction)
  }
  progressed(0)
  return sendFile(uri, {
    method,
    url: apiUrl(path),
    headers: { ...authHeaders(), ...headers },
    fields,
    signal: stalled.signal,
    onProgress: progressed,
  }).finally(() => clearTimeout(timer))
}

/** Tries again when the network or the server failed, but not when the file was refused. */
export async function upload<Route extends UploadRoute>(
  route: Route,
  uri: string,
  options: Options = {}
): Promise<ReplyOf<Route>> {
  const token = readToken()
  for (let retry = 0; ; retry++) {
    try {
      return await readReply(() => sendOnce(route, uri, options))
    } catch (error) {
      const { status } = toAppError(error)
      if (retry === RETRIES || (status >= 400 && status < 500)) throw error
      await new Promise((resolve) => setTimeout(resolve, SECOND * 2 ** retry))
      if (readToken() !== token) throw error
    }
  }
}
