import type { Hub } from '../../base/hub'
import type { Records } from '../../records/events'
import { moderatorsOf } from '../../records/moderation-staff'
import { contactsOf } from '../../records/relations'

/** Tells open apps to fetch something again, or that they are signed out. */
export function sendCues({ db, events, hub }: Records & { hub: Hub }): void {
  function cue(
    type: 'me.changed' | 'people.changed' | 'theme.revealed',
    users: number[]
  ): void {
    for (const user of new Set(users)) hub.send(user, { type })
  }
  events.on('sessions.ended', ({ user, tokenHash }) => hub.signOut(user, tokenHash))
  events.on('theme.revealed', () => cue('theme.revealed', hub.onlineUsers()))

  for (const name of ['friendship.changed', 'block.added', 'block.removed'] as const)
    events.on(name, ({ users }) => cue('people.changed', users))
  for (const name of ['profile.changed', 'account.closed'] as const)
    events.on(name, ({ user }) => cue('people.changed', contactsOf(db, user)))

  // Moderators' apps show how much is waiting, and a held avatar is a change to an account.
  events.on('account.changed', ({ user }) => {
    const held = db.value(
      "SELECT 1 FROM avatars WHERE owner = ? AND status = 'held'",
      user
    )
    cue('me.changed', [user, ...(held ? moderatorsOf(db) : [])])
  })
  events.on('moment.changed', ({ change }) => {
    if (change === 'held') cue('me.changed', moderatorsOf(db))
  })
  events.on('reports.changed', ({ reporters }) =>
    cue('me.changed', [...reporters, ...moderatorsOf(db)])
  )
  events.on('moderation.decided', () => cue('me.changed', moderatorsOf(db)))
}
