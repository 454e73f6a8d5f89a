import type { ServerEvent } from '@moments/core'
import { invalidate } from '@/state/base/api'
import type { Thunk } from '@/state/base/types'
import { receiveFriendsPost, receiveOwnChange } from '@/state/feed/news'
import { OWN_LISTS } from '@/state/moments/expiry'
import {
  expiryExtended,
  giversCounted,
  momentsGone,
  momentsReceived,
  peekUnlocked,
} from '@/state/moments/slice'
import { PEOPLE_ROUTES } from '@/state/people/api'
import { ticReceived } from '@/state/tics/slice'
import { catchUp } from './catchUp'

/** The one place where the socket's events reach the store. Notices go to the push channel. */
export function applyServerEvent(event: ServerEvent): Thunk<unknown> {
  return (dispatch) => {
    switch (event.type) {
      case 'ready':
        return dispatch(catchUp())
      case 'watching':
        dispatch(momentsReceived(event.moments))
        return dispatch(momentsGone(event.goneIds))
      case 'moment.approved':
      case 'moment.changed':
        dispatch(receiveOwnChange(event.moment))
        return dispatch(invalidate(OWN_LISTS))
      case 'moment.posted':
        dispatch(receiveFriendsPost(event.moment))
        return dispatch(invalidate(['GET /users/:id/moments']))
      case 'tic.received':
        dispatch(giversCounted(event))
        return dispatch(ticReceived(event))
      case 'moment.rejected':
        return dispatch(momentsReceived([event.moment]))
      case 'moment.expiresAt':
        dispatch(expiryExtended(event))
        return dispatch(invalidate(['GET /moments/:id/tics']))
      case 'peek.unlocked':
        return dispatch(peekUnlocked(event))
      case 'moment.gone':
        return dispatch(momentsGone([event.momentId]))
      case 'people.changed':
        return dispatch(invalidate([...PEOPLE_ROUTES, 'GET /feed', 'GET /feed/fading']))
      case 'me.changed':
        return dispatch(invalidate(['GET /me', 'GET /me/waiting', 'GET /reports']))
      case 'theme.revealed':
        return dispatch(invalidate(['GET /theme/today']))
    }
  }
}
