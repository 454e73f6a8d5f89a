import * as z from 'zod'
import type { RouteTable } from './route-spec'

export const fileApi = {
  'GET /moments/:id/export': {
    summary: 'Owner only: the key of this peek with its text drawn on it',
    reply: z.object({ mediaKey: z.string() }),
  },
  'GET /media/:key': {
    summary: 'A picture or clip. Takes the token or the media cookie, and Range',
    raw: 'file',
  },
} as const satisfies RouteTable
