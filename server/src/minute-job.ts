import type { Context } from './context'
import { dropIdleCuts } from './features/files/cuts'
import { recordExpiries, warnOfEndings } from './features/upkeep/endings'
import { purgeDeletedAccounts, purgeRejected } from './features/upkeep/purge'
import { tidyUploads } from './features/uploads/upkeep'
import { forgetEndedFriendships } from './records/friendships'
import { removeUnownedMedia } from './records/media-folders'
import { forgetExpiredSessions } from './records/sessions'
import { markThemeRevealed } from './records/themes'

const CHORES = {
  recordExpiries,
  warnOfEndings,
  markThemeRevealed,
  dropIdleCuts,
  forgetExpiredSessions,
  forgetEndedFriendships,
  purgeRejected,
  purgeDeletedAccounts,
  tidyUploads,
  removeUnownedMedia,
}

/** One run catches up after any downtime. Only expired sessions go a slice at a time. */
export async function runMinuteJob(ctx: Context, stopping?: AbortSignal): Promise<void> {
  for (const [name, chore] of Object.entries(CHORES)) {
    try {
      await chore(ctx, stopping)
    } catch (err) {
      if (stopping?.aborted) return
      ctx.log.error({ err, chore: name }, 'the minute job failed')
    }
  }
}
