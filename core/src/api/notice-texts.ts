import { ENDING_SOON_MS, isRescue } from '../rules/lifetime'
import { TICS, type TicLevel } from '../rules/tics'
import { formatCountdown, formatGift, MINUTE, SECOND } from '../rules/time'
import type { Notice } from './notices'

// The server sends notices and the app also schedules some for when it is closed. Both
// build them here, so one subject has one id and is shown once.

export type NoticedTic = {
  id: string
  momentId: string
  level: TicLevel
  giverHandle: string | null
  leftSec?: number | null
  at?: string
}

const nameOf = (handle: string | null): string => (handle ? `@${handle}` : 'Someone')

/** "with 17 min left", if the tic was a rescue. */
function closeCall({ leftSec }: NoticedTic): string | null {
  const leftMs = (leftSec ?? Number.POSITIVE_INFINITY) * SECOND
  return isRescue(leftMs) ? `with ${formatCountdown(leftMs)} left` : null
}

export function ticNotice(tic: NoticedTic): Notice {
  const { emoji, minutes } = TICS[tic.level]
  const rescue = closeCall(tic)
  return {
    id: `tic:${tic.id}`,
    kind: 'tic',
    momentId: tic.momentId,
    title: `${emoji} ${nameOf(tic.giverHandle)} gave you +${formatGift(minutes)}`,
    body: rescue ? `That saved your moment ${rescue}.` : 'Your moment lives longer.',
    at: tic.at,
  }
}

/** Several tics as one notice, led by the one that mattered most. It opens that one's moment. */
export function ticSummary(
  lead: NoticedTic,
  all: { givers: number; minutes: number }
): Notice {
  const name = nameOf(lead.giverHandle)
  const others = all.givers - 1
  const who = others ? `${name} and ${others} other${others > 1 ? 's' : ''}` : name
  const rescue = closeCall(lead)
  return {
    id: `tic:${lead.id}:${all.minutes}`,
    kind: 'tic',
    momentId: lead.momentId,
    title: `${TICS[lead.level].emoji} ${who} gave you +${formatGift(all.minutes)}`,
    body: rescue ? `${name} saved your moment ${rescue}.` : 'While you were away.',
  }
}

/** `lifeStartMs` is the moment's revival, or else its publication. */
export function endingSoonNotice(
  momentId: string,
  lifeStartMs: number,
  leftMs: number = ENDING_SOON_MS
): Notice {
  const left = leftMs > ENDING_SOON_MS - MINUTE ? 'an hour' : formatCountdown(leftMs)
  return {
    id: `ending:${momentId}:${lifeStartMs}`,
    kind: 'endingSoon',
    momentId,
    title: 'Your moment is about to end',
    body: `It has ${left} left. Ask your friends for time.`,
  }
}

/** Several hour-left notices as one, which opens the moment that ends first. */
export function endingsSummary(first: Notice, count: number): Notice {
  return {
    ...first,
    title: `${count} of your moments are about to end`,
    body: 'Ask your friends for time.',
  }
}

/** Carries no prompt: it is scheduled while the prompt is still secret. */
export function themeNotice(themeId: string): Notice {
  return {
    id: `theme:${themeId}`,
    kind: 'theme',
    momentId: null,
    title: "Today's theme is here",
    body: 'See what it is and answer with a moment.',
  }
}
