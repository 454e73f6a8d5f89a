import sharp from 'sharp'
import type { Verdict } from '../../media/check/verdict'
import { FileFault } from '../../media/faults'
import { VideoToolStopped } from '../../media/ffmpeg'
import { AVATAR, THUMB } from '../../media/keys'
import { convertPeek, type MediaTools } from '../../media/peek'
import { frameOf } from '../../media/photo'
import type { EncodePlan } from '../../media/probe'
import { applyAvatarVerdict } from '../../records/avatars'
import type { RecordsAndMedia } from '../../records/media-folders'
import {
  applyMomentVerdict,
  describeMoment,
  rejectFile,
} from '../../records/moments/write'
import type { Job } from '../../records/upload-jobs'

type Needs = RecordsAndMedia & MediaTools

/** A video that has had ffmpeg killed on this attempt or a later one is given up on. */
const LAST_ATTEMPT = 3

async function processPeek(needs: Needs, job: Job, signal: AbortSignal): Promise<void> {
  const id = job.mediaId
  try {
    const { info, verdict } = await convertPeek(needs, id, job.plan as EncodePlan, signal)
    describeMoment(needs, id, info)
    applyMomentVerdict(needs, id, await verdict)
  } catch (error) {
    const hopeless = error instanceof VideoToolStopped && job.attempts + 1 >= LAST_ATTEMPT
    const fault = hopeless ? new FileFault('video_too_heavy') : error
    if (signal.aborted || !(fault instanceof FileFault)) throw error
    await rejectFile(needs, id, fault.code)
  }
}

export async function processUpload(
  needs: Needs,
  job: Job,
  signal: AbortSignal
): Promise<void> {
  const { db, store, checker } = needs
  const { mediaId: id, kind } = job
  const judge = async (name: string): Promise<Verdict> =>
    checker.judge(await store.withFile(id, name, (file) => frameOf(sharp(file))))
  // A crash can fall between a verdict and the end of its job.
  const table = kind === 'avatar' ? 'avatars' : 'moments'
  if (!db.value(`SELECT 1 FROM ${table} WHERE id = ? AND status = 'pending'`, id)) return

  if (kind === 'peek') await processPeek(needs, job, signal)
  else if (kind === 'photo')
    applyMomentVerdict(needs, id, await (job.verdict ?? judge(THUMB)))
  else await applyAvatarVerdict(needs, id, await judge(AVATAR))
}
