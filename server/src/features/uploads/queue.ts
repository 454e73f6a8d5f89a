import { SECOND } from '@moments/core'
import type { Logger } from 'pino'
import type { Records } from '../../records/events'
import { type Job, nextDueJob, postponeJob, removeJob } from '../../records/upload-jobs'

type Running = { mediaId: string; cancel: AbortController; done: Promise<void> }

const LANES = ['pictures', 'peeks'] as const
type Lane = (typeof LANES)[number]

/**
 * Runs the jobs that are kept in SQLite. Pictures and peeks each have a lane, so a photo never
 * waits behind a video. A job that fails is tried again, later each time.
 */
export class UploadQueue {
  readonly #running = new Map<Lane, Running>()
  readonly #earlyVerdicts = new Map<string, Job['verdict']>()
  #timer: NodeJS.Timeout | undefined

  constructor(
    private readonly needs: Records & { log: Logger },
    private readonly work: (job: Job, signal: AbortSignal) => Promise<void>
  ) {
    needs.events.on('job.added', ({ mediaId, verdict }) => {
      this.#earlyVerdicts.set(mediaId, verdict)
      queueMicrotask(() => this.#fillLanes())
    })
    needs.events.on('job.removed', ({ mediaId }) => {
      this.#earlyVerdicts.delete(mediaId)
      for (const job of this.#running.values())
        if (job.mediaId === mediaId) job.cancel.abort()
    })
  }

  start(): void {
    this.#timer = setInterval(() => this.#fillLanes(), SECOND)
    this.#fillLanes()
  }

  /** Unfinished jobs stay in the database for the next start. */
  async stop(): Promise<void> {
    clearInterval(this.#timer)
    this.#timer = undefined
    const running = [...this.#running.values()]
    for (const { cancel } of running) cancel.abort()
    await Promise.all(running.map(({ done }) => done))
  }

  #fillLanes(): void {
    for (const lane of LANES) {
      if (!this.#timer || this.#running.has(lane)) continue
      const job = nextDueJob(this.needs, lane === 'peeks')
      if (!job) continue
      const { mediaId } = job
      const cancel = new AbortController()
      job.verdict = this.#earlyVerdicts.get(mediaId)
      this.#earlyVerdicts.delete(mediaId)
      const done = this.#attempt(job, cancel.signal)
        .finally(() => this.#running.delete(lane))
        .then(() => this.#fillLanes())
        .catch((err) =>
          this.needs.log.error({ err }, 'could not update the upload queue')
        )
      this.#running.set(lane, { mediaId, cancel, done })
    }
  }

  async #attempt(job: Job, signal: AbortSignal): Promise<void> {
    try {
      await this.work(job, signal)
      removeJob(this.needs, job.mediaId)
    } catch (err) {
      if (signal.aborted) return
      const details = { err, kind: job.kind, attempts: job.attempts + 1 }
      this.needs.log.warn(details, 'an upload will be tried again')
      postponeJob(this.needs, job)
    }
  }
}
