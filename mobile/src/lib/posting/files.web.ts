import { createStore, del, get, set } from 'idb-keyval'
import { AppError, type RawReply } from '@/lib/server/http'
import { type Captured, refuseOversize, type UploadRequest } from './captured'

const drafts = createStore('moments', 'drafts')
const uris = new Map<string, string>()

const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob()

export async function keepDraftFile(
  id: string,
  { kind, uri }: Captured
): Promise<string> {
  const blob = await blobAt(uri)
  refuseOversize(kind, blob.size)
  await set(id, blob, drafts)
  uris.set(id, uri)
  return id
}

export async function draftFileUri(name: string): Promise<string> {
  const blob = await get<Blob>(name, drafts)
  if (!blob) throw new AppError("This browser has cleared the draft's file.")
  const uri = uris.get(name) ?? URL.createObjectURL(blob)
  uris.set(name, uri)
  return uri
}

export async function dropDraftFile(name: string): Promise<void> {
  URL.revokeObjectURL(uris.get(name) ?? '')
  uris.delete(name)
  await del(name, drafts)
}

/** XMLHttpRequest, because `fetch` reports no upload progress. */
export async function sendFile(uri: string, request: UploadRequest): Promise<RawReply> {
  const form = new FormData()
  for (const [name, value] of Object.entries(request.fields)) form.set(name, value)
  form.set('media', await blobAt(uri), 'media')
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest()
    xhr.open(request.method, request.url)
    for (const [name, value] of Object.entries(request.headers))
      xhr.setRequestHeader(name, value)
    xhr.upload.onprogress = ({ loaded, total }) => request.onProgress(loaded / total)
    xhr.onload = () => resolve({ status: xhr.status, body: xhr.responseText })
    xhr.onerror = reject
    xhr.onabort = reject
    request.signal.onabort = () => xhr.abort()
    xhr.send(form)
  })
}
