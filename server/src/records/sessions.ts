import type { IncomingMessage } from 'node:http'
import { type BodyOf, DAY, HOUR } from '@moments/core'
import type { Logger } from 'pino'
import { bearerToken, cookieOf, MEDIA_COOKIE } from '../base/cookies'
import type { Db } from '../base/db'
import { ApiError, signedOut } from '../base/errors'
import type { Viewer } from '../base/router'
import type { Records } from './events'
import { digest, randomSecret } from './secrets'
import { type OperatorContact, suspendedError } from './suspension'

declare module './events' {
  interface RecordEvents {
    /** One session, or without a hash all of the user's. */
    'sessions.ended': { user: number; tokenHash?: string }
  }
}

/** Use is recorded hourly, so that reads stay reads; a token gets that hour on top. */
const RECORD_USE_MS = HOUR
export const SESSION_MS = 30 * DAY + RECORD_USE_MS

type Scope = 'app' | 'moderation'
export type SessionNeeds = Records & OperatorContact & { log: Logger }

/** The media cookie's value. One-way, so it cannot be turned back into the token. */
export const mediaSecret = (token: string): string => digest(`media:${token}`)

export function openSession({ db, clock }: Records, user: number, scope: Scope): string {
  const token = randomSecret()
  const hashes = [token, mediaSecret(token)].map(digest)
  db.run('INSERT INTO sessions VALUES (?, ?, ?, ?, ?)', ...hashes, scope, user, clock())
  return token
}

export function forgetSessions(db: Db, user: number): void {
  db.run('DELETE FROM sessions WHERE user = ?', user)
}

export function revokeSessions({ db, events }: Records, user: number): void {
  forgetSessions(db, user)
  events.raise('sessions.ended', { user })
}

export function revokeOtherSessions({ db, events }: Records, viewer: Viewer): void {
  const sql =
    'DELETE FROM sessions WHERE user = ? AND token_hash != ? RETURNING token_hash'
  for (const tokenHash of db.values<string>(sql, viewer.pk, viewer.tokenHash))
    events.raise('sessions.ended', { user: viewer.pk, tokenHash })
}

export function closeSession({ db, events }: Records, { pk, tokenHash }: Viewer): void {
  db.run('DELETE FROM sessions WHERE token_hash = ?', tokenHash)
  events.raise('sessions.ended', { user: pk, tokenHash })
}

export function forgetExpiredSessions({ db, clock }: Records): void {
  db.run('DELETE FROM sessions WHERE last_used_at <= ?', clock() - SESSION_MS)
}

export function saveDeviceToken(
  { db, clock }: Records,
  { tokenHash }: Viewer,
  { token, platform }: BodyOf<'PUT /device-token'>
): void {
  db.run(
    'REPLACE INTO device_tokens VALUES (?, ?, ?, ?)',
    tokenHash,
    token,
    platform,
    clock()
  )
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
  { db, clock, log }: SessionNeeds,
  sql: string,
  secretHash: string,
  scope: Scope = 'app'
): Viewer | undefined {
  const now = clock()
  const viewer = db.get<Viewer>(sql, secretHash, scope, now - SESSION_MS)
  if (viewer && now - viewer.lastUsedAt >= RECORD_USE_MS)
    db.grouped(
      () =>
        db.run(
          'UPDATE sessions SET last_used_at = ? WHERE token_hash = ?',
          now,
          viewer.tokenHash
        ),
      { durable: false }
    ).catch((err) => log.error({ err }, 'could not renew a session'))
  return viewer
}

export function viewerOfToken(
  needs: SessionNeeds,
  token: string,
  scope?: Scope
): Viewer | undefined {
  return findViewer(needs, BY_TOKEN, digest(token), scope)
}

export function isStillSignedIn(needs: SessionNeeds, viewer: Viewer): boolean {
  return findViewer(needs, BY_TOKEN, viewer.tokenHash) !== undefined
}

/** A suspended account's tokens open nothing, but are kept so that their holder learns why. */
function refusalOf(needs: SessionNeeds, token = ''): ApiError {
  const suspension = needs.db.get<{ reason: string | null }>(
    `SELECT u.suspension_reason AS reason FROM sessions s JOIN users u ON u.pk = s.user
     WHERE s.token_hash = ? AND u.suspended_at IS NOT NULL`,
    digest(token)
  )
  return suspension ? suspendedError(needs, 401, suspension.reason) : signedOut()
}

export function authenticate(
  needs: SessionNeeds,
  req: IncomingMessage,
  acceptMediaCookie: boolean
): Viewer {
  const token = bearerToken(req)
  const viewer = token
    ? viewerOfToken(needs, token)
    : acceptMediaCookie &&
      findViewer(needs, BY_COOKIE, digest(cookieOf(req, MEDIA_COOKIE)))
  if (!viewer) throw refusalOf(needs, token)
  return viewer
}

/** Whatever other people will see needs a handle to show beside it. */
export function requireProfile({ handle }: Viewer): void {
  if (!handle) throw new ApiError(403, 'profile_required', 'Choose a handle first.')
}
