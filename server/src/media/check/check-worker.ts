import type { Question } from './classifier'

// Loaded after the worker reports ready, so a crash while loading fails the waiting task at
// once. The pool would otherwise leave it queued until its time limit.
const classifier = import('./classifier')

export default async function scoreInWorker(question: Question): Promise<number> {
  return (await classifier).score(question)
}
