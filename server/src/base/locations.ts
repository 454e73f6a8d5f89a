import { once } from 'node:events'
import { request as http, type IncomingMessage } from 'node:http'
import { request as https } from 'node:https'
import { pipeline, type Readable } from 'node:stream'
import { SECOND } from '@moments/core'

/** A request to the media store. Its signature is in the headers, and never reaches a client. */
export type SignedRequest = {
  url: string
  method: string
  headers: Record<string, string>
}
export type FileLocation = { path: string } | SignedRequest

const SILENCE_MS = 30 * SECOND

/** The store cannot be reached, or has refused. Trying again later may work. */
export class StoreDown extends Error {
  readonly code = 'STORE_DOWN'
}

/** Streams both ways, where `fetch` would hold a body in memory. */
export async function askStore(
  { url, ...options }: SignedRequest,
  body?: Readable
): Promise<IncomingMessage> {
  const request = (url.startsWith('https:') ? https : http)(url, {
    ...options,
    timeout: SILENCE_MS,
  })
  request.on('timeout', () => request.destroy(new Error('The store fell silent.')))
  // A failure shows through the request until it is answered, and through the answer after.
  request.on('error', () => {})
  if (body) pipeline(body, request, () => {})
  else request.end()
  const [response] = await once(request, 'response').catch((cause) => {
    throw new StoreDown('The media store cannot be reached.', { cause })
  })
  return response
}
