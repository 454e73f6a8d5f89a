import { TICS, type TicLevel } from '../rules/tics'
import { formatGift } from '../rules/time'
import type { Notice } from './notices'

// The server sends notices and the app also schedules some for when it is closed. Both
// build them here, so one subject has one id and is shown once.

export function ticNotice(tic: {
  id: string
  momentId: string
  level: TicLevel
  giverHandle: string | null
}): Notice {
  const { emoji, minutes } = TICS[tic.level]
  const giver = tic.giverHandle ? `@${tic.giverHandle}` : 'Someone'
  return {
    id: `tic:${tic.id}`,
    kind: 'tic',
    momentId: tic.momentId,
    title: `${emoji} ${giver} gave you +${formatGift(minutes)}`,
    body: 'Your moment lives longer.',
  }
}

/** `lifeStartMs` is the moment's revival, or else its publication. */
export function endingSoonNotice(momentId: string, lifeStartMs: number): Notice {
  return {
    id: `ending:${momentId}:${lifeStartMs}`,
    kind: 'endingSoon',
    momentId,
    title: 'Your moment is about to end',
    body: 'It has an hour left. Share it so friends can give it time.',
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
