import type { Moment } from '@moments/core'
import type { AppState, Thunk } from '@/state/base/types'
import type { MomentRefs } from '@/state/moments/api'
import { momentsGone } from '@/state/moments/slice'

type CachedReply = Partial<MomentRefs> & { pages?: Partial<MomentRefs>[] }

/** The feed's first page, and the user's own live moments, from which notices are planned. */
export const isKeptOffline = ({ feed, account }: AppState, moment: Moment): boolean =>
  feed.top?.ids.includes(moment.id) ||
  (moment.ownerId === account.user?.id && moment.status === 'live')

/** Forgets each moment that neither the feed, the offline copy nor a cached query names. */
export function dropUnusedMoments(): Thunk<void> {
  return (dispatch, getState) => {
    const state = getState()
    const used = new Set<unknown>(state.feed.shown.ids)
    for (const query of Object.values(state.api.queries)) {
      // A running query stores its moments before it lists them.
      if (query?.status === 'pending') return
      used.add((query?.originalArgs as { id?: string } | undefined)?.id)
      const reply = (query?.data ?? {}) as CachedReply
      for (const page of reply.pages ?? [reply])
        for (const id of page.momentIds ?? []) used.add(id)
    }
    const unused = Object.values(state.moments.byId).filter(
      (moment) => !used.has(moment.id) && !isKeptOffline(state, moment)
    )
    if (unused.length > 0) dispatch(momentsGone(unused.map(({ id }) => id)))
  }
}
