import type { ServerEvent } from '@moments/core'
import { iso } from '../../base/clock'
import type { Connection, Hub } from '../../base/hub'
import type { Records } from '../../records/events'
import { type Access, accessTo, unlockOf } from '../../records/moments/access'
import { keysFor, presentMoment } from '../../records/moments/present'
import { findMoment, type MomentRecord, NO_VIEWER } from '../../records/moments/read'
import type { TicGiven } from '../../records/moments/tics'
import type { MomentChange } from '../../records/moments/write'
import { blockedWith } from '../../records/relations'

export type LiveNeeds = Records & { hub: Hub }

const encode: (event: ServerEvent) => string = JSON.stringify

/**
 * The owner's sockets and the watchers who may still see this moment. The others are told
 * that it is gone, and hear no more of it.
 */
function reviewAudience(needs: LiveNeeds, record: MomentRecord): Map<Connection, Access> {
  const { hub } = needs
  const audience = new Map<Connection, Access>()
  const connections = new Set([
    ...hub.connectionsOf(record.owner),
    ...hub.watchersOf(record.id),
  ])
  if (connections.size === 0) return audience
  const blocked = new Set(blockedWith(needs.db, record.owner))
  const asBlocked: MomentRecord = { ...record, blocked: 1 }
  const asWelcome: MomentRecord = { ...record, blocked: 0 }
  const now = needs.clock()
  for (const connection of connections) {
    const { pk } = connection.viewer
    const access = accessTo(pk, blocked.has(pk) ? asBlocked : asWelcome, now)
    if (access === 'none') {
      hub.unwatch(connection, record.id)
      connection.send(encode({ type: 'moment.gone', momentId: record.id }))
    } else audience.set(connection, access)
  }
  return audience
}

function announceTic(needs: LiveNeeds, { moment: record, wasLocked }: TicGiven): void {
  const audience = reviewAudience(needs, record)
  if (audience.size === 0) return
  const { id: momentId, totalTicMinutes } = record
  const extended = encode({
    type: 'moment.expiresAt',
    momentId,
    expiresAt: iso(record.expiresAt),
    totalTicMinutes,
  })
  for (const [connection, access] of audience) {
    connection.send(extended)
    if (!wasLocked) continue
    connection.send(
      encode({
        type: 'peek.unlocked',
        momentId,
        ...unlockOf(record),
        ...keysFor(record, access),
      })
    )
  }
}

/** After a change of status: the owner gets the moment as it now is. */
function announceChange(needs: LiveNeeds, momentId: string, change: MomentChange): void {
  const type =
    `moment.${change === 'approved' || change === 'rejected' ? change : 'changed'}` as const
  const record = findMoment(needs.db, NO_VIEWER, momentId)
  if (!record) return
  for (const connection of reviewAudience(needs, record).keys()) {
    if (connection.viewer.pk !== record.owner) continue
    connection.send(
      encode({ type, momentId, moment: presentMoment(needs, record.owner, record) })
    )
  }
}

/** After a block, suspension or deletion, which may close any of a person's moments. */
function announceOwnerChange(needs: LiveNeeds, owner: number): void {
  for (const momentId of needs.hub.watchedMomentsOf(owner)) {
    const record = findMoment(needs.db, NO_VIEWER, momentId)
    if (record) reviewAudience(needs, record)
  }
}

/** Passes each change on to the sockets that may hear of it. */
export function announceChanges(needs: LiveNeeds): void {
  const { events, hub } = needs
  events.on('tic.given', (tic) => announceTic(needs, tic))
  events.on('moment.changed', ({ id, change }) => announceChange(needs, id, change))
  events.on('sessions.ended', ({ user, tokenHash }) => hub.signOut(user, tokenHash))
  events.on('account.changed', ({ user }) => hub.send(user, { type: 'me.changed' }))
  events.on('account.closed', ({ user }) => announceOwnerChange(needs, user))
  events.on('block.added', ({ users }) => {
    for (const user of users) announceOwnerChange(needs, user)
  })
  events.on('friendship.changed', ({ users }) => {
    for (const user of users) hub.send(user, { type: 'people.changed' })
  })
  events.on('theme.revealed', () => {
    for (const user of hub.onlineUsers()) hub.send(user, { type: 'theme.revealed' })
  })
}

/** Follows these moments from now on, and reports the present state of the new ones. */
export function watch(
  needs: LiveNeeds,
  connection: Connection,
  momentIds: string[]
): ServerEvent {
  const { hub } = needs
  const viewer = connection.viewer.pk
  const now = needs.clock()
  const reply: ServerEvent = { type: 'watching', moments: [], goneIds: [] }
  for (const id of connection.watched)
    if (!momentIds.includes(id)) hub.unwatch(connection, id)
  for (const id of momentIds) {
    if (connection.watched.has(id)) continue
    const record = findMoment(needs.db, viewer, id)
    if (record && accessTo(viewer, record, now) !== 'none') {
      hub.watch(connection, id, record.owner)
      reply.moments.push(presentMoment(needs, viewer, record, now))
    } else reply.goneIds.push(id)
  }
  return reply
}
