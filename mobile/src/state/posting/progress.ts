import type { UploadProgress } from '@moments/core'
import { callApi } from '@/lib/server/http'
import { serverEvents } from '@/lib/server/socket'
import { api, toQueryResult } from '@/state/base/api'

type ByMoment = Record<string, UploadProgress>

async function fetchProgress(): Promise<ByMoment> {
  const { items } = await callApi('GET /upload-progress')
  return Object.fromEntries(items.map((item) => [item.momentId, item]))
}

/** How far the server is with each pending moment: fetched once, then kept up by the socket. */
export const progressApi = api.injectEndpoints({
  endpoints: (build) => ({
    uploadProgress: build.query<ByMoment, void>({
      queryFn: () => toQueryResult(fetchProgress()),
      providesTags: ['GET /upload-progress'],
      async onCacheEntryAdded(_, { updateCachedData, cacheEntryRemoved }): Promise<void> {
        const stop = serverEvents.on((event) => {
          if (event.type === 'upload.progress')
            updateCachedData((known) => ({ ...known, [event.momentId]: event }))
        })
        await cacheEntryRemoved
        stop()
      },
    }),
  }),
})
