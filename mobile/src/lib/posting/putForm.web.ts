import { authHeaders, type RawReply } from '@/lib/server/http'
import { blobAt } from './files.web'

export async function putForm(
  url: string,
  uri: string,
  signal: AbortSignal
): Promise<RawReply> {
  const headers = authHeaders()
  const body = new FormData()
  body.set('media', await blobAt(uri), 'media')
  const reply = await fetch(url, { method: 'PUT', headers, body, signal })
  return { status: reply.status, body: await reply.text() }
}
