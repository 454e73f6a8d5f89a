import type { ReplyOf, RouteName } from '@moments/core'
import { type Args, call } from '@/lib/http'
import { PEOPLE_ROUTES, stale } from './api'
import { ownMomentListed } from './feed'
import { momentsGone, momentsReceived } from './moments'
import type { Thunk } from './store'

/** Any call that changes how the user stands with someone. */
export function changePeople<Name extends RouteName>(
  route: Name,
  args: Args<Name>
): Thunk<Promise<ReplyOf<Name>>> {
  return (dispatch) => call(route, args).finally(() => dispatch(stale(...PEOPLE_ROUTES)))
}

export function blockPerson(userId: string): Thunk {
  return async (dispatch, getState) => {
    await dispatch(changePeople('POST /blocks', { body: { userId } }))
    const theirs = Object.values(getState().moments.byId).filter(
      ({ ownerId }) => ownerId === userId
    )
    dispatch(momentsGone(theirs.map(({ id }) => id)))
  }
}

export function deleteMoment(id: string): Thunk {
  return async (dispatch) => {
    await call('DELETE /moments/:id', { id })
    dispatch(momentsGone([id]))
  }
}

export function reviveMemory(momentId: string): Thunk {
  return async (dispatch) => {
    const moment = await call('POST /revivals', { body: { momentId } }).finally(() =>
      dispatch(stale('GET /memories'))
    )
    dispatch(momentsReceived([moment]))
    dispatch(ownMomentListed(momentId))
  }
}
