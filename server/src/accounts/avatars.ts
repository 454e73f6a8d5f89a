import type { Request } from 'express'
import type { Verdict } from '../check/verdict'
import type { Context } from '../context'
import { AVATAR, mediaKey } from '../media/keys'
import { renderAvatar } from '../media/photo'
import { discardMedia } from '../uploads/discard'
import { receiveUpload } from '../uploads/receive'

/** Keeps the picture as the owner's one candidate. The current avatar stays until it passes. */
export async function uploadAvatar(
  ctx: Context,
  owner: number,
  req: Request
): Promise<void> {
  await ctx.store.inWorkspace(async (folder) => {
    await receiveUpload(req, folder, 'photo')
    await renderAvatar(folder)
    await ctx.store.adopt(folder, (id) => {
      ctx.db.run(
        "INSERT INTO avatars (id, owner, status, created_at) VALUES (?, ?, 'pending', ?)",
        id,
        owner,
        ctx.clock()
      )
      ctx.queue.add({ mediaId: id, kind: 'avatar' })
      return true
    })
  })
  await removeAvatars(
    ctx,
    "owner = :owner AND status != 'approved' AND pk < (SELECT max(pk) FROM avatars WHERE owner = :owner)",
    { owner }
  )
}

export function removeAvatars(
  ctx: Context,
  where: string,
  ...params: unknown[]
): Promise<void> {
  const { db } = ctx
  return discardMedia(ctx, () =>
    db
      .all<{ id: string; owner: number }>(
        `DELETE FROM avatars WHERE ${where} RETURNING id, owner`,
        ...params
      )
      .map(({ id, owner }) => {
        db.run(
          'UPDATE users SET avatar_key = NULL WHERE pk = ? AND avatar_key = ?',
          owner,
          mediaKey(id, AVATAR)
        )
        return id
      })
  )
}

const STATUS_AFTER = { approve: 'approved', hold: 'held', reject: 'rejected' } as const

/** Gives whether there was an unsettled avatar with this id. */
export async function settleAvatar(
  ctx: Context,
  id: string,
  verdict: Verdict
): Promise<boolean> {
  const { db } = ctx
  const avatar = db.get<{ pk: number; owner: number }>(
    "SELECT pk, owner FROM avatars WHERE id = ? AND status != 'approved'",
    id
  )
  if (!avatar) return false
  db.transaction(() => {
    db.run('UPDATE avatars SET status = ? WHERE id = ?', STATUS_AFTER[verdict], id)
    if (verdict !== 'approve') return
    db.run(
      'UPDATE users SET avatar_key = ? WHERE pk = ?',
      mediaKey(id, AVATAR),
      avatar.owner
    )
  })
  ctx.hub.send(avatar.owner, { type: 'me.changed' })
  if (verdict === 'approve')
    await removeAvatars(ctx, 'owner = :owner AND pk < :pk', avatar)
  return true
}
