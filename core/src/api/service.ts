import * as z from 'zod'
import type { RouteTable } from './route-spec'

export const serviceApi = {
  'GET /health': {
    summary: 'Readiness, and whatever keeps a part of the server from working',
    public: true,
    reply: z.object({
      status: z.enum(['ok', 'degraded']),
      problems: z.array(z.object({ code: z.string(), message: z.string() })),
    }),
  },
} as const satisfies RouteTable
