import { MINUTE } from '@moments/core'
import type { Logger } from 'pino'
import { Piscina } from 'piscina'
import { packagePath } from '../../base/paths'
import { THRESHOLDS, type Thresholds, type Verdict } from './verdict'

export type Checker = {
  /** Judges one RGB frame. Rejects when the check is down. */
  judge: (frame: Uint8Array) => Promise<Verdict>
  close: () => Promise<void>
}

export type CheckTask = { frame: Uint8Array; thresholds: Thresholds }

/** The offline classifier, in a worker that is replaced if it dies or hangs. */
export function createChecker(log: Logger, thresholds: Thresholds = THRESHOLDS): Checker {
  const pool = new Piscina<CheckTask, Verdict>({
    filename: packagePath('dist/server/src/check-worker.js'),
    minThreads: 1,
    maxThreads: 1,
    // By default an idle worker blocks, and would not load its model until the first upload.
    atomics: 'disabled',
  })
  pool.on('error', (err) => log.error({ err }, 'the check worker failed'))
  return {
    judge: (frame) =>
      pool.run({ frame, thresholds }, { signal: AbortSignal.timeout(2 * MINUTE) }),
    close: () => pool.destroy(),
  }
}
