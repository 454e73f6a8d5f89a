import { existsSync, rmSync, statfsSync } from 'node:fs'
import { rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { ApiError } from './errors'
import type { Settings } from './settings'

type Disk = Pick<Settings, 'DATA_DIR' | 'DISK_RESERVE_MB'>

const MB = 2 ** 20
const SPARE_BYTES = 8 * MB

export function freeBytes({ DATA_DIR }: Pick<Disk, 'DATA_DIR'>): number {
  const { bavail, bsize } = statfsSync(DATA_DIR)
  return bavail * bsize
}

/** Media stops at the reserve, which keeps room for tics, deletes and sign-ins. */
export function hasRoomFor({ DATA_DIR, DISK_RESERVE_MB }: Disk, bytes = 0): boolean {
  const { bavail, blocks, bsize } = statfsSync(DATA_DIR)
  const reserveMb =
    DISK_RESERVE_MB ?? Math.max(16, Math.min(1024, (blocks * bsize) / MB / 10))
  return bavail * bsize - bytes >= reserveMb * MB
}

export function requireRoomFor(disk: Disk, bytes = 0): void {
  if (hasRoomFor(disk, bytes)) return
  const message = 'The server is out of space for new uploads. Try again later.'
  throw new ApiError(507, 'disk_full', message, { retryAfterSec: 60 })
}

/**
 * Other programs do not respect the reserve. So a spare file is held while there is room, and
 * given up to the database when they have filled the disk.
 */
export async function holdSpareSpace(disk: Disk): Promise<void> {
  const spare = join(disk.DATA_DIR, 'spare')
  async function adjust(): Promise<void> {
    if (freeBytes(disk) < MB) rmSync(spare, { force: true })
    else if (!existsSync(spare) && hasRoomFor(disk, 2 * SPARE_BYTES))
      await writeFile(spare, Buffer.alloc(SPARE_BYTES, 1)).catch(() =>
        rm(spare, { force: true })
      )
  }
  await adjust()
  setInterval(() => adjust().catch(() => {}), 200).unref()
}
