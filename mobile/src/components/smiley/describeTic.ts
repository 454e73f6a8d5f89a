import {
  formatCountdown,
  formatGift,
  type GivenTic,
  isRescue,
  SECOND,
  TICS,
  type TicLevel,
} from '@moments/core'

/** "+2 h" */
export const giftOf = (level: TicLevel): string => `+${formatGift(TICS[level].minutes)}`

export function describeTic(level: TicLevel): string {
  return `${TICS[level].name}, ${giftOf(level)}`
}

/** "saved this with 17 min left", to follow a name. */
export function describeRescue(leftMs: number): string {
  return `saved this with ${formatCountdown(Math.max(SECOND, leftMs))} left`
}

/** The words for a tic that was a rescue. Null for any other. */
export function rescueIn({ leftSec }: GivenTic): string | null {
  return leftSec !== null && isRescue(leftSec * SECOND)
    ? describeRescue(leftSec * SECOND)
    : null
}
