import { HOUR, SECOND } from '@moments/core'
import { notFound } from '../../base/errors'
import type { Limits } from '../../base/limits'
import type { FileLocation } from '../../base/locations'
import type { Handlers } from '../../base/router'
import type { SendFile } from '../../base/send-file'
import { AVATAR, cutName, mediaKey, splitKey, THUMB, WHOLE } from '../../media/keys'
import type { RecordsAndMedia } from '../../records/media-folders'
import {
  accessTo,
  requireOwnMoment,
  requireVisibleMoment,
} from '../../records/moments/access'
import type { MomentRecord } from '../../records/moments/read'
import { PERSON_VISIBLE } from '../../records/people'
import { captionedFile, captionedName } from './captioned'
import { cutFile, openCuts } from './cuts'

type Needs = RecordsAndMedia & { limits: Limits; sendFile: SendFile }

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
  if (name === THUMB) return needs.store.locate(id, THUMB)
  if (name === WHOLE[kind] && accessTo(viewer, record, needs.clock()) === 'all')
    return needs.store.locate(id, WHOLE[kind])
  const seconds = openCuts(record).find((point) => cutName(point) === name)
  if (seconds) return { path: await cutFile(needs, id, seconds) }
  if (record.owner === viewer && name === captionedName(needs.db, record))
    return { path: await captionedFile(needs, record) }
  throw notFound()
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
    const name = captionedName(needs.db, record)
    await momentFile(needs, viewer.pk, record, name)
    return { mediaKey: mediaKey(record.id, name) }
  },
} satisfies Handlers<Needs>
