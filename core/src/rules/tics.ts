import { LIFETIME_MS } from './lifetime'
import { formatGift, MINUTE } from './time'

export const TIC_LEVELS = [1, 2, 3, 4] as const
export type TicLevel = (typeof TIC_LEVELS)[number]

export const TICS: Record<TicLevel, { minutes: number; name: string; emoji: string }> = {
  1: { minutes: 30, name: 'Thumbs-up', emoji: '👍' },
  2: { minutes: 60, name: 'Laughing', emoji: '😂' },
  3: { minutes: 120, name: 'Heart-eyes', emoji: '😍' },
  4: { minutes: 180, name: 'Fire', emoji: '🔥' },
}

/** How long the smiley is held for each rise in level. */
export const HOLD_STEP_MS = 1000

/** The level that a hold has reached. Also runs on the app's UI thread. */
export function levelForHold(heldMs: number): TicLevel {
  'worklet'
  return Math.min(4, Math.max(1, 1 + Math.floor(heldMs / HOLD_STEP_MS))) as TicLevel
}

/** The lowest level that gives this much, if one tic can. */
export function levelGiving(minutes: number): TicLevel | undefined {
  return TIC_LEVELS.find((level) => TICS[level].minutes >= minutes)
}

/** "Lived 31 h, thanks to 4 people". Only a moment's owner is told these figures. */
export function describeLife(life: {
  lifeMinutes?: number
  giverCount?: number
}): string {
  const { lifeMinutes = LIFETIME_MS / MINUTE, giverCount = 0 } = life
  const lived = `Lived ${formatGift(lifeMinutes)}`
  if (giverCount === 0) return lived
  return `${lived}, thanks to ${giverCount} ${giverCount === 1 ? 'person' : 'people'}`
}
