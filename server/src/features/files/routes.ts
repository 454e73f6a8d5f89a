import { HOUR, SECOND } from '@moments/core'
import type { Logger } from 'pino'
import { ApiError, notFound } from '../../base/errors'
import type { Limits } from '../../base/limits'
import type { FileLocation } from '../../base/locations'
import type { Handlers } from '../../base/router'
import type { SendFile } from '../../base/send-file'
import type { Settings } from '../../base/settings'
import { AVATAR, CARD, cutName, mediaKey, splitKey, THUMB, WHOLE } from '../../media/keys'
import {
  accessTo,
  requireAccess,
  requireOwnMoment,
  requireVisibleMoment,
} from '../../records/moments/access'
import type { MomentCache } from '../../records/moments/cache'
import type { MomentRecord } from '../../records/moments/read'
import { PERSON_VISIBLE } from '../../records/people'
import { ensureCard, sendCard } from './cards'
import { ensureCopy, savedCopy, storyCopy } from './copies'
import { locateCut, openCuts } from './cuts'
import { ensureStored, type MakerNeeds, untilEncoded } from './on-demand'

type Needs = MakerNeeds & {
  limits: Limits
  momentCache: MomentCache
  sendFile: SendFile
  settings: Settings
  log: Logger
}

const MAX_CACHE_MS = HOUR

const fileHeaders = (ms: number): Record<string, string> => ({
  'Cache-Control': `private, max-age=${Math.floor(Math.min(MAX_CACHE_MS, Math.max(0, ms)) / SECOND)}`,
  Vary: 'Authorization, Cookie',
  'X-Content-Type-Options': 'nosniff',
})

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

function avatarFile(
  { db, store }: Needs,
  viewer: number,
  id: string
): Promise<FileLocation> {
  const shown = db.value(
    `SELECT 1 FROM avatars a JOIN users u ON u.pk = a.owner
     WHERE a.id = :id AND a.status = 'approved' AND (u.pk = :viewer OR ${PERSON_VISIBLE})`,
    { id, viewer }
  )
  if (!shown) throw notFound()
  return store.locate(id, AVATAR)
}

export const mediaRoutes = {
  'GET /media/:key': async (needs, call) => {
    const { viewer, params, req, res } = call
    const { id, name } = splitKey(params.key)
    if (name === AVATAR) {
      const file = await avatarFile(needs, viewer.pk, id)
      return needs.sendFile(req, res, file, fileHeaders(MAX_CACHE_MS))
    }
    const visible = (): MomentRecord =>
      requireAccess(viewer.pk, needs.momentCache.find(viewer.pk, id), needs.clock())
    const record = visible()
    const headersFor = ({ expiresAt }: MomentRecord): Record<string, string> =>
      fileHeaders((expiresAt ?? 0) - needs.clock())

    if (name !== CARD || record.kind !== 'photo' || record.width === null) {
      const file = await momentFile(needs, viewer.pk, record, name)
      // The file may have taken a while to make, and a block or the end may have come since.
      const headers = headersFor(visible())
      return needs.sendFile(req, res, file, headers)
    }
    try {
      if (!needs.settings.PROXY_SENDS_MEDIA && !req.headers.range)
        return await sendCard(needs, id, call, headersFor(record))
      await ensureCard(needs, id)
    } catch (err) {
      // With a full disk or no worker a card cannot be made, but its photo can still be read.
      needs.log.warn({ err }, 'could not make a card')
      return res.set(fileHeaders(0)).redirect(307, mediaKey(id, WHOLE.photo))
    }
    await needs.sendFile(req, res, await needs.store.locate(id, CARD), headersFor(record))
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
