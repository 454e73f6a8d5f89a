import { randomUUID } from 'node:crypto'
import { createWriteStream, existsSync } from 'node:fs'
import { mkdir, readdir } from 'node:fs/promises'
import { basename, join } from 'node:path'
import type { Readable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import type { FileLocation } from '../../base/locations'
import { MediaGone } from '../faults'
import { DerivedFiles } from './derived'
import { DiskStorage, erase } from './disk'
import { type Bucket, S3Storage } from './s3'
import type { MediaStorage } from './storage'

/**
 * Media, on disk or in a bucket. With a bucket, new files go there, and those still on disk are
 * read from it until they are moved. Work in progress and whatever can be made again lives under
 * `tmp/`, which anyone may empty at any time.
 */
export class MediaStore {
  readonly derived: DerivedFiles
  readonly disk: DiskStorage
  readonly s3: S3Storage | undefined
  readonly #tmp: string

  constructor(dataDir: string, bucket?: Bucket) {
    this.#tmp = join(dataDir, 'tmp')
    this.derived = new DerivedFiles(this.#tmp)
    this.disk = new DiskStorage(dataDir)
    this.s3 = bucket && new S3Storage(bucket)
  }

  #holderOf(id: string, name: string): MediaStorage {
    return !this.s3 || existsSync(this.disk.path(id, name)) ? this.disk : this.s3
  }

  /** Clears what a crash left half done. */
  recover(): Promise<void> {
    return erase(this.#tmp)
  }

  async inWorkspace<Result>(work: (folder: string) => Promise<Result>): Promise<Result> {
    const folder = join(this.#tmp, randomUUID())
    await mkdir(folder, { recursive: true })
    return work(folder).finally(() => erase(folder))
  }

  async list(id: string): Promise<string[]> {
    // The disk first: a file that is being moved reaches the bucket before it leaves the disk.
    const names = [...(await this.disk.list(id)), ...((await this.s3?.list(id)) ?? [])]
    return [...new Set(names)]
  }

  async has(id: string, name: string): Promise<boolean> {
    return (await this.#holderOf(id, name).list(id)).includes(name)
  }

  read(id: string, name: string): Promise<Readable> {
    return this.#holderOf(id, name).read(id, name)
  }

  /** Where to serve a file from. */
  locate(id: string, name: string): Promise<FileLocation> {
    return this.#holderOf(id, name).locate(id, name)
  }

  /** Lends `work` a stored file as a local path, to read. Rejects with `MediaGone` without one. */
  withFile<Result>(
    id: string,
    name: string,
    work: (path: string) => Promise<Result>
  ): Promise<Result> {
    const path = this.disk.path(id, name)
    if (existsSync(path)) return work(path)
    return this.inWorkspace(async (folder) => {
      const copy = join(folder, name)
      await pipeline(await this.read(id, name), createWriteStream(copy))
      return work(copy)
    })
  }

  /** Makes a workspace's files the durable media of a new id. */
  async moveIn(workspace: string, id: string): Promise<void> {
    const files = (await readdir(workspace)).map((name) => join(workspace, name))
    await (this.s3 ?? this.disk).put(id, files)
  }

  /**
   * Adds a finished file to an id's media, unless the work was called off meanwhile. Media that
   * is removed during the write takes the new file with it.
   */
  async keep(file: string, id: string, signal: AbortSignal): Promise<void> {
    signal.throwIfAborted()
    await (this.s3 ?? this.disk).put(id, [file])
    if ((await this.list(id)).some((name) => name !== basename(file))) return
    await this.#removeStored(id)
    throw new MediaGone()
  }

  /** One file, or without a name all of an id's media and whatever was made from it. */
  async remove(id: string, name?: string): Promise<void> {
    if (!name) await this.derived.remove((file) => file.id === id)
    await this.#removeStored(id, name)
  }

  async #removeStored(id: string, name?: string): Promise<void> {
    await this.disk.remove(id, name)
    await this.s3?.remove(id, name)
  }

  close(): Promise<void> {
    return this.derived.remove(() => true)
  }
}
