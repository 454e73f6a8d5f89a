import { api, mutation, pagedQuery } from '@/state/base/api'

export const ticsApi = api.injectEndpoints({
  endpoints: (build) => ({
    givers: pagedQuery(build, 'GET /moments/:id/tics'),
    sendTic: mutation(build, 'POST /moments/:id/tics'),
  }),
})
