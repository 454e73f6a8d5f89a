import type { Readable } from 'node:stream'
import type { FileLocation } from '../../base/locations'

/** Where media lasts: named files, grouped by the id of their moment or avatar. */
export interface MediaStorage {
  /** Empty for an unknown id. */
  list(id: string): Promise<string[]>
  /** Takes over finished local files, under their own names. They are durable when it resolves. */
  put(id: string, files: string[]): Promise<void>
  /** Rejects with `MediaGone` for a file that is not there. */
  read(id: string, name: string): Promise<Readable>
  /** One file, or without a name all of them. */
  remove(id: string, name?: string): Promise<void>
  locate(id: string, name: string): Promise<FileLocation>
}
