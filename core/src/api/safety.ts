import * as z from 'zod'
import { MAX_NOTE_LENGTH } from '../rules/limits'
import { freeText, id, listOf, pageQuery, timestamp } from './fields'
import type { RouteTable } from './route-spec'

export const REPORT_REASONS = [
  'nudity',
  'violence',
  'harassment',
  'spam',
  'other',
] as const
export type ReportReason = (typeof REPORT_REASONS)[number]

export const reportBody = z.object({
  targetUserId: id,
  momentId: id.nullish(),
  reason: z.enum(REPORT_REASONS, 'Choose a reason.'),
  note: freeText('The note', MAX_NOTE_LENGTH).nullish(),
})
export type ReportBody = z.infer<typeof reportBody>

export const ownReport = z.object({
  id,
  targetHandle: z.string().nullable().describe('Null if they are gone, or blocked you.'),
  reason: z.enum(REPORT_REASONS),
  status: z.enum(['open', 'actioned', 'dismissed']),
  createdAt: timestamp,
})
export type OwnReport = z.infer<typeof ownReport>

export const safetyApi = {
  'POST /reports': {
    summary: 'Report a person or their moment. A repeat joins your open report',
    body: reportBody,
    reply: z.object({ id }),
  },
  'GET /reports': {
    summary: 'Your reports, newest first, and how each was decided',
    query: pageQuery,
    reply: listOf(ownReport),
  },
  'GET /me/waiting': {
    summary: 'How much is waiting for your answer',
    reply: z.object({
      friendRequests: z.int(),
      moderation: z.int().nullable().describe('Null unless you are a moderator.'),
    }),
  },
} as const satisfies RouteTable
