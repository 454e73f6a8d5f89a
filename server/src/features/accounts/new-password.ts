import { newPassword } from '@moments/core'
import { invalid } from '../../base/errors'
import { hashPassword } from '../../base/passwords'

async function isCommon(password: string): Promise<boolean> {
  const { dictionary } = await import('@zxcvbn-ts/language-common')
  const lowered = password.trim().toLowerCase()
  // The list leaves out what its own library finds by pattern: repeats and straight runs.
  const runs = '01234567890 09876543210 abcdefghijklmnopqrstuvwxyz qwertyuiop asdfghjkl'
  return (
    dictionary['passwords-common'].includes(lowered) ||
    /^(.{1,4})\1+$/.test(lowered) ||
    runs.includes(lowered)
  )
}

/** Refuses a password that is short or among the first that a guesser tries. */
export async function hashNewPassword(password: string, field: string): Promise<string> {
  const weakness = newPassword.safeParse(password).error?.issues[0]
  if (weakness) throw invalid(field, weakness.message)
  if (await isCommon(password))
    throw invalid(field, 'That password is too common. Try a few unrelated words.')
  return hashPassword(password)
}
