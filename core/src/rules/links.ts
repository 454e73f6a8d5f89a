/** The phone app's URL scheme. */
export const APP_SCHEME = 'moments'

export function momentPath(momentId: string): `/m/${string}` {
  return `/m/${momentId}`
}

export function invitePath(inviteCode: string): `/i/${string}` {
  return `/i/${inviteCode}`
}

export type SharedLink = { kind: 'moment' | 'invite'; id: string; path: string }

/** The link that a path starts with. Chats often leave a full stop or a bracket after it. */
export function parseLink(path: string): SharedLink | null {
  const [, letter, typed] = /^\/([mi])\/([a-zA-Z\d]+(?:-[a-zA-Z\d]+)*)/.exec(path) ?? []
  if (!typed) return null
  const id = typed.toLowerCase()
  return letter === 'm'
    ? { kind: 'moment', id, path: momentPath(id) }
    : { kind: 'invite', id, path: invitePath(id) }
}
