import * as z from 'zod'
import { MAX_WATCHED } from '../rules/limits'
import { id } from './fields'
import type { GivenTic, Moment } from './moments'
import type { Notice } from './notices'
import type { UploadProgressEvent } from './uploads'

/** The close code for a missing, expired or revoked token. */
export const SOCKET_UNAUTHORIZED = 4401

export const clientMessage = z.discriminatedUnion('type', [
  // The first message, unless the upgrade request had an Authorization header.
  z.object({ type: z.literal('auth'), token: z.string().max(200) }),
  // The moments on screen. Replaces the previous set; `watching` answers for new ids.
  z.object({ type: z.literal('watch'), momentIds: z.array(id).max(MAX_WATCHED) }),
  z.object({ type: z.literal('ping') }),
])
export type ClientMessage = z.infer<typeof clientMessage>

export type ServerEvent =
  | { type: 'ready' | 'pong'; serverTime: string }
  | { type: 'watching'; moments: Moment[]; goneIds: string[] }
  // To the owner. `changed` covers expiry, revival and review.
  | {
      type: 'moment.approved' | 'moment.rejected' | 'moment.changed'
      momentId: string
      moment: Moment
    }
  // To the owner, whichever notifications they have chosen.
  | { type: 'tic.received'; momentId: string; tic: GivenTic; giverCount: number }
  // To the owner's friends, when it is published, revived or restored.
  | { type: 'moment.posted'; momentId: string; moment: Moment }
  // To the owner, and to watchers who may see it. Many watchers get one for a burst of tics.
  | {
      type: 'moment.expiresAt'
      momentId: string
      expiresAt: string
      totalTicMinutes: number
    }
  | {
      type: 'peek.unlocked'
      momentId: string
      unlockedSec: number
      fullyUnlocked: boolean
      mediaKey: string
      cutKey: string | null
    }
  // To watchers who may no longer see it, whatever the cause.
  | { type: 'moment.gone'; momentId: string }
  | UploadProgressEvent
  | { type: 'notice'; notice: Notice }
  // Cues to fetch again: friends, requests and blocks; the account; the theme.
  | { type: 'people.changed' | 'me.changed' | 'theme.revealed' }
