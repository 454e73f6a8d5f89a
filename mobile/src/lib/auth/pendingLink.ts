// The link that a visitor came by, to be opened once they have signed in.

import { MINUTE, parseLink, type SharedLink } from '@moments/core'
import { visitStorage } from '@/lib/storage/visit'

const KEY = 'moments.link'
/** After this long, whoever signs in may not be the person who opened it. */
const KEPT_MS = 20 * MINUTE

export function rememberLink(path: string): void {
  visitStorage.setItem(KEY, JSON.stringify({ path, until: Date.now() + KEPT_MS }))
}

export function forgetLink(): void {
  visitStorage.removeItem(KEY)
}

export function pendingLink(): SharedLink | null {
  const { path, until = 0 } = JSON.parse(visitStorage.getItem(KEY) ?? '{}')
  return Date.now() < until ? parseLink(path) : null
}
