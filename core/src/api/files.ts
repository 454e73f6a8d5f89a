import * as z from 'zod'
import type { RouteTable } from './route-spec'

const copyReply = z.object({ mediaKey: z.string() })

export const fileApi = {
  'GET /media/:key': {
    summary: 'A picture or clip. Takes the token or the media cookie, and Range',
    raw: 'file',
  },
  'GET /moments/:id/export': {
    summary: 'Owner only: the key of this peek with its text drawn on it',
    reply: copyReply,
  },
  'GET /moments/:id/story': {
    summary:
      "The key of a copy for a story, with the text, the handle and the app's name. Of a peek, the unlocked part",
    reply: copyReply,
  },
} as const satisfies RouteTable
