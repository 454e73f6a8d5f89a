import { freezePoints } from '@moments/core'
import type { Context } from '../context'
import { unlockOf } from '../moments/access'
import type { MomentRecord } from '../moments/records'
import { cutName, WHOLE } from './keys'
import { cutPeek } from './video'

type Peek = Pick<MomentRecord, 'id' | 'kind' | 'durationSec' | 'totalTicMinutes'>

/** The freeze points that a peek has reached. A player may still be reading an earlier one. */
export function openCuts(peek: Peek): number[] {
  const { unlockedSec } = unlockOf(peek)
  return freezePoints(peek.durationSec ?? 0).filter((seconds) => seconds <= unlockedSec)
}

export function cutFile(
  { store, clock }: Context,
  id: string,
  seconds: number
): Promise<string> {
  return store.derived.get(id, cutName(seconds), clock(), (target, signal) =>
    cutPeek(store.path(id, WHOLE.peek), target, seconds, signal)
  )
}

/** Starts on the cut that viewers are about to ask for, and lets the shorter ones go. */
export function prepareCut(ctx: Context, peek: Peek): void {
  for (const seconds of openCuts(peek))
    ctx.store.derived.retire(peek.id, cutName(seconds))
  const { unlockedSec, fullyUnlocked } = unlockOf(peek)
  if (fullyUnlocked) return
  cutFile(ctx, peek.id, unlockedSec).catch((err) =>
    ctx.log.warn({ err }, 'could not prepare a cut')
  )
}
