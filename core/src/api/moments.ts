import * as z from 'zod'
import { AUDIENCES } from '../rules/audience'
import { TIC_LEVELS } from '../rules/tics'
import { id, listOf, pageQuery, timestamp } from './fields'
import { person } from './people'
import type { RouteTable } from './route-spec'

export const ticLevel = z.literal(TIC_LEVELS, 'The level must be 1, 2, 3 or 4.')
export const momentKind = z.enum(['photo', 'peek'], 'The kind must be "photo" or "peek".')
export type MomentKind = z.infer<typeof momentKind>

export const audience = z.enum(AUDIENCES, 'The audience must be "everyone" or "friends".')

/** A moment as one viewer may see it now. */
export const moment = z.object({
  id,
  ownerId: id,
  owner: person,
  kind: momentKind,
  audience: audience.describe('Who has it in their lists. A link opens it either way.'),
  status: z.enum(['pending', 'live', 'rejected', 'expired', 'deleted']),
  mediaKey: z.string().nullable().describe('The version that this viewer may see.'),
  thumbKey: z.string().nullable(),
  cardKey: z.string().optional().describe('A lighter picture of a photo, for the feed.'),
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
  giverCount: z.int().optional().describe('For the owner: how many people gave time.'),
  lifeMinutes: z
    .int()
    .optional()
    .describe('For the owner: the length of all its lives, once this one ends.'),
  held: z
    .boolean()
    .optional()
    .describe('For the owner: pending until a moderator looks.'),
  underReview: z.boolean().describe('Hidden by reports. Only its owner sees it.'),
  rejection: z
    .object({ code: z.string(), message: z.string() })
    .nullable()
    .describe(
      'Why it is rejected: "guidelines", "removed", "our_fault", or a fault in the file.'
    ),
})
export type Moment = z.infer<typeof moment>

export const momentPage = listOf(moment).extend({ serverTime: timestamp })
export type MomentPage = z.infer<typeof momentPage>

export const feedPage = momentPage.extend({
  circleCount: z
    .int()
    .describe("How many of the first items are the viewer's own and their friends'."),
})
export type FeedPage = z.infer<typeof feedPage>

export const ticBody = z.object({ level: ticLevel })

export const givenTic = z.object({
  id: z.string(),
  giver: person.nullable().describe('Null after a block or a deleted account.'),
  level: ticLevel,
  minutes: z.int(),
  leftSec: z
    .int()
    .nullable()
    .describe('The time that was left just before it, if that was recorded.'),
  createdAt: timestamp,
})
export type GivenTic = z.infer<typeof givenTic>

export const ticPage = listOf(givenTic).extend({ totalMinutes: z.int() })

export const momentApi = {
  'GET /feed': {
    summary: "Own and friends' moments, then everyone else's",
    query: pageQuery,
    reply: feedPage,
  },
  'GET /feed/fading': {
    summary:
      "Friends' moments with 3 h or less left that you have not given a tic, soonest end first",
    query: pageQuery,
    reply: momentPage,
  },
  'GET /feed/new': {
    summary:
      'Which moments from people who are not friends were listed after a time: the newest 20',
    query: z.object({ since: z.iso.datetime({ offset: true }) }),
    reply: z.object({ ids: z.array(id), serverTime: timestamp }),
  },
  'GET /moments/:id': { summary: 'One moment', reply: moment },
  'DELETE /moments/:id': {
    summary: 'Delete an own moment, with its tics and files',
    reply: moment,
  },
  'POST /moments/:id/tics': {
    summary: 'Give a tic. 409 means that you already gave one',
    body: ticBody,
    reply: moment,
  },
  'GET /moments/:id/tics': {
    summary: 'Owner only: who gave time, newest first',
    query: pageQuery,
    reply: ticPage,
  },
  'GET /users/:id/moments': {
    summary: "A person's live moments, as the feed would list them",
    query: pageQuery,
    reply: momentPage,
  },
} as const satisfies RouteTable
