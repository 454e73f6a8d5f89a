import type { Limits } from '../../base/limits'
import type { Handlers } from '../../base/router'
import { renderAvatar } from '../../media/photo'
import { addAvatar, removeAvatars } from '../../records/avatars'
import { adoptMedia, type RecordsAndMedia } from '../../records/media-folders'
import { ownAccount } from '../../records/users'
import { receiveUpload } from './receive'

export const avatarRoutes = {
  // The picture becomes the owner's one candidate. The current avatar stays until it passes.
  'PUT /me/avatar': async (needs, { viewer: { pk: owner }, req }) => {
    await needs.limits.spend('uploads', owner)
    await needs.store.inWorkspace(async (folder) => {
      await receiveUpload(req, folder, 'photo')
      await renderAvatar(folder)
      await adoptMedia(needs, folder, (id) => {
        addAvatar(needs, id, owner)
        return true
      })
    })
    const earlierCandidates =
      "owner = :owner AND status != 'approved' AND pk < (SELECT max(pk) FROM avatars WHERE owner = :owner)"
    await removeAvatars(needs, earlierCandidates, { owner })
    return ownAccount(needs, owner)
  },

  'DELETE /me/avatar': async (needs, { viewer }) => {
    await removeAvatars(needs, 'owner = ?', viewer.pk)
    return ownAccount(needs, viewer.pk)
  },
} satisfies Handlers<RecordsAndMedia & { limits: Limits; publicUrl: string }>
