import { mkdir, open, readdir, rename, rm } from 'node:fs/promises'
import { basename, dirname, join } from 'node:path'
import type { Readable } from 'node:stream'
import type { FileLocation } from '../../base/locations'
import { MediaGone } from '../faults'
import type { MediaStorage } from './storage'

export function mediaFolder(dataDir: string, id: string): string {
  return join(dataDir, 'media', id.slice(0, 2), id)
}

export async function flush(path: string): Promise<void> {
  const handle = await open(path)
  await handle.sync().finally(() => handle.close())
}

export function erase(path: string): Promise<void> {
  return rm(path, { recursive: true, force: true, maxRetries: 3 })
}

export const isMissing = (error: unknown): boolean =>
  (error as NodeJS.ErrnoException).code === 'ENOENT'

/** A folder under `media/` for each moment and avatar. */
export class DiskStorage implements MediaStorage {
  readonly root: string

  constructor(private readonly dataDir: string) {
    this.root = join(dataDir, 'media')
  }

  path(id: string, name = ''): string {
    return join(mediaFolder(this.dataDir, id), name)
  }

  list(id: string): Promise<string[]> {
    return readdir(this.path(id)).catch((error) =>
      isMissing(error) ? [] : Promise.reject(error)
    )
  }

  async put(id: string, files: string[]): Promise<void> {
    const folder = this.path(id)
    const [isNew] = await Promise.all([
      mkdir(folder, { recursive: true }),
      ...files.map(flush),
    ])
    await Promise.all(files.map((file) => rename(file, join(folder, basename(file)))))
    // A name lasts only once its parent is flushed. A new folder's all are, since another
    // upload may have made one a moment ago and not flushed it yet.
    const parents = isNew ? [dirname(folder), this.root, this.dataDir] : []
    await Promise.all([folder, ...parents].map(flush))
  }

  async read(id: string, name: string): Promise<Readable> {
    const file = await open(this.path(id, name)).catch((error) => {
      throw isMissing(error) ? new MediaGone() : error
    })
    return file.createReadStream()
  }

  remove(id: string, name?: string): Promise<void> {
    return erase(this.path(id, name))
  }

  async locate(id: string, name: string): Promise<FileLocation> {
    return { path: this.path(id, name) }
  }
}
