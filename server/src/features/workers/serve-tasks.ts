import { randomUUID } from 'node:crypto'
import { availableParallelism } from 'node:os'
import { SECOND } from '@moments/core'
import { type Job, Worker } from 'bullmq'
import type { Logger } from 'pino'
import { Outage } from '../../media/faults'
import type { MediaRunner, MediaTask } from '../../media/tasks'
import {
  answerRoll,
  BEAT_MS,
  concurrencyFor,
  connectValkey,
  leaseKey,
  leaveRoll,
  type Outcome,
  outcomeOfFailure,
  PREFIX,
  QUEUES,
  SILENCE_MS,
} from './protocol'

/** A dead worker's job fails within about 25 s. BullMQ never runs it again: the API process does. */
const STALLING = {
  lockDuration: SILENCE_MS,
  stalledInterval: 5 * SECOND,
  maxStalledCount: 0,
}

/** Takes tasks from Valkey and gives them to `media`, until it is closed. */
export function serveTasks(
  url: string,
  { media, log }: { media: MediaRunner; log: Logger }
): { close: () => Promise<void> } {
  const [id, cores] = [randomUUID(), availableParallelism()]
  const valkey = connectValkey(url, 'prompt')
  const connection = connectValkey(url, 'patient')
  const running = new Map<string, AbortController>()
  let wasConnected: boolean | undefined
  let isClosing = false

  async function stopIfUnwanted(jobId: string): Promise<void> {
    const isWanted = !isClosing && (await valkey.exists(leaseKey(jobId)).catch(() => 0))
    if (!isWanted) running.get(jobId)?.abort()
  }

  async function perform(job: Job<MediaTask, Outcome>): Promise<Outcome> {
    const jobId = job.id as string
    const cancel = new AbortController()
    const { signal } = cancel
    running.set(jobId, cancel)
    const about = { type: job.name, id: job.data.id }
    const onProgress = (share: number): void =>
      void job.updateProgress(share).catch(() => {})
    try {
      await stopIfUnwanted(jobId)
      signal.throwIfAborted()
      log.info(about, 'began a task')
      const result = await media.run(job.data, { signal, onProgress })
      log.info(about, 'finished a task')
      return { result }
    } catch (error) {
      const err = signal.aborted
        ? new Outage('The task was called off.')
        : (error as Error)
      log.warn({ ...about, err }, 'a task did not finish')
      return outcomeOfFailure(err)
    } finally {
      running.delete(jobId)
    }
  }

  async function beat(): Promise<void> {
    for (const jobId of running.keys()) void stopIfUnwanted(jobId)
    const isConnected = await answerRoll(valkey, id, cores).then(
      () => true,
      () => false
    )
    if (isConnected === wasConnected) return
    wasConnected = isConnected
    if (isConnected) log.info({ cores }, 'taking tasks from Valkey')
    else log.warn('Valkey cannot be reached')
  }

  const workers = QUEUES.map((name) =>
    new Worker(name, perform, {
      connection,
      prefix: PREFIX,
      concurrency: concurrencyFor(cores)[name],
      runRetryDelay: BEAT_MS,
      ...STALLING,
    }).on('error', (err) => log.debug({ err }, 'BullMQ reported an error'))
  )
  valkey.once('ready', beat)
  const timer = setInterval(beat, BEAT_MS)

  async function close(): Promise<void> {
    isClosing = true
    clearInterval(timer)
    const closings = workers.map((worker) => worker.close(!wasConnected))
    for (const task of running.values()) task.abort()
    await Promise.allSettled([leaveRoll(valkey, id, cores), ...closings])
    valkey.disconnect()
    connection.disconnect()
  }
  return { close }
}
