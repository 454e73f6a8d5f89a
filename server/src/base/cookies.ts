import type { IncomingMessage } from 'node:http'
import { parse as parseCookies } from 'cookie'
import type { CookieOptions } from 'express'

export const MEDIA_COOKIE = 'moments_media'

export function bearerToken(req: IncomingMessage): string | undefined {
  return req.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1]
}

export function cookieOf(req: IncomingMessage, name: string): string {
  return parseCookies(req.headers.cookie ?? '')[name] ?? ''
}

export function cookieOptions(publicUrl: string, path: string): CookieOptions {
  const secure = publicUrl.startsWith('https:')
  return { path, httpOnly: true, sameSite: 'strict', secure }
}
