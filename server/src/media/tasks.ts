// All decoding, encoding and checking, as tasks that any machine with the store can run.
// Tasks and results are JSON. A task is safe to run twice, and fails with `FileFault` only
// when the file is to blame, with `MediaGone` when what it needs is not stored, and with
// `Outage` when every task like it would fail.
import type { MomentKind } from '@moments/core'
import type { Checker } from './check/checker'
import { type Copy, makeCopy } from './copy'
import { Outage } from './faults'
import { VideoToolUnusable } from './ffmpeg'
import { finishPeek, openPeek, remakePeekThumb } from './peek'
import { makeCard, publishAvatar, publishPhoto, remakePhotoThumb } from './photo'
import type { EncodePlan } from './probe'
import type { MediaStore } from './store/store'
import type { Work } from './work'

export type MediaTools = { store: MediaStore; checker: Checker }

type Details = {
  photo: object
  avatar: object
  peekOpening: { plan: EncodePlan }
  peekRest: { plan: EncodePlan }
  card: object
  thumb: { kind: MomentKind }
  copy: Copy
}

const TASKS = {
  photo: publishPhoto,
  avatar: publishAvatar,
  peekOpening: (work, { plan }) => openPeek(work, plan),
  peekRest: (work, { plan }) => finishPeek(work, plan),
  card: makeCard,
  thumb: (work, { kind }) =>
    (kind === 'photo' ? remakePhotoThumb : remakePeekThumb)(work),
  copy: makeCopy,
} satisfies { [Type in keyof Details]: (work: Work, task: Details[Type]) => unknown }

export type MediaTask = {
  [Type in keyof Details]: { type: Type; id: string } & Details[Type]
}[keyof Details]
export type MediaResult<Task extends MediaTask> = Awaited<
  ReturnType<(typeof TASKS)[Task['type']]>
>
export type TaskOptions = {
  signal?: AbortSignal
  /** How much of a peek has been checked or encoded, from 0 to 1. */
  onProgress?: (share: number) => void
}

/** Runs tasks, in this process or elsewhere. */
export type MediaRunner = {
  run<Task extends MediaTask>(
    task: Task,
    options?: TaskOptions
  ): Promise<MediaResult<Task>>
}

export async function runMediaTask<Task extends MediaTask>(
  { store, checker }: MediaTools,
  task: Task,
  { signal = new AbortController().signal, onProgress = () => {} }: TaskOptions = {}
): Promise<MediaResult<Task>> {
  const run = TASKS[task.type] as (work: Work, task: Task) => Promise<unknown>
  const judge: Work['judge'] = (frame) =>
    checker.judge(frame).catch((cause) => {
      throw new Outage('The check is down.', { cause })
    })
  const result = await run({ store, judge, id: task.id, signal, onProgress }, task).catch(
    (error) => {
      throw error instanceof VideoToolUnusable
        ? new Outage(error.message, { cause: error.cause })
        : error
    }
  )
  return result as MediaResult<Task>
}

export function localRunner(tools: MediaTools): MediaRunner {
  return { run: (task, options) => runMediaTask(tools, task, options) }
}
