export const MAX_PEEK_SEC = 60
export const FREE_PEEK_SEC = 3
const STEP_MINUTES = 30
const STEP_SEC = 5
/** A locked tail this short opens with any tic: it is not worth asking a friend for. */
const FORGIVEN_TAIL_SEC = 2

export function unlockedSecFor(durationSec: number, totalTicMinutes: number): number {
  const earned = FREE_PEEK_SEC + Math.floor(totalTicMinutes / STEP_MINUTES) * STEP_SEC
  const forgiven = totalTicMinutes > 0 ? FORGIVEN_TAIL_SEC : 0
  return earned + forgiven >= durationSec ? durationSec : earned
}

/** Every second at which a peek can freeze, in order. Empty when it starts unlocked. */
export function freezePoints(durationSec: number): number[] {
  const points: number[] = []
  for (let minutes = 0; ; minutes += STEP_MINUTES) {
    const point = unlockedSecFor(durationSec, minutes)
    if (point >= durationSec) return points
    points.push(point)
  }
}

/** The least given time that opens a whole peek. */
export function minutesToUnlock(durationSec: number): number {
  return freezePoints(durationSec).length * STEP_MINUTES
}

export function roundDuration(measuredSec: number): number {
  return Math.max(1, Math.round(measuredSec))
}
