import { randomInt, randomUUID } from 'node:crypto'
import { type BodyOf, invitePath, type NotificationPrefs, type User } from '@moments/core'
import { iso } from '../base/clock'
import type { Db } from '../base/db'
import { ApiError } from '../base/errors'
import { AVATAR, mediaKey } from '../media/keys'
import type { Records } from './events'
import { endEveryFriendship } from './friendships'
import { revokeSessions } from './sessions'

declare module './events' {
  interface RecordEvents {
    /** Something changed that the account's own apps show. */
    'account.changed': { user: number }
    /** Deleted or suspended. */
    'account.closed': { user: number }
  }
}

/** No look-alike characters: people read these codes aloud. */
const CODE_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789'

function freeInviteCode(db: Db): string {
  const letter = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length))
  const code = Array.from({ length: 8 }, letter).join('')
  return inviterOf(db, code) ? freeInviteCode(db) : code
}

export function inviterOf(db: Db, code: string): number | undefined {
  return db.value('SELECT pk FROM users WHERE invite_code = ?', code)
}

export function createAccount(
  { db, clock }: Records,
  subject: string,
  birthDate: string,
  passwordHash: string | null
): number {
  const pk = db.transaction(() =>
    db.value<number>(
      `INSERT INTO users (id, auth_subject, password_hash, birth_date, invite_code, created_at)
       VALUES (:id, :subject, :passwordHash, :birthDate, :code, :now)
       ON CONFLICT (auth_subject) DO NOTHING RETURNING pk`,
      {
        id: randomUUID(),
        subject,
        passwordHash,
        birthDate,
        code: freeInviteCode(db),
        now: clock(),
      }
    )
  )
  if (pk) return pk
  const field = 'credential.login'
  throw new ApiError(409, 'login_taken', 'That sign-in name is taken.', { field })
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
       created_at AS createdAt
     FROM users u WHERE pk = ?`,
    pk
  ) as Omit<User, 'createdAt' | 'inviteUrl'> & { createdAt: number }
  const inviteUrl = publicUrl + invitePath(row.inviteCode)
  return { ...row, createdAt: iso(row.createdAt), inviteUrl }
}

export function updateProfile(db: Db, pk: number, fields: BodyOf<'PATCH /me'>): void {
  const changed = db.run(
    `UPDATE OR IGNORE users SET handle = coalesce(:handle, handle),
       display_name = coalesce(:displayName, display_name, :handle)
     WHERE pk = :pk`,
    { handle: null, displayName: null, ...fields, pk }
  )
  if (!changed)
    throw new ApiError(409, 'handle_taken', 'That handle is taken.', { field: 'handle' })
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

export function replacePassword(records: Records, user: number, hash: string): void {
  records.db.transaction(() => {
    records.db.run('UPDATE users SET password_hash = ? WHERE pk = ?', hash, user)
    revokeSessions(records, user)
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

/** Ends an account's tokens and sockets and takes its moments off every screen. */
export function closeAccount(
  records: Records,
  user: number,
  how: 'deleted' | 'suspended'
): void {
  const { db, clock, events } = records
  db.transaction(() => {
    db.run(`UPDATE users SET ${how}_at = ? WHERE pk = ?`, clock(), user)
    revokeSessions(records, user)
    if (how === 'deleted') endEveryFriendship(records, user)
    events.raise('account.closed', { user })
  })
}

export function reinstateAccount(db: Db, id: string): boolean {
  const sql =
    'UPDATE users SET suspended_at = NULL WHERE id = ? AND suspended_at IS NOT NULL'
  return db.run(sql, id) > 0
}

/** The emptied row stays, so the time that the person gave stays too. */
export function eraseAccount(db: Db, user: number): void {
  db.run(
    `UPDATE users SET auth_subject = NULL, password_hash = NULL, handle = NULL,
       display_name = NULL, birth_date = NULL, invite_code = NULL
     WHERE pk = ?`,
    user
  )
}
