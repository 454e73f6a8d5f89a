import { HOUR, SECOND } from '@moments/core'
import type { Context } from '../context'
import { notFound } from '../http/errors'
import type { Handlers } from '../http/router'
import { requireOwn, requireSeen, sightOf } from '../moments/access'
import type { MomentRecord } from '../moments/records'
import { PERSON_VISIBLE } from '../people/sql'
import { captionedFile, captionedName } from './captioned'
import { cutFile, openCuts } from './cuts'
import { AVATAR, cutName, mediaKey, splitKey, THUMB, WHOLE } from './keys'

const MAX_CACHE_MS = HOUR

/** The path of a file of this moment, if this viewer may have it. Names are matched, never joined. */
async function momentFile(
  ctx: Context,
  viewer: number,
  record: MomentRecord,
  name: string
): Promise<string> {
  const { id, kind } = record
  if (record.width === null) throw notFound()
  if (name === THUMB) return ctx.store.path(id, THUMB)
  if (name === WHOLE[kind] && sightOf(viewer, record, ctx.clock()) === 'all')
    return ctx.store.path(id, WHOLE[kind])
  const seconds = openCuts(record).find((point) => cutName(point) === name)
  if (seconds) return cutFile(ctx, id, seconds)
  if (record.owner === viewer && name === captionedName(ctx, record))
    return captionedFile(ctx, record)
  throw notFound()
}

async function locate(
  ctx: Context,
  viewer: number,
  key: string
): Promise<{ path: string; cacheMs: number }> {
  const { id, name } = splitKey(key)
  if (name !== AVATAR) {
    const record = requireSeen(ctx, viewer, id)
    const path = await momentFile(ctx, viewer, record, name)
    return {
      path,
      cacheMs: Math.min(MAX_CACHE_MS, Math.max(0, (record.expiresAt ?? 0) - ctx.clock())),
    }
  }
  const shown = ctx.db.value(
    `SELECT 1 FROM avatars a JOIN users u ON u.pk = a.owner
     WHERE a.id = :id AND a.status = 'approved' AND (u.pk = :viewer OR ${PERSON_VISIBLE})`,
    { id, viewer }
  )
  if (!shown) throw notFound()
  return { path: ctx.store.path(id, AVATAR), cacheMs: MAX_CACHE_MS }
}

export const mediaRoutes = {
  'GET /media/:key': async (ctx, { viewer, params, res }) => {
    const { path, cacheMs } = await locate(ctx, viewer.pk, params.key)
    const headers = {
      'Cache-Control': `private, max-age=${Math.floor(cacheMs / SECOND)}`,
      Vary: 'Authorization, Cookie',
    }
    res.sendFile(path, { headers, dotfiles: 'allow' })
  },

  'GET /moments/:id/export': async (ctx, { viewer, params }) => {
    const record = requireOwn(ctx, viewer.pk, params.id)
    const name = captionedName(ctx, record)
    await momentFile(ctx, viewer.pk, record, name)
    return { mediaKey: mediaKey(record.id, name) }
  },
} satisfies Handlers
