import { hash } from 'node:crypto'
import { join } from 'node:path'
import type { Db } from '../../base/db'
import type { Limits } from '../../base/limits'
import { drawCaption } from '../../media/caption'
import { WHOLE } from '../../media/keys'
import { overlayPeek } from '../../media/video'
import type { RecordsAndMedia } from '../../records/media-folders'
import { mentionedIn } from '../../records/moments/present'
import type { MomentRecord } from '../../records/moments/read'

function captionOf(db: Db, peek: MomentRecord): string {
  const mentions = mentionedIn(db, peek.owner, peek).map(({ handle }) => `@${handle}`)
  return `${peek.overlayText ?? ''}\n${mentions.join(' ')}`.trim()
}

/** The name follows the caption, so a key's bytes stay the same when a handle changes. */
export function captionedName(db: Db, peek: MomentRecord): string {
  const caption = peek.kind === 'peek' && captionOf(db, peek)
  return caption ? `saved${hash('sha256', caption).slice(0, 12)}.mp4` : WHOLE[peek.kind]
}

/** The whole peek with its text on it, for its owner to save. */
export function captionedFile(
  { db, clock, store, limits }: RecordsAndMedia & { limits: Limits },
  peek: MomentRecord
): Promise<string> {
  return store.derived.get(peek.id, captionedName(db, peek), clock(), (target, signal) =>
    store.inWorkspace(async (folder) => {
      const overlay = join(folder, 'caption.png')
      await limits.spend('saves', peek.owner)
      await drawCaption(captionOf(db, peek), peek.width ?? 0, peek.height ?? 0, overlay)
      await store.withFile(peek.id, WHOLE.peek, (master) =>
        overlayPeek(master, overlay, target, signal)
      )
    })
  )
}
