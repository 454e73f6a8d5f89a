import type { Checker } from './checker'
import { strictest, type Verdict } from './verdict'

/** The verdict on one upload: that of its worst frame. */
export class Judgement {
  #soFar: Promise<Verdict> | undefined

  constructor(
    private readonly judge: Checker['judge'],
    private readonly signal: AbortSignal
  ) {}

  /** Frames go to the checker one at a time, so another upload's turn is never far off. */
  add(...frames: Buffer[]): void {
    for (const frame of frames) {
      this.#soFar = Promise.resolve(this.#soFar).then(async (soFar = 'approve') => {
        this.signal.throwIfAborted()
        return soFar === 'reject' ? soFar : strictest(soFar, await this.judge(frame))
      })
      // `verdict` meets a failure, once the encode has been kept for the next attempt.
      this.#soFar.catch(() => {})
    }
  }

  verdict(): Promise<Verdict> {
    return this.#soFar ?? Promise.reject(new Error('The check was shown no frame.'))
  }
}
