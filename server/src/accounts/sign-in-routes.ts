import {
  APP_SCHEME,
  isOldEnough,
  MIN_AGE,
  newPassword,
  type SessionBody,
} from '@moments/core'
import { type Context, localNow } from '../context'
import { ApiError, invalid } from '../http/errors'
import { iso } from '../http/iso'
import type { Handlers } from '../http/router'
import {
  admit,
  createAccount,
  findAccount,
  ownAccount,
  passwordSubject,
  verifyPassword,
} from './accounts'
import { authorizationUrl, oidcSubject } from './oidc'
import { hashPassword } from './passwords'
import { closeSession, openSession, setMediaCookie } from './sessions'

/** The gate that every new account passes. Gives its birth date. */
async function admitNewcomer(
  ctx: Context,
  { birthDate }: SessionBody,
  address: string
): Promise<string> {
  const today = localNow(ctx).toISODate()
  if (!birthDate) throw invalid('birthDate', 'Enter your birth date.')
  if (birthDate > today) throw invalid('birthDate', 'That birth date is in the future.')
  if (!isOldEnough(birthDate, today)) {
    throw new ApiError(
      403,
      'too_young',
      `Moments is for people aged ${MIN_AGE} and older.`
    )
  }
  await ctx.limits.spend('signUpsPerAddress', address)
  return birthDate
}

async function identify(
  ctx: Context,
  body: SessionBody,
  address: string
): Promise<number> {
  if (body.provider === 'password') {
    if (!body.create) return verifyPassword(ctx, body.credential)
    const { login, password } = body.credential
    const birthDate = await admitNewcomer(ctx, body, address)
    const weakness = newPassword.safeParse(password).error?.issues[0]
    if (weakness) throw invalid('credential.password', weakness.message)
    return createAccount(
      ctx,
      passwordSubject(login),
      birthDate,
      await hashPassword(password)
    )
  }
  const subject = await oidcSubject(ctx, body.credential)
  const account = findAccount(ctx.db, subject)
  if (account?.deleted) {
    throw new ApiError(
      401,
      'no_account',
      'That account was deleted. You can start again a week later.'
    )
  }
  if (account) return admit(account)
  if (!body.create)
    throw new ApiError(
      401,
      'no_account',
      'There is no account for that sign-in. Create one first.'
    )
  return createAccount(ctx, subject, await admitNewcomer(ctx, body, address), null)
}

export const signInRoutes = {
  'GET /server': (ctx) => ({
    publicUrl: ctx.publicUrl,
    issuers: ctx.settings.OIDC_ISSUERS.map(({ id, name }) => ({ id, name })),
    today: localNow(ctx).toISODate(),
    serverTime: iso(ctx.clock()),
  }),

  'POST /auth/session': async (ctx, { body, req, res }) => {
    const address = req.ip ?? ''
    await ctx.limits.spend('signInsPerAddress', address)
    const user = await identify(ctx, body, address)
    const token = openSession(ctx, user, 'app')
    setMediaCookie(ctx, res, token)
    return { token, user: ownAccount(ctx, user) }
  },

  'DELETE /auth/session': (ctx, { viewer, res }) => {
    closeSession(ctx, viewer)
    setMediaCookie(ctx, res, undefined)
  },

  'POST /auth/oidc/start': async (ctx, { body, req }) => {
    await ctx.limits.spend('signInsPerAddress', req.ip ?? '')
    return { url: await authorizationUrl(ctx, body) }
  },

  'GET /auth/oidc/callback': (ctx, { req, res }) => {
    const { search, searchParams } = new URL(req.originalUrl, ctx.publicUrl)
    const toApp = searchParams.get('state')?.startsWith('app.')
    res.redirect(`${toApp ? `${APP_SCHEME}://oidc` : '/oidc'}${search}`)
  },
} satisfies Handlers
