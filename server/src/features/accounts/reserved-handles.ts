import { ApiError } from '../../base/errors'

const STAFF =
  'admins?|administrators?|moderators?|moderation|staff|support|official|operator|moments'
const FILLER = 'the|real|app|team|mods?|help|safety|security|system'
const POSES_AS_STAFF = new RegExp(
  `^(${FILLER})*(${STAFF})(${STAFF}|${FILLER})*$|^(help|helpdesk|root|safety|security|system|modteam|safetyteam)$`
)
const LOOK_ALIKES: Record<string, string> = {
  0: 'o',
  1: 'i',
  3: 'e',
  4: 'a',
  5: 's',
  _: '',
}

/** Sees through `the_admin`, `moderator_2` and `m0derator`, and lets `badminton` be. */
export function isReserved(handle: string): boolean {
  const word = handle
    .replace(/[\d_]+$/, '')
    .replace(/[01345_]/g, (sign) => LOOK_ALIKES[sign] ?? sign)
  return POSES_AS_STAFF.test(word)
}

export function requireUnreserved(handle: string, field: string): void {
  if (isReserved(handle))
    throw new ApiError(
      409,
      'handle_reserved',
      'That handle is reserved. Choose another.',
      { field }
    )
}
