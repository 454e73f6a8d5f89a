import * as z from 'zod'
import { id, pageQuery } from './fields'
import { moment, momentPage } from './moments'
import type { RouteTable } from './route-spec'

export const memoriesPage = momentPage.extend({
  revival: z
    .enum(['available', 'used', 'notThursday'])
    .describe('Whether a memory can be brought back now.'),
})
export type MemoriesPage = z.infer<typeof memoriesPage>

export const memoriesQuery = pageQuery.extend({
  order: z
    .enum(['ended', 'posted'], 'The order must be "ended" or "posted".')
    .optional()
    .describe('Latest first, by when each ended (the default) or was posted.'),
})

export const revivalBody = z.object({ momentId: id })

/** Thursday, as both Luxon and `Date` count. */
export const REVIVAL_WEEKDAY = 4

export const EXPORT_FILE = 'my-moments.zip'

export const memoryApi = {
  'GET /memories': {
    summary: 'Own expired moments',
    query: memoriesQuery,
    reply: memoriesPage,
  },
  'POST /revivals': {
    summary: 'On a Thursday, bring one memory back for a day',
    body: revivalBody,
    reply: moment,
  },
  'GET /me/export': {
    summary: "A zip of the user's media, and a JSON of their profile, moments and tics",
    raw: 'zip',
  },
} as const satisfies RouteTable
