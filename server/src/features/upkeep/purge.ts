import { DAY } from '@moments/core'
import { removeAvatars } from '../../records/avatars'
import { removeEveryBlock } from '../../records/blocks'
import type { RecordsAndMedia } from '../../records/media-folders'
import { deleteMoment } from '../../records/moments/write'
import { eraseReportNotes } from '../../records/reports'
import { eraseAccount } from '../../records/users'

/** How long moderators can still look at rejected media and at what a deleted account posted. */
const RETENTION_MS = 7 * DAY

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

export async function purgeRejected(
  needs: RecordsAndMedia,
  signal?: AbortSignal
): Promise<void> {
  const due = needs.clock() - RETENTION_MS
  await deleteMoments(needs, "status = 'rejected' AND rejected_at <= ?", due, signal)
  await removeAvatars(needs, "status = 'rejected' AND created_at <= ?", due)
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
    await deleteMoments(needs, "owner = ? AND status != 'deleted'", user, signal)
    await removeAvatars(needs, 'owner = ?', user)
    db.transaction(() => {
      removeEveryBlock(db, user)
      eraseReportNotes(db, user)
      eraseAccount(db, user)
    })
  }
}
