import { ApiError } from '../../base/errors'
import type { Handlers } from '../../base/router'
import {
  type CredentialNeeds,
  confirmPassword,
  recoveryCodeHolder,
  replaceRecoveryCode,
  requireNotSuspended,
} from '../../records/credentials'
import type { Records } from '../../records/events'
import { ownAccount, replacePassword } from '../../records/users'
import { hashNewPassword } from './new-password'
import { startSession } from './start-session'

function requireCodeHolder(
  needs: CredentialNeeds,
  { login, code }: { login: string; code: string }
): number {
  const account = recoveryCodeHolder(needs.db, login, code)
  if (account) return requireNotSuspended(needs, account)
  const message = 'That handle and code do not match. A code works only once.'
  throw new ApiError(401, 'wrong_credential', message, { field: 'code' })
}

export const passwordRoutes = {
  'PUT /me/password': async (needs, { viewer, body }) => {
    await confirmPassword(needs, viewer, body.password)
    const hash = await hashNewPassword(body.newPassword, 'newPassword')
    replacePassword(needs, viewer.pk, hash, viewer)
    return ownAccount(needs, viewer.pk)
  },

  'POST /me/recovery-code': async (needs, { viewer, body }) => {
    await confirmPassword(needs, viewer, body.password)
    return { code: replaceRecoveryCode(needs.db, viewer.pk) }
  },

  'POST /auth/recovery': async (needs, { body, req, res }) => {
    await needs.limits.spend('signInsPerAddress', req.ip ?? '')
    requireCodeHolder(needs, body)
    const hash = await hashNewPassword(body.password, 'password')
    // Asked again, since the code may have been used while the password was hashed.
    const user = requireCodeHolder(needs, body)
    replacePassword(needs, user, hash)
    return startSession(needs, res, user, body.deviceKey)
  },
} satisfies Handlers<Records & CredentialNeeds & { publicUrl: string }>
