import { freezePoints, MINUTE } from '@moments/core'
import type { Logger } from 'pino'
import { cutName, WHOLE } from '../../media/keys'
import { cutPeek } from '../../media/video'
import type { RecordsAndMedia } from '../../records/media-folders'
import { type PeekState, unlockOf } from '../../records/moments/access'

type Needs = RecordsAndMedia & { log: Logger }

/** The freeze points that a peek has reached. A player may still be reading an earlier one. */
export function openCuts(peek: PeekState): number[] {
  const { unlockedSec } = unlockOf(peek)
  return freezePoints(peek.durationSec ?? 0).filter((seconds) => seconds <= unlockedSec)
}

export function cutFile(
  { store, clock }: RecordsAndMedia,
  id: string,
  seconds: number
): Promise<string> {
  return store.derived.get(id, cutName(seconds), clock(), (target, signal) =>
    store.withFile(id, WHOLE.peek, (master) => cutPeek(master, target, seconds, signal))
  )
}

/** Starts on the cut that viewers are about to ask for, and lets the shorter ones go. */
function prepareCut(needs: Needs, peek: PeekState): void {
  for (const seconds of openCuts(peek))
    needs.store.derived.retire(peek.id, cutName(seconds))
  const { unlockedSec, fullyUnlocked } = unlockOf(peek)
  if (fullyUnlocked) return
  cutFile(needs, peek.id, unlockedSec).catch((err) =>
    needs.log.warn({ err }, 'could not prepare a cut')
  )
}

export function prepareCuts(needs: Needs): void {
  needs.events.on('peek.encoded', (peek) => prepareCut(needs, peek))
  needs.events.on('tic.given', ({ moment, wasLocked }) => {
    if (wasLocked) prepareCut(needs, moment)
  })
}

export function dropIdleCuts({ store, clock }: RecordsAndMedia): Promise<void> {
  return store.derived.remove(({ usedAt }) => clock() - usedAt > 30 * MINUTE)
}
