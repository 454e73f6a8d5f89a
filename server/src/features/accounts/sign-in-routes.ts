import {
  APP_SCHEME,
  isOldEnough,
  MIN_AGE,
  newPassword,
  type SessionBody,
} from '@moments/core'
import { iso, localNow } from '../../base/clock'
import { ApiError, invalid } from '../../base/errors'
import type { Limits } from '../../base/limits'
import { hashPassword } from '../../base/passwords'
import type { Handlers } from '../../base/router'
import {
  findAccount,
  passwordSubject,
  requireNotSuspended,
  verifyPassword,
} from '../../records/credentials'
import type { Records } from '../../records/events'
import { closeSession, openSession } from '../../records/sessions'
import { createAccount, ownAccount } from '../../records/users'
import { setMediaCookie } from './media-cookie'
import { authorizationUrl, type OidcNeeds, oidcSubject } from './oidc'

type Needs = Records & OidcNeeds & { limits: Limits }

/** The gate that every new account passes. Gives its birth date. */
async function checkNewcomer(
  needs: Needs,
  { birthDate }: SessionBody,
  address: string
): Promise<string> {
  const today = localNow(needs).toISODate()
  if (!birthDate) throw invalid('birthDate', 'Enter your birth date.')
  if (birthDate > today) throw invalid('birthDate', 'That birth date is in the future.')
  if (!isOldEnough(birthDate, today)) {
    throw new ApiError(
      403,
      'too_young',
      `Moments is for people aged ${MIN_AGE} and older.`
    )
  }
  await needs.limits.spend('signUpsPerAddress', address)
  return birthDate
}

async function identify(
  needs: Needs,
  body: SessionBody,
  address: string
): Promise<number> {
  if (body.provider === 'password') {
    if (!body.create) return verifyPassword(needs, body.credential)
    const { login, password } = body.credential
    const birthDate = await checkNewcomer(needs, body, address)
    const weakness = newPassword.safeParse(password).error?.issues[0]
    if (weakness) throw invalid('credential.password', weakness.message)
    return createAccount(
      needs,
      passwordSubject(login),
      birthDate,
      await hashPassword(password)
    )
  }
  const subject = await oidcSubject(needs, body.credential)
  const account = findAccount(needs.db, subject)
  if (account?.deleted) {
    throw new ApiError(
      401,
      'no_account',
      'That account was deleted. You can start again a week later.'
    )
  }
  if (account) return requireNotSuspended(account)
  if (!body.create)
    throw new ApiError(
      401,
      'no_account',
      'There is no account for that sign-in. Create one first.'
    )
  return createAccount(needs, subject, await checkNewcomer(needs, body, address), null)
}

export const signInRoutes = {
  'GET /server': (needs) => ({
    publicUrl: needs.publicUrl,
    issuers: needs.settings.OIDC_ISSUERS.map(({ id, name }) => ({ id, name })),
    today: localNow(needs).toISODate(),
    serverTime: iso(needs.clock()),
  }),

  'POST /auth/session': async (needs, { body, req, res }) => {
    const address = req.ip ?? ''
    await needs.limits.spend('signInsPerAddress', address)
    const user = await identify(needs, body, address)
    const token = openSession(needs, user, 'app')
    setMediaCookie(needs.publicUrl, res, token)
    return { token, user: ownAccount(needs, user) }
  },

  'DELETE /auth/session': (needs, { viewer, res }) => {
    closeSession(needs, viewer)
    setMediaCookie(needs.publicUrl, res)
  },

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
