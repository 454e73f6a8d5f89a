import { randomBytes } from 'node:crypto'
import { normalizeName } from '@moments/core'
import type { Db } from '../db/db'
import { passwordSubject } from './accounts'
import { hashPassword } from './passwords'
import { revokeSessions } from './sessions'

function passwordAccount(
  db: Db,
  typed: string
): { pk: number; handle: string; login: string } {
  const handle = normalizeName(typed)
  const account = db.get<{ pk: number; subject: string }>(
    `SELECT pk, auth_subject AS subject FROM users
     WHERE handle = ? AND deleted_at IS NULL AND password_hash IS NOT NULL`,
    handle
  )
  if (!account) throw new Error(`No account with a password has the handle @${handle}.`)
  return {
    pk: account.pk,
    handle,
    login: account.subject.slice(passwordSubject('').length),
  }
}

export function setModerator(db: Db, typedHandle: string, isModerator: boolean): string {
  const { pk, handle } = passwordAccount(db, typedHandle)
  db.run('UPDATE users SET is_moderator = ? WHERE pk = ?', Number(isModerator), pk)
  return `@${handle} ${isModerator ? 'can now' : 'can no longer'} sign in at /moderation.`
}

export async function resetPassword(db: Db, typedHandle: string): Promise<string> {
  const { pk, login } = passwordAccount(db, typedHandle)
  const password = randomBytes(12).toString('base64url')
  const passwordHash = await hashPassword(password)
  db.transaction(() => {
    db.run('UPDATE users SET password_hash = ? WHERE pk = ?', passwordHash, pk)
    revokeSessions(db, pk)
  })
  return `Sign-in name: ${login}\nNew password: ${password}`
}
