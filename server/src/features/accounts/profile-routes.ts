import { bearerToken } from '../../base/cookies'
import type { Handlers } from '../../base/router'
import type { Records } from '../../records/events'
import {
  closeAccount,
  ownAccount,
  replaceInviteCode,
  updateProfile,
} from '../../records/users'
import { setMediaCookie } from './media-cookie'
import { requireUnreserved } from './reserved-handles'

export const profileRoutes = {
  'GET /me': (needs, { viewer, req, res }) => {
    setMediaCookie(needs.publicUrl, res, bearerToken(req))
    return ownAccount(needs, viewer.pk)
  },

  'PATCH /me': (needs, { viewer, body }) => {
    if (body.handle && body.handle !== viewer.handle)
      requireUnreserved(body.handle, 'handle')
    updateProfile(needs, viewer, body)
    return ownAccount(needs, viewer.pk)
  },

  'POST /me/invite': (needs, { viewer }) => {
    replaceInviteCode(needs, viewer.pk)
    return ownAccount(needs, viewer.pk)
  },

  'DELETE /me': (needs, { viewer, res }) => {
    closeAccount(needs, viewer.pk, 'deleted')
    setMediaCookie(needs.publicUrl, res)
    return ownAccount(needs, viewer.pk)
  },
} satisfies Handlers<Records & { publicUrl: string }>
