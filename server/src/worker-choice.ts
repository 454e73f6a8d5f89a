import { availableParallelism } from 'node:os'
import type { Logger } from 'pino'
import type { Settings } from './base/settings'
import { type Checker, createChecker } from './media/check/checker'
import type { MediaStore } from './media/store/store'
import { localRunner, type MediaRunner } from './media/tasks'
import { type Slots, slotsFor } from './records/upload-lanes'

export type MediaWork = {
  media: MediaRunner
  slots: () => Slots
  /** What keeps workers from working, in words for the operator. */
  problem: () => string | undefined
  close: () => Promise<void>
}

/** Media is converted and checked by workers if there is a Valkey, and otherwise in this process. */
export async function startMediaWork(
  { VALKEY_URL }: Settings,
  parts: { store: MediaStore; log: Logger; checker?: Checker }
): Promise<MediaWork> {
  if (VALKEY_URL) {
    const { RemoteRunner } = await import('./features/workers/remote-runner')
    const remote = new RemoteRunner(VALKEY_URL, parts)
    await remote.start()
    return {
      media: remote,
      slots: () => remote.slots(),
      problem: () => remote.problem(),
      close: () => remote.close(),
    }
  }
  const { store, log, checker = createChecker(log) } = parts
  const slots = slotsFor(availableParallelism())
  return {
    media: localRunner({ store, checker }),
    slots: () => slots,
    problem: () => undefined,
    close: () => checker.close(),
  }
}
