import { readFile } from 'node:fs/promises'
import decode from 'heic-decode'
import type { HeicPixels } from './heic'

/** Gives null for bytes that the decoder refuses. Any other failure is not the file's. */
export default async function decodeHeic(file: string): Promise<HeicPixels | null> {
  return decode({ buffer: await readFile(file) }).catch((error: Error) =>
    /HEI[CF]/.test(error.message) ? null : Promise.reject(error)
  )
}
