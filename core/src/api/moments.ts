import * as z from 'zod'
import { MAX_MENTIONS, MAX_OVERLAY_LENGTH } from '../rules/limits'
import { MAX_PEEK_SEC, roundDuration } from '../rules/peeks'
import { TIC_LEVELS } from '../rules/tics'
import { freeText, id, listOf, timestamp } from './fields'
import { person } from './people'

export const ticLevel = z.literal(TIC_LEVELS, 'The level must be 1, 2, 3 or 4.')
export const momentKind = z.enum(['photo', 'peek'], 'The kind must be "photo" or "peek".')
export type MomentKind = z.infer<typeof momentKind>

/** A moment as one viewer may see it now. */
export const moment = z.object({
  id,
  ownerId: id,
  owner: person,
  kind: momentKind,
  status: z.enum(['pending', 'live', 'rejected', 'expired', 'deleted']),
  mediaKey: z.string().nullable().describe('The version that this viewer may see.'),
  thumbKey: z.string().nullable(),
  cutKey: z
    .string()
    .nullable()
    .describe("A locked peek's unlocked part, for its owner to share."),
  width: z.int().nullable(),
  height: z.int().nullable(),
  placeholder: z.string().nullable().describe('A BlurHash.'),
  durationSec: z.int().nullable(),
  overlayText: z.string().nullable(),
  mentions: z.array(id),
  mentioned: z.array(person).describe('The people in `mentions`.'),
  themeId: id.nullable(),
  themePrompt: z.string().nullable(),
  createdAt: timestamp,
  publishedAt: timestamp.nullable(),
  revivedAt: timestamp.nullable(),
  expiresAt: timestamp.nullable().describe('Null until published.'),
  totalTicMinutes: z.int(),
  unlockedSec: z.int().describe('Where a peek freezes for friends. 0 for a photo.'),
  fullyUnlocked: z.boolean().describe('True for a photo.'),
  myTicLevel: ticLevel.nullable().describe("The viewer's own tic."),
  underReview: z.boolean().describe('Hidden by reports. Only its owner sees it.'),
  rejection: z
    .object({ code: z.string(), message: z.string() })
    .nullable()
    .describe('Why it is rejected: "guidelines", "removed", or a fault in the file.'),
})
export type Moment = z.infer<typeof moment>

export const momentPage = listOf(moment).extend({ serverTime: timestamp })
export type MomentPage = z.infer<typeof momentPage>

export const memoriesPage = momentPage.extend({
  revival: z
    .enum(['available', 'used', 'notThursday'])
    .describe('Whether a memory can be brought back now.'),
})
export type MemoriesPage = z.infer<typeof memoriesPage>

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

export const ticBody = z.object({ level: ticLevel })

export const givenTic = z.object({
  id: z.string(),
  giver: person.nullable().describe('Null after a block or a deleted account.'),
  level: ticLevel,
  minutes: z.int(),
  createdAt: timestamp,
})
export type GivenTic = z.infer<typeof givenTic>

export const ticPage = listOf(givenTic).extend({ totalMinutes: z.int() })

export const revivalBody = z.object({ momentId: id })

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
