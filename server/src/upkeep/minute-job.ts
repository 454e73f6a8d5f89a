import { DAY, MINUTE } from '@moments/core'
import { SESSION_MS } from '../accounts/sessions'
import type { Context } from '../context'
import { announceTheme } from '../themes/themes'
import { recordExpiries, warnOfEndings } from './endings'
import { purgeDeletedAccounts, purgeRejected } from './purge'

const IDLE_CUT_MS = 30 * MINUTE

async function tidy({ db, store, clock }: Context): Promise<void> {
  const now = clock()
  await store.derived.remove(({ usedAt }) => now - usedAt > IDLE_CUT_MS)
  db.run('DELETE FROM sessions WHERE last_used_at <= ?', now - SESSION_MS)
  db.run('DELETE FROM friend_spans WHERE ended_at <= ?', now - 2 * DAY)
}

const CHORES = {
  recordExpiries,
  warnOfEndings,
  announceTheme,
  tidy,
  purgeRejected,
  purgeDeletedAccounts,
}

/** Each chore does all that is due, so one run catches up after any downtime. */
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
