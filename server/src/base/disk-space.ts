import { statfsSync } from 'node:fs'
import { ApiError } from './errors'
import type { Settings } from './settings'

type Disk = Pick<Settings, 'DATA_DIR' | 'DISK_RESERVE_MB'>

export function freeBytes({ DATA_DIR }: Pick<Disk, 'DATA_DIR'>): number {
  const { bavail, bsize } = statfsSync(DATA_DIR)
  return bavail * bsize
}

/** Media stops at the reserve, which keeps room for tics, deletes and sign-ins. */
export function hasRoomFor(disk: Disk, bytes = 0): boolean {
  return freeBytes(disk) - bytes >= disk.DISK_RESERVE_MB * 2 ** 20
}

export function requireRoomFor(disk: Disk, bytes = 0): void {
  if (hasRoomFor(disk, bytes)) return
  const message = 'The server is out of space for new uploads. Try again later.'
  throw new ApiError(507, 'disk_full', message, { retryAfterSec: 60 })
}
