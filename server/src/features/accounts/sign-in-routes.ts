import { APP_SCHEME, type SessionBody } from '@moments/core'
import { iso, localNow } from '../../base/clock'
import { notFound } from '../../base/errors'
import type { Limits } from '../../base/limits'
import type { Handlers } from '../../base/router'
import { verifyPassword } from '../../records/credentials'
import type { Records } from '../../records/events'
import { previewOf } from '../../records/link-previews'
import { closeSession, revokeOtherSessions } from '../../records/sessions'
import { setMediaCookie } from './media-cookie'
import { authorizationUrl, type OidcNeeds, withOidcSubject } from './oidc'
import { passwordRoutes } from './password-routes'
import { admitSubject, needsInvite, signUpWithPassword } from './sign-up'
import { startSession } from './start-session'

type Needs = Records & OidcNeeds & { limits: Limits }

function identify(needs: Needs, body: SessionBody, address: string): Promise<number> {
  if (body.provider === 'oidc')
    return withOidcSubject(needs, body.credential, (subject) =>
      admitSubject(needs, subject, body, address)
    )
  return body.create
    ? signUpWithPassword(needs, body, address)
    : verifyPassword(needs, body.credential, { ...body, address })
}

export const signInRoutes = {
  ...passwordRoutes,

  'GET /server': (needs) => ({
    publicUrl: needs.publicUrl,
    issuers: needs.settings.OIDC_ISSUERS.map(({ id, name }) => ({ id, name })),
    inviteOnly: needsInvite(needs),
    contact: needs.settings.OPERATOR_CONTACT ?? null,
    today: localNow(needs).toISODate(),
    serverTime: iso(needs.clock()),
  }),

  'GET /links': (needs, { query }) => {
    const preview = previewOf(needs, query.path)
    if (!preview) throw notFound()
    return preview
  },

  'POST /auth/session': async (needs, { body, req, res }) => {
    const address = req.ip ?? ''
    await needs.limits.spend('signInsPerAddress', address)
    const user = await identify(needs, body, address)
    return startSession(
      needs,
      res,
      user,
      'deviceKey' in body ? body.deviceKey : undefined
    )
  },

  'DELETE /auth/session': (needs, { viewer, res }) => {
    closeSession(needs, viewer)
    setMediaCookie(needs.publicUrl, res)
  },

  'DELETE /me/other-sessions': (needs, { viewer }) => revokeOtherSessions(needs, viewer),

  'POST /auth/oidc/start': async (needs, { body, req }) => {
    await needs.limits.spend('signInsPerAddress', req.ip ?? '')
    return { url: await authorizationUrl(needs, body) }
  },

  'GET /auth/oidc/callback': (needs, { req, res }) => {
    const { search, searchParams } = new URL(req.originalUrl, needs.publicUrl)
    const toApp = searchParams.get('state')?.startsWith('app.')
    res.redirect(`${toApp ? `${APP_SCHEME}://oidc` : '/oidc'}${search}`)
  },
} satisfies Handlers<Needs>
