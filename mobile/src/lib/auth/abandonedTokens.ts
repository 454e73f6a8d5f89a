import { SECOND } from '@moments/core'
import { watchConnectivity } from '@/lib/server/connectivity'
import { apiUrl } from '@/lib/server/http'
import { readAbandonedTokens, saveAbandonedTokens } from '@/lib/storage/token'

const RETRY_MS = 15 * SECOND

let stopRetrying: (() => void) | undefined

async function revoke(token: string): Promise<void> {
  const reply = await fetch(apiUrl('/auth/session'), {
    method: 'DELETE',
    headers: { Authorization: `Bearer ${token}` },
    // The reply clears the media cookie, which may be the next person's by now.
    credentials: 'omit',
  }).catch(() => null)
  if (reply?.status === 204 || reply?.status === 401)
    saveAbandonedTokens(readAbandonedTokens().filter((other) => other !== token))
}

async function revokeAll(): Promise<void> {
  await Promise.all(readAbandonedTokens().map(revoke))
  if (readAbandonedTokens().length > 0) return
  stopRetrying?.()
  stopRetrying = undefined
}

/** Finishes the sign-outs that the server never heard: now, or as soon as it can be reached. */
export function revokeAbandonedTokens(): void {
  if (readAbandonedTokens().length === 0) return
  void revokeAll()
  if (stopRetrying) return
  const timer = setInterval(revokeAll, RETRY_MS)
  const stopWatching = watchConnectivity((online) => online && revokeAll())
  stopRetrying = () => {
    clearInterval(timer)
    stopWatching()
  }
}

export function abandonToken(token: string): void {
  saveAbandonedTokens([...readAbandonedTokens(), token])
  revokeAbandonedTokens()
}
