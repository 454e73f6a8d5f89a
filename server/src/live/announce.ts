import type { ServerEvent } from '@moments/core'
import type { Context } from '../context'
import { iso } from '../http/iso'
import { type Sight, sightOf, unlockOf } from '../moments/access'
import { keysFor, present } from '../moments/present'
import { findRecord, type MomentRecord, NOBODY } from '../moments/records'
import { BLOCKED_USERS } from '../people/sql'
import type { Listener } from './hub'

const encode: (event: ServerEvent) => string = JSON.stringify

/**
 * The owner's sockets and the watchers who may still see this moment. The others are told
 * that it is gone, and hear no more of it.
 */
function reviewAudience(ctx: Context, record: MomentRecord): Map<Listener, Sight> {
  const { hub } = ctx
  const audience = new Map<Listener, Sight>()
  const listeners = new Set([
    ...hub.listenersOf(record.owner),
    ...hub.watchersOf(record.id),
  ])
  if (listeners.size === 0) return audience
  const blocked = new Set(ctx.db.values<number>(BLOCKED_USERS, { viewer: record.owner }))
  const asBlocked: MomentRecord = { ...record, blocked: 1 }
  const asWelcome: MomentRecord = { ...record, blocked: 0 }
  const now = ctx.clock()
  for (const listener of listeners) {
    const { pk } = listener.viewer
    const sight = sightOf(pk, blocked.has(pk) ? asBlocked : asWelcome, now)
    if (sight === 'none') {
      hub.unwatch(listener, record.id)
      listener.send(encode({ type: 'moment.gone', momentId: record.id }))
    } else audience.set(listener, sight)
  }
  return audience
}

export function announceTic(
  ctx: Context,
  record: MomentRecord & { expiresAt: number },
  wasLocked: boolean
): void {
  const audience = reviewAudience(ctx, record)
  if (audience.size === 0) return
  const { id: momentId, totalTicMinutes } = record
  const extended = encode({
    type: 'moment.expiresAt',
    momentId,
    expiresAt: iso(record.expiresAt),
    totalTicMinutes,
  })
  for (const [listener, sight] of audience) {
    listener.send(extended)
    if (!wasLocked) continue
    listener.send(
      encode({
        type: 'peek.unlocked',
        momentId,
        ...unlockOf(record),
        ...keysFor(record, sight),
      })
    )
  }
}

/** After a change of status: the owner gets the moment as it now is. */
export function announceChange(
  ctx: Context,
  momentId: string,
  type: 'moment.approved' | 'moment.rejected' | 'moment.changed' = 'moment.changed'
): void {
  const record = findRecord(ctx.db, NOBODY, momentId)
  if (!record) return
  for (const listener of reviewAudience(ctx, record).keys()) {
    if (listener.viewer.pk !== record.owner) continue
    listener.send(encode({ type, momentId, moment: present(ctx, record.owner, record) }))
  }
}

/** After a block, suspension or deletion, which may close any of a person's moments. */
export function announceOwnerChange(ctx: Context, owner: number): void {
  for (const momentId of ctx.hub.watchedMomentsOf(owner)) {
    const record = findRecord(ctx.db, NOBODY, momentId)
    if (record) reviewAudience(ctx, record)
  }
}

/** Follows these moments from now on, and reports the present state of the new ones. */
export function watch(
  ctx: Context,
  listener: Listener,
  momentIds: string[]
): ServerEvent {
  const { hub } = ctx
  const viewer = listener.viewer.pk
  const now = ctx.clock()
  const reply: ServerEvent = { type: 'watching', moments: [], goneIds: [] }
  for (const id of listener.watched)
    if (!momentIds.includes(id)) hub.unwatch(listener, id)
  for (const id of momentIds) {
    if (listener.watched.has(id)) continue
    const record = findRecord(ctx.db, viewer, id)
    if (record && sightOf(viewer, record, now) !== 'none') {
      hub.watch(listener, id, record.owner)
      reply.moments.push(present(ctx, viewer, record, now))
    } else reply.goneIds.push(id)
  }
  return reply
}
