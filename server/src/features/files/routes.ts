import { HOUR, SECOND } from '@moments/core'
import { ApiError, notFound } from '../../base/errors'
import type { Limits } from '../../base/limits'
import type { FileLocation } from '../../base/locations'
import type { Handlers } from '../../base/router'
import type { SendFile } from '../../base/send-file'
import { AVATAR, CARD, cutName, mediaKey, splitKey, THUMB, WHOLE } from '../../media/keys'
import {
  accessTo,
  requireOwnMoment,
  requireVisibleMoment,
} from '../../records/moments/access'
import type { MomentRecord } from '../../records/moments/read'
import { PERSON_VISIBLE } from '../../records/people'
import { ensureCopy, savedCopy, storyCopy } from './copies'
import { locateCut, openCuts } from './cuts'
import { ensureStored, type MakerNeeds, untilEncoded } from './on-demand'

type Needs = MakerNeeds & { limits: Limits; sendFile: SendFile }

const MAX_CACHE_MS = HOUR

/** A file of this moment, if this viewer may have it. Names are matched, never joined. */
async function momentFile(
  needs: Needs,
  viewer: number,
  record: MomentRecord,
  name: string
): Promise<FileLocation> {
  const { id, kind } = record
  if (record.width === null) throw notFound()
  const seconds = openCuts(record).find((point) => cutName(point) === name)
  if (seconds) return locateCut(needs, id, seconds)
  if (name === THUMB) await ensureStored(needs, name, { type: 'thumb', id, kind })
  else if (name === CARD && kind === 'photo')
    await ensureStored(needs, name, { type: 'card', id })
  else if (name === WHOLE[kind] && accessTo(viewer, record, needs.clock()) === 'all') {
    if (kind === 'peek') await untilEncoded(needs, id)
  } else {
    const copy = [savedCopy, storyCopy]
      .map((allowedCopy) => allowedCopy(needs.db, viewer, record))
      .find((allowed) => allowed?.name === name)
    if (!copy) throw notFound()
    await ensureCopy(needs, viewer, id, copy)
  }
  return needs.store.locate(id, name)
}

async function locate(
  needs: Needs,
  viewer: number,
  key: string
): Promise<{ file: FileLocation; cacheMs: number }> {
  const { id, name } = splitKey(key)
  if (name !== AVATAR) {
    const record = requireVisibleMoment(needs, viewer, id)
    const file = await momentFile(needs, viewer, record, name)
    return {
      file,
      cacheMs: Math.min(
        MAX_CACHE_MS,
        Math.max(0, (record.expiresAt ?? 0) - needs.clock())
      ),
    }
  }
  const shown = needs.db.value(
    `SELECT 1 FROM avatars a JOIN users u ON u.pk = a.owner
     WHERE a.id = :id AND a.status = 'approved' AND (u.pk = :viewer OR ${PERSON_VISIBLE})`,
    { id, viewer }
  )
  if (!shown) throw notFound()
  return { file: await needs.store.locate(id, AVATAR), cacheMs: MAX_CACHE_MS }
}

export const mediaRoutes = {
  'GET /media/:key': async (needs, { viewer, params, req, res }) => {
    const { file, cacheMs } = await locate(needs, viewer.pk, params.key)
    const headers = {
      'Cache-Control': `private, max-age=${Math.floor(cacheMs / SECOND)}`,
      Vary: 'Authorization, Cookie',
    }
    await needs.sendFile(req, res, file, headers)
  },

  'GET /moments/:id/export': async (needs, { viewer, params }) => {
    const record = requireOwnMoment(needs, viewer.pk, params.id)
    const name = savedCopy(needs.db, viewer.pk, record)?.name ?? WHOLE[record.kind]
    await momentFile(needs, viewer.pk, record, name)
    return { mediaKey: mediaKey(record.id, name) }
  },

  'GET /moments/:id/story': async (needs, { viewer, params }) => {
    const record = requireVisibleMoment(needs, viewer.pk, params.id)
    const copy = storyCopy(needs.db, viewer.pk, record)
    if (!copy)
      throw new ApiError(
        403,
        'story_not_allowed',
        'You cannot send this moment to a story.'
      )
    await ensureCopy(needs, viewer.pk, record.id, copy)
    return { mediaKey: mediaKey(record.id, copy.name) }
  },
} satisfies Handlers<Needs>
