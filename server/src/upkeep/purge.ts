import { DAY } from '@moments/core'
import { removeAvatars } from '../accounts/avatars'
import type { Context } from '../context'
import { deleteMoment } from '../moments/lifecycle'

/** How long moderators can still look at rejected media and at what a deleted account posted. */
const RETENTION_MS = 7 * DAY

async function deleteMoments(
  ctx: Context,
  where: string,
  value: number,
  signal?: AbortSignal
): Promise<void> {
  for (const id of ctx.db.values<string>(
    `SELECT id FROM moments WHERE ${where}`,
    value
  )) {
    signal?.throwIfAborted()
    await deleteMoment(ctx, id)
  }
}

export async function purgeRejected(ctx: Context, signal?: AbortSignal): Promise<void> {
  const due = ctx.clock() - RETENTION_MS
  await deleteMoments(ctx, "status = 'rejected' AND rejected_at <= ?", due, signal)
  await removeAvatars(ctx, "status = 'rejected' AND created_at <= ?", due)
}

/** The emptied row stays, so the time that the person gave stays too. */
export async function purgeDeletedAccounts(
  ctx: Context,
  signal?: AbortSignal
): Promise<void> {
  const { db } = ctx
  const due = db.values<number>(
    'SELECT pk FROM users WHERE deleted_at <= ? AND auth_subject IS NOT NULL',
    ctx.clock() - RETENTION_MS
  )
  for (const user of due) {
    await deleteMoments(ctx, "owner = ? AND status != 'deleted'", user, signal)
    await removeAvatars(ctx, 'owner = ?', user)
    db.transaction(() => {
      db.run('DELETE FROM blocks WHERE blocker = ? OR blocked = ?', user, user)
      db.run('UPDATE reports SET note = NULL WHERE reporter = ?', user)
      db.run(
        `UPDATE users SET auth_subject = NULL, password_hash = NULL, handle = NULL,
           display_name = NULL, birth_date = NULL, invite_code = NULL
         WHERE pk = ?`,
        user
      )
    })
  }
}
