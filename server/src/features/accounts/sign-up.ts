import {
  handle,
  isOldEnough,
  MIN_AGE,
  normalizeName,
  type SessionBody,
} from '@moments/core'
import { localNow } from '../../base/clock'
import { ApiError, invalid } from '../../base/errors'
import type { Limits } from '../../base/limits'
import type { Settings } from '../../base/settings'
import {
  findAccount,
  holdersOf,
  passwordHolder,
  passwordSubject,
  requireNotSuspended,
} from '../../records/credentials'
import type { Records } from '../../records/events'
import { createAccount } from '../../records/users'
import { hashNewPassword } from './new-password'
import { requireUnreserved } from './reserved-handles'

type Needs = Records & { settings: Settings; limits: Limits }

function requireAge(needs: Needs, { birthDate }: SessionBody): string {
  const today = localNow(needs).toISODate()
  if (!birthDate) throw invalid('birthDate', 'Enter your birth date.')
  if (birthDate > today) throw invalid('birthDate', 'That birth date is in the future.')
  if (!isOldEnough(birthDate, today))
    throw new ApiError(
      403,
      'too_young',
      `Moments is for people aged ${MIN_AGE} and older.`
    )
  return birthDate
}

/** The first account has nobody to invite it. */
export function needsInvite({ db, settings }: Needs): boolean {
  return settings.INVITE_ONLY && db.get('SELECT 1 FROM users LIMIT 1') !== undefined
}

function requireInvite(needs: Needs, { inviteCode = '' }: SessionBody): void {
  const sql = 'SELECT 1 FROM users WHERE invite_code = ? AND active'
  if (!needsInvite(needs) || needs.db.get(sql, normalizeName(inviteCode))) return
  const message = inviteCode
    ? 'That invite does not work. Ask for a new one.'
    : 'This server is invite-only. Ask a member for their invite link.'
  throw new ApiError(403, 'invite_required', message, { field: 'inviteCode' })
}

/** A name that is a valid handle becomes the handle. Sent twice, the same sign-up signs in. */
export async function signUpWithPassword(
  needs: Needs,
  body: Extract<SessionBody, { provider: 'password' }>,
  address: string
): Promise<number> {
  const { login, password } = body.credential
  const field = 'credential.login'
  const birthDate = requireAge(needs, body)
  const isFree = (): boolean => holdersOf(needs.db, login).length === 0
  if (isFree()) {
    const chosen = handle.safeParse(login).success ? login : null
    requireInvite(needs, body)
    if (chosen) requireUnreserved(chosen, field)
    await needs.limits.spend('signUpsPerAddress', address)
    const hash = await hashNewPassword(password, 'credential.password')
    // Another sign-up may have finished while the password was hashed.
    if (isFree()) {
      requireInvite(needs, body)
      return createAccount(needs, passwordSubject(login), birthDate, hash, chosen)
    }
  }
  const owner = await passwordHolder(needs, body.credential, { ...body, address })
  if (owner) return owner
  // Outsiders do not learn who is on an invite-only server.
  requireInvite(needs, body)
  throw new ApiError(409, 'login_taken', 'That handle is taken.', { field })
}

/** Signs in someone whom an issuer vouches for, or with `create` gives them an account. */
export async function admitSubject(
  needs: Needs,
  subject: string,
  body: SessionBody,
  address: string
): Promise<number> {
  if (body.create) await needs.limits.spend('signUpsPerAddress', address)
  const account = findAccount(needs.db, subject)
  if (account?.deleted) {
    const message = 'That account was deleted. You can start again a week later.'
    throw new ApiError(401, 'account_deleted', message)
  }
  if (account) return requireNotSuspended(needs, account)
  if (!body.create)
    throw new ApiError(401, 'no_account', 'There is no account for that sign-in yet.')
  const birthDate = requireAge(needs, body)
  requireInvite(needs, body)
  return createAccount(needs, subject, birthDate, null)
}
