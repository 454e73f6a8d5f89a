import type { Session } from '@moments/core'
import type { Response } from 'express'
import { rememberDevice } from '../../records/credentials'
import type { Records } from '../../records/events'
import { openSession } from '../../records/sessions'
import { ownAccount } from '../../records/users'
import { setMediaCookie } from './media-cookie'

export function startSession(
  needs: Records & { publicUrl: string },
  res: Response,
  pk: number,
  deviceKey?: string
): Session {
  const session = needs.db.transaction(() => {
    const user = ownAccount(needs, pk)
    return {
      token: openSession(needs, pk, 'app'),
      user,
      deviceKey: user.hasPassword ? rememberDevice(needs, pk, deviceKey) : undefined,
    }
  })
  setMediaCookie(needs.publicUrl, res, session.token)
  return session
}
