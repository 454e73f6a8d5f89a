import { join } from 'node:path'
import { FREE_PEEK_SEC, freezePoints, roundDuration } from '@moments/core'
import { animationAsVideo, readAnimation } from './animation'
import { withMemory, withMemoryForLong } from './budget'
import { FrameChooser } from './check/frame-chooser'
import { Judgement } from './check/judgement'
import type { Verdict } from './check/verdict'
import { FileFault } from './faults'
import { VideoToolDown } from './ffmpeg'
import { OPENING, SOURCE, WHOLE } from './keys'
import { describePicture, type PictureInfo } from './photo'
import { decodePhoto, readPhotoHeader } from './pixels'
import { type EncodePlan, probeVideo } from './probe'
import {
  type Clip,
  encodePeek,
  encodingMegabytes,
  FPS,
  firstFrame,
  frameCount,
  readFrames,
  readingMegabytes,
} from './video'
import { makeOnce, together, type Work } from './work'

export type PeekInfo = PictureInfo & { durationSec: number }
/** `whole` says that nothing is left to encode. */
export type PeekOpening = { info: PeekInfo; verdict: Verdict; whole: boolean }

/** For a fault in what ffmpeg wrote, which says nothing about the upload. */
function blameTool(error: unknown): never {
  throw error instanceof FileFault ? new VideoToolDown(error) : error
}

type InTurn = <Result>(
  pixels: number,
  signal: AbortSignal,
  work: () => Promise<Result>
) => Promise<Result>

const toOpen: InTurn = (pixels, signal, work) =>
  withMemory(readingMegabytes(pixels) + encodingMegabytes(pixels), signal, work)
const toFinish: InTurn = (pixels, signal, work) =>
  withMemoryForLong(encodingMegabytes(pixels), signal, work)

/** Lends `use` the upload as a clip, once there is memory for the work. */
function withClip<Result>(
  { store, id, signal }: Work,
  name: string,
  { startSec, seconds }: EncodePlan,
  inTurn: InTurn,
  use: (clip: Clip) => Promise<Result>
): Promise<Result> {
  return store.withFile(id, name, async (file) => {
    const animation = await readAnimation(file)
    if (!animation) {
      const facts = await probeVideo(file)
      return inTurn(facts.pixels, signal, () =>
        use({ ...facts, file, startSec, seconds })
      )
    }
    return inTurn(animation.width * animation.height, signal, () =>
      store.inWorkspace(async (folder) => {
        const plan = { startSec, seconds }
        const video = await animationAsVideo(file, animation, plan, folder, signal)
        return use({
          ...(await probeVideo(video).catch(blameTool)),
          file: video,
          startSec: 0,
          seconds,
        })
      })
    )
  })
}

async function checkClip(work: Work, clip: Clip, judgement: Judgement): Promise<void> {
  const chooser = new FrameChooser(FPS, (frame) => judgement.add(Buffer.from(frame)))
  let seen = 0
  await readFrames(clip, work.signal, (frame) => {
    chooser.see(frame)
    if (++seen % FPS === 0) work.onProgress(seen / frameCount(clip))
  })
  chooser.end()
}

/** Stores the thumbnail, from the first frame, which is never locked. */
function describePeek(work: Work, name: string): Promise<PictureInfo> {
  const { store, id, signal } = work
  return store.inWorkspace(async (folder) => {
    const png = join(folder, 'first.png')
    await store.withFile(id, name, (peek) => firstFrame(peek, png, signal))
    const pixels = await readPhotoHeader(png)
      .then((frame) => decodePhoto(frame, frame.autoOrient, signal))
      .catch(blameTool)
    return describePicture(work, pixels)
  })
}

export async function remakePeekThumb(work: Work): Promise<void> {
  await describePeek(
    work,
    (await work.store.has(work.id, OPENING)) ? OPENING : WHOLE.peek
  )
}

/** Checks all of a peek, and encodes as much as it needs to go live. */
export async function openPeek(work: Work, plan: EncodePlan): Promise<PeekOpening> {
  const { store, id, signal } = work
  const durationSec = roundDuration(plan.seconds)
  const isEncoded = await store.has(id, WHOLE.peek)
  const inOneGo = isEncoded || freezePoints(durationSec).length === 0
  const [first, seconds] = inOneGo ? [WHOLE.peek, plan.seconds] : [OPENING, FREE_PEEK_SEC]
  const [name, part] = isEncoded ? [WHOLE.peek, { ...plan, startSec: 0 }] : [SOURCE, plan]

  const judgement = new Judgement(work.judge, signal)
  const [, picture] = await withClip(work, name, part, toOpen, (clip) =>
    // The check comes first: only its failure can show that the file is to blame.
    together([
      checkClip(work, clip, judgement),
      makeOnce(work, first, (target) =>
        encodePeek({ ...clip, seconds }, target, { signal })
      ).then(() => describePeek(work, first)),
    ])
  )
  const verdict = await judgement.verdict()
  // A moderator needs all of a peek that the check did not approve.
  const whole = inOneGo || verdict !== 'approve'
  if (whole) await finishPeek(work, plan)
  return { info: { ...picture, durationSec }, verdict, whole }
}

/** Encodes the whole peek, and lets its source go. */
export async function finishPeek(work: Work, plan: EncodePlan): Promise<void> {
  const { store, id, signal } = work
  const onFrames = (count: number): void => work.onProgress(count / frameCount(plan))
  await makeOnce(work, WHOLE.peek, (target) =>
    withClip(work, SOURCE, plan, toFinish, (clip) =>
      encodePeek(clip, target, { signal, background: true, onFrames })
    )
  )
  await store.remove(id, SOURCE)
}
