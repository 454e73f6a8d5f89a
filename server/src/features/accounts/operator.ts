import { randomBytes } from 'node:crypto'
import { normalizeName } from '@moments/core'
import type { Db } from '../../base/db'
import { hashPassword } from '../../base/passwords'
import { recordsOf } from '../../records/events'
import { replacePassword, setModeratorRole } from '../../records/users'

function passwordAccount(db: Db, typed: string): { pk: number; handle: string } {
  const handle = normalizeName(typed)
  const pk = db.value<number>(
    'SELECT pk FROM users WHERE handle = ? AND deleted_at IS NULL AND password_hash IS NOT NULL',
    handle
  )
  if (!pk) throw new Error(`No account with a password has the handle @${handle}.`)
  return { pk, handle }
}

export function setModerator(db: Db, typedHandle: string, isModerator: boolean): string {
  const { pk, handle } = passwordAccount(db, typedHandle)
  setModeratorRole(db, pk, isModerator)
  return `@${handle} ${isModerator ? 'can now' : 'can no longer'} sign in at /moderation.`
}

export async function resetPassword(db: Db, typedHandle: string): Promise<string> {
  const { pk, handle } = passwordAccount(db, typedHandle)
  const password = randomBytes(12).toString('base64url')
  replacePassword(recordsOf(db), pk, await hashPassword(password))
  return `Sign-in name: ${handle}\nNew password: ${password}`
}
