import { MINUTE, SECOND } from '@moments/core'
import type { Logger } from 'pino'
import { Piscina } from 'piscina'
import { packagePath } from '../../base/paths'
import { THRESHOLDS, type Thresholds, type Verdict, verdictFor } from './verdict'

export type Checker = {
  /** Judges one RGB frame. Rejects when the check is down. */
  judge: (frame: Uint8Array) => Promise<Verdict>
  close: () => Promise<void>
}
type Model = Piscina<Uint8Array, number>

/** WebAssembly gives memory back only when its thread ends. */
const CAREFUL_IDLE_MS = 10 * SECOND

/** A model in a worker of its own, which is replaced if it dies or hangs. */
function startModel(name: string, minThreads: number, log: Logger): Model {
  const pool: Model = new Piscina({
    filename: packagePath('dist/server/src/check-worker.js'),
    workerData: name,
    minThreads,
    maxThreads: 1,
    idleTimeout: CAREFUL_IDLE_MS,
    // By default an idle worker blocks, and would not load its model until the first upload.
    atomics: 'disabled',
  })
  return pool.on('error', (err) => log.error({ err }, 'the check worker failed'))
}

const score = (model: Model, frame: Uint8Array): Promise<number> =>
  model.run(frame, { signal: AbortSignal.timeout(2 * MINUTE) })

/** The offline classifier. Its quick model stays loaded, and its careful one only while in use. */
export function createChecker(log: Logger, thresholds: Thresholds = THRESHOLDS): Checker {
  const quick = startModel('MobileNetV2Mid', 1, log)
  const careful = startModel('InceptionV3', 0, log)
  return {
    judge: async (frame) =>
      verdictFor(await score(quick, frame), () => score(careful, frame), thresholds),
    async close() {
      await Promise.all([quick.destroy(), careful.destroy()])
    },
  }
}
