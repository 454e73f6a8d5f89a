import * as z from 'zod'
import { id, listOf, pageQuery, timestamp } from './fields'

export const notice = z.object({
  id: z.string().describe('The same however the notice arrives.'),
  kind: z.enum(['tic', 'endingSoon', 'theme']),
  momentId: id.nullable(),
  title: z.string(),
  body: z.string(),
})
export type Notice = z.infer<typeof notice>

export const missedQuery = pageQuery.extend({ since: z.iso.datetime({ offset: true }) })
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
