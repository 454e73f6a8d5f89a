import { endingSoonNotice, type Notice, themeNotice, ticNotice } from '@moments/core'
import type { Hub } from '../../base/hub'
import type { Records } from '../../records/events'
import { ticId } from '../../records/moments/tics'
import { prefsOf } from '../../records/users'

/** Turns what happens into notices for the user's open apps, if they want that kind. */
export function sendNotices({ db, events, hub }: Records & { hub: Hub }): void {
  function notify(user: number, notice: Notice): void {
    const pref = notice.kind === 'tic' ? 'tics' : notice.kind
    if (hub.isOnline(user) && prefsOf(db, user)[pref])
      hub.send(user, { type: 'notice', notice })
  }

  events.on(
    'tic.given',
    ({ moment: { id: momentId, owner, totalTicMinutes }, giver, level }) => {
      const id = ticId(momentId, totalTicMinutes)
      notify(owner, ticNotice({ id, momentId, level, giverHandle: giver.handle }))
    }
  )
  events.on('moment.endingSoon', ({ id, owner, lifeStart }) =>
    notify(owner, endingSoonNotice(id, lifeStart))
  )
  events.on('theme.revealed', ({ id }) => {
    for (const user of hub.onlineUsers()) notify(user, themeNotice(id))
  })
}
