import type { Moment } from '@moments/core'

/** Whether anyone but its owner can see a moment. */
export function isVisibleToOthers({ status, underReview }: Moment): boolean {
  return status === 'live' && !underReview
}
