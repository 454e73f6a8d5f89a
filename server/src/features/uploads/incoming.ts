// Bytes on their way in live in `incoming/`, since anyone may empty `tmp/` at any time: a file
// for each resumable upload, and a folder for each request that is making a moment or an avatar.
import { randomUUID } from 'node:crypto'
import { type FileHandle, mkdir, open, readdir, stat } from 'node:fs/promises'
import { join } from 'node:path'
import { requireRoomFor } from '../../base/disk-space'
import type { Settings } from '../../base/settings'
import { erase, flush, isMissing } from '../../media/store/disk'
import type { Records } from '../../records/events'
import { lowerCharge } from '../../records/upload-allowance'
import {
  eraseResumable,
  everyResumable,
  unwantedResumables,
} from '../../records/upload-resumables'

export type Intake = Records & {
  settings: Pick<Settings, 'DATA_DIR' | 'DISK_RESERVE_MB'>
}

/** A commit of the database waits for whatever else the disk has left unflushed. */
const FLUSH_EVERY_BYTES = 4 * 2 ** 20

export function incomingPath({ settings }: Intake, id = ''): string {
  return join(settings.DATA_DIR, 'incoming', id)
}

export async function inIncomingFolder<Result>(
  needs: Intake,
  work: (folder: string) => Promise<Result>
): Promise<Result> {
  const folder = incomingPath(needs, randomUUID())
  await mkdir(folder, { recursive: true })
  return work(folder).finally(() => erase(folder))
}

/** Writes from `start` on, and stops at the disk's reserve. `onFlush` may refuse the length so far. */
export async function writeBytes(
  { settings }: Intake,
  bytes: AsyncIterable<Buffer>,
  file: FileHandle,
  { start = 0, onFlush }: { start?: number; onFlush?: (length: number) => void }
): Promise<number> {
  let [length, flushed] = [start, start]
  for await (const chunk of bytes) {
    for (let done = 0; done < chunk.length; )
      done += (await file.write(chunk, done, null, length + done)).bytesWritten
    length += chunk.length
    if (length - flushed < FLUSH_EVERY_BYTES) continue
    await file.datasync()
    flushed = length
    requireRoomFor(settings)
    onFlush?.(length)
  }
  return length
}

export async function createResumableFile(needs: Intake, id: string): Promise<void> {
  await mkdir(incomingPath(needs), { recursive: true })
  await (await open(incomingPath(needs, id), 'wx')).close()
  await Promise.all([incomingPath(needs), needs.settings.DATA_DIR].map(flush))
}

/** How much of a resumable upload has arrived. Undefined if its file is lost. */
export function receivedBytes(needs: Intake, id: string): Promise<number | undefined> {
  return stat(incomingPath(needs, id)).then(
    ({ size }) => size,
    (error) => (isMissing(error) ? undefined : Promise.reject(error))
  )
}

export async function removeResumable(needs: Intake, id: string): Promise<void> {
  const received = (await receivedBytes(needs, id)) ?? 0
  // The file first, which makes room for the commit on a full disk.
  await erase(incomingPath(needs, id))
  needs.db.transaction(() => {
    if (eraseResumable(needs.db, id)) lowerCharge(needs.db, id, received)
  })
}

export async function removeUnwantedResumables(needs: Intake): Promise<void> {
  for (const id of unwantedResumables(needs)) await removeResumable(needs, id)
}

/** Clears what a crash left half done. Call it before any request is served. */
export async function recoverIncoming(needs: Intake): Promise<void> {
  const wanted = new Set(everyResumable(needs.db))
  const names = await readdir(incomingPath(needs)).catch((error) =>
    isMissing(error) ? [] : Promise.reject(error)
  )
  for (const name of names) if (!wanted.has(name)) await erase(incomingPath(needs, name))
}
