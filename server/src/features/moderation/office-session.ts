// Moderators have a session of their own, which opens nothing in the API.

import { passwordCredential } from '@moments/core'
import { type Request, Router } from 'express'
import * as z from 'zod'
import { cookieOf, cookieOptions } from '../../base/cookies'
import { ApiError, signedOut, toRefusal } from '../../base/errors'
import type { Viewer } from '../../base/router'
import { type CredentialNeeds, verifyPassword } from '../../records/credentials'
import { moderatorsOf } from '../../records/moderation-staff'
import {
  closeSession,
  openSession,
  type SessionNeeds,
  viewerOfToken,
} from '../../records/sessions'
import { acceptOffer, requireOffer } from './first-moderator'
import { signInPage } from './pages/forms'

export const HOME = '/moderation'
const COOKIE = 'moments_moderation'

export type OfficeSessionNeeds = SessionNeeds & CredentialNeeds & { publicUrl: string }

const typed = z.object({ code: z.string().default(''), login: z.string().default('') })

export function signedInModerator(needs: SessionNeeds, req: Request): Viewer | undefined {
  return viewerOfToken(needs, cookieOf(req, COOKIE), 'moderation')
}

export function requireModerator(needs: SessionNeeds, req: Request): Viewer {
  const viewer = signedInModerator(needs, req)
  if (!viewer) throw signedOut()
  return viewer
}

export function officeSessions(needs: OfficeSessionNeeds): Router {
  const { db } = needs
  const router = Router()
  const cookie = cookieOptions(needs.publicUrl, HOME)

  router.get('/first', (req, res) => {
    const { code } = typed.parse(req.query)
    requireOffer(db, code)
    res.send(signInPage({ code }))
  })

  router.post('/sign-in', async (req, res) => {
    const { code, login } = typed.parse(req.body)
    try {
      await needs.limits.spend('signInsPerAddress', req.ip ?? '')
      const user = await verifyPassword(needs, passwordCredential.parse(req.body), {
        address: req.ip,
      })
      if (code) acceptOffer(db, code, user)
      if (!moderatorsOf(db).includes(user))
        throw new ApiError(403, 'not_moderator', 'This account is not a moderator.')
      res
        .cookie(COOKIE, openSession(needs, user, 'moderation'), cookie)
        .redirect(303, HOME)
    } catch (error) {
      const { status, message } = toRefusal(error, needs.log)
      res.status(status).send(signInPage({ code, login, error: message }))
    }
  })

  router.post('/sign-out', (req, res) => {
    closeSession(needs, requireModerator(needs, req))
    res.clearCookie(COOKIE, cookie).redirect(303, HOME)
  })
  return router
}
