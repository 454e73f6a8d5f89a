// The one answer to "are these two blocked, or friends?". The SQL takes user pks.
import type { Db } from '../base/db'

/** Each block in both directions, as the `friends` view has each friendship. */
const BLOCK_PAIRS = `(SELECT blocker AS one, blocked AS other FROM blocks
  UNION ALL SELECT blocked, blocker FROM blocks)`

export function isBlocked(user: string, other = ':viewer'): string {
  return `EXISTS (SELECT 1 FROM ${BLOCK_PAIRS} WHERE one = ${other} AND other = ${user})`
}

export function isFriend(user: string): string {
  return `EXISTS (SELECT 1 FROM friends WHERE user = :viewer AND friend = ${user})`
}

/** Everyone with a block between them and this user, whoever made it. */
export function blockedWith(db: Db, user: number): number[] {
  return db.values(`SELECT other FROM ${BLOCK_PAIRS} WHERE one = ?`, user)
}

export function friendsOf(db: Db, user: number): number[] {
  return db.values('SELECT friend FROM friends WHERE user = ?', user)
}

/** Friends, and people with an open request to or from this user. */
export function contactsOf(db: Db, user: number): number[] {
  return db.values(
    `SELECT friend FROM friends WHERE user = :user
     UNION ALL SELECT addressee FROM friend_requests WHERE requester = :user AND status = 'pending'
     UNION ALL SELECT requester FROM friend_requests WHERE addressee = :user AND status = 'pending'`,
    { user }
  )
}
