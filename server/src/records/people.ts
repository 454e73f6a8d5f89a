// Other people, as `:viewer` may see them. In the SQL, `u` is the other person's row.

import type { Acquaintance, Person } from '@moments/core'
import type { Db } from '../base/db'
import { notFound } from '../base/errors'
import { isBlocked, isFriend } from './relations'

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

/** Any account, seen or not: people can block and report someone who has blocked them. */
export function userPk(db: Db, id: string): number {
  const pk = db.value<number>('SELECT pk FROM users WHERE id = ?', id)
  if (!pk) throw notFound()
  return pk
}

const ONE_PERSON = `SELECT ${PERSON} FROM users u WHERE u.pk = :pk AND ${PERSON_VISIBLE}`

/** Null for someone whom the viewer may not see. */
export function findPerson(db: Db, viewer: number, pk: number): Person | null {
  return db.get<Person>(ONE_PERSON, { viewer, pk }) ?? null
}

export function requireAcquaintance(db: Db, viewer: number, pk: number): Acquaintance {
  const found = db.get<Acquaintance>(
    `SELECT ${ACQUAINTANCE} FROM users u WHERE u.pk = :pk AND ${PERSON_VISIBLE}`,
    { viewer, pk }
  )
  if (!found) throw notFound()
  return found
}
