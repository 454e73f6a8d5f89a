import {
  type Audience,
  FREE_PEEK_SEC,
  formatGift,
  MAX_PEEK_SEC,
  minutesToUnlock,
  roundDuration,
} from '@moments/core'
import type { Draft } from '@/state/posting/slice'

const WHO_SEES = {
  everyone: 'Everyone on Moments can see this for 24 hours, your friends first.',
  friends: 'Only your friends, and anyone given its link, can see this for 24 hours.',
}
const ONCE_UNLOCKED = {
  everyone: ', and then everyone on Moments can watch.',
  friends: '. Nobody else is ever shown it.',
}

/** How long a peek will be. Null if this device cannot tell. */
export function keptSeconds({ seconds, trim }: Draft): number | null {
  const kept = trim ? trim.endSec - trim.startSec : seconds
  return kept === null ? null : Math.min(MAX_PEEK_SEC, roundDuration(kept))
}

/** Who will see a draft, in plain words. */
export function describeAudience(draft: Draft, audience: Audience): string {
  if (draft.kind === 'photo') return `${WHO_SEES[audience]} Tics make it last longer.`
  const kept = keptSeconds(draft)
  const minutes = kept === null ? null : minutesToUnlock(kept)
  if (minutes === 0)
    return `This peek is so short that it starts unlocked. ${WHO_SEES[audience]}`
  const price = minutes ? `${formatGift(minutes)} of given time unlocks` : 'Tics unlock'
  return `Your friends, and anyone with the link, see the first ${FREE_PEEK_SEC} seconds. ${price} all of it${ONCE_UNLOCKED[audience]}`
}
