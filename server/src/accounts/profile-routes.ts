import { ApiError } from '../http/errors'
import type { Handlers } from '../http/router'
import { ownAccount, shutAccount } from './accounts'
import { removeAvatars, uploadAvatar } from './avatars'
import { bearerToken, setMediaCookie } from './sessions'

export const profileRoutes = {
  'GET /me': (ctx, { viewer, req, res }) => {
    setMediaCookie(ctx, res, bearerToken(req))
    return ownAccount(ctx, viewer.pk)
  },

  'PATCH /me': (ctx, { viewer, body: { handle = null, displayName = null } }) => {
    const changed = ctx.db.run(
      `UPDATE OR IGNORE users SET handle = coalesce(:handle, handle),
         display_name = coalesce(:displayName, display_name, :handle)
       WHERE pk = :pk`,
      { handle, displayName, pk: viewer.pk }
    )
    if (!changed)
      throw new ApiError(409, 'handle_taken', 'That handle is taken.', {
        field: 'handle',
      })
    return ownAccount(ctx, viewer.pk)
  },

  'DELETE /me': (ctx, { viewer, res }) => {
    shutAccount(ctx, viewer.pk, 'deleted')
    setMediaCookie(ctx, res, undefined)
    return ownAccount(ctx, viewer.pk)
  },

  'PUT /me/avatar': async (ctx, { viewer, req }) => {
    await ctx.limits.spend('uploads', viewer.pk)
    await uploadAvatar(ctx, viewer.pk, req)
    return ownAccount(ctx, viewer.pk)
  },

  'DELETE /me/avatar': async (ctx, { viewer }) => {
    await removeAvatars(ctx, 'owner = ?', viewer.pk)
    return ownAccount(ctx, viewer.pk)
  },
} satisfies Handlers
