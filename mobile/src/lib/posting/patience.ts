import { SECOND } from '@moments/core'
import { AppState } from 'react-native'
import { toAppError } from '@/lib/server/http'

const RETRIES = 3
const STALL_MS = 45 * SECOND
/** These say nothing against the post: a session, an upload or a lock has to be set right first. */
const PASSING = [401, 404, 408, 409, 423]

/** Whether the same request would only fail again. */
export function isRefusal(error: unknown): boolean {
  const { status } = toAppError(error)
  return status >= 400 && status < 500 && !PASSING.includes(status)
}

function pause(ms: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, ms)
    signal?.addEventListener('abort', () => {
      clearTimeout(timer)
      resolve()
    })
  })
}

/** Retries three times. An attempt that calls `gainedGround` starts the count again. */
export async function withRetries<Result>(
  attempt: (gainedGround: () => void) => Promise<Result>,
  signal?: AbortSignal
): Promise<Result> {
  let retries = 0
  const gainedGround = (): void => {
    retries = 0
  }
  for (;;) {
    try {
      return await attempt(gainedGround)
    } catch (error) {
      const isSignedOut = toAppError(error).status === 401
      if (retries === RETRIES || isRefusal(error) || isSignedOut || signal?.aborted)
        throw error
      await pause(SECOND * 2 ** retries++, signal)
      if (signal?.aborted) throw error
    }
  }
}

/**
 * Runs a transfer, which calls `moved` as it goes. Its signal aborts when it stalls or is
 * cancelled. Time in the background does not count: the system sends on, and reports nothing.
 */
export async function untilStalled<Result>(
  transfer: (signal: AbortSignal, moved: () => void) => Promise<Result>,
  cancelled?: AbortSignal
): Promise<Result> {
  const stopping = new AbortController()
  const stop = (): void => stopping.abort()
  let counting = AppState.currentState !== 'background'
  let timer: ReturnType<typeof setTimeout> | undefined
  const moved = (): void => {
    clearTimeout(timer)
    if (counting) timer = setTimeout(stop, STALL_MS)
  }
  const appState = AppState.addEventListener('change', (state) => {
    counting = state !== 'background'
    moved()
  })
  cancelled?.addEventListener('abort', stop)
  try {
    if (cancelled?.aborted) throw new Error('The transfer was cancelled.')
    moved()
    return await transfer(stopping.signal, moved)
  } finally {
    counting = false
    clearTimeout(timer)
    appState.remove()
    cancelled?.removeEventListener('abort', stop)
  }
}
