import type { Db } from '../../base/db'
import { ApiError } from '../../base/errors'
import {
  closeModeratorOffer,
  isModeratorOffer,
  renewModeratorOffer,
} from '../../records/moderation-staff'
import { setModeratorRole } from '../../records/users'

/** What a start prints while the server has no moderator. */
export function firstModeratorOffer(needs: { db: Db; publicUrl: string }): string | null {
  const code = renewModeratorOffer(needs.db)
  return (
    code &&
    `This server has no moderator, so held uploads and reports will wait. To become one, create an account in the app and then open this link, which works once:\n${needs.publicUrl}/moderation/first?code=${code}`
  )
}

export function requireOffer(db: Db, code: string): void {
  if (isModeratorOffer(db, code)) return
  const message = 'This link has been used, or the server has printed a newer one.'
  throw new ApiError(404, 'not_found', message)
}

export function acceptOffer(db: Db, code: string, user: number): void {
  db.transaction(() => {
    requireOffer(db, code)
    closeModeratorOffer(db)
    setModeratorRole(db, user, true)
  })
}
