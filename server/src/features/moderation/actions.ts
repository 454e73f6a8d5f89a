import { ApiError } from '../../base/errors'
import { applyAvatarVerdict, removeAvatars } from '../../records/avatars'
import type { RecordsAndMedia } from '../../records/media-folders'
import { applyMomentVerdict, rejectMoment } from '../../records/moments/write'
import { userPk } from '../../records/people'
import {
  dismissReport,
  logAction,
  upholdMomentReports,
  upholdPersonReports,
} from '../../records/reports'
import { closeAccount, reinstateAccount } from '../../records/users'

/** Each takes the id of its subject, and gives whether there was anything to do. */
export const ACTIONS = {
  approve: (needs, id) =>
    applyMomentVerdict(needs, id, 'approve') || applyAvatarVerdict(needs, id, 'approve'),

  reject: (needs, id) =>
    applyMomentVerdict(needs, id, 'reject') || applyAvatarVerdict(needs, id, 'reject'),

  dismiss: dismissReport,

  remove: (needs, id) =>
    needs.db.transaction(() => {
      const upheld = upholdMomentReports(needs.db, id)
      return rejectMoment(needs, id, 'removed') || upheld > 0
    }),

  removeAvatar: async (needs, id) => {
    const user = userPk(needs.db, id)
    await removeAvatars(needs, 'owner = ?', user)
    needs.events.raise('account.changed', { user })
    return true
  },

  // Reports on the person's moments stay open: each moment still needs its own decision.
  suspend: (needs, id) => {
    const user = userPk(needs.db, id)
    closeAccount(needs, user, 'suspended')
    upholdPersonReports(needs.db, user)
    return true
  },

  reinstate: ({ db }, id) => reinstateAccount(db, id),
} satisfies Record<
  string,
  (needs: RecordsAndMedia, id: string) => boolean | Promise<boolean>
>

export type Action = keyof typeof ACTIONS

export async function act(
  needs: RecordsAndMedia,
  moderator: number,
  action: Action,
  id: string
): Promise<void> {
  if (!(await ACTIONS[action](needs, id)))
    throw new ApiError(409, 'settled', 'That has already been dealt with.')
  logAction(needs, moderator, action, id)
}
