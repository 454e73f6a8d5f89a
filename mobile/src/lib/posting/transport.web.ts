import { UPLOAD_CHUNK_BYTES } from '@moments/core'
import type { Upload } from 'tus-js-client'
import { blobAt } from './files.web'

export async function resumableSource(uri: string): Promise<[Blob, Upload['options']]> {
  return [await blobAt(uri), { chunkSize: UPLOAD_CHUNK_BYTES }]
}
