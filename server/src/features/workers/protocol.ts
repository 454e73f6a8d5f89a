// What the API process and its workers say to each other through Valkey. None of it has to
// last: BullMQ only carries one attempt at a task, and every retry comes from SQLite.
import { SECOND } from '@moments/core'
import { Redis, type RedisOptions } from 'ioredis'
import { FileFault, MediaGone, Outage } from '../../media/faults'
import type { MediaTask } from '../../media/tasks'
import { slotsFor } from '../../records/upload-lanes'
import { isOutage } from '../../records/upload-outage'

export const PREFIX = 'moments'
export const QUEUES = ['pictures', 'openings', 'rests', 'copies'] as const
export type QueueName = (typeof QUEUES)[number]

export const QUEUE_OF: Record<MediaTask['type'], QueueName> = {
  photo: 'pictures',
  avatar: 'pictures',
  card: 'pictures',
  thumb: 'pictures',
  peekOpening: 'openings',
  peekRest: 'rests',
  copy: 'copies',
}

export function concurrencyFor(cores: number): Record<QueueName, number> {
  const { pictures, heavyPictures, openings, rests } = slotsFor(cores)
  return { pictures: pictures + heavyPictures, openings, rests, copies: openings }
}

/** How often each side shows that it is there, and how long it may be silent. */
export const BEAT_MS = SECOND
export const SILENCE_MS = 15 * SECOND

/**
 * Exists while the API process waits for a job. BullMQ cannot cancel one that another process
 * is running, so a worker stops when this goes: at a delete, a crash or an emptied Valkey.
 */
export const leaseKey = (jobId: string): string => `${PREFIX}:wanted:${jobId}`

/** Members are "<worker id> <cores>", scored by Valkey's own clock when last heard of. */
const ROLL = `${PREFIX}:roll`

const valkeyNow = async (valkey: Redis): Promise<number> =>
  Number((await valkey.time())[0]) * SECOND

export async function answerRoll(
  valkey: Redis,
  id: string,
  cores: number
): Promise<void> {
  await valkey.zadd(ROLL, await valkeyNow(valkey), `${id} ${cores}`)
}

export async function leaveRoll(valkey: Redis, id: string, cores: number): Promise<void> {
  await valkey.zrem(ROLL, `${id} ${cores}`)
}

/** Gives the cores of each worker that is there. */
export async function callRoll(valkey: Redis): Promise<number[]> {
  await valkey.zremrangebyscore(ROLL, '-inf', (await valkeyNow(valkey)) - SILENCE_MS)
  const members = await valkey.zrangebyscore(ROLL, '-inf', '+inf')
  return members.map((member) => Number(member.split(' ')[1]))
}

/** BullMQ's blocking reads need commands that wait for ever. All others should fail instead. */
const OPTIONS = {
  patient: { maxRetriesPerRequest: null },
  prompt: { enableOfflineQueue: false, commandTimeout: SILENCE_MS },
} satisfies Record<string, RedisOptions>

export function connectValkey(url: string, manner: keyof typeof OPTIONS): Redis {
  const valkey = new Redis(url, { ...OPTIONS[manner], retryStrategy: () => BEAT_MS })
  // An outage shows in the commands that fail, and is logged once there.
  return valkey.on('error', () => {})
}

/** BullMQ keeps only an error's text, so a failure travels as a job's result. */
export type Outcome =
  | { result: unknown }
  | { failure: 'file'; code: FileFault['code'] }
  | { failure: 'gone' | 'outage' | 'other'; message: string }

export function outcomeOfFailure(error: Error): Outcome {
  if (error instanceof FileFault) return { failure: 'file', code: error.code }
  const { message } = error
  if (error instanceof MediaGone) return { failure: 'gone', message }
  return { failure: isOutage(error) ? 'outage' : 'other', message }
}

export function resultOf(outcome: Outcome): unknown {
  if (!('failure' in outcome)) return outcome.result
  if (outcome.failure === 'file') throw new FileFault(outcome.code)
  const Failure = { gone: MediaGone, outage: Outage, other: Error }[outcome.failure]
  throw new Failure(outcome.message)
}
