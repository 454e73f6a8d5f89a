import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { Queue, QueueEvents } from 'bullmq'
import type { Redis } from 'ioredis'
import type { Logger } from 'pino'
import { Outage } from '../../media/faults'
import { moveFolder } from '../../media/store/move'
import type { S3Storage } from '../../media/store/s3'
import type { MediaStore } from '../../media/store/store'
import type { MediaResult, MediaRunner, MediaTask, TaskOptions } from '../../media/tasks'
import { LANES, type Slots, slotsFor } from '../../records/upload-lanes'
import {
  BEAT_MS,
  callRoll,
  connectValkey,
  leaseKey,
  type Outcome,
  PREFIX,
  QUEUE_OF,
  QUEUES,
  type QueueName,
  resultOf,
  SILENCE_MS,
} from './protocol'

type Line = { queue: Queue<MediaTask, Outcome>; events: QueueEvents }
type Waiter = { wake?: () => void; onProgress?: (share: number) => void }

/** For jobs that nobody collected, as after a crash of the API process. */
const KEEP_FINISHED = { age: 600 }
const NO_WORKER = 'No worker is running, so uploads stay pending. Start "moments worker".'
const NO_VALKEY = 'Valkey cannot be reached, so uploads stay pending.'

/** Runs media tasks on `moments worker` processes, which share files through the bucket. */
export class RemoteRunner implements MediaRunner {
  readonly #valkey: Redis
  readonly #listener: Redis
  readonly #lines: Record<QueueName, Line>
  readonly #waiters = new Map<string, Waiter>()
  readonly #timer = setInterval(() => this.#callRoll(), BEAT_MS)
  /** The cores of each worker. Undefined while Valkey is away. */
  #workers: number[] | undefined

  constructor(
    url: string,
    private readonly needs: { store: MediaStore; log: Logger }
  ) {
    this.#valkey = connectValkey(url, 'prompt')
    this.#listener = connectValkey(url, 'patient')
    const lines = QUEUES.map((name) => [name, this.#openLine(name)])
    this.#lines = Object.fromEntries(lines)
  }

  #openLine(name: QueueName): Line {
    const queue: Line['queue'] = new Queue(name, {
      connection: this.#valkey,
      prefix: PREFIX,
      defaultJobOptions: { removeOnComplete: KEEP_FINISHED, removeOnFail: KEEP_FINISHED },
    })
    const events = new QueueEvents(name, { connection: this.#listener, prefix: PREFIX })
    const wake = ({ jobId }: { jobId: string }): void =>
      this.#waiters.get(jobId)?.wake?.()
    events.on('completed', wake).on('failed', wake)
    events.on('progress', ({ jobId, data }) =>
      this.#waiters.get(jobId)?.onProgress?.(Number(data))
    )
    // The roll call reports an outage.
    queue.on('error', () => {})
    events.on('error', () => {})
    return { queue, events }
  }

  /** Waits a moment for the first roll call. A Valkey that is away does not stop a start. */
  async start(): Promise<void> {
    const signal = AbortSignal.timeout(BEAT_MS)
    await once(this.#valkey, 'ready', { signal }).catch(() => {})
    await this.#callRoll()
  }

  async #callRoll(): Promise<void> {
    const before = this.#workers?.length
    this.#workers = await callRoll(this.#valkey).catch(() => undefined)
    const workers = this.#workers?.length
    if (workers === before) return
    if (workers) this.needs.log.info({ workers }, 'the number of workers has changed')
    else this.needs.log.warn(this.problem())
  }

  /** What keeps tasks from running, in words for the operator. */
  problem(): string | undefined {
    if (!this.#workers) return NO_VALKEY
    return this.#workers.length === 0 ? NO_WORKER : undefined
  }

  /** Only this many jobs go to Valkey at once, so the order of the rest stays SQLite's to decide. */
  slots(): Slots {
    const slots = { pictures: 0, heavyPictures: 0, openings: 0, rests: 0 }
    for (const cores of this.#workers ?? [])
      for (const lane of LANES) slots[lane] += slotsFor(cores)[lane]
    return slots
  }

  async run<Task extends MediaTask>(
    task: Task,
    { signal, onProgress }: TaskOptions = {}
  ): Promise<MediaResult<Task>> {
    const { disk, s3 } = this.needs.store
    // Media from before the bucket is out of a worker's sight.
    if ((await disk.list(task.id)).length > 0)
      await moveFolder(disk, s3 as S3Storage, task.id)

    const { queue } = this.#lines[QUEUE_OF[task.type]]
    const jobId = randomUUID()
    const waiter: Waiter = { onProgress }
    const wake = (): void => waiter.wake?.()
    this.#waiters.set(jobId, waiter)
    signal?.addEventListener('abort', wake)
    try {
      await this.#ask(() => this.#valkey.set(leaseKey(jobId), 1, 'PX', SILENCE_MS))
      await this.#ask(() => queue.add(task.type, task, { jobId }))
      for (;;) {
        const woken = new Promise<void>((resolve) => {
          waiter.wake = resolve
          // An event can be missed, and an emptied Valkey sends none.
          setTimeout(resolve, BEAT_MS).unref()
        })
        signal?.throwIfAborted()
        const outcome = await this.#outcomeOf(queue, jobId)
        if (outcome) return resultOf(outcome) as MediaResult<Task>
        await woken
      }
    } finally {
      signal?.removeEventListener('abort', wake)
      this.#waiters.delete(jobId)
      void Promise.allSettled([this.#valkey.del(leaseKey(jobId)), queue.remove(jobId)])
    }
  }

  async #ask<Answer>(command: () => Promise<Answer>): Promise<Answer> {
    const problem = this.problem()
    if (problem) throw new Outage(problem)
    return command().catch((cause) => {
      throw new Outage(NO_VALKEY, { cause })
    })
  }

  /** Renews the job's lease. Gives nothing while the job waits or runs. */
  async #outcomeOf(queue: Line['queue'], jobId: string): Promise<Outcome | undefined> {
    const [job, isLeased] = await this.#ask(() =>
      Promise.all([
        queue.getJob(jobId),
        this.#valkey.pexpire(leaseKey(jobId), SILENCE_MS),
      ])
    )
    // Only BullMQ itself fails a job: its worker died, which the file may have caused.
    if (job?.finishedOn)
      return job.returnvalue ?? { failure: 'other', message: job.failedReason }
    if (!job || !isLeased) throw new Outage('Valkey has lost the job.')
    return undefined
  }

  async close(): Promise<void> {
    clearInterval(this.#timer)
    const lines = Object.values(this.#lines)
    await Promise.allSettled(
      lines.flatMap(({ queue, events }) => [queue.close(), events.close()])
    )
    this.#valkey.disconnect()
    this.#listener.disconnect()
  }
}
