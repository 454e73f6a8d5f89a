import { ApiError } from '../base/errors'
import type { Settings } from '../base/settings'

export type OperatorContact = { settings: Pick<Settings, 'OPERATOR_CONTACT'> }

/** 401 cuts off an open app, and 403 refuses a sign-in. */
export function suspendedError(
  { settings }: OperatorContact,
  status: 401 | 403,
  reason: string | null
): ApiError {
  const why = reason ? ` Reason: ${reason.replace(/[^.!?]$/, '$&.')}` : ''
  const contact = settings.OPERATOR_CONTACT ?? 'whoever runs this server.'
  const message = `This account is suspended.${why} To ask about it, contact ${contact}`
  return new ApiError(status, 'suspended', message)
}
