import { MINUTE, SECOND, type UploadProgress } from '@moments/core'
import { freeBytes, hasRoomFor } from '../../base/disk-space'
import type { Hub } from '../../base/hub'
import { type Job, nextJob } from '../../records/upload-jobs'
import { LANES, type Lane, type Slots } from '../../records/upload-lanes'
import { type Intake, removeUnwantedResumables } from './incoming'
import { attemptJob, type Processing } from './process'

type Needs = Processing & Intake & { hub: Hub }
type Running = {
  job: Job
  percent: number | null
  cancel: AbortController
  done?: Promise<void>
}

const PERCENT_STEP = 5
const ROOM_TO_WORK_BYTES = 256 * 2 ** 20

/**
 * Runs the jobs that are kept in SQLite, as many at once as there are `slots`, with accounts
 * taking turns. It tells each owner how far their moment is.
 */
export class UploadQueue {
  readonly #running = new Map<string, Running>()
  #timer: NodeJS.Timeout | undefined
  #restingUntil = 0

  constructor(
    private readonly needs: Needs,
    private readonly slots: () => Slots
  ) {
    const { events, log } = needs
    events.on('job.added', (job) =>
      queueMicrotask(() => {
        this.#fillLanes()
        if (!this.#running.has(job.mediaId)) this.#tellOwner(job)
      })
    )
    events.on('job.removed', ({ mediaId }) => this.#running.get(mediaId)?.cancel.abort())
    events.on('account.closed', ({ user }) => {
      for (const { job, cancel } of this.#running.values())
        if (job.owner === user && job.lane !== 'rests') cancel.abort()
      removeUnwantedResumables(needs).catch((err) =>
        log.error({ err }, "could not remove a closed account's uploads")
      )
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

  /** Of an account's moments that are neither published nor with a moderator. */
  progressOf(owner: number): UploadProgress[] {
    const jobs = this.needs.db.all<{ momentId: string; attempts: number }>(
      `SELECT media_id AS momentId, attempts FROM upload_jobs
       WHERE owner = ? AND kind != 'avatar' AND lane != 'rests' AND set_aside_at IS NULL`,
      owner
    )
    return jobs.map(({ momentId, attempts }) => {
      const running = this.#running.get(momentId)
      if (running) return { momentId, state: 'working', percent: running.percent }
      return { momentId, state: attempts > 0 ? 'retrying' : 'waiting', percent: null }
    })
  }

  #tellOwner({ owner, mediaId }: Pick<Job, 'owner' | 'mediaId'>): void {
    const { hub } = this.needs
    if (!hub.isOnline(owner)) return
    const progress = this.progressOf(owner).find(({ momentId }) => momentId === mediaId)
    if (progress) hub.send(owner, { type: 'upload.progress', ...progress })
  }

  /** Finishing a job frees its source, so jobs may use part of the reserve that uploads may not. */
  #hasRoom(): boolean {
    const { settings } = this.needs
    return hasRoomFor(settings) || freeBytes(settings) >= ROOM_TO_WORK_BYTES
  }

  #fillLanes(): void {
    if (!this.#timer || performance.now() < this.#restingUntil) return
    try {
      if (this.#hasRoom()) for (const lane of LANES) this.#fill(lane, this.slots()[lane])
    } catch (err) {
      this.#rest(err)
    }
  }

  #fill(lane: Lane, slots: number): void {
    const running = [...this.#running.values()].map(({ job }) => job)
    const inLane = running.filter((job) => job.lane === lane)
    // One slot stays free of any one account, so nobody waits behind a stranger's backlog.
    const share = Math.max(1, slots - 1)
    while (inLane.length < slots) {
      const job = nextJob(this.needs, lane, inLane, share)
      // A peek's opening may not have left its slot yet.
      if (!job || this.#running.has(job.mediaId)) return
      inLane.push(job)
      this.#begin(job)
    }
  }

  #begin(job: Job): void {
    const cancel = new AbortController()
    const running: Running = { job, cancel, percent: job.kind === 'peek' ? 0 : null }
    const onProgress = (share: number): void => {
      const percent = Math.floor((share * 100) / PERCENT_STEP) * PERCENT_STEP
      if (running.percent === null || percent <= running.percent) return
      running.percent = Math.min(percent, 100)
      this.#tellOwner(job)
    }
    this.#running.set(job.mediaId, running)
    this.#tellOwner(job)
    running.done = attemptJob(this.needs, job, { signal: cancel.signal, onProgress })
      .catch((err) => this.#rest(err))
      .then(() => {
        this.#running.delete(job.mediaId)
        if (this.#timer) this.#tellOwner(job)
        this.#fillLanes()
      })
  }

  /** A database that takes no writes cannot hold a back-off, so the whole queue waits. */
  #rest(err: unknown): void {
    this.needs.log.error({ err }, 'could not update the upload queue')
    this.#restingUntil = performance.now() + MINUTE / 4
  }
}
