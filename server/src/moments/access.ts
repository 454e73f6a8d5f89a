import { isOver, type Moment, unlockedSecFor } from '@moments/core'
import type { Context } from '../context'
import { notFound } from '../http/errors'
import { findRecord, type MomentRecord } from './records'

/** How much of a moment someone may see: nothing, a locked peek's start, or all of it. */
export type Sight = 'none' | 'start' | 'all'

/** The clock decides, whether or not the minute job has recorded it. */
export function statusAt(
  { status, expiresAt }: MomentRecord,
  now: number
): Moment['status'] {
  return status === 'live' && expiresAt !== null && isOver(expiresAt, now)
    ? 'expired'
    : status
}

export function unlockOf(
  record: Pick<MomentRecord, 'kind' | 'durationSec' | 'totalTicMinutes'>
): Pick<Moment, 'unlockedSec' | 'fullyUnlocked'> {
  const { kind, durationSec, totalTicMinutes } = record
  if (durationSec === null) return { unlockedSec: 0, fullyUnlocked: kind === 'photo' }
  const unlockedSec = unlockedSecFor(durationSec, totalTicMinutes)
  return { unlockedSec, fullyUnlocked: unlockedSec === durationSec }
}

/** The one access rule. Lists, detail, media, tics and the socket all ask it. */
export function sightOf(viewer: number, record: MomentRecord, now: number): Sight {
  if (record.status === 'deleted' || !record.ownerActive) return 'none'
  if (record.owner === viewer) return 'all'
  if (record.blocked || record.hidden || statusAt(record, now) !== 'live') return 'none'
  return unlockOf(record).fullyUnlocked ? 'all' : 'start'
}

export function requireSeen(
  { db, clock }: Context,
  viewer: number,
  id: string
): MomentRecord {
  const record = findRecord(db, viewer, id)
  if (!record || sightOf(viewer, record, clock()) === 'none') throw notFound()
  return record
}

export function requireOwn(ctx: Context, viewer: number, id: string): MomentRecord {
  const record = requireSeen(ctx, viewer, id)
  if (record.owner !== viewer) throw notFound()
  return record
}
