import type { Handlers } from '../../base/router'
import { deleteByOwner } from '../../records/deleting'
import type { RecordsAndMedia } from '../../records/media-folders'
import { requireOwnMoment, requireVisibleMoment } from '../../records/moments/access'
import { presentMoment } from '../../records/moments/present'

export const momentRoutes = {
  'GET /moments/:id': (needs, { viewer, params }) =>
    presentMoment(needs, viewer.pk, requireVisibleMoment(needs, viewer.pk, params.id)),

  'DELETE /moments/:id': async (needs, { viewer, params }) => {
    const record = requireOwnMoment(needs, viewer.pk, params.id)
    await deleteByOwner(needs, record)
    return presentMoment(needs, viewer.pk, {
      ...record,
      status: 'deleted',
      width: null,
      height: null,
    })
  },
} satisfies Handlers<RecordsAndMedia>
