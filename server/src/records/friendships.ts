import { randomUUID } from 'node:crypto'
import { DAY, DECLINE_DAYS, type FriendRequest } from '@moments/core'
import type { Db } from '../base/db'
import { ApiError, notFound } from '../base/errors'
import type { Records } from './events'
import { PERSON_VISIBLE, requireAcquaintance } from './people'
import { contactsOf } from './relations'

declare module './events' {
  interface RecordEvents {
    /** A request or friendship between these two began, changed or ended. */
    'friendship.changed': { users: [number, number] }
  }
}

const BETWEEN =
  '((requester = :a AND addressee = :b) OR (requester = :b AND addressee = :a))'

const nextGraphVersion = (db: Db): number | undefined =>
  db.value('UPDATE friend_graph SET version = version + 1 RETURNING version')

export function beginFriendship(db: Db, a: number, b: number): void {
  db.run(
    'INSERT INTO friend_spans (user, friend, since) VALUES (:a, :b, :since), (:b, :a, :since)',
    { a, b, since: nextGraphVersion(db) }
  )
}

/** Also drops any request between the two, but for a declined one: its 30 days stand. */
export function endFriendship(
  { db, clock, events }: Records,
  a: number,
  b: number
): void {
  const changes = db.transaction(
    () =>
      db.run(`DELETE FROM friend_requests WHERE ${BETWEEN} AND status != 'declined'`, {
        a,
        b,
      }) +
      db.run(
        `UPDATE friend_spans SET until = :until, ended_at = :now
         WHERE ((user = :a AND friend = :b) OR (user = :b AND friend = :a)) AND until IS NULL`,
        { a, b, until: nextGraphVersion(db), now: clock() }
      )
  )
  if (changes) events.raise('friendship.changed', { users: [a, b] })
}

export function endEveryFriendship(records: Records, user: number): void {
  const { db } = records
  for (const other of contactsOf(db, user)) endFriendship(records, user, other)
  db.run('DELETE FROM friend_requests WHERE requester = ? OR addressee = ?', user, user)
}

/** An ended friendship is kept only for feeds that are still being paged through. */
export function forgetEndedFriendships({ db, clock }: Records): void {
  db.run('DELETE FROM friend_spans WHERE ended_at <= ?', clock() - 2 * DAY)
}

/** Gives the request that already stands between the two, if there is one. */
export function addRequest(records: Records, a: number, b: number): FriendRequest {
  const { db, clock, events } = records
  const standing = db.get<FriendRequest>(
    `SELECT id, status FROM friend_requests WHERE ${BETWEEN} AND status != 'declined'`,
    { a, b }
  )
  if (standing) return standing
  const declinedLately = db.value(
    'SELECT 1 FROM friend_requests WHERE requester = :a AND addressee = :b AND declined_at > :since',
    { a, b, since: clock() - DECLINE_DAYS * DAY }
  )
  if (declinedLately) {
    const message = `You asked them recently. After a no, you can ask again in ${DECLINE_DAYS} days.`
    throw new ApiError(409, 'declined_recently', message)
  }
  const id = randomUUID()
  db.run(
    `REPLACE INTO friend_requests (id, requester, addressee, status, created_at)
     VALUES (:id, :a, :b, 'pending', :now)`,
    { id, a, b, now: clock() }
  )
  events.raise('friendship.changed', { users: [a, b] })
  return { id, status: 'pending' }
}

export function answerRequest(
  { db, clock, events }: Records,
  addressee: number,
  id: string,
  status: 'accepted' | 'declined'
): FriendRequest {
  const request = db.get<{ requester: number; status: string }>(
    "SELECT requester, status FROM friend_requests WHERE id = :id AND addressee = :addressee AND status IN ('pending', :status)",
    { id, addressee, status }
  )
  if (!request) throw notFound()
  requireAcquaintance(db, addressee, request.requester)
  if (request.status === 'pending')
    db.transaction(() => {
      db.run(
        `UPDATE friend_requests SET status = :status,
           declined_at = iif(:status = 'declined', :now, NULL) WHERE id = :id`,
        { status, id, now: clock() }
      )
      if (status === 'accepted') {
        const pair = { a: addressee, b: request.requester }
        db.run(
          `DELETE FROM friend_requests WHERE ${BETWEEN} AND status = 'declined'`,
          pair
        )
        beginFriendship(db, pair.a, pair.b)
      }
      events.raise('friendship.changed', { users: [addressee, request.requester] })
    })
  return { id, status }
}

export function countIncomingRequests(db: Db, viewer: number): number {
  return db.value(
    `SELECT count(*) FROM friend_requests r JOIN users u ON u.pk = r.requester
     WHERE r.addressee = :viewer AND r.status = 'pending' AND ${PERSON_VISIBLE}`,
    { viewer }
  ) as number
}

export function cancelRequest(
  { db, events }: Records,
  requester: number,
  id: string
): void {
  const [addressee] = db.values<number>(
    "DELETE FROM friend_requests WHERE id = :id AND requester = :requester AND status = 'pending' RETURNING addressee",
    { id, requester }
  )
  if (!addressee) throw notFound()
  events.raise('friendship.changed', { users: [requester, addressee] })
}
