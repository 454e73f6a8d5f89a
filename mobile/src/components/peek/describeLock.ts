import {
  formatClipTime,
  formatGift,
  levelGiving,
  type Moment,
  minutesToUnlock,
  TICS,
  unlockedSecFor,
} from '@moments/core'

type Lock = Pick<
  Moment,
  'durationSec' | 'unlockedSec' | 'totalTicMinutes' | 'fullyUnlocked'
>
export type Watcher = 'owner' | 'giver' | 'mayGive'

/** Where a peek would freeze with this much more time. */
export const opensTo = (peek: Lock, giftMinutes: number): number =>
  unlockedSecFor(peek.durationSec ?? 1, peek.totalTicMinutes + giftMinutes)

/** What this hold opens, or else what would open the peek. */
export function whatOpens(peek: Lock, watcher: Watcher, giftMinutes: number): string {
  const duration = peek.durationSec ?? 1
  if (peek.fullyUnlocked) return `Unlocked · ${formatClipTime(duration)}`
  const more = (minutes: number): string =>
    `${opensTo(peek, minutes) - peek.unlockedSec} s more`
  if (giftMinutes)
    return `This tic opens ${opensTo(peek, giftMinutes) === duration ? 'all of it' : more(giftMinutes)}`

  const needed = minutesToUnlock(duration) - peek.totalTicMinutes
  const level = levelGiving(needed)
  if (level) return `One ${TICS[level].emoji} opens the rest`
  return watcher === 'mayGive'
    ? `One ${TICS[4].emoji} opens ${more(TICS[4].minutes)}`
    : `${formatGift(needed)} opens the rest`
}

/** How much of a locked peek is out of reach. */
export function whatIsLocked(peek: Lock, watcher: Watcher): string {
  return watcher === 'owner'
    ? `Friends freeze at ${formatClipTime(peek.unlockedSec)}`
    : `${(peek.durationSec ?? 1) - peek.unlockedSec} s locked`
}
