// SQL about other people, from where `:viewer` stands. `u` is the other person's row.

/** Everyone with a block between them and the viewer, whoever made it. */
export const BLOCKED_USERS = `
  SELECT blocked FROM blocks WHERE blocker = :viewer
  UNION ALL SELECT blocker FROM blocks WHERE blocked = :viewer`

export function isBlocked(user: string, other = ':viewer'): string {
  return `(EXISTS (SELECT 1 FROM blocks WHERE blocker = ${other} AND blocked = ${user})
    OR EXISTS (SELECT 1 FROM blocks WHERE blocker = ${user} AND blocked = ${other}))`
}

export function isFriend(user: string): string {
  return `EXISTS (SELECT 1 FROM friends WHERE user = :viewer AND friend = ${user})`
}

export const PERSON_VISIBLE = `u.active AND u.handle IS NOT NULL AND NOT ${isBlocked('u.pk')}`

export const PERSON =
  'u.id, u.handle, u.display_name AS displayName, u.avatar_key AS avatarKey'

const openRequest = (from: string, to: string): string => `
  (SELECT id FROM friend_requests WHERE requester = ${from} AND addressee = ${to} AND status = 'pending')`
const OUTGOING = openRequest(':viewer', 'u.pk')
const INCOMING = openRequest('u.pk', ':viewer')

export const ACQUAINTANCE = `${PERSON},
  CASE WHEN u.pk = :viewer THEN 'self'
    WHEN ${isFriend('u.pk')} THEN 'friends'
    WHEN ${INCOMING} IS NOT NULL THEN 'incoming'
    WHEN ${OUTGOING} IS NOT NULL THEN 'outgoing'
    ELSE 'none' END AS relation,
  coalesce(${INCOMING}, ${OUTGOING}) AS requestId`
