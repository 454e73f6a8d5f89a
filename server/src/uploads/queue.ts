import { MINUTE, type MomentKind, SECOND } from '@moments/core'
import type { Verdict } from '../check/verdict'
import type { Context } from '../context'
import type { EncodePlan } from '../media/probe'

export type Job = {
  mediaId: string
  kind: MomentKind | 'avatar'
  plan?: EncodePlan
  /** A check that began while the photo was being resized. It serves the first attempt only. */
  verdict?: Promise<Verdict>
  attempts: number
}
type Running = { mediaId: string; cancel: AbortController; done: Promise<void> }

const LANES = ['pictures', 'peeks'] as const
type Lane = (typeof LANES)[number]

/**
 * Uploads waiting for encoding or the check, kept in SQLite. Pictures and peeks each have a
 * lane, so a photo never waits behind a video. A job that fails is tried again, later each time.
 */
export class UploadQueue {
  readonly #running = new Map<Lane, Running>()
  readonly #begun = new Map<string, Job['verdict']>()
  #timer: NodeJS.Timeout | undefined

  constructor(
    private readonly ctx: Pick<Context, 'db' | 'clock' | 'log'>,
    private readonly work: (job: Job, signal: AbortSignal) => Promise<void>
  ) {}

  start(): void {
    this.#timer = setInterval(() => this.#fillLanes(), SECOND)
    this.#fillLanes()
  }

  /** Call inside the transaction that creates the upload's row. */
  add({ mediaId, kind, plan, verdict }: Omit<Job, 'attempts'>): void {
    const { db, clock } = this.ctx
    db.run(
      'INSERT INTO upload_jobs (media_id, kind, plan, run_at) VALUES (?, ?, ?, ?)',
      mediaId,
      kind,
      JSON.stringify(plan ?? null),
      clock()
    )
    this.#begun.set(mediaId, verdict)
    queueMicrotask(() => this.#fillLanes())
  }

  forget(mediaId: string): void {
    this.#begun.delete(mediaId)
    this.ctx.db.run('DELETE FROM upload_jobs WHERE media_id = ?', mediaId)
  }

  /** Calls off the work in progress on this upload. */
  abort(mediaId: string): void {
    for (const job of this.#running.values())
      if (job.mediaId === mediaId) job.cancel.abort()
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
    const { db, clock, log } = this.ctx
    for (const lane of LANES) {
      if (!this.#timer || this.#running.has(lane)) continue
      const row = db.get<Omit<Job, 'plan'> & { plan: string }>(
        `SELECT media_id AS mediaId, kind, plan, attempts FROM upload_jobs
         WHERE (kind = 'peek') = (? = 'peeks') AND run_at <= ? ORDER BY run_at LIMIT 1`,
        lane,
        clock()
      )
      if (!row) continue
      const cancel = new AbortController()
      const job = {
        ...row,
        plan: JSON.parse(row.plan),
        verdict: this.#begun.get(row.mediaId),
      }
      this.#begun.delete(row.mediaId)
      const done = this.#attempt(job, cancel.signal)
        .finally(() => this.#running.delete(lane))
        .then(() => this.#fillLanes())
        .catch((err) => log.error({ err }, 'could not update the upload queue'))
      this.#running.set(lane, { mediaId: row.mediaId, cancel, done })
    }
  }

  async #attempt(job: Job, signal: AbortSignal): Promise<void> {
    const { db, clock, log } = this.ctx
    try {
      await this.work(job, signal)
      this.forget(job.mediaId)
    } catch (err) {
      if (signal.aborted) return
      log.warn(
        { err, kind: job.kind, attempts: job.attempts + 1 },
        'an upload will be tried again'
      )
      const runAt = clock() + Math.min(MINUTE, SECOND * 2 ** job.attempts)
      db.run(
        'UPDATE upload_jobs SET attempts = attempts + 1, run_at = ? WHERE media_id = ?',
        runAt,
        job.mediaId
      )
    }
  }
}
