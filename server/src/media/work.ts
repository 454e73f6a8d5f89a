import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import type { Checker } from './check/checker'
import type { MediaStore } from './store/store'

/** One run of a task, on the media of one moment or avatar. */
export type Work = {
  store: MediaStore
  judge: Checker['judge']
  id: string
  signal: AbortSignal
  onProgress: (share: number) => void
}

/** Stores what `make` writes, unless that name is stored already: a key's bytes never change. */
export async function makeOnce(
  { store, id, signal }: Work,
  name: string,
  make: (target: string, folder: string) => Promise<unknown>
): Promise<void> {
  if (await store.has(id, name)) return
  await store.inWorkspace(async (folder) => {
    const target = join(folder, name)
    await make(target, folder)
    // Another run of the same task may have finished meanwhile.
    if (!(await store.has(id, name))) await store.keep(target, id, signal)
  })
}

export function keepOnce(work: Work, name: string, bytes: Buffer): Promise<void> {
  return makeOnce(work, name, (target) => writeFile(target, bytes))
}

/** Like `Promise.all`, but a failure waits for the others, so no work outlives its memory or files. */
export async function together<Steps extends readonly unknown[] | []>(
  steps: Steps
): Promise<{ -readonly [Index in keyof Steps]: Awaited<Steps[Index]> }> {
  for (const step of await Promise.allSettled(steps))
    if (step.status === 'rejected') throw step.reason
  return Promise.all(steps)
}
