import type { Handlers } from '../../base/router'
import type { RecordsAndMedia } from '../../records/media-folders'
import { requireOwnMoment, requireVisibleMoment } from '../../records/moments/access'
import { presentMoment } from '../../records/moments/present'
import { deleteMoment, withdrawMoment } from '../../records/moments/write'
import { hasOpenReport } from '../../records/reports'

export const momentRoutes = {
  'GET /moments/:id': (needs, { viewer, params }) =>
    presentMoment(needs, viewer.pk, requireVisibleMoment(needs, viewer.pk, params.id)),

  'DELETE /moments/:id': async (needs, { viewer, params }) => {
    const record = requireOwnMoment(needs, viewer.pk, params.id)
    if (hasOpenReport(needs.db, record.pk)) withdrawMoment(needs, record.id)
    else await deleteMoment(needs, record.id)
    return presentMoment(needs, viewer.pk, {
      ...record,
      status: 'deleted',
      width: null,
      height: null,
    })
  },
} satisfies Handlers<RecordsAndMedia>
