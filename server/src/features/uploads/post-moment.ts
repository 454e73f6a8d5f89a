// From bytes that have arrived, by either way, to a pending moment and its job.
import { randomUUID } from 'node:crypto'
import { link } from 'node:fs/promises'
import { join } from 'node:path'
import { defaultAudience, type UploadFields } from '@moments/core'
import type { Calendar } from '../../base/clock'
import type { Db } from '../../base/db'
import { ApiError, signedOut } from '../../base/errors'
import { FileFault } from '../../media/faults'
import { inspectClip, inspectPhoto } from '../../media/inspect'
import { SOURCE } from '../../media/keys'
import { isMissing } from '../../media/store/disk'
import { isAdultToday } from '../../records/ages'
import { adoptMedia, type RecordsAndMedia } from '../../records/media-folders'
import { findMoment, type MomentRecord } from '../../records/moments/read'
import { createMoment } from '../../records/moments/write'
import { isOpenTheme } from '../../records/themes'
import { addJob, type NewJob } from '../../records/upload-jobs'
import { recordKey } from '../../records/upload-keys'
import { eraseResumable } from '../../records/upload-resumables'
import { digestOf, earlierMoment } from './drafts'
import { type Intake, incomingPath, removeResumable } from './incoming'
import { mentionedFriends } from './mentions'
import { refuseSize } from './receive'
import { requireResumable, uploadNotFound } from './tus-store'

export type Posting = Intake & RecordsAndMedia & Calendar
export type Post = { owner: number; key: string | null; fields: UploadFields }

/** Faults that other fields can cure, so the same bytes may be claimed again. */
const CURABLE_FAULTS = [
  'video_too_long',
  'trim_outside',
  'moving_picture',
  'still_picture',
]

/** An account can be closed while its upload is still arriving. */
export function requireOpenAccount(db: Db, owner: number): void {
  if (!db.value('SELECT active FROM users WHERE pk = ?', owner)) throw signedOut()
}

async function inspect(
  source: string,
  fields: UploadFields
): Promise<Pick<NewJob, 'lane' | 'plan'>> {
  if (fields.kind === 'peek')
    return { lane: 'openings', plan: await inspectClip(source, fields) }
  return { lane: (await inspectPhoto(source)).isHeavy ? 'heavyPictures' : 'pictures' }
}

/** Posts the source in a folder, unless the same request gets there first. */
export async function postSource(
  needs: Posting,
  { owner, key, fields }: Post,
  folder: string,
  bytes: number
): Promise<MomentRecord> {
  const { db } = needs
  const { kind, themeId, uploadId } = fields
  refuseSize(bytes, kind)
  const row = {
    owner,
    key,
    kind,
    audience: fields.audience ?? defaultAudience(isAdultToday(needs, owner)),
    overlayText: fields.overlayText || null,
    mentions: mentionedFriends(db, owner, fields.mentions),
    themeId: themeId && isOpenTheme(needs, themeId) ? themeId : null,
    width: null,
    height: null,
    placeholder: null,
  }
  const work = await inspect(join(folder, SOURCE), fields)

  let moment: MomentRecord | undefined
  const id = randomUUID()
  await adoptMedia(needs, folder, id, () => {
    requireOpenAccount(db, owner)
    moment = earlierMoment(db, owner, key, fields)
    if (moment) return false
    if (uploadId && !eraseResumable(db, uploadId)) throw uploadNotFound()
    createMoment(needs, id, row)
    if (key) recordKey(needs, owner, key, digestOf(fields))
    addJob(needs, { mediaId: id, kind, ...work })
    moment = findMoment(db, owner, id)
    return true
  })
  return moment as MomentRecord
}

/** Posts a finished resumable upload, which stays whole until its moment is committed. */
export async function postResumable(
  needs: Posting,
  post: Post,
  folder: string,
  uploadId: string
): Promise<MomentRecord> {
  const { size, offset } = await requireResumable(needs, post.owner, uploadId)
  if (offset < size) {
    const message = `Only ${offset} of that upload's ${size} bytes have arrived.`
    throw new ApiError(409, 'upload_incomplete', message, { field: 'uploadId' })
  }
  await link(incomingPath(needs, uploadId), join(folder, SOURCE)).catch((error) => {
    throw isMissing(error) ? uploadNotFound() : error
  })
  const moment = await postSource(needs, post, folder, size).catch(async (error) => {
    if (error instanceof FileFault && !CURABLE_FAULTS.includes(error.code))
      await removeResumable(needs, uploadId)
    throw error
  })
  await removeResumable(needs, uploadId)
  return moment
}
