import { MAX_PEEK_SEC } from '@moments/core'
import type { Trim } from '@/lib/posting/captured'
import type { Draft } from '@/state/posting/slice'

const MIN_SEC = 1
const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value))

export const canTrim = ({ seconds }: Draft): boolean => (seconds ?? 0) >= 2 * MIN_SEC

/**
 * Moves one handle to a whole second, so that the label's figures add up. The other follows
 * when it must, to keep between a second and a minute.
 */
export function moveTrim(
  trim: Trim,
  edge: keyof Trim,
  toSec: number,
  length: number
): Trim {
  if (edge === 'startSec') {
    const startSec = clamp(Math.round(toSec), 0, length - MIN_SEC)
    return {
      startSec,
      endSec: clamp(trim.endSec, startSec + MIN_SEC, startSec + MAX_PEEK_SEC),
    }
  }
  const endSec = clamp(Math.round(toSec), MIN_SEC, length)
  return {
    startSec: clamp(trim.startSec, endSec - MAX_PEEK_SEC, endSec - MIN_SEC),
    endSec,
  }
}
