import { existsSync } from 'node:fs'
import { rm } from 'node:fs/promises'
import { join } from 'node:path'
import { roundDuration } from '@moments/core'
import { strictest, type Verdict } from '../check/verdict'
import type { Context } from '../context'
import { prepareCut } from '../media/cuts'
import { VideoToolStopped } from '../media/ffmpeg'
import { SOURCE, THUMB, WHOLE } from '../media/keys'
import { renderPicture } from '../media/photo'
import { type EncodePlan, probeVideo } from '../media/probe'
import { encodePeek, firstFrame, samplePeek } from '../media/video'
import { unlockOf } from '../moments/access'
import { rejectMoment, settleMoment } from '../moments/lifecycle'
import { FileFault } from '../moments/rejections'
import { discardMedia } from './discard'
import type { Job } from './queue'

/** A video that has had ffmpeg killed on this attempt or a later one is given up on. */
const LAST_ATTEMPT = 3

/** Encodes the source, unless an earlier attempt did, and passes on a frame of each second. */
async function encodeOnce(
  { store }: Context,
  job: Job,
  signal: AbortSignal,
  onFrame: (frame: Buffer) => void
): Promise<void> {
  const source = store.path(job.mediaId, SOURCE)
  const master = store.path(job.mediaId, WHOLE.peek)
  if (existsSync(master)) await samplePeek(master, signal, onFrame)
  else {
    await store.inWorkspace(async (folder) => {
      const encoded = join(folder, WHOLE.peek)
      await encodePeek(source, encoded, job.plan as EncodePlan, signal, onFrame)
      await store.keep(encoded, job.mediaId, signal)
    })
  }
  await rm(source, { force: true })
}

/** Records the encoded peek's length, and its look from the first frame, which is never locked. */
function describe(ctx: Context, id: string, signal: AbortSignal): Promise<void> {
  const { store } = ctx
  const master = store.path(id, WHOLE.peek)
  return store.inWorkspace(async (folder) => {
    const [{ seconds }, look] = await Promise.all([
      probeVideo(master),
      firstFrame(master, join(folder, SOURCE)).then(() => renderPicture(folder, 'peek')),
    ])
    await store.keep(join(folder, THUMB), id, signal)
    signal.throwIfAborted()
    const peek = {
      id,
      kind: 'peek',
      durationSec: roundDuration(seconds),
      totalTicMinutes: 0,
    } as const
    ctx.db.run(
      `UPDATE moments SET width = :width, height = :height, placeholder = :placeholder,
         duration_sec = :durationSec, fully_unlocked = :unlocked
       WHERE id = :id`,
      { ...look, ...peek, unlocked: Number(unlockOf(peek).fullyUnlocked) }
    )
    prepareCut(ctx, peek)
  })
}

export async function processPeek(
  ctx: Context,
  job: Job,
  signal: AbortSignal
): Promise<void> {
  const id = job.mediaId
  // Frames go to the checker one at a time, so a photo's turn is never far off.
  let verdict: Promise<Verdict> | undefined
  const judge = (frame: Buffer): void => {
    verdict = Promise.resolve(verdict).then(async (soFar = 'approve') => {
      signal.throwIfAborted()
      return soFar === 'reject' ? soFar : strictest(soFar, await ctx.checker.judge(frame))
    })
    // A failure is met below, once the encode has been kept for the next attempt.
    verdict.catch(() => {})
  }

  try {
    await encodeOnce(ctx, job, signal, judge)
    if (!verdict) throw new FileFault('damaged_video')
    await describe(ctx, id, signal)
    settleMoment(ctx, id, await verdict)
  } catch (error) {
    const hopeless = error instanceof VideoToolStopped && job.attempts + 1 >= LAST_ATTEMPT
    const fault = hopeless ? new FileFault('video_too_heavy') : error
    if (signal.aborted || !(fault instanceof FileFault)) throw error
    await discardMedia(ctx, () => {
      ctx.db.run('UPDATE moments SET width = NULL, height = NULL WHERE id = ?', id)
      rejectMoment(ctx, id, fault.code)
      return [id]
    })
  }
}
