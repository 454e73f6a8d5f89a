import type { ErrorReply } from '@moments/core'
import type { ErrorRequestHandler } from 'express'
import type { Logger } from 'pino'
import { ZodError } from 'zod'

/** A refusal whose message is written for the user. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly extra: { field?: string; userId?: string; retryAfterSec?: number } = {}
  ) {
    super(message)
  }
}

/** The one answer for whatever is missing or forbidden, so neither can be told apart. */
export function notFound(): ApiError {
  return new ApiError(404, 'not_found', 'This is not available.')
}

export function signedOut(): ApiError {
  return new ApiError(401, 'signed_out', 'Sign in to continue.')
}

export function invalid(field: string, message: string): ApiError {
  return new ApiError(400, 'invalid_input', message, { field: field || undefined })
}

const STORAGE_FAULT =
  /^(ENOSPC|EDQUOT|EROFS|EIO|EFBIG|EACCES|STORE_DOWN|SQLITE_(FULL|IOERR|READONLY|BUSY))/

export function toRefusal(error: unknown, log: Logger): ApiError {
  const refusal = asApiError(error)
  if (refusal.status >= 500 && refusal.code !== 'disk_full')
    log.error({ err: error }, 'request failed')
  return refusal
}

function asApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error
  if (error instanceof ZodError && error.issues[0]) {
    return invalid(error.issues[0].path.join('.'), error.issues[0].message)
  }
  const {
    status = 500,
    code = '',
    type,
  } = error as { status?: number; code?: string; type?: string }
  if (type === 'entity.parse.failed')
    return invalid('', 'The body is not a valid JSON object.')
  if (status === 404) return notFound()
  if (status === 413) return new ApiError(413, 'too_large', 'The body is over 32 kB.')
  if (status < 500)
    return new ApiError(status, 'bad_request', 'The request cannot be served as sent.')
  const [answer, name, message] = STORAGE_FAULT.test(code)
    ? [503, 'storage_failed', 'The server could not save that. Try again later.']
    : [500, 'server_error', 'Something went wrong on the server. Try again.']
  return new ApiError(answer, name, message)
}

export function jsonErrors(log: Logger): ErrorRequestHandler {
  return (error, _req, res, _next) => {
    const { status, code, message, extra } = toRefusal(error, log)
    if (res.headersSent) return void res.destroy()
    if (extra.retryAfterSec) res.set('Retry-After', String(extra.retryAfterSec))
    const { field, userId } = extra
    const reply: ErrorReply = { error: { code, message, field, userId } }
    res
      .status(status)
      .set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' })
      .type('json')
      .json(reply)
  }
}
