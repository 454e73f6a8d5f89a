import { createStore, del, get, set } from 'idb-keyval'
import { type Bytes, refuseMissingFile, type WriteAt } from './captured'

const drafts = createStore('moments', 'drafts')
const uris = new Map<string, string>()
/** Fetching a blob's address copies it, which for a long clip can take most of a minute. */
const blobs = new Map<string, Blob>()

export async function blobAt(uri: string): Promise<Blob> {
  const blob = blobs.get(uri) ?? (await (await fetch(uri)).blob())
  blobs.set(uri, blob)
  return blob
}

export async function keepDraftFile(id: string, uri: string): Promise<string> {
  await set(id, await blobAt(uri), drafts)
  dropCapture(uri)
  return id
}

export function dropCapture(uri: string): void {
  URL.revokeObjectURL(uri)
  blobs.delete(uri)
}

export async function draftFileUri(name: string): Promise<string> {
  const blob = (await get<Blob>(name, drafts)) ?? refuseMissingFile()
  const uri = uris.get(name) ?? URL.createObjectURL(blob)
  uris.set(name, uri)
  blobs.set(uri, blob)
  return uri
}

export async function dropDraftFile(name: string): Promise<void> {
  dropCapture(uris.get(name) ?? '')
  uris.delete(name)
  await del(name, drafts)
}

export async function openBytes(uri: string): Promise<Bytes> {
  const blob = await blobAt(uri)
  return {
    size: blob.size,
    read: async (start, end) =>
      new Uint8Array(await blob.slice(start, end).arrayBuffer()),
  }
}

/** Grows a Blob, which the browser can keep on disk, and not a buffer. */
export async function writeDraftFile(
  name: string,
  fill: (write: WriteAt) => Promise<void>
): Promise<void> {
  let blob = new Blob()
  await fill((data, at) => {
    const gap = new Uint8Array(Math.max(0, at - blob.size))
    blob = new Blob([blob.slice(0, at), gap, data, blob.slice(at + data.length)])
  })
  await dropDraftFile(name)
  await set(name, blob, drafts)
}
