import { join } from 'node:path'
import { type UploadFields, uploadFields } from '@moments/core'
import type { Request } from 'express'
import { requireProfile } from '../accounts/sessions'
import type { Verdict } from '../check/verdict'
import type { Context } from '../context'
import type { Db } from '../db/db'
import { invalid } from '../http/errors'
import type { Handlers } from '../http/router'
import { SOURCE } from '../media/keys'
import { renderPicture } from '../media/photo'
import { planEncode, probeVideo } from '../media/probe'
import { present } from '../moments/present'
import { findRecord, type MomentRecord } from '../moments/records'
import { isFriend } from '../people/sql'
import { isOpenTheme } from '../themes/themes'
import { receiveUpload } from './receive'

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

/** Gives the new moment as it was stored, or nothing if the same upload got there first. */
function createMoment(
  ctx: Context,
  req: Request,
  owner: number,
  key: string | null
): Promise<MomentRecord | undefined> {
  const { db, store } = ctx
  return store.inWorkspace(async (folder) => {
    const fields = parseFields(await receiveUpload(req, folder))
    const { kind, themeId } = fields
    let verdict: Promise<Verdict> | undefined
    const beginCheck = (frame: Buffer): void => {
      verdict = ctx.checker.judge(frame)
      // The queue meets a failure, and tries again.
      verdict.catch(() => {})
    }
    const row = {
      owner,
      key,
      kind,
      overlayText: fields.overlayText || null,
      mentions: mentionedFriends(db, owner, fields.mentions),
      themeId: themeId && isOpenTheme(ctx, themeId) ? themeId : null,
      ...(kind === 'photo'
        ? await renderPicture(folder, kind, beginCheck)
        : { width: null, height: null, placeholder: null }),
    }
    const plan =
      kind === 'peek'
        ? planEncode(await probeVideo(join(folder, SOURCE)), fields)
        : undefined
    let created: MomentRecord | undefined
    await store.adopt(folder, (id) => {
      db.run(
        `INSERT INTO moments (id, owner, owner_active, kind, status, width, height, placeholder,
           overlay_text, mentions, theme_id, created_at, listed_at, fully_unlocked, idempotency_key)
         SELECT :id, pk, active, :kind, 'pending', :width, :height, :placeholder,
           :overlayText, :mentions, :themeId, :now, :now, :kind = 'photo', :key
         FROM users WHERE pk = :owner ON CONFLICT DO NOTHING`,
        { ...row, id, now: ctx.clock() }
      )
      created = findRecord(db, owner, id)
      if (created) ctx.queue.add({ mediaId: id, kind, plan, verdict })
      return created !== undefined
    })
    return created
  })
}

export const uploadRoutes = {
  'POST /moments': async (ctx, { viewer, req }) => {
    requireProfile(viewer)
    const key = req.get('Idempotency-Key') || null
    if (key && key.length > 200)
      throw invalid('', 'An Idempotency-Key has at most 200 characters.')
    const earlier = (): MomentRecord | undefined => {
      const id = ctx.db.value<string>(
        'SELECT id FROM moments WHERE owner = ? AND idempotency_key = ?',
        viewer.pk,
        key
      )
      return id ? findRecord(ctx.db, viewer.pk, id) : undefined
    }

    let record = earlier()
    if (!record) {
      await ctx.limits.spend('uploads', viewer.pk)
      record = (await createMoment(ctx, req, viewer.pk, key)) ?? earlier()
    }
    return present(ctx, viewer.pk, record as MomentRecord)
  },
} satisfies Handlers
