import { randomUUID } from 'node:crypto'
import { renameSync } from 'node:fs'
import { mkdir, open, readdir, rename, rm } from 'node:fs/promises'
import { basename, dirname, join } from 'node:path'
import { DerivedFiles } from './derived'

export function mediaFolder(dataDir: string, id: string): string {
  return join(dataDir, 'media', id.slice(0, 2), id)
}

export async function flush(path: string): Promise<void> {
  const handle = await open(path)
  await handle.sync().finally(() => handle.close())
}

function erase(path: string): Promise<void> {
  return rm(path, { recursive: true, force: true, maxRetries: 3 })
}

/**
 * Media on disk: a folder under `media/` for each moment and avatar. Work in progress and
 * whatever can be made again lives under `tmp/`, which a start clears.
 */
export class MediaStore {
  readonly derived: DerivedFiles
  readonly #tmp: string

  constructor(private readonly dataDir: string) {
    this.#tmp = join(dataDir, 'tmp')
    this.derived = new DerivedFiles(this.#tmp)
  }

  path(id: string, name = ''): string {
    return join(mediaFolder(this.dataDir, id), name)
  }

  /** Clears what a crash left half done. */
  async recover(): Promise<void> {
    await erase(this.#tmp)
    await mkdir(this.#tmp)
  }

  async inWorkspace<Result>(work: (folder: string) => Promise<Result>): Promise<Result> {
    const folder = join(this.#tmp, randomUUID())
    await mkdir(folder)
    return work(folder).finally(() => erase(folder))
  }

  /** Makes a workspace a durable media folder. */
  async moveIn(workspace: string, id: string): Promise<void> {
    const shard = dirname(this.path(id))
    const files = await readdir(workspace)
    await Promise.all([
      ...['', ...files].map((name) => flush(join(workspace, name))),
      mkdir(shard, { recursive: true }),
    ])
    await rename(workspace, this.path(id))
    await flush(shard)
  }

  /** Adds a finished file to a media folder, unless the work was called off meanwhile. */
  async keep(file: string, id: string, signal: AbortSignal): Promise<void> {
    await flush(file)
    signal.throwIfAborted()
    renameSync(file, this.path(id, basename(file)))
    await flush(this.path(id))
  }

  async remove(id: string): Promise<void> {
    await Promise.all([
      this.derived.remove((file) => file.id === id),
      erase(this.path(id)),
    ])
  }

  close(): Promise<void> {
    return this.derived.remove(() => true)
  }
}
