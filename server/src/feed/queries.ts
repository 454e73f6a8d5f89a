import type { Db } from '../db/db'
import { PAGE_LIMIT } from '../http/paging'
import { isBlocked, isFriend } from '../people/sql'

/** A moment's place in a newest-first list. */
export type Slot = { at: number; pk: number }

/** Who is looking and when, from below which slot, sorted by which friend graph. */
export type Vantage = Slot & { viewer: number; now: number; graph: number }

const SLOT = 'm.listed_at AS at, m.pk'
const NEWEST_FIRST = 'ORDER BY m.listed_at DESC, m.pk DESC'
const PAGE = `${NEWEST_FIRST} LIMIT ${PAGE_LIMIT}`
const BELOW = '(m.listed_at, m.pk) < (:at, :pk)'
/** Must match the partial indexes `moments_shown_*` word for word. */
const SHOWN = "m.status = 'live' AND m.hidden = 0 AND m.owner_active = 1"
const RUNNING = 'm.expires_at > :now'
/** A locked peek is listed for friends only. */
const LISTED = `(m.fully_unlocked OR ${isFriend('m.owner')}) AND NOT ${isBlocked('m.owner')}`
const SPAN =
  's.user = :viewer AND s.since <= :graph AND (s.until IS NULL OR s.until > :graph)'
const SORTS_AS_FRIEND = `EXISTS (SELECT 1 FROM friend_spans s WHERE ${SPAN} AND s.friend = m.owner)`

const OWN = `
  SELECT ${SLOT} FROM moments m INDEXED BY moments_by_owner
  WHERE m.owner = :viewer AND m.status IN ('live', 'pending', 'rejected')
    AND (m.status != 'live' OR ${RUNNING}) AND ${BELOW} ${PAGE}`

const FRIEND_BY_FRIEND = `
  SELECT ${SLOT} FROM friend_spans s
  CROSS JOIN moments m INDEXED BY moments_shown_by_owner ON m.owner = s.friend
  WHERE ${SPAN} AND ${SHOWN} AND ${RUNNING} AND ${BELOW} AND (s.until IS NULL OR ${LISTED})
  ${PAGE}`

const FRIENDS_AMONG_NEWEST = `
  SELECT ${SLOT} FROM moments m INDEXED BY moments_shown_by_time
  WHERE ${SHOWN} AND ${BELOW} AND m.listed_at >= :floor
    AND ${SORTS_AS_FRIEND} AND ${LISTED} AND ${RUNNING} ${PAGE}`

const EVERYONE_ELSE = `
  SELECT ${SLOT} FROM moments m INDEXED BY moments_shown_by_time
  WHERE ${SHOWN} AND ${BELOW} AND m.owner != :viewer
    AND NOT ${SORTS_AS_FRIEND} AND ${LISTED} AND ${RUNNING} ${PAGE}`

const ONE_PERSON = `
  SELECT ${SLOT} FROM moments m INDEXED BY moments_shown_by_owner
  WHERE m.owner = :owner AND ${SHOWN} AND ${RUNNING} AND ${BELOW}
    AND (m.owner = :viewer OR ${LISTED}) ${PAGE}`

export const MANY_FRIENDS = 500

function friendSlots(db: Db, vantage: Vantage, friendsCount: number): Slot[] {
  if (friendsCount >= MANY_FRIENDS) {
    const floor = Math.min(vantage.at, vantage.now) - 3_600_000
    const slots = db.all<Slot>(FRIENDS_AMONG_NEWEST, { ...vantage, floor })
    if (slots.length === PAGE_LIMIT) return slots
  }
  return db.all<Slot>(FRIEND_BY_FRIEND, vantage)
}

/** The viewer's own moments and their friends'. */
export function circleSlots(db: Db, vantage: Vantage, friendsCount: number): Slot[] {
  return [...db.all<Slot>(OWN, vantage), ...friendSlots(db, vantage, friendsCount)].sort(
    (a, b) => b.at - a.at || b.pk - a.pk
  )
}

export function everyoneElseSlots(db: Db, vantage: Vantage): Slot[] {
  return db.all<Slot>(EVERYONE_ELSE, vantage)
}

export function personSlots(
  db: Db,
  vantage: Omit<Vantage, 'graph'>,
  owner: number
): Slot[] {
  return db.all<Slot>(ONE_PERSON, { ...vantage, owner })
}
