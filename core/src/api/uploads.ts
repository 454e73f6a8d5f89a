import * as z from 'zod'
import { MAX_MENTIONS, MAX_OVERLAY_LENGTH } from '../rules/limits'
import { MAX_PEEK_SEC, roundDuration } from '../rules/peeks'
import { user } from './accounts'
import { freeText, id } from './fields'
import { audience, moment, momentKind } from './moments'
import type { RouteTable } from './route-spec'

export const overlayText = freeText('The text', MAX_OVERLAY_LENGTH)

/** An upload's text fields. In the form, `mentions` is a JSON array or a repeated field. */
export const uploadFields = z
  .object({
    kind: momentKind,
    overlayText: overlayText.optional(),
    mentions: z
      .array(id, 'Mentions must be a list of user ids.')
      .max(MAX_MENTIONS, `Mention at most ${MAX_MENTIONS} friends.`)
      .optional(),
    audience: audience
      .optional()
      .describe('Friends for someone under 18, or else everyone.'),
    themeId: id.optional(),
    trimStartSec: z.coerce
      .number('The trim must start at a number of seconds.')
      .min(0)
      .optional(),
    trimEndSec: z.coerce
      .number('The trim must end at a number of seconds.')
      .positive()
      .optional(),
    uploadId: id
      .optional()
      .describe('A finished tus upload from /api/uploads, in place of the file.'),
  })
  .refine(
    ({ trimStartSec = 0, trimEndSec }) =>
      trimEndSec === undefined ||
      (trimEndSec > trimStartSec &&
        roundDuration(trimEndSec - trimStartSec) <= MAX_PEEK_SEC),
    {
      path: ['trimEndSec'],
      message: `A trim must end after it starts and keep at most ${MAX_PEEK_SEC} seconds.`,
    }
  )
export type UploadFields = z.infer<typeof uploadFields>

/** Where tus 1.0 is served. The last part of a new upload's `Location` is its `uploadId`. */
export const TUS_PATH = '/api/uploads'

/** What became of the draft that was sent under an Idempotency-Key. */
export const draftOutcome = z.object({
  state: z
    .enum(['unknown', 'posted', 'discarded'])
    .describe('While it is unknown, a request that is under way may still post it.'),
  moment: moment.nullable().describe('The moment that it made, in any status.'),
})
export type DraftOutcome = z.infer<typeof draftOutcome>

export const uploadProgress = z.object({
  momentId: id,
  state: z
    .enum(['waiting', 'working', 'retrying'])
    .describe('Waiting its turn, being converted and checked, or to be tried again.'),
  percent: z.int().nullable().describe('While a peek is being worked on.'),
})
export type UploadProgress = z.infer<typeof uploadProgress>

/** To the owner of a pending moment. */
export type UploadProgressEvent = { type: 'upload.progress' } & UploadProgress

export const uploadApi = {
  'POST /moments': {
    summary:
      'Upload a photo or peek. Repeating an Idempotency-Key header gives the same moment, or 409 if the fields differ',
    form: uploadFields,
    reply: moment,
  },
  'GET /drafts/:key': {
    summary: 'What became of an Idempotency-Key',
    reply: draftOutcome,
  },
  'DELETE /drafts/:key': {
    summary: 'Delete the moment that an Idempotency-Key made, and let it make none later',
    reply: draftOutcome,
  },
  'GET /upload-progress': {
    summary: 'How far your pending moments are, but for those that wait for a moderator',
    reply: z.object({ items: z.array(uploadProgress) }),
  },
  'PUT /me/avatar': {
    summary: 'Upload an avatar, shown once it is checked',
    form: z.object({}),
    reply: user,
  },
  'DELETE /me/avatar': { summary: 'Remove the avatar', reply: user },
} as const satisfies RouteTable
