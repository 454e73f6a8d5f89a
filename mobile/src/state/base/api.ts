import { type ReplyOf, type RouteName, routes } from '@moments/core'
import { type UnknownAction, weakMapMemoize } from '@reduxjs/toolkit'
import {
  createApi,
  type EndpointBuilder,
  fakeBaseQuery,
  type InfiniteData,
} from '@reduxjs/toolkit/query/react'
import { type AppError, callApi, type RequestArgs, toAppError } from '@/lib/server/http'

export const ALL_ROUTES = Object.keys(routes) as RouteName[]
const baseQuery = fakeBaseQuery<AppError>()

/** The cache of server data. Each area injects its endpoints, and a reply's tag is its route. */
export const api = createApi({
  baseQuery,
  tagTypes: ALL_ROUTES,
  refetchOnMountOrArgChange: true,
  // Otherwise one slow request, such as an upload, holds back every refetch.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
})

const invalidations = new Map<RouteName, number>()

/** The action that has these routes fetched again, wherever they are on screen. */
export function invalidate(stale: RouteName[]): UnknownAction {
  for (const route of stale) invalidations.set(route, (invalidations.get(route) ?? 0) + 1)
  return api.util.invalidateTags(stale)
}

export type Builder = EndpointBuilder<typeof baseQuery, RouteName, 'api'>
// biome-ignore lint/suspicious/noConfusingVoidType: only `void` makes a hook's argument optional
export type EndpointArgs<Name extends RouteName> = RequestArgs<Name> | void

type QueryResult<Data> = Promise<{ data: Data } | { error: AppError }>

export const toQueryResult = <Data>(reply: Promise<Data>): QueryResult<Data> =>
  reply.then(
    (data) => ({ data }),
    (error) => ({ error: toAppError(error) })
  )

/** RTK Query ignores an invalidation that comes while its request is under way, so this asks again. */
export async function latestResult<Data>(
  route: RouteName,
  ask: () => Promise<Data>
): QueryResult<Data> {
  const before = invalidations.get(route)
  const result = await toQueryResult(ask())
  return invalidations.get(route) === before ? result : latestResult(route, ask)
}

export const query = <Name extends RouteName>(build: Builder, route: Name) =>
  build.query<ReplyOf<Name>, EndpointArgs<Name>>({
    queryFn: (args) => latestResult(route, () => callApi(route, { ...args })),
    providesTags: [route],
  })

export const mutation = <Name extends RouteName>(
  build: Builder,
  route: Name,
  invalidatesTags: RouteName[] = []
) =>
  build.mutation<ReplyOf<Name>, EndpointArgs<Name>>({
    queryFn: (args) => toQueryResult(callApi(route, { ...args })),
    invalidatesTags,
  })

export const BY_CURSOR = {
  initialPageParam: '',
  getNextPageParam: (page: unknown) => (page as { nextCursor: string | null }).nextCursor,
}

export const pagedQuery = <Name extends RouteName>(build: Builder, route: Name) =>
  build.infiniteQuery<ReplyOf<Name>, EndpointArgs<Name>, string>({
    infiniteQueryOptions: BY_CURSOR,
    queryFn: ({ queryArg, pageParam: cursor }) =>
      latestResult(route, () => callApi(route, { ...queryArg, cursor })),
    providesTags: [route],
  })

/** Every loaded item of a paged query. The array keeps its identity while the pages do. */
export const itemsOf = weakMapMemoize(
  <Item>(data: InfiniteData<{ items: Item[] }, string> | undefined): Item[] =>
    data?.pages.flatMap(({ items }) => items) ?? []
)
