import { open } from 'node:fs/promises'
import type { Readable } from 'node:stream'
import { DataStore, Upload } from '@tus/server'
import { requireRoomFor } from '../../base/disk-space'
import { ApiError } from '../../base/errors'
import { erase, flush } from '../../media/store/disk'
import {
  addResumable,
  findResumable,
  type Resumable,
  touchResumable,
} from '../../records/upload-resumables'
import {
  createResumableFile,
  type Intake,
  incomingPath,
  receivedBytes,
  removeResumable,
  writeBytes,
} from './incoming'
import { refuseSize } from './receive'

export function uploadNotFound(): ApiError {
  const message = 'That upload is not there any more. Send the file again.'
  return new ApiError(404, 'upload_not_found', message, { field: 'uploadId' })
}

export async function requireResumable(
  needs: Intake,
  owner: number,
  id: string
): Promise<Resumable & { offset: number }> {
  const upload = findResumable(needs, owner, id)
  const offset = upload && (await receivedBytes(needs, id))
  if (!upload || offset === undefined) throw uploadNotFound()
  return { ...upload, offset }
}

/** One account's resumable uploads. Every offset that it gives is flushed to the disk. */
export class OwnUploads extends DataStore {
  override extensions = ['creation', 'creation-with-upload', 'termination']

  constructor(
    private readonly needs: Intake,
    private readonly owner: number
  ) {
    super()
  }

  override async create(upload: Upload): Promise<Upload> {
    const { needs, owner } = this
    const { id, size = 0 } = upload
    refuseSize(size)
    requireRoomFor(needs.settings, size)
    try {
      await createResumableFile(needs, id)
      await needs.db.grouped(() => addResumable(needs, { id, owner, size }))
    } catch (error) {
      await erase(incomingPath(needs, id))
      throw error
    }
    return upload
  }

  override async getUpload(id: string): Promise<Upload> {
    const upload = await requireResumable(this.needs, this.owner, id)
    await flush(incomingPath(this.needs, id))
    return new Upload(upload)
  }

  override async write(bytes: Readable, id: string, start: number): Promise<number> {
    const { needs } = this
    await needs.db.grouped(() => touchResumable(needs, id))
    const file = await open(incomingPath(needs, id), 'r+')
    try {
      const length = await writeBytes(needs, bytes, file, { start })
      await file.datasync()
      return length
    } finally {
      await file.close()
    }
  }

  override remove(id: string): Promise<void> {
    return removeResumable(this.needs, id)
  }
}
