import { randomUUID } from 'node:crypto'
import { type BodyOf, invitePath, type NotificationPrefs, type User } from '@moments/core'
import { iso } from '../base/clock'
import type { Db } from '../base/db'
import { ApiError } from '../base/errors'
import type { Viewer } from '../base/router'
import { AVATAR, mediaKey } from '../media/keys'
import { forgetDevices, forgetRecoveryCode, holdersOf } from './credentials'
import type { Records } from './events'
import { endEveryFriendship } from './friendships'
import { readableCode } from './secrets'
import { forgetSessions, revokeOtherSessions, revokeSessions } from './sessions'

declare module './events' {
  interface RecordEvents {
    /** Something changed that the account's own apps show. */
    'account.changed': { user: number }
    /** The handle, name or avatar that other people see. */
    'profile.changed': { user: number }
    /** Deleted or suspended. */
    'account.closed': { user: number }
  }
}

function freeInviteCode(db: Db): string {
  const code = readableCode(8)
  return inviterOf(db, code) ? freeInviteCode(db) : code
}

export function inviterOf(db: Db, code: string): number | undefined {
  return db.value('SELECT pk FROM users WHERE invite_code = ?', code)
}

export function replaceInviteCode({ db, events }: Records, user: number): void {
  db.run('UPDATE users SET invite_code = ? WHERE pk = ?', freeInviteCode(db), user)
  events.raise('account.changed', { user })
}

/** The display name starts as the handle. */
export function createAccount(
  { db, clock }: Records,
  subject: string,
  birthDate: string,
  passwordHash: string | null,
  handle: string | null = null
): number {
  return db.transaction(() =>
    db.value<number>(
      `INSERT INTO users (id, auth_subject, password_hash, handle, display_name, birth_date, invite_code, created_at)
       VALUES (:id, :subject, :passwordHash, :handle, :handle, :birthDate, :code, :now) RETURNING pk`,
      {
        id: randomUUID(),
        subject,
        passwordHash,
        handle,
        birthDate,
        code: freeInviteCode(db),
        now: clock(),
      }
    )
  ) as number
}

export function ownAccount(
  { db, publicUrl }: { db: Db; publicUrl: string },
  pk: number
): User {
  const row = db.get(
    `SELECT id, handle, display_name AS displayName, avatar_key AS avatarKey,
       (SELECT iif(status = 'rejected', status, 'pending') FROM avatars
        WHERE owner = u.pk AND status != 'approved') AS avatarStatus,
       birth_date AS birthDate, invite_code AS inviteCode, friends_count AS friendsCount,
       password_hash IS NOT NULL AS hasPassword,
       EXISTS (SELECT 1 FROM recovery_codes WHERE user = u.pk) AS hasRecoveryCode,
       created_at AS createdAt
     FROM users u WHERE pk = ?`,
    pk
  ) as Omit<User, 'createdAt' | 'inviteUrl'> & { createdAt: number }
  const inviteUrl = publicUrl + invitePath(row.inviteCode)
  return {
    ...row,
    hasPassword: !!row.hasPassword,
    hasRecoveryCode: !!row.hasRecoveryCode,
    createdAt: iso(row.createdAt),
    inviteUrl,
  }
}

export function updateProfile(
  { db, events }: Records,
  { pk, handle: present }: Pick<Viewer, 'pk' | 'handle'>,
  { handle, displayName }: BodyOf<'PATCH /me'>
): void {
  if (
    handle &&
    handle !== present &&
    holdersOf(db, handle).some((holder) => holder.pk !== pk)
  )
    throw new ApiError(409, 'handle_taken', 'That handle is taken.', { field: 'handle' })
  db.run(
    `UPDATE users SET handle = coalesce(:handle, handle),
       display_name = coalesce(:displayName, display_name, :handle)
     WHERE pk = :pk`,
    { handle: handle ?? null, displayName: displayName ?? null, pk }
  )
  events.raise('profile.changed', { user: pk })
}

/** Shows the owner's newest approved avatar, or none. */
export function refreshAvatarKey(db: Db, user: number): void {
  const id = db.value<string>(
    "SELECT id FROM avatars WHERE owner = ? AND status = 'approved' ORDER BY pk DESC",
    user
  )
  db.run(
    'UPDATE users SET avatar_key = ? WHERE pk = ?',
    id ? mediaKey(id, AVATAR) : null,
    user
  )
}

/** The owner's id, ending in a count instead. Beside that id in a reply, it compresses to a few bytes. */
export const AVATAR_ID = "substr(id, 1, 30) || printf('%06x', avatars_sent)"

export function nextAvatarId(db: Db, user: number): string {
  const sql = `UPDATE users SET avatars_sent = avatars_sent + 1 WHERE pk = ? RETURNING ${AVATAR_ID}`
  return db.transaction(() => db.value(sql, user) as string)
}

/** Ends every session but the one that asked, and the recovery code, which an intruder may have made. */
export function replacePassword(
  records: Records,
  user: number,
  hash: string,
  asker?: Viewer
): void {
  const { db } = records
  db.transaction(() => {
    db.run('UPDATE users SET password_hash = ? WHERE pk = ?', hash, user)
    forgetRecoveryCode(db, user)
    if (asker) revokeOtherSessions(records, asker)
    else revokeSessions(records, user)
  })
}

export function setModeratorRole(db: Db, user: number, isModerator: boolean): void {
  db.run('UPDATE users SET is_moderator = ? WHERE pk = ?', Number(isModerator), user)
}

export function prefsOf(db: Db, user: number): NotificationPrefs {
  const row = db.get<Record<keyof NotificationPrefs, number>>(
    'SELECT notify_tics AS tics, notify_ending_soon AS endingSoon, notify_theme AS theme FROM users WHERE pk = ?',
    user
  )
  return { tics: !!row?.tics, endingSoon: !!row?.endingSoon, theme: !!row?.theme }
}

export function savePrefs(db: Db, user: number, prefs: NotificationPrefs): void {
  db.run(
    'UPDATE users SET notify_tics = ?, notify_ending_soon = ?, notify_theme = ? WHERE pk = ?',
    ...[prefs.tics, prefs.endingSoon, prefs.theme].map(Number),
    user
  )
}

/** Ends an account's tokens and sockets and takes its moments off every screen. A suspended person is shown `reason`. */
export function closeAccount(
  records: Records,
  user: number,
  how: 'deleted' | 'suspended',
  reason: string | null = null
): void {
  const { db, clock, events } = records
  db.transaction(() => {
    db.run(
      `UPDATE users SET ${how}_at = ?, suspension_reason = ? WHERE pk = ?`,
      clock(),
      reason,
      user
    )
    if (how === 'deleted') {
      forgetSessions(db, user)
      forgetRecoveryCode(db, user)
      forgetDevices(db, user)
      endEveryFriendship(records, user)
    }
    events.raise('sessions.ended', { user })
    events.raise('account.closed', { user })
  })
}

/** The tokens from before the suspension stay ended. */
export function liftSuspension({ db, events }: Records, user: number): void {
  db.transaction(() => {
    const sql = `UPDATE users SET suspended_at = NULL, suspension_reason = NULL
      WHERE pk = ? AND suspended_at IS NOT NULL`
    if (!db.run(sql, user)) return
    forgetSessions(db, user)
    events.raise('profile.changed', { user })
  })
}

/** The emptied row stays, so the time that the person gave stays too. */
export function eraseAccount(db: Db, user: number): void {
  db.run(
    `UPDATE users SET auth_subject = NULL, password_hash = NULL, handle = NULL,
       display_name = NULL, birth_date = NULL, invite_code = NULL, suspension_reason = NULL
     WHERE pk = ?`,
    user
  )
}
