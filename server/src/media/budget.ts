/** What all decoding and encoding of one process may hold at once, ffmpeg included. */
const BUDGET_MB = 800
/** Work this small, such as an ordinary photo, does not wait behind heavy work. */
const LIGHT_MB = 64
const LIGHT_BUDGET_MB = 160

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

const [light, heavy] = [new MemoryBudget(LIGHT_BUDGET_MB), new MemoryBudget(BUDGET_MB)]

/** Runs work that needs about this much memory, when its turn comes. Never call it from such work. */
export function withMemory<Result>(
  megabytes: number,
  signal: AbortSignal,
  work: () => Promise<Result>
): Promise<Result> {
  return (megabytes <= LIGHT_MB ? light : heavy).run(megabytes, signal, work)
}
