import { FREE_PEEK_SEC, formatGift, minutesToUnlock, roundDuration } from '@moments/core'
import type { Draft } from '@/state/posting/slice'

const EVERYONE = 'Everyone on Moments can see this for 24 hours, your friends first.'

/** Who will see a draft, in plain words. */
export function audienceOf({ kind, seconds, trim }: Draft): string {
  if (kind === 'photo') return `${EVERYONE} Tics make it last longer.`
  const kept = trim ? trim.endSec - trim.startSec : seconds
  const minutes = kept === null ? null : minutesToUnlock(roundDuration(kept))
  if (minutes === 0) return `This peek is so short that it starts unlocked. ${EVERYONE}`
  const price = minutes ? `${formatGift(minutes)} of given time unlocks` : 'Tics unlock'
  return `Your friends, and anyone with the link, see the first ${FREE_PEEK_SEC} seconds. ${price} all of it, and then everyone on Moments can watch.`
}
