import { File } from 'expo-file-system'
import type { HttpRequest, HttpResponse, Upload } from 'tus-js-client'
import { deleteIfThere, fillFile, openBytes, pieceOf } from './files'

/** A whole recording fits in one chunk, which iOS finishes while the app is suspended. */
const CHUNK_BYTES = 40 * 1024 * 1024
const COPY_BYTES = 1024 * 1024

/** What tus takes for a slice of a file. It reads only `size`. */
type Chunk = { file: File; start: number; size: number }
type Answer = { status: number; body: string; headers: Record<string, string> }

/** The system sends whole files only, so a part of one is copied out first. */
async function copyOut({ file, start, size }: Chunk): Promise<File> {
  const source = await openBytes(file.uri)
  await fillFile(pieceOf(file), async (write) => {
    for (let at = 0; at < size; at += COPY_BYTES) {
      const end = start + Math.min(size, at + COPY_BYTES)
      write(new Uint8Array(await source.read(start + at, end)), at)
    }
  })
  return pieceOf(file)
}

function toResponse({ status, body, headers }: Answer): HttpResponse {
  const named = new Headers(headers)
  return {
    getStatus: () => status,
    getHeader: (name) => named.get(name) ?? undefined,
    getBody: () => body,
    getUnderlyingObject: () => null,
  }
}

function createRequest(method: string, url: string): HttpRequest {
  const headers: Record<string, string> = {}
  const stopping = new AbortController()
  const { signal } = stopping
  let report = (_bytesSent: number): void => {}

  async function sendChunk(chunk: Chunk): Promise<Answer> {
    try {
      const body = chunk.size === chunk.file.size ? chunk.file : await copyOut(chunk)
      return await body.upload(url, {
        httpMethod: 'PATCH',
        sessionType: 'background',
        headers,
        signal,
        onProgress: ({ bytesSent }) => report(bytesSent),
      })
    } finally {
      deleteIfThere(pieceOf(chunk.file))
    }
  }

  /** Not through the background session, which waits for a network instead of failing. */
  async function ask(): Promise<Answer> {
    const reply = await fetch(url, { method, headers, signal })
    const body = await reply.text()
    return { status: reply.status, body, headers: Object.fromEntries(reply.headers) }
  }

  return {
    getMethod: () => method,
    getURL: () => url,
    getHeader: (name) => headers[name],
    setHeader(name, value) {
      headers[name] = value
    },
    setProgressHandler(handler) {
      report = handler
    },
    send: async (chunk: Chunk | null) =>
      toResponse(await (chunk ? sendChunk(chunk) : ask())),
    abort: async () => stopping.abort(),
    getUnderlyingObject: () => null,
  }
}

/** Lets tus stream from disk. Left alone, it would read the whole file into memory. */
export async function resumableSource(uri: string): Promise<[Blob, Upload['options']]> {
  const file = new File(uri)
  const { size } = file
  const slice = async (start: number, end: number) => ({
    value: { file, start, size: end - start } satisfies Chunk,
    done: end >= size,
  })
  return [
    file,
    {
      chunkSize: CHUNK_BYTES,
      fileReader: { openFile: async () => ({ size, slice, close() {} }) },
      httpStack: { createRequest, getName: () => 'expo-file-system' },
    },
  ]
}
