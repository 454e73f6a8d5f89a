import { existsSync } from 'node:fs'
import { readdir, rmdir } from 'node:fs/promises'
import { join } from 'node:path'
import PQueue from 'p-queue'
import { type DiskStorage, isMissing } from './disk'
import { type S3Storage, sha256Of } from './s3'

/** Gives whether the file is now in the bucket. The server may delete it at any point. */
async function moveFile(
  disk: DiskStorage,
  s3: S3Storage,
  id: string,
  name: string
): Promise<boolean> {
  const path = disk.path(id, name)
  try {
    await s3.upload(id, path)
    const [here, there] = [
      await sha256Of(await disk.read(id, name)),
      await sha256Of(await s3.read(id, name)),
    ]
    if (here !== there)
      throw new Error(`${id}/${name} came back changed from the bucket.`)
  } catch (error) {
    if (existsSync(path)) throw error
    await s3.remove(id, name)
    return false
  }
  await disk.remove(id, name)
  return true
}

/** Gives how many files it moved. */
export async function moveFolder(
  disk: DiskStorage,
  s3: S3Storage,
  id: string
): Promise<number> {
  let moved = 0
  for (const name of await disk.list(id)) if (await moveFile(disk, s3, id, name)) moved++
  await rmdir(disk.path(id)).catch((error) => isMissing(error) || Promise.reject(error))
  return moved
}

/**
 * Moves every file from the disk to the bucket. Each leaves the disk only after it has been read
 * back whole, so this can be stopped and run again, beside a server that has the same bucket.
 */
export async function moveMediaToBucket(
  disk: DiskStorage,
  s3: S3Storage
): Promise<string> {
  const queue = new PQueue({ concurrency: 8 })
  let moved = 0
  for (const shard of existsSync(disk.root) ? await readdir(disk.root) : []) {
    const ids = await readdir(join(disk.root, shard))
    for (const count of await queue.addAll(
      ids.map((id) => () => moveFolder(disk, s3, id))
    ))
      moved += count
  }
  return `Moved and verified ${moved} files. None is left on the disk.`
}
