import { bearerToken } from '../../base/cookies'
import type { Handlers } from '../../base/router'
import type { Records } from '../../records/events'
import { closeAccount, ownAccount, updateProfile } from '../../records/users'
import { setMediaCookie } from './media-cookie'

export const profileRoutes = {
  'GET /me': (needs, { viewer, req, res }) => {
    setMediaCookie(needs.publicUrl, res, bearerToken(req))
    return ownAccount(needs, viewer.pk)
  },

  'PATCH /me': (needs, { viewer, body }) => {
    updateProfile(needs.db, viewer.pk, body)
    return ownAccount(needs, viewer.pk)
  },

  'DELETE /me': (needs, { viewer, res }) => {
    closeAccount(needs, viewer.pk, 'deleted')
    setMediaCookie(needs.publicUrl, res)
    return ownAccount(needs, viewer.pk)
  },
} satisfies Handlers<Records & { publicUrl: string }>
