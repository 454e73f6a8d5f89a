import { join } from 'node:path'
import type { Limits } from '../../base/limits'
import type { Handlers } from '../../base/router'
import { inspectPhoto } from '../../media/inspect'
import { SOURCE } from '../../media/keys'
import { addAvatar, removeAvatars } from '../../records/avatars'
import { adoptMedia, type RecordsAndMedia } from '../../records/media-folders'
import { nextAvatarId, ownAccount } from '../../records/users'
import { type Intake, inIncomingFolder } from './incoming'
import { requireOpenAccount } from './post-moment'
import { malformed, receiveForm, refuseSize } from './receive'

export const avatarRoutes = {
  // The picture becomes the owner's one candidate. The current avatar stays until it passes.
  'PUT /me/avatar': async (needs, { viewer: { pk: owner }, req }) => {
    await needs.limits.spend('uploads', owner)
    await inIncomingFolder(needs, async (folder) => {
      const { fileBytes } = await receiveForm(needs, req, {
        owner,
        folder,
        kind: 'photo',
      })
      if (fileBytes === undefined) throw malformed()
      refuseSize(fileBytes, 'photo')
      await inspectPhoto(join(folder, SOURCE), 'avatar')
      const id = nextAvatarId(needs.db, owner)
      // A database restored from a backup counts again, over files that it does not know of.
      await needs.store.remove(id)
      await adoptMedia(needs, folder, id, () => {
        requireOpenAccount(needs.db, owner)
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
} satisfies Handlers<Intake & RecordsAndMedia & { limits: Limits; publicUrl: string }>
