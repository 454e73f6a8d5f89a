/** What all decoding and encoding of one process may hold at once, ffmpeg included. */
const BUDGET_MB = 840
/** Work this small, such as an ordinary photo, does not wait behind heavy work. */
const LIGHT_MB = 64
const LIGHT_BUDGET_MB = 160

/** Long encodes get only this much of the budget, so that a new upload finds room beside them. */
const LONG_WORK_MB = 460

type Claim = { megabytes: number; start: () => void }

/** Starts work in order of arrival, as its memory fits. Work over the whole budget runs alone. */
export class MemoryBudget {
  readonly #waiting = new Set<Claim>()
  readonly #running = new Set<Claim>()

  constructor(private readonly megabytes: number) {}

  async run<Result>(
    megabytes: number,
    signal: AbortSignal,
    work: () => Promise<Result>
  ): Promise<Result> {
    signal.throwIfAborted()
    const claim: Claim = { megabytes, start: () => {} }
    let giveUp = (): void => {}
    try {
      await new Promise<void>((resolve, reject) => {
        claim.start = resolve
        giveUp = () => reject(signal.reason)
        signal.addEventListener('abort', giveUp)
        this.#waiting.add(claim)
        this.#admit()
      })
      return await work()
    } finally {
      signal.removeEventListener('abort', giveUp)
      this.#waiting.delete(claim)
      this.#running.delete(claim)
      this.#admit()
    }
  }

  #admit(): void {
    for (const claim of this.#waiting) {
      const inUse = [...this.#running].reduce((sum, { megabytes }) => sum + megabytes, 0)
      if (this.#running.size > 0 && inUse + claim.megabytes > this.megabytes) return
      this.#waiting.delete(claim)
      this.#running.add(claim)
      claim.start()
    }
  }
}

const light = new MemoryBudget(LIGHT_BUDGET_MB)
const heavy = new MemoryBudget(BUDGET_MB)
const long = new MemoryBudget(LONG_WORK_MB)

export const isHeavy = (megabytes: number): boolean => megabytes > LIGHT_MB

/** Runs work that needs about this much memory, when its turn comes. Never call it from such work. */
export function withMemory<Result>(
  megabytes: number,
  signal: AbortSignal,
  work: () => Promise<Result>
): Promise<Result> {
  const inTurn = (): Promise<Result> =>
    (isHeavy(megabytes) ? heavy : light).run(megabytes, signal, work)
  // What cannot fit beside long work waits for it in that line, and so holds up nothing smaller.
  const excess = megabytes - (BUDGET_MB - LONG_WORK_MB)
  return excess > 0 ? long.run(excess, signal, inTurn) : inTurn()
}

/** The same, for work that takes tens of seconds. */
export const withMemoryForLong: typeof withMemory = (megabytes, signal, work) =>
  long.run(megabytes, signal, () => heavy.run(megabytes, signal, work))
