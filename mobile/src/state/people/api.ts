import type { RouteName } from '@moments/core'
import { api, mutation, pagedQuery, query } from '@/state/base/api'
import type { Thunk } from '@/state/base/types'
import { ownerBlocked } from '@/state/moments/slice'

/** Every reply that depends on how the user stands with someone. */
export const PEOPLE_ROUTES: RouteName[] = [
  'GET /me',
  'GET /me/waiting',
  'GET /users',
  'GET /users/:id',
  'GET /users/:id/moments',
  'GET /friends',
  'GET /friend-requests',
  'GET /friend-suggestions',
  'GET /blocks',
  'GET /moments/:id/tics',
]

export const peopleApi = api.injectEndpoints({
  endpoints: (build) => ({
    person: query(build, 'GET /users/:id'),
    // Following an invite twice changes nothing, so it can be loaded like a page.
    invite: query(build, 'POST /invites/:code'),
    handleSearch: pagedQuery(build, 'GET /users'),
    friends: pagedQuery(build, 'GET /friends'),
    friendRequests: pagedQuery(build, 'GET /friend-requests'),
    suggestions: query(build, 'GET /friend-suggestions'),
    waiting: query(build, 'GET /me/waiting'),
    ownReports: pagedQuery(build, 'GET /reports'),
    blockedPeople: pagedQuery(build, 'GET /blocks'),
    sendRequest: mutation(build, 'POST /friend-requests', PEOPLE_ROUTES),
    cancelRequest: mutation(build, 'DELETE /friend-requests/:id', PEOPLE_ROUTES),
    acceptRequest: mutation(build, 'POST /friend-requests/:id/accept', PEOPLE_ROUTES),
    declineRequest: mutation(build, 'POST /friend-requests/:id/decline', PEOPLE_ROUTES),
    removeFriend: mutation(build, 'DELETE /friends/:id', PEOPLE_ROUTES),
    block: mutation(build, 'POST /blocks', PEOPLE_ROUTES),
    unblock: mutation(build, 'DELETE /blocks/:id', PEOPLE_ROUTES),
    sendReport: mutation(build, 'POST /reports', ['GET /reports']),
  }),
})

export function blockPerson(userId: string): Thunk {
  return async (dispatch) => {
    const { block } = peopleApi.endpoints
    await dispatch(block.initiate({ body: { userId } }, { track: false })).unwrap()
    dispatch(ownerBlocked(userId))
  }
}
