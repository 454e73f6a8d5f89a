import type { Handlers } from '../http/router'
import { requireOwn, requireSeen } from './access'
import { deleteMoment } from './lifecycle'
import { present } from './present'

export const momentRoutes = {
  'GET /moments/:id': (ctx, { viewer, params }) =>
    present(ctx, viewer.pk, requireSeen(ctx, viewer.pk, params.id)),

  'DELETE /moments/:id': async (ctx, { viewer, params }) => {
    const record = requireOwn(ctx, viewer.pk, params.id)
    await deleteMoment(ctx, record.id)
    return present(ctx, viewer.pk, {
      ...record,
      status: 'deleted',
      width: null,
      height: null,
    })
  },
} satisfies Handlers
