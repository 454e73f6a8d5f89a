import { FREE_PEEK_SEC, freezePoints, MINUTE } from '@moments/core'
import type { Logger } from 'pino'
import type { FileLocation } from '../../base/locations'
import { cutName, OPENING, WHOLE } from '../../media/keys'
import { cutPeek } from '../../media/video'
import type { RecordsAndMedia } from '../../records/media-folders'
import { type PeekState, unlockOf } from '../../records/moments/access'
import { untilEncoded } from './on-demand'

type Needs = RecordsAndMedia & { log: Logger }

/** The freeze points that a peek has reached. A player may still be reading an earlier one. */
export function openCuts(peek: PeekState): number[] {
  const { unlockedSec } = unlockOf(peek)
  return freezePoints(peek.durationSec ?? 0).filter((seconds) => seconds <= unlockedSec)
}

/** The stored opening, which a peek from before there were openings lacks, or a copy of the start. */
export async function locateCut(
  needs: RecordsAndMedia,
  id: string,
  seconds: number
): Promise<FileLocation> {
  const { store, clock } = needs
  if (seconds === FREE_PEEK_SEC && (await store.has(id, OPENING)))
    return store.locate(id, OPENING)
  const cut = async (target: string, signal: AbortSignal): Promise<void> => {
    await untilEncoded(needs, id, signal)
    await store.withFile(id, WHOLE.peek, (master) =>
      cutPeek(master, target, seconds, signal)
    )
  }
  return { path: await store.derived.get(id, cutName(seconds), clock(), cut) }
}

/** After a tic, starts on the cut that viewers are about to ask for, and lets the shorter ones go. */
export function prepareCuts(needs: Needs): void {
  needs.events.on('tic.given', ({ moment: peek, wasLocked }) => {
    if (!wasLocked) return
    for (const seconds of openCuts(peek))
      needs.store.derived.retire(peek.id, cutName(seconds))
    const { unlockedSec, fullyUnlocked } = unlockOf(peek)
    if (fullyUnlocked) return
    locateCut(needs, peek.id, unlockedSec).catch((err) =>
      needs.log.warn({ err }, 'could not prepare a cut')
    )
  })
}

export function dropIdleCuts({ store, clock }: RecordsAndMedia): Promise<void> {
  return store.derived.remove(({ usedAt }) => clock() - usedAt > 30 * MINUTE)
}
