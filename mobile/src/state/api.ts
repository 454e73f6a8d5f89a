import type { Page, ReplyOf, RouteName } from '@moments/core'
import type { UnknownAction } from '@reduxjs/toolkit'
import { createApi } from '@reduxjs/toolkit/query/react'
import { type Args, asRefusal, call } from '@/lib/http'

export type Failure = { status: number; message: string }
type Ask = { route: RouteName; id?: string; query?: object }

async function baseQuery({
  route,
  ...args
}: Ask): Promise<{ data: unknown } | { error: Failure }> {
  try {
    return { data: await call(route, args as Args<RouteName>) }
  } catch (error) {
    const { status, message } = asRefusal(error)
    return { error: { status, message } }
  }
}

/** The cache of every GET. A reply's tag is its route, and core's route table gives its type. */
export const api = createApi({
  baseQuery,
  tagTypes: ['route'],
  refetchOnMountOrArgChange: true,
  endpoints: (build) => ({
    one: build.query<unknown, Ask>({
      query: (ask) => ask,
      providesTags: (_reply, _error, { route }) => [{ type: 'route', id: route }],
    }),
    pages: build.infiniteQuery<Page<unknown>, Ask, string>({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: (page) => page.nextCursor,
      },
      query: ({ queryArg, pageParam }) => ({
        ...queryArg,
        query: { ...queryArg.query, cursor: pageParam },
      }),
      providesTags: (_reply, _error, { route }) => [{ type: 'route', id: route }],
    }),
  }),
})

/** The action that has these routes fetched again, wherever they are on screen. */
export function stale(...routes: RouteName[]): UnknownAction {
  return api.util.invalidateTags(routes.map((id) => ({ type: 'route', id })))
}

export const PEOPLE_ROUTES: RouteName[] = [
  'GET /me',
  'GET /users',
  'GET /users/:id',
  'GET /users/:id/moments',
  'GET /friends',
  'GET /friend-requests',
  'GET /blocks',
  'GET /moments/:id/tics',
]

/** Matches the arrival of one route's reply, for slices that keep a copy. */
export function replyTo<Name extends RouteName>(
  route: Name
): (action: UnknownAction) => action is UnknownAction & { payload: ReplyOf<Name> } {
  return (action): action is UnknownAction & { payload: ReplyOf<Name> } =>
    api.endpoints.one.matchFulfilled(action) &&
    action.meta.arg.originalArgs.route === route
}
