import { hash, randomBytes } from 'node:crypto'
import type { IncomingMessage } from 'node:http'
import { DAY, HOUR } from '@moments/core'
import { parse as parseCookies } from 'cookie'
import type { CookieOptions, Response } from 'express'
import type { Context } from '../context'
import type { Db } from '../db/db'
import { ApiError } from '../http/errors'

/** Use is recorded hourly, so that reads stay reads; a token gets that hour on top. */
const RECORD_USE_MS = HOUR
export const SESSION_MS = 30 * DAY + RECORD_USE_MS
const MEDIA_COOKIE = 'moments_media'

type Scope = 'app' | 'moderation'

export type Viewer = {
  pk: number
  handle: string | null
  friendsCount: number
  tokenHash: string
  lastUsedAt: number
}

const digest = (secret: string): string => hash('sha256', secret, 'base64url')
/** One-way, so the cookie cannot be turned back into the token. */
const mediaSecret = (token: string): string => digest(`media:${token}`)

export function openSession(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  user: number,
  scope: Scope
): string {
  const token = randomBytes(32).toString('base64url')
  db.run(
    'INSERT INTO sessions VALUES (?, ?, ?, ?, ?)',
    digest(token),
    digest(mediaSecret(token)),
    scope,
    user,
    clock()
  )
  return token
}

export function revokeSessions(db: Db, user: number): void {
  db.run('DELETE FROM sessions WHERE user = ?', user)
}

export function closeSession({ db, hub }: Context, { pk, tokenHash }: Viewer): void {
  db.run('DELETE FROM sessions WHERE token_hash = ?', tokenHash)
  hub.signOut(pk, tokenHash)
}

const viewerBy = (column: string): string => `
  SELECT u.pk, u.handle, u.friends_count AS friendsCount,
    s.token_hash AS tokenHash, s.last_used_at AS lastUsedAt
  FROM sessions s JOIN users u ON u.pk = s.user
  WHERE s.${column} = ? AND s.scope = ? AND s.last_used_at > ? AND u.active
    AND (s.scope = 'app' OR u.is_moderator)`
const BY_TOKEN = viewerBy('token_hash')
const BY_COOKIE = viewerBy('cookie_hash')

function findViewer(
  ctx: Context,
  sql: string,
  secretHash: string,
  scope: Scope
): Viewer | undefined {
  const { db, log } = ctx
  const now = ctx.clock()
  const viewer = db.get<Viewer>(sql, secretHash, scope, now - SESSION_MS)
  if (viewer && now - viewer.lastUsedAt >= RECORD_USE_MS) {
    db.grouped(() =>
      db.run(
        'UPDATE sessions SET last_used_at = ? WHERE token_hash = ?',
        now,
        viewer.tokenHash
      )
    ).catch((err) => log.error({ err }, 'could not renew a session'))
  }
  return viewer
}

export function viewerOfToken(
  ctx: Context,
  token: string,
  scope: Scope = 'app'
): Viewer | undefined {
  return findViewer(ctx, BY_TOKEN, digest(token), scope)
}

export function isStillSignedIn(ctx: Context, viewer: Viewer): boolean {
  return findViewer(ctx, BY_TOKEN, viewer.tokenHash, 'app') !== undefined
}

export function bearerToken(req: IncomingMessage): string | undefined {
  return req.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1]
}

export function cookieOf(req: IncomingMessage, name: string): string {
  return parseCookies(req.headers.cookie ?? '')[name] ?? ''
}

export function authenticate(
  ctx: Context,
  req: IncomingMessage,
  acceptMediaCookie: boolean
): Viewer {
  const token = bearerToken(req)
  const viewer = token
    ? viewerOfToken(ctx, token)
    : acceptMediaCookie &&
      findViewer(ctx, BY_COOKIE, digest(cookieOf(req, MEDIA_COOKIE)), 'app')
  if (!viewer) throw signedOut()
  return viewer
}

export function signedOut(): ApiError {
  return new ApiError(401, 'signed_out', 'Sign in to continue.')
}

/** Whatever other people will see needs a handle to show beside it. */
export function requireProfile(viewer: Viewer): void {
  if (!viewer.handle)
    throw new ApiError(403, 'profile_required', 'Choose a handle first.')
}

export function cookieOptions(ctx: Context, path: string): CookieOptions {
  return {
    path,
    httpOnly: true,
    sameSite: 'strict',
    secure: ctx.publicUrl.startsWith('https:'),
  }
}

/** Sets the cookie that goes with a token, or clears it. */
export function setMediaCookie(
  ctx: Context,
  res: Response,
  token: string | undefined
): void {
  const options = cookieOptions(ctx, '/api/media')
  if (token)
    res.cookie(MEDIA_COOKIE, mediaSecret(token), { ...options, maxAge: SESSION_MS })
  else res.clearCookie(MEDIA_COOKIE, options)
}
