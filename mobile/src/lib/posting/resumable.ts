// Only ever loaded with `import()`: most visits send nothing.
import { DetailedError, Upload } from 'tus-js-client'
import { apiUrl, authHeaders, type RawReply } from '@/lib/server/http'
import { resumableSource } from './transport'

export type ResumableUpload = {
  uri: string
  /** The server's name for an upload that was begun earlier. */
  uploadId: string | null
  signal: AbortSignal
  onCreated: (uploadId: string) => void
  onProgress: (fraction: number) => void
  /** The server holds this many bytes. */
  onAccepted: (bytes: number) => void
}

/** One attempt to send the rest of a file through tus. Rejects if the server gave no answer. */
export async function sendRest(job: ResumableUpload): Promise<RawReply> {
  const { uploadId, signal } = job
  const [file, transport] = await resumableSource(job.uri)
  return new Promise((resolve, reject) => {
    const upload = new Upload(file, {
      ...transport,
      // Given both, tus starts from nothing after any failed HEAD, such as a proxy's 502.
      ...(uploadId
        ? { uploadUrl: apiUrl(`/uploads/${uploadId}`) }
        : { endpoint: apiUrl('/uploads') }),
      headers: authHeaders(),
      retryDelays: null,
      fingerprint: async () => job.uri,
      storeFingerprintForResuming: false,
      // tus forgets an abort that comes while it opens the file.
      onBeforeRequest() {
        if (signal.aborted) throw new Error('The upload was stopped.')
      },
      onUploadUrlAvailable: () => job.onCreated(upload.url?.split('/').pop() ?? ''),
      onProgress: (sent, total) => job.onProgress(sent / total),
      onAfterResponse: (_, reply) =>
        job.onAccepted(Number(reply.getHeader('Upload-Offset') ?? 0)),
      onSuccess: () => resolve({ status: 204, body: '' }),
      onError(error) {
        const reply = error instanceof DetailedError && error.originalResponse
        // A Wi-Fi sign-in page says 200 to anything.
        if (!reply || reply.getStatus() < 400) reject(error)
        else resolve({ status: reply.getStatus(), body: reply.getBody() })
      },
    })
    signal.addEventListener('abort', () => void upload.abort().then(reject))
    upload.start()
  })
}
