import * as z from 'zod'
import { formatGift, HOUR, MINUTE } from '../rules/time'
import { timestamp } from './fields'

export const linkPreview = z.object({
  handle: z.string(),
  displayName: z.string().nullable().describe('Null for someone under 18.'),
  expiresAt: timestamp.nullable().describe('Null for an invite.'),
  serverTime: timestamp,
})
export type LinkPreview = z.infer<typeof linkPreview>

export const TAGLINE = 'Photos that live for a day, unless friends give them more time.'
export const WHAT_A_TIC_IS =
  'A tic is time: hold the smiley to give a moment up to 3 more hours.'

/** Whole hours are enough until the last one, since chats keep a preview for a while. */
function roughly(ms: number): string {
  return formatGift(ms < HOUR ? Math.ceil(ms / MINUTE) : Math.round(ms / HOUR) * 60)
}

/** What a link says before sign-in, in the server's page and on Welcome. */
export function describeLink(preview: LinkPreview | null): {
  title: string
  detail: string
} {
  if (!preview) return { title: 'Moments', detail: 'Sign in to open your link.' }
  const { handle, displayName, expiresAt, serverTime } = preview
  const who =
    displayName && displayName !== handle ? `${displayName} (@${handle})` : `@${handle}`
  return expiresAt
    ? {
        title: `A moment from ${who}`,
        detail: `It has ${roughly(Date.parse(expiresAt) - Date.parse(serverTime))} left.`,
      }
    : { title: `An invite from ${who}`, detail: TAGLINE }
}
