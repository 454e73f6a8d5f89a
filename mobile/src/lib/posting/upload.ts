import type { Moment, User } from '@moments/core'
import { AppError, apiUrl, authHeaders, readReply } from '@/lib/server/http'
import { readToken } from '@/lib/storage/token'
import { dropCapture } from './files'
import { lightenPhoto } from './intake'
import { untilStalled, withRetries } from './patience'
import { putForm } from './putForm'
import type { ResumableUpload } from './resumable'

/** Sends what the server does not have yet of a draft's file. */
export function sendBytes(job: ResumableUpload): Promise<unknown> {
  return readReply(() =>
    untilStalled(async (signal, moved) => {
      const onProgress = (fraction: number): void => {
        moved()
        job.onProgress(fraction)
      }
      return (await import('./resumable')).sendRest({ ...job, signal, onProgress })
    }, job.signal)
  )
}

/** Lets the server free an unfinished upload now. If it does not hear, the upload expires. */
export function abandonUpload(uploadId: string): void {
  const headers = { ...authHeaders(), 'Tus-Resumable': '1.0.0' }
  fetch(apiUrl(`/uploads/${uploadId}`), { method: 'DELETE', headers }).catch(() => {})
}

/** Makes a moment of a finished upload. The same key gives the same moment. */
export function claimUpload(
  key: string,
  fields: Record<string, string>,
  cancelled: AbortSignal
): Promise<Moment> {
  const body = new FormData()
  for (const [name, value] of Object.entries(fields)) body.append(name, value)
  const headers = { ...authHeaders(), 'Idempotency-Key': key }
  return readReply(() =>
    untilStalled(async (signal) => {
      const reply = await fetch(apiUrl('/moments'), {
        method: 'POST',
        headers,
        body,
        signal,
      })
      return { status: reply.status, body: await reply.text() }
    }, cancelled)
  )
}

/** Sends a picked photo as the avatar, and leaves no copy of it on the device. */
export async function uploadAvatar(picked: string): Promise<User> {
  const token = readToken()
  const { uri } = await lightenPhoto(picked)
  const url = apiUrl('/me/avatar')
  return withRetries(() => {
    if (readToken() !== token) throw new AppError('Sign in to continue.', 401)
    return readReply<User>(() => untilStalled((signal) => putForm(url, uri, signal)))
  }).finally(() => dropCapture(uri))
}
