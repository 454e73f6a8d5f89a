import { Directory, File, Paths, UploadType } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import type { RawReply } from '@/lib/server/http'
import { type Captured, refuseOversize, type UploadRequest } from './captured'

/** Half again the size that the server keeps: enough to stay sharp, and quick to send. */
const UPLOAD_SIDE = 2160

// Drafts are stored by name: iOS moves the documents folder when the app is updated.
const draftFile = (name: string): File => new File(Paths.document, 'drafts', name)

async function shrunk(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri)
  const { width, height } = await context.renderAsync()
  if (Math.max(width, height) > UPLOAD_SIDE)
    context.resize(width > height ? { width: UPLOAD_SIDE } : { height: UPLOAD_SIDE })
  const image = await context.renderAsync()
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.92 })).uri
}

/** Copies a capture out of the cache, which the system may empty. Gives its stored name. */
export async function keepDraftFile(
  id: string,
  { kind, uri }: Captured
): Promise<string> {
  const file = new File(kind === 'photo' ? await shrunk(uri) : uri)
  refuseOversize(kind, file.size)
  const name = id + file.extension
  new Directory(Paths.document, 'drafts').create({ idempotent: true })
  await file.copy(draftFile(name))
  return name
}

export async function draftFileUri(name: string): Promise<string> {
  return draftFile(name).uri
}

export async function dropDraftFile(name: string): Promise<void> {
  const file = draftFile(name)
  if (file.exists) file.delete()
}

/** Streams from disk. `fetch` would read the whole file into memory. */
export function sendFile(uri: string, request: UploadRequest): Promise<RawReply> {
  return new File(uri).upload(request.url, {
    httpMethod: request.method,
    uploadType: UploadType.MULTIPART,
    fieldName: 'media',
    headers: request.headers,
    parameters: request.fields,
    signal: request.signal,
    onProgress: ({ bytesSent, totalBytes }) => request.onProgress(bytesSent / totalBytes),
  })
}
