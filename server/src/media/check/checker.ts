import { MINUTE } from '@moments/core'
import type { Logger } from 'pino'
import { Piscina } from 'piscina'
import type { Question } from './classifier'
import { checkFile } from './files'
import { THRESHOLDS, type Thresholds, type Verdict, verdictFor } from './verdict'

export type Checker = {
  /** Judges one RGB frame. Rejects when the check is down. */
  judge: (frame: Uint8Array) => Promise<Verdict>
  close: () => Promise<void>
}

/** Both models in one worker, which is replaced if it dies or hangs. */
export function startModels(log: Logger): Piscina<Question, number> {
  return new Piscina<Question, number>({
    filename: checkFile('check-worker.js'),
    minThreads: 1,
    maxThreads: 1,
    // By default an idle worker blocks, and would not load its model until the first upload.
    atomics: 'disabled',
  }).on('error', (err) => log.error({ err }, 'the check worker failed'))
}

/** The offline classifier. */
export function createChecker(log: Logger, thresholds: Thresholds = THRESHOLDS): Checker {
  const models = startModels(log)
  const score = (model: Question['model'], frame: Uint8Array): Promise<number> =>
    models.run({ model, frame }, { signal: AbortSignal.timeout(2 * MINUTE) })
  return {
    judge: async (frame) =>
      verdictFor(await score('quick', frame), () => score('careful', frame), thresholds),
    close: () => models.destroy(),
  }
}
