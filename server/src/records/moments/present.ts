import { lifeMinutesOf, type Moment, type Person } from '@moments/core'
import { iso } from '../../base/clock'
import type { Db } from '../../base/db'
import { CARD, cutName, mediaKey, THUMB, WHOLE } from '../../media/keys'
import type { Records } from '../events'
import { PERSON, PERSON_VISIBLE } from '../people'
import { isBlocked } from '../relations'
import { type Access, accessTo, statusAt, unlockOf } from './access'
import type { MomentRecord } from './read'
import { REJECTIONS } from './rejections'

const isoOrNull = (ms: number | null): string | null => (ms === null ? null : iso(ms))

export function keysFor(
  record: MomentRecord,
  access: Access
): { mediaKey: string; cutKey: string | null } {
  const { unlockedSec, fullyUnlocked } = unlockOf(record)
  const cutKey = fullyUnlocked ? null : mediaKey(record.id, cutName(unlockedSec))
  return {
    mediaKey: (access !== 'all' && cutKey) || mediaKey(record.id, WHOLE[record.kind]),
    cutKey,
  }
}

/** A mention goes when there is a block between that person and the owner or the viewer. */
const MENTIONED = `
  SELECT ${PERSON} FROM json_each(:mentions) named CROSS JOIN users u ON u.pk = named.value
  WHERE ${PERSON_VISIBLE} AND NOT ${isBlocked('u.pk', ':owner')}`

export function mentionedIn(
  db: Db,
  viewer: number,
  { mentions, owner }: MomentRecord
): Person[] {
  return mentions ? db.all<Person>(MENTIONED, { viewer, owner, mentions }) : []
}

/** The API's view of a moment, for a viewer whom the access rule has let in. */
export function presentMoment(
  { db, clock }: Records,
  viewer: number,
  record: MomentRecord,
  now: number = clock()
): Moment {
  const { id, ownerId, rejection } = record
  const keys =
    record.width === null ? null : keysFor(record, accessTo(viewer, record, now))
  const { unlockedSec, fullyUnlocked } = unlockOf(record)
  const mentioned = mentionedIn(db, viewer, record)
  // Fields that repeat an id stand together, as do those that rarely differ: it compresses better.
  return {
    id,
    cardKey: keys && record.kind === 'photo' ? mediaKey(id, CARD) : undefined,
    thumbKey: keys && mediaKey(id, THUMB),
    mediaKey: keys?.mediaKey ?? null,
    cutKey: keys?.cutKey ?? null,
    kind: record.kind,
    durationSec: record.durationSec,
    unlockedSec,
    fullyUnlocked,
    overlayText: record.overlayText,
    mentions: mentioned.map((person) => person.id),
    mentioned,
    status: statusAt(record, now),
    underReview: record.hidden === 1,
    rejection: rejection && { code: rejection, message: REJECTIONS[rejection] },
    revivedAt: isoOrNull(record.revivedAt),
    audience: record.audience,
    myTicLevel: record.myTicLevel,
    themeId: record.themeId,
    themePrompt: record.themePrompt,
    width: record.width,
    height: record.height,
    totalTicMinutes: record.totalTicMinutes,
    ownerId,
    owner: {
      id: ownerId,
      avatarKey: record.avatarKey,
      handle: record.handle,
      displayName: record.displayName,
    },
    publishedAt: isoOrNull(record.publishedAt),
    createdAt: iso(record.createdAt),
    expiresAt: isoOrNull(record.expiresAt),
    placeholder: record.placeholder,
    ...(record.owner === viewer && {
      giverCount: record.giverCount,
      lifeMinutes: lifeMinutesOf(record.lives, record.totalTicMinutes),
      held: record.status === 'pending' && record.held === 1,
    }),
  }
}
