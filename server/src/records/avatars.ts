import type { Db } from '../base/db'
import type { Verdict } from '../media/check/verdict'
import type { Records } from './events'
import { discardMedia, type RecordsAndMedia } from './media-folders'
import { addJob } from './upload-jobs'
import { refreshAvatarKey } from './users'

export function addAvatar(records: Records, id: string, owner: number): void {
  records.db.run(
    "INSERT INTO avatars (id, owner, status, created_at) VALUES (:id, :owner, 'pending', :now)",
    { id, owner, now: records.clock() }
  )
  addJob(records, { mediaId: id, kind: 'avatar' })
}

/** Drops rows, and gives their ids. The files stay. */
export function eraseAvatars(db: Db, where: string, ...params: unknown[]): string[] {
  const sql = `DELETE FROM avatars WHERE ${where} RETURNING id, owner`
  const erased = db.all<{ id: string; owner: number }>(sql, ...params)
  for (const { owner } of erased) refreshAvatarKey(db, owner)
  return erased.map(({ id }) => id)
}

export function removeAvatars(
  needs: RecordsAndMedia,
  where: string,
  ...params: unknown[]
): Promise<void> {
  return discardMedia(needs, () => {
    const shownBy = needs.db.values<number>(
      `SELECT DISTINCT owner FROM avatars WHERE status = 'approved' AND (${where})`,
      ...params
    )
    for (const user of shownBy) needs.events.raise('profile.changed', { user })
    return eraseAvatars(needs.db, where, ...params)
  })
}

/** The files stay, so that approving it again undoes this. */
export function takeDownAvatar({ db, events }: Records, id: string): void {
  db.transaction(() => {
    const user = db.value<number>(
      "UPDATE avatars SET status = 'rejected' WHERE id = ? AND status = 'approved' RETURNING owner",
      id
    )
    if (!user) return
    refreshAvatarKey(db, user)
    events.raise('account.changed', { user })
    events.raise('profile.changed', { user })
  })
}

const STATUS_AFTER = { approve: 'approved', hold: 'held', reject: 'rejected' } as const

/** Gives whether there was an undecided avatar with this id. */
export async function applyAvatarVerdict(
  needs: RecordsAndMedia,
  id: string,
  verdict: Verdict
): Promise<boolean> {
  const { db, events } = needs
  const avatar = db.get<{ pk: number; owner: number }>(
    "SELECT pk, owner FROM avatars WHERE id = ? AND status != 'approved'",
    id
  )
  if (!avatar) return false
  db.transaction(() => {
    db.run('UPDATE avatars SET status = ? WHERE id = ?', STATUS_AFTER[verdict], id)
    refreshAvatarKey(db, avatar.owner)
    events.raise('account.changed', { user: avatar.owner })
    if (verdict === 'approve') events.raise('profile.changed', { user: avatar.owner })
  })
  if (verdict === 'approve')
    await removeAvatars(needs, 'owner = :owner AND pk < :pk', avatar)
  return true
}
