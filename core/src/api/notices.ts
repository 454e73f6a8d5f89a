import * as z from 'zod'
import { id, listOf, pageQuery, timestamp } from './fields'
import type { RouteTable } from './route-spec'

export const notice = z.object({
  id: z.string().describe('The same however the notice arrives.'),
  kind: z.enum(['tic', 'endingSoon', 'theme']),
  momentId: id.nullable(),
  title: z.string(),
  body: z.string(),
  at: timestamp.optional().describe('For a tic: when it was given.'),
})
export type Notice = z.infer<typeof notice>

const instant = z.iso.datetime({ offset: true })
export const missedQuery = pageQuery.extend({ since: instant })
export const noticePage = listOf(notice).extend({ serverTime: timestamp })

export const notificationPrefs = z.object({
  tics: z.boolean(),
  endingSoon: z.boolean(),
  theme: z.boolean(),
})
export type NotificationPrefs = z.infer<typeof notificationPrefs>

export const deviceTokenBody = z.object({
  token: z.string().min(1).max(4096),
  platform: z.enum(
    ['ios', 'android', 'web'],
    'The platform must be ios, android or web.'
  ),
})

export const theme = z.object({
  id,
  date: z.iso.date(),
  revealAt: timestamp,
  endsAt: timestamp.describe("Midnight in the server's zone."),
  prompt: z.string().nullable().describe('Null before the reveal.'),
  upcoming: z
    .array(z.object({ id, revealAt: timestamp }))
    .describe("The next seven days' reveals, for a closed app to announce."),
})
export type Theme = z.infer<typeof theme>

export const noticeApi = {
  'GET /theme/today': { summary: "Today's theme", reply: theme },
  'GET /me/notifications': {
    summary: 'Notification choices, all on at first',
    reply: notificationPrefs,
  },
  'PATCH /me/notifications': {
    summary: 'Change notification choices',
    body: notificationPrefs.partial(),
    reply: notificationPrefs,
  },
  'PUT /device-token': { summary: 'Register this device', body: deviceTokenBody },
  'GET /notices': {
    summary: 'Tics received since a time, oldest first',
    query: missedQuery,
    reply: noticePage,
  },
  'GET /notices/missed': {
    summary:
      "What to announce after an absence: one summary of its tics, today's theme if it came then, and own moments in their last hour",
    query: z.object({ since: instant, until: instant.optional() }),
    reply: noticePage,
  },
} as const satisfies RouteTable
