import { DAY } from '@moments/core'
import { removeAvatars } from '../../records/avatars'
import { removeEveryBlock } from '../../records/blocks'
import type { RecordsAndMedia } from '../../records/media-folders'
import { eraseFromLog } from '../../records/moderation-log'
import { deleteMoment, forgetIdempotencyKeys } from '../../records/moments/write'
import { eraseFromReports, RETENTION_DAYS } from '../../records/reports'
import { markScrubDue, scrubDatabase } from '../../records/scrub'
import { forgetKeysOf } from '../../records/upload-keys'
import { eraseAccount } from '../../records/users'

const RETENTION_MS = RETENTION_DAYS * DAY

async function deleteMoments(
  needs: RecordsAndMedia,
  where: string,
  value: number,
  signal?: AbortSignal
): Promise<void> {
  for (const id of needs.db.values<string>(
    `SELECT id FROM moments WHERE ${where}`,
    value
  )) {
    signal?.throwIfAborted()
    await deleteMoment(needs, id)
  }
}

/** What was kept only for moderators: rejected, removed, or deleted while it was reported. */
export async function purgeRejected(
  needs: RecordsAndMedia,
  signal?: AbortSignal
): Promise<void> {
  const due = needs.clock() - RETENTION_MS
  await deleteMoments(needs, "status = 'rejected' AND rejected_at <= ?", due, signal)
  await deleteMoments(needs, 'withdrawn_at <= ?', due, signal)
  await removeAvatars(
    needs,
    `status = 'rejected' AND created_at <= :due AND NOT EXISTS (
       SELECT 1 FROM moderation_log WHERE subject_id = avatars.id AND created_at > :due)`,
    { due }
  )
}

export async function purgeDeletedAccounts(
  needs: RecordsAndMedia,
  signal?: AbortSignal
): Promise<void> {
  const { db } = needs
  const due = db.values<number>(
    'SELECT pk FROM users WHERE deleted_at <= ? AND auth_subject IS NOT NULL',
    needs.clock() - RETENTION_MS
  )
  for (const user of due) {
    const kept = "owner = ? AND (status != 'deleted' OR withdrawn_at IS NOT NULL)"
    await deleteMoments(needs, kept, user, signal)
    await removeAvatars(needs, 'owner = ?', user)
    db.transaction(() => {
      removeEveryBlock(db, user)
      eraseFromReports(needs, user)
      eraseFromLog(db, user)
      forgetKeysOf(db, user)
      forgetIdempotencyKeys(needs, user)
      eraseAccount(db, user)
      markScrubDue(db)
    })
  }
  scrubDatabase(needs)
}
