import type { Response } from 'express'
import { cookieOptions, MEDIA_COOKIE } from '../../base/cookies'
import { mediaSecret, SESSION_MS } from '../../records/sessions'

/** Sets the cookie that goes with a token, or clears it. */
export function setMediaCookie(publicUrl: string, res: Response, token?: string): void {
  const options = cookieOptions(publicUrl, '/api/media')
  if (token)
    res.cookie(MEDIA_COOKIE, mediaSecret(token), { ...options, maxAge: SESSION_MS })
  else res.clearCookie(MEDIA_COOKIE, options)
}
