import type { IncomingMessage } from 'node:http'
import { type BodyOf, DAY, HOUR, MINUTE } from '@moments/core'
import type { Logger } from 'pino'
import { bearerToken, cookieOf, MEDIA_COOKIE } from '../base/cookies'
import type { Db } from '../base/db'
import { ApiError, signedOut } from '../base/errors'
import type { Viewer } from '../base/router'
import { RowCache } from '../base/row-cache'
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
/** The column that has the hash of a secret. */
type Proof = 'token_hash' | 'cookie_hash'
export type SessionCache = Record<Proof, RowCache<string, Viewer>>
export type SessionNeeds = Records &
  OperatorContact & { log: Logger; sessionCache: SessionCache }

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

const HASH_LETTERS = '-0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ_abcdefghijklmnopqrstuvwxyz'

/** They open nothing meanwhile, so each minute looks only among the hashes that start with one letter. */
export function forgetExpiredSessions({ db, clock }: Records): void {
  db.run(
    `DELETE FROM sessions
     WHERE token_hash BETWEEN :letter AND :letter || '~' AND last_used_at <= :now - ${SESSION_MS}`,
    {
      letter: HASH_LETTERS[Math.floor(clock() / MINUTE) % HASH_LETTERS.length],
      now: clock(),
    }
  )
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

const viewerBy = (proof: Proof): string => `
  SELECT u.pk, u.handle, u.friends_count AS friendsCount,
    s.token_hash AS tokenHash, s.last_used_at AS lastUsedAt
  FROM sessions s JOIN users u ON u.pk = s.user
  WHERE s.${proof} = ? AND s.scope = ? AND s.last_used_at > ? AND u.active
    AND (s.scope = 'app' OR u.is_moderator)`
const VIEWER_BY = {
  token_hash: viewerBy('token_hash'),
  cookie_hash: viewerBy('cookie_hash'),
}

const isDueRenewal = ({ lastUsedAt }: Viewer, now: number): boolean =>
  now - lastUsedAt >= RECORD_USE_MS

/** Noted on the viewer at once, so that the requests which come with this one do not write it again. */
function renew({ db, log }: SessionNeeds, viewer: Viewer, now: number): void {
  viewer.lastUsedAt = now
  const sql = 'UPDATE sessions SET last_used_at = ? WHERE token_hash = ?'
  db.grouped(() => db.run(sql, now, viewer.tokenHash), { durable: false }).catch((err) =>
    log.error({ err }, 'could not renew a session')
  )
}

function findViewer(
  needs: SessionNeeds,
  proof: Proof,
  secretHash: string,
  scope: Scope = 'app'
): Viewer | undefined {
  const now = needs.clock()
  const viewer = needs.db.get<Viewer>(
    VIEWER_BY[proof],
    secretHash,
    scope,
    now - SESSION_MS
  )
  if (viewer && isDueRenewal(viewer, now)) renew(needs, viewer, now)
  return viewer
}

export function viewerOfToken(
  needs: SessionNeeds,
  token: string,
  scope?: Scope
): Viewer | undefined {
  return findViewer(needs, 'token_hash', digest(token), scope)
}

export function isStillSignedIn(needs: SessionNeeds, viewer: Viewer): boolean {
  return findViewer(needs, 'token_hash', viewer.tokenHash) !== undefined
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

/** A page's pictures follow it within seconds, so few sessions need be at hand. */
const MAX_CACHED = 4000

export function createSessionCache(db: Db): SessionCache {
  const cacheBy = (proof: Proof): RowCache<string, Viewer> =>
    new RowCache(db, proof, MAX_CACHED, {
      'UPDATE ON sessions': `SELECT old.${proof} AS key`,
      'DELETE ON sessions': `SELECT old.${proof} AS key`,
      'UPDATE ON users': `SELECT ${proof} AS key FROM sessions WHERE user = old.pk`,
    })
  return { token_hash: cacheBy('token_hash'), cookie_hash: cacheBy('cookie_hash') }
}

function recentViewer(
  needs: SessionNeeds,
  proof: Proof,
  secret: string
): Viewer | undefined {
  const [cache, hash] = [needs.sessionCache[proof], digest(secret)]
  const known = cache.get(hash)
  return known && !isDueRenewal(known, needs.clock())
    ? known
    : cache.keep(hash, findViewer(needs, proof, hash))
}

export function authenticate(
  needs: SessionNeeds,
  req: IncomingMessage,
  acceptMediaCookie: boolean
): Viewer {
  const token = bearerToken(req)
  const viewer = token
    ? recentViewer(needs, 'token_hash', token)
    : acceptMediaCookie && recentViewer(needs, 'cookie_hash', cookieOf(req, MEDIA_COOKIE))
  if (!viewer) throw refusalOf(needs, token)
  return viewer
}

/** Whatever other people will see needs a handle to show beside it. */
export function requireProfile({ handle }: Viewer): void {
  if (!handle) throw new ApiError(403, 'profile_required', 'Choose a handle first.')
}
