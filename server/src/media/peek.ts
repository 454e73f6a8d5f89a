import { join } from 'node:path'
import { roundDuration } from '@moments/core'
import type { Checker } from './check/checker'
import { strictest, type Verdict } from './check/verdict'
import { FileFault } from './faults'
import { SOURCE, THUMB, WHOLE } from './keys'
import { type PictureInfo, renderPicture } from './photo'
import { type EncodePlan, probeVideo } from './probe'
import type { MediaStore } from './store/store'
import { encodePeek, firstFrame, samplePeek } from './video'

export type PeekInfo = PictureInfo & { durationSec: number }
export type MediaTools = { store: MediaStore; checker: Checker }

/** Encodes the source, unless an earlier attempt did, and passes on a frame of each second. */
async function encodeOnce(
  store: MediaStore,
  id: string,
  plan: EncodePlan,
  signal: AbortSignal,
  onFrame: (frame: Buffer) => void
): Promise<void> {
  if (await store.has(id, WHOLE.peek))
    await store.withFile(id, WHOLE.peek, (master) => samplePeek(master, signal, onFrame))
  else
    await store.inWorkspace(async (folder) => {
      const encoded = join(folder, WHOLE.peek)
      await store.withFile(id, SOURCE, (source) =>
        encodePeek(source, encoded, plan, signal, onFrame)
      )
      await store.keep(encoded, id, signal)
    })
  await store.remove(id, SOURCE)
}

/** Measures the encoded peek, and makes its thumbnail from the first frame, which is never locked. */
function describePeek(
  store: MediaStore,
  id: string,
  signal: AbortSignal
): Promise<PeekInfo> {
  return store.inWorkspace(async (folder) => {
    const [{ seconds }, picture] = await store.withFile(id, WHOLE.peek, (master) =>
      Promise.all([
        probeVideo(master),
        firstFrame(master, join(folder, SOURCE)).then(() =>
          renderPicture(folder, 'peek')
        ),
      ])
    )
    await store.keep(join(folder, THUMB), id, signal)
    return { ...picture, durationSec: roundDuration(seconds) }
  })
}

/** Turns a stored source into a peek and its thumbnail. The check may still be running. */
export async function convertPeek(
  { store, checker }: MediaTools,
  id: string,
  plan: EncodePlan,
  signal: AbortSignal
): Promise<{ info: PeekInfo; verdict: Promise<Verdict> }> {
  // Frames go to the checker one at a time, so a photo's turn is never far off.
  let verdict: Promise<Verdict> | undefined
  await encodeOnce(store, id, plan, signal, (frame) => {
    verdict = Promise.resolve(verdict).then(async (soFar = 'approve') => {
      signal.throwIfAborted()
      return soFar === 'reject' ? soFar : strictest(soFar, await checker.judge(frame))
    })
    // The caller meets a failure, once the encode has been kept for the next attempt.
    verdict.catch(() => {})
  })
  if (!verdict) throw new FileFault('damaged_video')
  const info = await describePeek(store, id, signal)
  signal.throwIfAborted()
  return { info, verdict }
}
