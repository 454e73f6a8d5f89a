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

export const uploadApi = {
  'POST /moments': {
    summary:
      'Upload a photo or peek. Repeating an Idempotency-Key header gives the same moment',
    form: uploadFields,
    reply: moment,
  },
  'PUT /me/avatar': {
    summary: 'Upload an avatar, shown once it is checked',
    form: z.object({}),
    reply: user,
  },
  'DELETE /me/avatar': { summary: 'Remove the avatar', reply: user },
} as const satisfies RouteTable
