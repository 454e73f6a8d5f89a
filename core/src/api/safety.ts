import * as z from 'zod'
import { MAX_NOTE_LENGTH } from '../rules/limits'
import { freeText, id } from './fields'
import type { RouteTable } from './route-spec'

export const REPORT_REASONS = [
  'nudity',
  'violence',
  'harassment',
  'spam',
  'other',
] as const

export const reportBody = z.object({
  targetUserId: id,
  momentId: id.nullish(),
  reason: z.enum(REPORT_REASONS, 'Choose a reason.'),
  note: freeText('The note', MAX_NOTE_LENGTH).nullish(),
})
export type ReportBody = z.infer<typeof reportBody>

export const safetyApi = {
  'POST /reports': {
    summary: 'Report a person or their moment',
    body: reportBody,
    reply: z.object({ id }),
  },
} as const satisfies RouteTable
