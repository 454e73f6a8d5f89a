import type { Moment, ReplyOf } from '@moments/core'
import { shallowEqual } from 'react-redux'
import { useAppSelector } from '@/state/store'
import { type Paged, usePages } from './useServerData'

type MomentList = 'GET /memories' | 'GET /users/:id/moments'

/** A list of moments as they are now: one that ends, returns or is deleted leaves it at once. */
export function useMomentPages<Name extends MomentList>(
  route: Name,
  status: Moment['status'],
  id?: string
): Paged<Moment> & { firstPage?: ReplyOf<Name> } {
  const list = usePages(route, { id })
  const items = useAppSelector(
    ({ moments }) =>
      (list.items as Moment[])
        .flatMap((item) => moments.byId[item.id] ?? [])
        .filter((moment) => moment.status === status),
    shallowEqual
  )
  return { ...list, items }
}
