import { endingSoonNotice, type Notice, themeNotice, ticNotice } from '@moments/core'
import type { Hub } from '../../base/hub'
import type { Records } from '../../records/events'
import { prefsOf } from '../../records/users'
import { noticedTic } from './tics'

/** Turns what happens into notices for the user's open apps, if they want that kind. */
export function sendNotices({ db, events, hub }: Records & { hub: Hub }): void {
  function notify(user: number, notice: Notice): void {
    const pref = notice.kind === 'tic' ? 'tics' : notice.kind
    if (hub.isOnline(user) && prefsOf(db, user)[pref])
      hub.send(user, { type: 'notice', notice })
  }

  events.on('tic.given', ({ moment, giver, tic }) =>
    notify(moment.owner, ticNotice(noticedTic(moment.id, tic, giver.handle)))
  )
  events.on('moment.endingSoon', ({ id, owner, lifeStart }) =>
    notify(owner, endingSoonNotice(id, lifeStart))
  )
  events.on('theme.revealed', ({ id }) => {
    for (const user of hub.onlineUsers()) notify(user, themeNotice(id))
  })
}
