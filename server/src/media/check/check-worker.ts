import type { CheckTask } from './checker'
import type { Verdict } from './verdict'

// Loaded after the worker reports ready, so a crash while loading fails the waiting task at
// once. The pool would otherwise leave it queued until its time limit.
const classifier = import('./classifier')

export default async function judgeInWorker(task: CheckTask): Promise<Verdict> {
  return (await classifier).judge(task)
}
