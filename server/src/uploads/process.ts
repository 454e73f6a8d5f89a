import sharp from 'sharp'
import { settleAvatar } from '../accounts/avatars'
import type { Verdict } from '../check/verdict'
import type { Context } from '../context'
import { AVATAR, THUMB } from '../media/keys'
import { frameOf } from '../media/photo'
import { settleMoment } from '../moments/lifecycle'
import { processPeek } from './process-peek'
import type { Job } from './queue'

async function judgePicture({ checker }: Context, file: string): Promise<Verdict> {
  return checker.judge(await frameOf(sharp(file)))
}

export async function processUpload(
  ctx: Context,
  job: Job,
  signal: AbortSignal
): Promise<void> {
  const { mediaId: id, kind } = job
  // A crash can fall between a verdict and the end of its job.
  const table = kind === 'avatar' ? 'avatars' : 'moments'
  if (!ctx.db.value(`SELECT 1 FROM ${table} WHERE id = ? AND status = 'pending'`, id))
    return

  if (kind === 'peek') await processPeek(ctx, job, signal)
  else if (kind === 'photo')
    settleMoment(
      ctx,
      id,
      await (job.verdict ?? judgePicture(ctx, ctx.store.path(id, THUMB)))
    )
  else await settleAvatar(ctx, id, await judgePicture(ctx, ctx.store.path(id, AVATAR)))
}
