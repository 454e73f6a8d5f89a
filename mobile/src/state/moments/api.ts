import type { Moment, MomentPage, ReplyOf } from '@moments/core'
import type { Dispatch } from '@reduxjs/toolkit'
import type { InfiniteData } from '@reduxjs/toolkit/query'
import { callApi, type RequestArgs } from '@/lib/server/http'
import {
  api,
  type Builder,
  BY_CURSOR,
  type EndpointArgs,
  latestResult,
  mutation,
  toQueryResult,
} from '@/state/base/api'
import type { AppState, Thunk } from '@/state/base/types'
import { momentsGone, momentsReceived } from './slice'

type ListRoute =
  'GET /feed' | 'GET /feed/fading' | 'GET /memories' | 'GET /users/:id/moments'

/** What the cache keeps of a reply. The moments themselves are in `moments.byId`. */
export type MomentRefs = { momentIds: string[] }
export type MomentIdPage<Name extends ListRoute> = MomentRefs &
  Omit<ReplyOf<Name>, 'items'>

export async function fetchMomentPage<Name extends ListRoute>(
  dispatch: Dispatch,
  route: Name,
  args?: RequestArgs<Name>
): Promise<MomentIdPage<Name>> {
  const { items, ...page } = (await callApi(route, args)) as ReplyOf<Name> & MomentPage
  dispatch(momentsReceived(items))
  return { ...page, momentIds: items.map(({ id }) => id) }
}

export const momentListQuery = <Name extends ListRoute>(build: Builder, route: Name) =>
  build.infiniteQuery<MomentIdPage<Name>, EndpointArgs<Name>, string>({
    infiniteQueryOptions: BY_CURSOR,
    queryFn: ({ queryArg, pageParam: cursor }, { dispatch }) =>
      latestResult(route, () =>
        fetchMomentPage(dispatch, route, { ...queryArg, cursor })
      ),
    providesTags: [route],
  })

export const momentsApi = api.injectEndpoints({
  endpoints: (build) => ({
    moment: build.query<MomentRefs, { id: string }>({
      async queryFn({ id }, { dispatch }) {
        const result = await toQueryResult(callApi('GET /moments/:id', { id }))
        if ('data' in result) dispatch(momentsReceived([result.data]))
        else if (result.error.status === 404) dispatch(momentsGone([id]))
        return 'data' in result ? { data: { momentIds: [id] } } : result
      },
      providesTags: ['GET /moments/:id'],
    }),
    liveMoments: momentListQuery(build, 'GET /users/:id/moments'),
    exportPeek: mutation(build, 'GET /moments/:id/export'),
    deleteMoment: build.mutation<unknown, string>({
      queryFn: (id, { dispatch }) =>
        toQueryResult(
          callApi('DELETE /moments/:id', { id }).then(() => dispatch(momentsGone([id])))
        ),
    }),
  }),
})

/** With no answer the moment stays as it is, until the next connection tells. */
export const refetchMoment = (id: string): Thunk<Promise<unknown>> =>
  momentsApi.endpoints.moment.initiate({ id }, { forceRefetch: true, subscribe: false })

type MomentList = InfiniteData<MomentRefs, string> | undefined

export const momentIdsOf = (list: MomentList): string[] =>
  list?.pages.flatMap(({ momentIds }) => momentIds) ?? []

/** A list's moments as they are now: one that ends, returns or is deleted leaves it at once. */
export const selectListedMoments = (
  { moments }: AppState,
  list: MomentList,
  status: Moment['status']
): Moment[] =>
  momentIdsOf(list).flatMap((id) =>
    moments.byId[id]?.status === status ? moments.byId[id] : []
  )
