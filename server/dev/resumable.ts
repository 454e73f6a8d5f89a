// One person's side of tus, request by request, for the tests and the benchmarks.
import type { Moment } from '@moments/core'
import type { Client } from './client'

export function tusFetch(
  { url, token }: Client,
  method: string,
  id: string,
  headers: Record<string, string> = {},
  body?: Uint8Array
): Promise<Response> {
  return fetch(`${url}/api/uploads${id && `/${id}`}`, {
    method,
    headers: { authorization: `Bearer ${token}`, 'tus-resumable': '1.0.0', ...headers },
    body: body as BodyInit,
  })
}

export const announce = (sender: Client, size: number): Promise<Response> =>
  tusFetch(sender, 'POST', '', { 'upload-length': `${size}` })

/** Gives the new upload's id. */
export async function beginUpload(sender: Client, size: number): Promise<string> {
  const reply = await announce(sender, size)
  if (!reply.ok) throw new Error(`tus gave ${reply.status}: ${await reply.text()}`)
  return reply.headers.get('location')?.split('/').pop() as string
}

export const chunkHeaders = (offset: number): Record<string, string> => ({
  'content-type': 'application/offset+octet-stream',
  'upload-offset': `${offset}`,
})

export const sendChunk = (
  sender: Client,
  id: string,
  offset: number,
  bytes: Uint8Array
): Promise<Response> => tusFetch(sender, 'PATCH', id, chunkHeaders(offset), bytes)

export async function offsetOf(sender: Client, id: string): Promise<number> {
  return Number((await tusFetch(sender, 'HEAD', id)).headers.get('upload-offset') ?? NaN)
}

export async function uploadWhole(sender: Client, file: Uint8Array): Promise<string> {
  const id = await beginUpload(sender, file.length)
  await sendChunk(sender, id, 0, file)
  return id
}

export function claimForm(
  uploadId: string,
  fields: Record<string, unknown> = {}
): FormData {
  const form = new FormData()
  for (const [name, value] of Object.entries({ kind: 'photo', ...fields, uploadId }))
    form.set(name, String(value))
  return form
}

export function claim(
  sender: Client,
  uploadId: string,
  fields?: Record<string, unknown>
): Promise<Moment> {
  return sender.ok('POST /moments', claimForm(uploadId, fields))
}
