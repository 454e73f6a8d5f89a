import type { Upload } from 'tus-js-client'
import { blobAt } from './files.web'

/** After a cut a browser replays the whole request by itself, in vain, so a cut costs one chunk. */
const CHUNK_BYTES = 4 * 1024 * 1024

export async function resumableSource(uri: string): Promise<[Blob, Upload['options']]> {
  return [await blobAt(uri), { chunkSize: CHUNK_BYTES }]
}
