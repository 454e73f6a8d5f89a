import type { Db } from '../base/db'
import { ApiError } from '../base/errors'
import type { Limits } from '../base/limits'
import { passwordMatches } from '../base/passwords'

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

export function requireNotSuspended({ pk, suspended }: Account): number {
  if (suspended) throw new ApiError(403, 'suspended', 'This account is suspended.')
  return pk
}

export async function verifyPassword(
  { db, limits }: { db: Db; limits: Limits },
  { login, password }: { login: string; password: string }
): Promise<number> {
  await limits.spend('signInsPerName', login)
  const account = findAccount(db, passwordSubject(login))
  const matches = await passwordMatches(password, account?.passwordHash)
  if (!matches || !account || account.deleted) {
    const message = 'That sign-in name and password do not match.'
    throw new ApiError(401, 'wrong_credential', message, { field: 'credential.password' })
  }
  await limits.refund('signInsPerName', login)
  return requireNotSuspended(account)
}
