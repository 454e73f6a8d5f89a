import { MAX_PEEK_SEC } from '@moments/core'
import type { Trim } from '@/state/posting/slice'

const MIN_SEC = 1
const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value))

/** Moves one handle. The other follows when it must, to keep between a second and a minute. */
export function moveTrim(
  trim: Trim,
  edge: keyof Trim,
  toSec: number,
  length: number
): Trim {
  if (edge === 'startSec') {
    const startSec = clamp(toSec, 0, length - MIN_SEC)
    return {
      startSec,
      endSec: clamp(trim.endSec, startSec + MIN_SEC, startSec + MAX_PEEK_SEC),
    }
  }
  const endSec = clamp(toSec, MIN_SEC, length)
  return {
    startSec: clamp(trim.startSec, endSec - MAX_PEEK_SEC, endSec - MIN_SEC),
    endSec,
  }
}
