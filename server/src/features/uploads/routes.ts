import { type UploadFields, uploadFields } from '@moments/core'
import type { Request } from 'express'
import { invalid } from '../../base/errors'
import type { Limits } from '../../base/limits'
import type { Handlers } from '../../base/router'
import { presentMoment } from '../../records/moments/present'
import type { MomentRecord } from '../../records/moments/read'
import { requireProfile } from '../../records/sessions'
import { historyOfKey } from '../../records/upload-keys'
import { checkedKey, draftRoutes, earlierMoment } from './drafts'
import { inIncomingFolder } from './incoming'
import { type Posting, postResumable, postSource } from './post-moment'
import type { UploadQueue } from './queue'
import { malformed, readForm, receiveForm } from './receive'

type Needs = Posting & { limits: Limits; uploads: UploadQueue }

function parseFields(form: URLSearchParams): UploadFields {
  // Ids hold no brackets, quotes or commas, so one split reads a JSON array and a plain list.
  const mentions = form
    .getAll('mentions')
    .flatMap((list) => list.match(/[^\s"[\],]+/g) ?? [])
  return uploadFields.parse({
    ...Object.fromEntries(form),
    mentions: [...new Set(mentions)],
  })
}

/** A repeat stores nothing, so no limit refuses it. */
async function repeatedMoment(
  { db }: Needs,
  req: Request,
  owner: number,
  key: string
): Promise<MomentRecord | undefined> {
  const { momentId, isDiscarded } = historyOfKey(db, owner, key)
  if (!momentId && !isDiscarded) return undefined
  return earlierMoment(db, owner, key, parseFields((await readForm(req)).fields))
}

function receiveMoment(
  needs: Needs,
  req: Request,
  owner: number,
  givenKey: string | null
): Promise<MomentRecord> {
  return inIncomingFolder(needs, async (folder) => {
    const { fields: form, fileBytes } = await receiveForm(needs, req, { owner, folder })
    const fields = parseFields(form)
    const { uploadId } = fields
    if (!uploadId) {
      if (fileBytes === undefined) throw malformed()
      return postSource(needs, { owner, key: givenKey, fields }, folder, fileBytes)
    }
    if (fileBytes !== undefined)
      throw invalid('uploadId', 'Send an uploadId or a file, not both.')
    // Claiming an upload can be repeated, with a key or without.
    const key = givenKey ?? `upload ${uploadId}`
    return postResumable(needs, { owner, key, fields }, folder, uploadId).catch(
      (error) => earlierMoment(needs.db, owner, key, fields) ?? Promise.reject(error)
    )
  })
}

export const uploadRoutes = {
  ...draftRoutes,

  'POST /moments': async (needs, { viewer, req }) => {
    requireProfile(viewer)
    const key = checkedKey(req.get('Idempotency-Key') ?? '') || null
    let record = key && (await repeatedMoment(needs, req, viewer.pk, key))
    if (!record) {
      await needs.limits.spend('uploads', viewer.pk)
      record = await receiveMoment(needs, req, viewer.pk, key)
    }
    return presentMoment(needs, viewer.pk, record)
  },

  'GET /upload-progress': ({ uploads }, { viewer }) => ({
    items: uploads.progressOf(viewer.pk),
  }),
} satisfies Handlers<Needs>
