import { hash } from 'node:crypto'
import { canSendToStory, FREE_PEEK_SEC } from '@moments/core'
import type { Db } from '../../base/db'
import type { Limits } from '../../base/limits'
import type { Copy } from '../../media/copy'
import { unlockOf } from '../../records/moments/access'
import { mentionedIn } from '../../records/moments/present'
import type { MomentRecord } from '../../records/moments/read'
import { isFriend } from '../../records/relations'
import { ensureStored, type MakerNeeds, untilEncoded } from './on-demand'

const APP_NAME = 'Moments'

/** The name follows what is drawn, so a key's bytes stay the same when a handle changes. */
function copyOf(
  use: 'saved' | 'story',
  { kind, width, height }: MomentRecord,
  content: Pick<Copy, 'caption' | 'signature' | 'seconds'>
): Copy {
  const digest = hash('sha256', JSON.stringify(content)).slice(0, 12)
  const name = `${use}-${digest}.${kind === 'photo' ? 'jpg' : 'mp4'}`
  return { ...content, name, kind, size: { width: width ?? 0, height: height ?? 0 } }
}

/** The whole peek with its text on it, for its owner alone. Null when there is nothing to draw. */
export function savedCopy(db: Db, viewer: number, record: MomentRecord): Copy | null {
  if (record.owner !== viewer || record.kind !== 'peek') return null
  const mentions = mentionedIn(db, viewer, record).map(({ handle }) => `@${handle}`)
  const caption = `${record.overlayText ?? ''}\n${mentions.join(' ')}`.trim()
  return caption
    ? copyOf('saved', record, { caption, signature: '', seconds: null })
    : null
}

/** What this viewer may send to a story. It names only the owner, since it leaves the app for good. */
export function storyCopy(db: Db, viewer: number, record: MomentRecord): Copy | null {
  const { owner } = record
  const areFriends = db.value(`SELECT ${isFriend(':owner')}`, { viewer, owner })
  const relation = owner === viewer ? 'self' : areFriends ? 'friends' : 'none'
  const isPublished = ['live', 'expired'].includes(record.status) && !record.hidden
  if (!isPublished || !canSendToStory(record.audience, relation)) return null
  const { unlockedSec, fullyUnlocked } = unlockOf(record)
  return copyOf('story', record, {
    caption: record.overlayText ?? '',
    signature: `@${record.handle} · ${APP_NAME}`,
    seconds: fullyUnlocked ? null : unlockedSec,
  })
}

export async function ensureCopy(
  needs: MakerNeeds & { limits: Limits },
  viewer: number,
  id: string,
  copy: Copy
): Promise<void> {
  if (copy.kind === 'peek' && copy.seconds !== FREE_PEEK_SEC)
    await untilEncoded(needs, id)
  await ensureStored(needs, copy.name, { type: 'copy', id, ...copy }, () =>
    needs.limits.spend('saves', viewer)
  )
}
