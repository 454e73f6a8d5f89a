import { join } from 'node:path'
import {
  defaultAudience,
  type UploadFields,
  type UploadProgress,
  uploadFields,
} from '@moments/core'
import type { Request } from 'express'
import type { Calendar } from '../../base/clock'
import type { Db } from '../../base/db'
import { invalid } from '../../base/errors'
import type { Limits } from '../../base/limits'
import type { Handlers } from '../../base/router'
import type { Verdict } from '../../media/check/verdict'
import { SOURCE } from '../../media/keys'
import type { MediaTools } from '../../media/peek'
import { renderPicture } from '../../media/photo'
import { planEncode, probeVideo } from '../../media/probe'
import { isAdultToday } from '../../records/ages'
import { adoptMedia, type RecordsAndMedia } from '../../records/media-folders'
import { presentMoment } from '../../records/moments/present'
import { findMoment, type MomentRecord } from '../../records/moments/read'
import { createMoment } from '../../records/moments/write'
import { isFriend } from '../../records/relations'
import { requireProfile } from '../../records/sessions'
import { isOpenTheme } from '../../records/themes'
import { addJob } from '../../records/upload-jobs'
import { recordKey } from '../../records/upload-keys'
import { checkedKey, digestOf, draftRoutes, earlierMoment } from './drafts'
import { receiveUpload } from './receive'

type Needs = RecordsAndMedia & MediaTools & Calendar & { limits: Limits }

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

function mentionedFriends(db: Db, viewer: number, ids: string[] = []): string | null {
  const pks = ids.map((id) =>
    db.value(`SELECT pk FROM users u WHERE id = :id AND ${isFriend('u.pk')}`, {
      id,
      viewer,
    })
  )
  if (pks.includes(undefined))
    throw invalid('mentions', 'You can only mention your friends.')
  return pks.length > 0 ? JSON.stringify(pks) : null
}

function receiveMoment(
  needs: Needs,
  req: Request,
  owner: number,
  key: string | null
): Promise<MomentRecord | undefined> {
  const { db, store } = needs
  return store.inWorkspace(async (folder) => {
    const fields = parseFields(await receiveUpload(req, folder))
    const earlier = earlierMoment(db, owner, key, fields)
    if (earlier) return earlier
    const { kind, themeId } = fields
    let verdict: Promise<Verdict> | undefined
    const beginCheck = (frame: Buffer): void => {
      verdict = needs.checker.judge(frame)
      // The queue meets a failure, and tries again.
      verdict.catch(() => {})
    }
    const row = {
      owner,
      key,
      kind,
      audience: fields.audience ?? defaultAudience(isAdultToday(needs, owner)),
      overlayText: fields.overlayText || null,
      mentions: mentionedFriends(db, owner, fields.mentions),
      themeId: themeId && isOpenTheme(needs, themeId) ? themeId : null,
      ...(kind === 'photo'
        ? await renderPicture(folder, kind, beginCheck)
        : { width: null, height: null, placeholder: null }),
    }
    const plan =
      kind === 'peek'
        ? planEncode(await probeVideo(join(folder, SOURCE)), fields)
        : undefined
    let created: MomentRecord | undefined
    await adoptMedia(needs, folder, (id) => {
      created = earlierMoment(db, owner, key, fields)
      if (created || !createMoment(needs, id, row)) return false
      if (key) recordKey(needs, owner, key, digestOf(fields))
      addJob(needs, { mediaId: id, kind, plan, verdict })
      created = findMoment(db, owner, id)
      return true
    })
    return created
  })
}

export const uploadRoutes = {
  ...draftRoutes,
  'POST /moments': async (needs, { viewer, req }) => {
    requireProfile(viewer)
    const key = checkedKey(req.get('Idempotency-Key') ?? '') || null
    await needs.limits.spend('uploads', viewer.pk)
    const record = await receiveMoment(needs, req, viewer.pk, key)
    return presentMoment(needs, viewer.pk, record as MomentRecord)
  },
  'GET /upload-progress': ({ db }, { viewer }) => ({
    items: db.all<UploadProgress>(
      `SELECT id AS momentId, iif(attempts, 'retrying', 'waiting') AS state, NULL AS percent
       FROM upload_jobs JOIN moments ON id = media_id WHERE moments.owner = ?`,
      viewer.pk
    ),
  }),
} satisfies Handlers<Needs>
