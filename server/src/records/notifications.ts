import type { NotificationPrefs } from '@moments/core'
import type { Db } from '../base/db'
import type { Records } from './events'
import { prefsOf, savePrefs } from './users'

type Kind = keyof NotificationPrefs

export function changePrefs(
  { db, clock }: Records,
  user: number,
  changes: Partial<NotificationPrefs>
): NotificationPrefs {
  return db.transaction(() => {
    const before = prefsOf(db, user)
    const prefs = { ...before, ...changes }
    savePrefs(db, user, prefs)
    for (const kind of Object.keys(prefs) as Kind[])
      if (prefs[kind] && !before[kind])
        db.run('REPLACE INTO notices_resumed VALUES (?, ?, ?)', user, kind, clock())
    return prefs
  })
}

/** The time from which someone has wanted this kind without a break. Infinite while it is off. */
export function wantedSince(db: Db, user: number, kind: Kind): number {
  if (!prefsOf(db, user)[kind]) return Number.POSITIVE_INFINITY
  const sql = 'SELECT at FROM notices_resumed WHERE user = ? AND kind = ?'
  return db.value<number>(sql, user, kind) ?? 0
}
