import type { ServerEvent } from '@moments/core'
import { iso } from '../../base/clock'
import type { Connection, Hub } from '../../base/hub'
import type { Records } from '../../records/events'
import { type Access, accessTo, unlockOf } from '../../records/moments/access'
import { keysFor, presentMoment } from '../../records/moments/present'
import { findMoment, type MomentRecord, NO_VIEWER } from '../../records/moments/read'
import { presentTic } from '../../records/moments/tics'
import type { MomentChange } from '../../records/moments/write'
import { blockedWith, friendsOf } from '../../records/relations'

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

function announceTime(needs: LiveNeeds, record: MomentRecord, wasLocked: boolean): void {
  const audience = reviewAudience(needs, record)
  if (audience.size === 0) return
  const { id: momentId, totalTicMinutes } = record
  const expiresAt = iso(record.expiresAt as number)
  const extended = encode({
    type: 'moment.expiresAt',
    momentId,
    expiresAt,
    totalTicMinutes,
  })
  const unlocked = (access: Access): string =>
    encode({
      type: 'peek.unlocked',
      momentId,
      ...unlockOf(record),
      ...keysFor(record, access),
    })
  const unlocks = wasLocked && { all: unlocked('all'), start: unlocked('start') }
  for (const [connection, access] of audience) {
    connection.send(extended)
    if (unlocks) connection.send(access === 'all' ? unlocks.all : unlocks.start)
  }
}

/** The pause after telling a moment's watchers, for each of them. */
const PAUSE_MS_PER_WATCHER = 0.2
/** With fewer watchers than this, every tic is told at once. */
const CROWD = 50

/**
 * Tells watchers of each tic, and then pauses for longer the more of them there are. Tics that
 * come in a pause are told as one, so a crowd cannot take up the event loop.
 */
function announceTics(needs: LiveNeeds): void {
  const { db, events, hub } = needs
  const paused = new Map<string, { missed: boolean; wasLocked: boolean }>()

  function announce(record: MomentRecord, wasLocked: boolean): void {
    announceTime(needs, record, wasLocked)
    const watchers = hub.watchersOf(record.id).length
    if (watchers < CROWD) return
    const pause = { missed: false, wasLocked: false }
    paused.set(record.id, pause)
    setTimeout(() => {
      paused.delete(record.id)
      const latest =
        pause.missed && db.sqlite.open && findMoment(db, NO_VIEWER, record.id)
      if (latest) announce(latest, pause.wasLocked)
    }, watchers * PAUSE_MS_PER_WATCHER).unref()
  }

  events.on('tic.given', ({ moment, tic, wasLocked }) => {
    const pause = paused.get(moment.id)
    if (pause)
      Object.assign(pause, { missed: true, wasLocked: pause.wasLocked || wasLocked })
    else announce(moment, wasLocked)
    if (!hub.isOnline(moment.owner)) return
    const { id: momentId, giverCount } = moment
    hub.send(moment.owner, {
      type: 'tic.received',
      momentId,
      giverCount,
      tic: presentTic(db, moment, tic),
    })
  })
}

/** Friends with the app open get a new moment as each of them may see it. */
function announcePost(needs: LiveNeeds, { id: momentId, owner }: MomentRecord): void {
  const { db, hub } = needs
  for (const friend of friendsOf(db, owner)) {
    const record = hub.isOnline(friend) && findMoment(db, friend, momentId)
    if (!record || accessTo(friend, record, needs.clock()) === 'none') continue
    hub.send(friend, {
      type: 'moment.posted',
      momentId,
      moment: presentMoment(needs, friend, record),
    })
  }
}

/** After a change of status: the owner gets the moment as it now is. */
function announceChange(needs: LiveNeeds, momentId: string, change: MomentChange): void {
  const type =
    `moment.${change === 'approved' || change === 'rejected' ? change : 'changed'}` as const
  const record = findMoment(needs.db, NO_VIEWER, momentId)
  if (!record) return
  if (['approved', 'revived', 'restored'].includes(change)) announcePost(needs, record)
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
  const { events } = needs
  announceTics(needs)
  events.on('moment.changed', ({ id, change }) => announceChange(needs, id, change))
  events.on('account.closed', ({ user }) => announceOwnerChange(needs, user))
  events.on('block.added', ({ users }) => {
    for (const user of users) announceOwnerChange(needs, user)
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
