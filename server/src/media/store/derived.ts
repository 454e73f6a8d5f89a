import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdir, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { MediaGone } from '../faults'
import { mediaKey } from '../keys'

type DerivedFile = {
  id: string
  usedAt: number
  /** Set once the file is whole. */
  path?: string
  ready: Promise<string>
  cancel: AbortController
}
type Maker = (target: string, signal: AbortSignal) => Promise<void>

/** Files made from a peek on demand. However many ask at once, each is made once. */
export class DerivedFiles {
  readonly #files = new Map<string, DerivedFile>()

  constructor(private readonly folder: string) {}

  /** Gives the file's path. */
  get(id: string, name: string, now: number, make: Maker): Promise<string> {
    const key = mediaKey(id, name)
    const known = this.#files.get(key)
    const isLost = known?.path !== undefined && !existsSync(known.path)
    const file = known && !isLost ? known : this.#start(id, key, make)
    file.usedAt = now
    return file.ready
  }

  #start(id: string, key: string, make: Maker): DerivedFile {
    const path = join(this.folder, `${randomUUID()}_${key}`)
    const cancel = new AbortController()
    const made = mkdir(this.folder, { recursive: true }).then(() =>
      make(path, cancel.signal)
    )
    const ready = made.then(
      () => {
        file.path = path
        return path
      },
      async (error) => {
        if (!cancel.signal.aborted) this.#files.delete(key)
        await rm(path, { force: true })
        throw error
      }
    )
    const file: DerivedFile = { id, usedAt: 0, ready, cancel }
    this.#files.set(key, file)
    return file
  }

  /** Lets a file go at the next sweep, unless someone asks for it before then. */
  retire(id: string, name: string): void {
    const file = this.#files.get(mediaKey(id, name))
    if (file) file.usedAt = 0
  }

  async remove(unwanted: (file: DerivedFile) => boolean): Promise<void> {
    const removals = [...this.#files]
      .filter(([, file]) => unwanted(file))
      .map(async ([key, { cancel, ready }]) => {
        this.#files.delete(key)
        cancel.abort(new MediaGone())
        await rm(await ready, { force: true })
      })
    // A file that was still being made rejects here, and has removed itself.
    await Promise.allSettled(removals)
  }
}
