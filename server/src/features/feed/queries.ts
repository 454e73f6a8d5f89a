import { FADING_MS, LIFETIME_MS, PAGE_SIZE } from '@moments/core'
import type { Db } from '../../base/db'
import { PAGE_LIMIT } from '../../base/paging'
import { isBlocked, isFriend } from '../../records/relations'

/** A moment's place in a newest-first list. */
export type Slot = { at: number; pk: number }

/** Who is looking and when, from below which slot, sorted by which friend graph. */
export type ListQuery = Slot & { viewer: number; now: number; graph: number }

const SLOT = 'm.listed_at AS at, m.pk'
const PAGE = `ORDER BY 1 DESC, 2 DESC LIMIT ${PAGE_LIMIT}`
const BELOW = '(m.listed_at, m.pk) < (:at, :pk)'
/** Must match the partial indexes `moments_shown_*` word for word. */
const SHOWN = "m.status = 'live' AND m.hidden = 0 AND m.owner_active = 1"
/** Most moments are under a day old, which an index can tell without reading their rows. */
const RUNNING = `(m.listed_at > :now - ${LIFETIME_MS} OR (SELECT expires_at FROM moments WHERE pk = m.pk) > :now)`
/** A locked peek or a Friends moment is listed for friends only. */
const LISTED = `(m.listed_for_all OR ${isFriend('m.owner')}) AND NOT ${isBlocked('m.owner')}`
/** The + keeps `since` out of the index seek, which is quicker with a shorter key. */
const SPAN =
  's.user = :viewer AND +s.since <= :graph AND (s.until IS NULL OR s.until > :graph)'
const SORTS_AS_FRIEND = `EXISTS (SELECT 1 FROM friend_spans s WHERE ${SPAN} AND s.friend = m.owner)`

/** Pending, rejected and hidden moments are listed for their owner alone. */
const OWN = `
  SELECT ${SLOT} FROM moments m INDEXED BY moments_unshown
  WHERE m.owner = :viewer AND (m.status IN ('pending', 'rejected') OR (m.status = 'live' AND m.hidden = 1))
    AND (m.status != 'live' OR ${RUNNING}) AND ${BELOW}
  UNION ALL SELECT ${SLOT} FROM moments m INDEXED BY moments_shown_by_owner
  WHERE m.owner = :viewer AND ${SHOWN} AND ${RUNNING} AND ${BELOW}`

/** The iif puts off its tests until a moment has proved to be a friend's. */
const FROM_FRIEND = `${SHOWN} AND m.listed_at <= :at AND ${SPAN} AND s.friend = m.owner
  AND iif(${BELOW} AND (s.until IS NULL OR ${LISTED}), ${RUNNING}, 0)`

const slots = (select: string): string =>
  `SELECT json_group_array(json_array(at, pk)) FROM (${select} ${PAGE})`

const OWN_SLOTS = slots(OWN)

const OWN_AND_EACH_FRIEND = slots(`${OWN}
  UNION ALL SELECT ${SLOT} FROM friend_spans s CROSS JOIN moments m INDEXED BY moments_shown_by_owner
  WHERE ${FROM_FRIEND}`)

/** How far back the newest `:reach` moments go. */
const HORIZON = `ifnull((
  SELECT listed_at FROM moments m INDEXED BY moments_shown_by_time
  WHERE ${SHOWN} AND m.listed_at <= :at ORDER BY 1 DESC LIMIT 1 OFFSET +:reach), 0)`

const FRIENDS_AMONG_NEWEST = slots(`
  SELECT ${SLOT} FROM moments m INDEXED BY moments_shown_by_time CROSS JOIN friend_spans s
  WHERE m.listed_at >= ${HORIZON} AND ${FROM_FRIEND}`)

const EVERYONE_ELSE = slots(`
  SELECT ${SLOT} FROM moments m INDEXED BY moments_shown_by_time
  WHERE ${SHOWN} AND ${BELOW} AND m.owner != :viewer
    AND NOT ${SORTS_AS_FRIEND} AND ${LISTED} AND ${RUNNING}`)

const ONE_PERSON = slots(`
  SELECT ${SLOT} FROM moments m INDEXED BY moments_shown_by_owner
  WHERE m.owner = :owner AND ${SHOWN} AND ${RUNNING} AND ${BELOW}
    AND (m.owner = :viewer OR ${LISTED})`)

/** Here `at` is when a moment ends, and the list runs upwards from the last slot. */
const FADING = `
  SELECT m.expires_at AS at, m.pk FROM friends f CROSS JOIN moments m INDEXED BY moments_shown_by_owner
  WHERE f.user = :viewer AND m.owner = f.friend AND ${SHOWN}
    AND m.listed_at <= :now + ${FADING_MS} - ${LIFETIME_MS}
    AND m.expires_at > :now AND m.expires_at <= :now + ${FADING_MS} AND (m.expires_at, m.pk) > (:at, :pk)
    AND NOT EXISTS (SELECT 1 FROM tics WHERE moment = m.pk AND giver = :viewer)
  ORDER BY 1, 2 LIMIT ${PAGE_LIMIT}`

const OTHERS_SINCE = `
  SELECT m.id FROM moments m INDEXED BY moments_shown_by_time
  WHERE ${SHOWN} AND m.listed_at > :since AND m.owner != :viewer
    AND NOT ${isFriend('m.owner')} AND ${LISTED} AND ${RUNNING}
  ORDER BY m.listed_at DESC LIMIT ${PAGE_SIZE}`

function find(db: Db, sql: string, params: object): Slot[] {
  return db.json<[number, number][]>(sql, params).map(([at, pk]) => ({ at, pk }))
}

export const MANY_FRIENDS = 500

/** Asking each friend costs a lookup per friend; scanning, one per moment until a page is full. */
function isScanCheaper(db: Db, friends: number): boolean {
  if (friends < MANY_FRIENDS) return false
  const share = friends / (db.value('SELECT max(pk) FROM users') as number)
  return PAGE_LIMIT / share < friends
}

/** The viewer's own moments and their friends'. */
export function circleSlots(db: Db, list: ListQuery, friends: number): Slot[] {
  if (isScanCheaper(db, friends)) {
    const found = find(db, FRIENDS_AMONG_NEWEST, { ...list, reach: friends })
    if (found.length === PAGE_LIMIT)
      return [...find(db, OWN_SLOTS, list), ...found].sort(
        (a, b) => b.at - a.at || b.pk - a.pk
      )
  }
  return find(db, OWN_AND_EACH_FRIEND, list)
}

export function everyoneElseSlots(db: Db, list: ListQuery): Slot[] {
  return find(db, EVERYONE_ELSE, list)
}

export function personSlots(
  db: Db,
  list: Omit<ListQuery, 'graph'>,
  owner: number
): Slot[] {
  return find(db, ONE_PERSON, { ...list, owner })
}

export function fadingSlots(db: Db, list: Omit<ListQuery, 'graph'>): Slot[] {
  return db.all(FADING, list)
}

export function idsFromOthersSince(
  db: Db,
  list: { viewer: number; now: number; since: number }
): string[] {
  return db.values(OTHERS_SINCE, list)
}
