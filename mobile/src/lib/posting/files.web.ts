import { createStore, del, get, set } from 'idb-keyval'
import { type Bytes, refuseMissingFile, type WriteAt } from './captured'

const drafts = createStore('moments', 'drafts')
const uris = new Map<string, string>()

export const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob()

export async function keepDraftFile(id: string, uri: string): Promise<string> {
  await set(id, await blobAt(uri), drafts)
  dropCapture(uri)
  return id
}

export function dropCapture(uri: string): void {
  URL.revokeObjectURL(uri)
}

export async function draftFileUri(name: string): Promise<string> {
  const blob = (await get<Blob>(name, drafts)) ?? refuseMissingFile()
  const uri = uris.get(name) ?? URL.createObjectURL(blob)
  uris.set(name, uri)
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
