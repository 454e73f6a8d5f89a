import { randomInt, randomUUID } from 'node:crypto'
import { invitePath, type User } from '@moments/core'
import type { Context } from '../context'
import type { Db } from '../db/db'
import { ApiError } from '../http/errors'
import { iso } from '../http/iso'
import { announceOwnerChange } from '../live/announce'
import { endFriendship } from '../people/friendships'
import { passwordMatches } from './passwords'
import { revokeSessions } from './sessions'

export type Account = {
  pk: number
  passwordHash: string
  deleted: 0 | 1
  suspended: 0 | 1
}

export const passwordSubject = (login: string): string => `password:${login}`

export function findAccount(db: Db, subject: string): Account | undefined {
  return db.get<Account>(
    `SELECT pk, password_hash AS passwordHash, deleted_at IS NOT NULL AS deleted,
       suspended_at IS NOT NULL AS suspended
     FROM users WHERE auth_subject = ?`,
    subject
  )
}

export function admit(account: Account): number {
  if (account.suspended)
    throw new ApiError(403, 'suspended', 'This account is suspended.')
  return account.pk
}

export async function verifyPassword(
  ctx: Context,
  { login, password }: { login: string; password: string }
): Promise<number> {
  await ctx.limits.spend('signInsPerName', login)
  const account = findAccount(ctx.db, passwordSubject(login))
  if (
    !(await passwordMatches(password, account?.passwordHash)) ||
    !account ||
    account.deleted
  ) {
    throw new ApiError(
      401,
      'wrong_credential',
      'That sign-in name and password do not match.',
      {
        field: 'credential.password',
      }
    )
  }
  await ctx.limits.refund('signInsPerName', login)
  return admit(account)
}

/** No look-alike characters: people read these codes aloud. */
const CODE_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789'

function freeInviteCode(db: Db): string {
  const code = Array.from(
    { length: 8 },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]
  ).join('')
  return db.value('SELECT 1 FROM users WHERE invite_code = ?', code)
    ? freeInviteCode(db)
    : code
}

export function createAccount(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  subject: string,
  birthDate: string,
  passwordHash: string | null
): number {
  const pk = db.transaction(() =>
    db.value<number>(
      `INSERT INTO users (id, auth_subject, password_hash, birth_date, invite_code, created_at)
       VALUES (?, ?, ?, ?, ?, ?) ON CONFLICT (auth_subject) DO NOTHING RETURNING pk`,
      randomUUID(),
      subject,
      passwordHash,
      birthDate,
      freeInviteCode(db),
      clock()
    )
  )
  if (pk) return pk
  throw new ApiError(409, 'login_taken', 'That sign-in name is taken.', {
    field: 'credential.login',
  })
}

export function ownAccount({ db, publicUrl }: Context, pk: number): User {
  const row = db.get(
    `SELECT id, handle, display_name AS displayName, avatar_key AS avatarKey,
       (SELECT iif(status = 'rejected', status, 'pending') FROM avatars
        WHERE owner = u.pk AND status != 'approved') AS avatarStatus,
       birth_date AS birthDate, invite_code AS inviteCode, friends_count AS friendsCount,
       created_at AS createdAt
     FROM users u WHERE pk = ?`,
    pk
  ) as Omit<User, 'createdAt' | 'inviteUrl'> & { createdAt: number }
  return {
    ...row,
    createdAt: iso(row.createdAt),
    inviteUrl: publicUrl + invitePath(row.inviteCode),
  }
}

/** Ends an account's tokens and sockets and takes its moments off every screen. */
export function shutAccount(
  ctx: Context,
  user: number,
  how: 'deleted' | 'suspended'
): void {
  const { db } = ctx
  db.transaction(() => {
    db.run(`UPDATE users SET ${how}_at = ? WHERE pk = ?`, ctx.clock(), user)
    revokeSessions(db, user)
    if (how === 'suspended') return
    for (const friend of db.values<number>(
      'SELECT friend FROM friends WHERE user = ?',
      user
    )) {
      endFriendship(ctx, user, friend)
    }
    db.run('DELETE FROM friend_requests WHERE requester = ? OR addressee = ?', user, user)
  })
  ctx.hub.signOut(user)
  announceOwnerChange(ctx, user)
}
