import { normalizeName } from '@moments/core'
import type { Db } from '../base/db'
import { ApiError } from '../base/errors'
import type { Limits } from '../base/limits'
import { passwordMatches } from '../base/passwords'
import type { Records } from './events'
import { type Guesser, limitGuesses } from './guesses'
import { digest, randomSecret, readableCode } from './secrets'
import { type OperatorContact, suspendedError } from './suspension'

export type Account = {
  pk: number
  passwordHash: string | null
  deleted: 0 | 1
  suspended: 0 | 1
  suspensionReason: string | null
}

export type CredentialNeeds = OperatorContact & { db: Db; limits: Limits }

const DEVICES_KEPT = 20

const ACCOUNTS = `
  SELECT pk, password_hash AS passwordHash, deleted_at IS NOT NULL AS deleted,
    suspended_at IS NOT NULL AS suspended, suspension_reason AS suspensionReason
  FROM users`

export const passwordSubject = (login: string): string => `password:${login}`

export function findAccount(db: Db, subject: string): Account | undefined {
  return db.get<Account>(`${ACCOUNTS} WHERE auth_subject = ?`, subject)
}

/**
 * Whoever was created with this sign-in name, then whoever has it as a handle. Those can be
 * two people only in data from format 1, which kept the two kinds of name apart.
 */
export function holdersOf(db: Db, name: string): Account[] {
  return db.all<Account>(
    `${ACCOUNTS} WHERE auth_subject = :subject OR handle = :name
     ORDER BY auth_subject = :subject DESC`,
    { name, subject: passwordSubject(name) }
  )
}

export function requireNotSuspended(needs: OperatorContact, account: Account): number {
  if (account.suspended) throw suspendedError(needs, 403, account.suspensionReason)
  return account.pk
}

async function firstMatch(
  accounts: Account[],
  password: string
): Promise<Account | undefined> {
  for (const account of accounts.length > 0 ? accounts : [undefined])
    if (await passwordMatches(password, account?.passwordHash ?? undefined))
      return account
}

export type SignInSource = { address?: string; deviceKey?: string }

/** Whose name and password these are, if anyone's. */
export async function passwordHolder(
  needs: CredentialNeeds,
  { login, password }: { login: string; password: string },
  { address = '', deviceKey = '' }: SignInSource
): Promise<number | undefined> {
  const accounts = holdersOf(needs.db, login).filter(({ deleted }) => !deleted)
  const device = digest(deviceKey)
  const known = accounts.filter(({ pk }) =>
    needs.db.get(
      'SELECT 1 FROM known_devices WHERE user = ? AND key_hash = ?',
      pk,
      device
    )
  )
  const guesser: Guesser = known.length > 0 ? { device } : { address }
  const account = await limitGuesses(needs.limits, login, guesser, () =>
    firstMatch(accounts, password)
  )
  return account && requireNotSuspended(needs, account)
}

export async function verifyPassword(
  needs: CredentialNeeds,
  credential: { login: string; password: string },
  source: SignInSource
): Promise<number> {
  const user = await passwordHolder(needs, credential, source)
  if (user) return user
  const message = 'That handle and password do not match.'
  throw new ApiError(401, 'wrong_credential', message, { field: 'credential.password' })
}

/** Asks someone who is signed in for their password. The refusal is no 401, which signs out. */
export async function confirmPassword(
  { db, limits }: CredentialNeeds,
  { pk, tokenHash }: { pk: number; tokenHash: string },
  password: string
): Promise<void> {
  const accounts = db.all<Account>(`${ACCOUNTS} WHERE pk = ?`, pk)
  const match = await limitGuesses(limits, String(pk), { device: tokenHash }, () =>
    firstMatch(accounts, password)
  )
  if (!match)
    throw new ApiError(403, 'wrong_password', 'That is not your password.', {
      field: 'password',
    })
}

/** Gives the key by which this device will be known next time. */
export function rememberDevice(
  { db, clock }: Records,
  user: number,
  deviceKey?: string
): string {
  const key = deviceKey || randomSecret()
  db.run('REPLACE INTO known_devices VALUES (?, ?, ?)', user, digest(key), clock())
  db.run(
    `DELETE FROM known_devices WHERE user = :user AND key_hash NOT IN (
       SELECT key_hash FROM known_devices WHERE user = :user
       ORDER BY signed_in_at DESC LIMIT ${DEVICES_KEPT})`,
    { user }
  )
  return key
}

const codeHash = (code: string): string =>
  digest(normalizeName(code).replace(/[\s-]/g, ''))

export function replaceRecoveryCode(db: Db, user: number): string {
  const code = Array.from({ length: 5 }, () => readableCode(4)).join('-')
  db.run('REPLACE INTO recovery_codes VALUES (?, ?)', user, codeHash(code))
  return code
}

export function recoveryCodeHolder(
  db: Db,
  login: string,
  code: string
): Account | undefined {
  const sql = 'SELECT 1 FROM recovery_codes WHERE user = ? AND code_hash = ?'
  return holdersOf(db, login).find(({ pk }) => db.get(sql, pk, codeHash(code)))
}

export function forgetRecoveryCode(db: Db, user: number): void {
  db.run('DELETE FROM recovery_codes WHERE user = ?', user)
}

export function forgetDevices(db: Db, user: number): void {
  db.run('DELETE FROM known_devices WHERE user = ?', user)
}
