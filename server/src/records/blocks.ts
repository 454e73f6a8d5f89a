import type { Db } from '../base/db'
import type { Records } from './events'
import { endFriendship } from './friendships'

declare module './events' {
  interface RecordEvents {
    'block.added': { users: [number, number] }
    'block.removed': { users: [number, number] }
  }
}

export function addBlock(records: Records, blocker: number, blocked: number): void {
  const { db, clock, events } = records
  db.transaction(() => {
    db.run('INSERT OR IGNORE INTO blocks VALUES (?, ?, ?)', blocker, blocked, clock())
    endFriendship(records, blocker, blocked)
    events.raise('block.added', { users: [blocker, blocked] })
  })
}

export function removeBlock(
  { db, events }: Records,
  blocker: number,
  blocked: number
): void {
  if (db.run('DELETE FROM blocks WHERE blocker = ? AND blocked = ?', blocker, blocked))
    events.raise('block.removed', { users: [blocker, blocked] })
}

export function removeEveryBlock(db: Db, user: number): void {
  db.run('DELETE FROM blocks WHERE blocker = ? OR blocked = ?', user, user)
}
