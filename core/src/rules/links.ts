/** The phone app's URL scheme. */
export const APP_SCHEME = 'moments'

export function momentPath(momentId: string): `/m/${string}` {
  return `/m/${momentId}`
}

export function invitePath(inviteCode: string): `/i/${string}` {
  return `/i/${inviteCode}`
}
