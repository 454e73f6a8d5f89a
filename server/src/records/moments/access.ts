import { isOver, type Moment, unlockedSecFor } from '@moments/core'
import { notFound } from '../../base/errors'
import type { Records } from '../events'
import { findMoment, type MomentRecord } from './read'

/** How much of a moment someone may see: nothing, a locked peek's start, or all of it. */
export type Access = 'none' | 'start' | 'all'

/** The clock decides, whether or not the minute job has recorded it. */
export function statusAt(
  { status, expiresAt }: MomentRecord,
  now: number
): Moment['status'] {
  return status === 'live' && expiresAt !== null && isOver(expiresAt, now)
    ? 'expired'
    : status
}

export type PeekState = Pick<
  MomentRecord,
  'id' | 'kind' | 'durationSec' | 'totalTicMinutes'
>

export function unlockOf(
  record: PeekState
): Pick<Moment, 'unlockedSec' | 'fullyUnlocked'> {
  const { kind, durationSec, totalTicMinutes } = record
  if (durationSec === null) return { unlockedSec: 0, fullyUnlocked: kind === 'photo' }
  const unlockedSec = unlockedSecFor(durationSec, totalTicMinutes)
  return { unlockedSec, fullyUnlocked: unlockedSec === durationSec }
}

/** The one access rule. Lists, detail, media, tics and the socket all ask it. */
export function accessTo(viewer: number, record: MomentRecord, now: number): Access {
  if (record.status === 'deleted' || !record.ownerActive) return 'none'
  if (record.owner === viewer) return 'all'
  if (record.blocked || record.hidden || statusAt(record, now) !== 'live') return 'none'
  return unlockOf(record).fullyUnlocked ? 'all' : 'start'
}

export function requireAccess(
  viewer: number,
  record: MomentRecord | undefined,
  now: number
): MomentRecord {
  if (!record || accessTo(viewer, record, now) === 'none') throw notFound()
  return record
}

export function requireVisibleMoment(
  { db, clock }: Records,
  viewer: number,
  id: string
): MomentRecord {
  return requireAccess(viewer, findMoment(db, viewer, id), clock())
}

export function requireOwnMoment(
  records: Records,
  viewer: number,
  id: string
): MomentRecord {
  const record = requireVisibleMoment(records, viewer, id)
  if (record.owner !== viewer) throw notFound()
  return record
}

/** Whether lists give it to people who are not the owner's friends. Its link opens it either way. */
export function isListedForAll(
  moment: PeekState & Pick<MomentRecord, 'audience'>
): boolean {
  return moment.audience === 'everyone' && unlockOf(moment).fullyUnlocked
}
