import type { Hub } from '../../base/hub'
import type { Records } from '../../records/events'

/** Tells open apps to fetch something again, or that they are signed out. */
export function sendCues({ events, hub }: Records & { hub: Hub }): void {
  events.on('sessions.ended', ({ user, tokenHash }) => hub.signOut(user, tokenHash))
  events.on('account.changed', ({ user }) => hub.send(user, { type: 'me.changed' }))
  events.on('friendship.changed', ({ users }) => {
    for (const user of users) hub.send(user, { type: 'people.changed' })
  })
  events.on('theme.revealed', () => {
    for (const user of hub.onlineUsers()) hub.send(user, { type: 'theme.revealed' })
  })
}
