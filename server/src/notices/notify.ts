import type { Notice, NotificationPrefs } from '@moments/core'
import type { Context } from '../context'
import type { Db } from '../db/db'

export function prefsOf(db: Db, user: number): NotificationPrefs {
  const row = db.get<Record<keyof NotificationPrefs, number>>(
    'SELECT notify_tics AS tics, notify_ending_soon AS endingSoon, notify_theme AS theme FROM users WHERE pk = ?',
    user
  )
  return {
    tics: row?.tics === 1,
    endingSoon: row?.endingSoon === 1,
    theme: row?.theme === 1,
  }
}

/** Sends a notice to the user's open apps, if they want that kind. */
export function notify({ db, hub }: Context, user: number, notice: Notice): void {
  const pref = notice.kind === 'tic' ? 'tics' : notice.kind
  if (hub.isOnline(user) && prefsOf(db, user)[pref])
    hub.send(user, { type: 'notice', notice })
}
