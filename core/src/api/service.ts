import * as z from 'zod'
import type { RouteTable } from './route-spec'

export const serviceApi = {
  'GET /health': {
    summary: 'Readiness',
    public: true,
    reply: z.object({ status: z.literal('ok') }),
  },
} as const satisfies RouteTable
