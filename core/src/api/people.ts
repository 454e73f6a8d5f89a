import * as z from 'zod'
import { MAX_NOTE_LENGTH } from '../rules/limits'
import { freeText, id, pageQuery, typedName } from './fields'

/** All that one user ever learns of another. */
export const person = z.object({
  id,
  handle: z.string(),
  displayName: z.string(),
  avatarKey: z.string().nullable(),
})
export type Person = z.infer<typeof person>

/** A person, and how they stand with the viewer. */
export const acquaintance = person.extend({
  relation: z.enum(['self', 'none', 'friends', 'incoming', 'outgoing']),
  requestId: id.nullable().describe('Set while a request is incoming or outgoing.'),
})
export type Acquaintance = z.infer<typeof acquaintance>

export const handleSearch = pageQuery.extend({
  q: typedName('Type part of a handle.')
    .max(100, 'That is longer than any handle.')
    .default('')
    .describe('The start of a handle.'),
})

export const requestsQuery = pageQuery.extend({
  direction: z.enum(['incoming', 'outgoing']).default('incoming'),
})

export const userIdBody = z.object({ userId: id })

export const friendRequest = z.object({
  id,
  status: z.enum(['pending', 'accepted', 'declined']),
})
export type FriendRequest = z.infer<typeof friendRequest>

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
