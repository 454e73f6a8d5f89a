import {
  type BodyOf,
  type ErrorReply,
  type QueryOf,
  type ReplyOf,
  type RouteName,
  SECOND,
} from '@moments/core'
import { readToken } from '@/lib/storage/token'
import { createSignal } from '@/lib/util/signal'
import { syncClock } from './serverClock'
import { SERVER_URL } from './serverUrl'

/** A failure whose message can be shown. `status` is 0 when the server gave no answer. */
export class AppError extends Error {
  constructor(
    message: string,
    readonly status = 0,
    readonly code = '',
    readonly field?: string
  ) {
    super(message)
  }
}

export const UNREACHABLE = "Can't reach Moments. Check your connection."

export function toAppError(error: unknown): AppError {
  return error instanceof AppError ? error : new AppError('That did not work. Try again.')
}

/** The server no longer accepts the token. */
export const tokenRefused = createSignal<ErrorReply['error'] | undefined>()

export const apiUrl = (path: string): string => `${SERVER_URL}/api${path}`

export function authHeaders(): Record<string, string> {
  const token = readToken()
  return token ? { Authorization: `Bearer ${token}` } : {}
}

export type RawReply = { status: number; body: string }

type Envelope = Partial<ErrorReply> & { serverTime?: string }

function parseJson(text: string): Envelope | undefined {
  try {
    return JSON.parse(text || '{}')
  } catch {
    // A proxy's error page, or a Wi-Fi sign-in page.
    return undefined
  }
}

/** Turns any way of sending a request into its reply or an AppError. */
export async function readReply<Reply>(send: () => Promise<RawReply>): Promise<Reply> {
  const token = readToken()
  const { status, body } = await send().catch(() => {
    throw new AppError(UNREACHABLE)
  })
  // A reply meant for the last account must not reach the next one's screens.
  if (token !== readToken()) throw new AppError('Sign in to continue.', 401)
  const reply = parseJson(body)
  if (status === 401 && token) tokenRefused.emit(reply?.error)
  if (!reply || status >= 400) {
    const { message = UNREACHABLE, code, field } = reply?.error ?? {}
    throw new AppError(message, status, code, field)
  }
  if (reply.serverTime) syncClock(reply.serverTime)
  return reply as Reply
}

export type RequestArgs<Name extends RouteName> = {
  /** Fills the route's one path parameter. */
  id?: string
  query?: Partial<QueryOf<Name>>
  /** Which page of a list. */
  cursor?: string
  body?: BodyOf<Name>
  timeoutMs?: number
}

export function callApi<Name extends RouteName>(
  route: Name,
  args: RequestArgs<Name> = {}
): Promise<ReplyOf<Name>> {
  const { id = '', query, cursor, body, timeoutMs = 15 * SECOND } = args
  const [method, path] = route.replace(/:\w+/, encodeURIComponent(id)).split(' ')
  const params = String(new URLSearchParams({ ...query, ...(cursor && { cursor }) }))
  const search = params && `?${params}`
  const timeout = new AbortController()
  const timer = setTimeout(() => timeout.abort(), timeoutMs)
  return readReply<ReplyOf<Name>>(async () => {
    const response = await fetch(apiUrl(`${path}${search}`), {
      method,
      headers: { ...authHeaders(), ...(body && { 'Content-Type': 'application/json' }) },
      body: body && JSON.stringify(body),
      signal: timeout.signal,
    })
    return { status: response.status, body: await response.text() }
  }).finally(() => clearTimeout(timer))
}
