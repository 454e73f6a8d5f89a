import { callApi } from '@/lib/server/http'
import { api, mutation, toQueryResult } from '@/state/base/api'
import { ownMomentListed } from '@/state/feed/slice'
import { momentListQuery } from '@/state/moments/api'
import { momentsReceived } from '@/state/moments/slice'

export const BY_POSTING = { query: { order: 'posted' } } as const

export const memoriesApi = api.injectEndpoints({
  endpoints: (build) => ({
    memories: momentListQuery(build, 'GET /memories'),
    storyCopy: mutation(build, 'GET /moments/:id/story'),
    reviveMemory: build.mutation<null, string>({
      async queryFn(momentId, { dispatch }) {
        const result = await toQueryResult(
          callApi('POST /revivals', { body: { momentId } })
        )
        if ('error' in result) return result
        dispatch(momentsReceived([result.data]))
        dispatch(ownMomentListed(momentId))
        return { data: null }
      },
      invalidatesTags: ['GET /memories'],
    }),
  }),
})
