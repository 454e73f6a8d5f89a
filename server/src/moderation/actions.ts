import { shutAccount } from '../accounts/accounts'
import { removeAvatars, settleAvatar } from '../accounts/avatars'
import type { Context } from '../context'
import { ApiError } from '../http/errors'
import { rejectMoment, settleMoment } from '../moments/lifecycle'
import { userPk } from '../people/people'
import { recountReports } from './reports'

/** Each takes the id of its subject, and gives whether there was anything to do. */
export const ACTIONS = {
  approve: (ctx, id) =>
    settleMoment(ctx, id, 'approve') || settleAvatar(ctx, id, 'approve'),

  reject: (ctx, id) => settleMoment(ctx, id, 'reject') || settleAvatar(ctx, id, 'reject'),

  dismiss: (ctx, id) =>
    ctx.db.transaction(() => {
      const moments = ctx.db.values<number | null>(
        "UPDATE reports SET status = 'dismissed' WHERE id = ? AND status = 'open' RETURNING moment",
        id
      )
      for (const moment of moments) recountReports(ctx, moment)
      return moments.length > 0
    }),

  remove: (ctx, id) =>
    ctx.db.transaction(() => {
      const closed = ctx.db.run(
        `UPDATE reports SET status = 'actioned'
         WHERE status = 'open' AND moment = (SELECT pk FROM moments WHERE id = ?)`,
        id
      )
      return rejectMoment(ctx, id, 'removed') || closed > 0
    }),

  removeAvatar: async (ctx, id) => {
    const user = userPk(ctx.db, id)
    await removeAvatars(ctx, 'owner = ?', user)
    ctx.hub.send(user, { type: 'me.changed' })
    return true
  },

  // Reports on the person's moments stay open: each moment still needs its own decision.
  suspend: (ctx, id) => {
    const user = userPk(ctx.db, id)
    shutAccount(ctx, user, 'suspended')
    ctx.db.run(
      "UPDATE reports SET status = 'actioned' WHERE status = 'open' AND moment IS NULL AND target = ?",
      user
    )
    return true
  },

  reinstate: ({ db }, id) =>
    db.run(
      'UPDATE users SET suspended_at = NULL WHERE id = ? AND suspended_at IS NOT NULL',
      id
    ) > 0,
} satisfies Record<string, (ctx: Context, id: string) => boolean | Promise<boolean>>

export type Action = keyof typeof ACTIONS

export async function act(
  ctx: Context,
  moderator: number,
  action: Action,
  id: string
): Promise<void> {
  if (!(await ACTIONS[action](ctx, id)))
    throw new ApiError(409, 'settled', 'That has already been dealt with.')
  ctx.db.run(
    'INSERT INTO moderation_log (moderator, action, subject_id, created_at) VALUES (?, ?, ?, ?)',
    moderator,
    action,
    id,
    ctx.clock()
  )
}
