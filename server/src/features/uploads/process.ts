// One attempt at a job, and what follows from its result or its failure.
import type { Logger } from 'pino'
import { FileFault, MediaGone } from '../../media/faults'
import { SOURCE } from '../../media/keys'
import type { MediaRunner } from '../../media/tasks'
import { applyAvatarVerdict, removeAvatars } from '../../records/avatars'
import type { RecordsAndMedia } from '../../records/media-folders'
import type { Rejection } from '../../records/moments/rejections'
import {
  applyMomentVerdict,
  describeMoment,
  rejectFile,
  rejectMoment,
} from '../../records/moments/write'
import {
  beginRest,
  endTurn,
  isJobWanted,
  type Job,
  postponeJob,
  removeJob,
  setJobAside,
} from '../../records/upload-jobs'
import { isOutage } from '../../records/upload-outage'

export type Processing = RecordsAndMedia & { media: MediaRunner; log: Logger }
type Attempt = { signal: AbortSignal; onProgress: (share: number) => void }

/** With the back-off between them, these take about nine minutes. */
export const MAX_FAILURES = 15

function isUndecided({ db }: Processing, { kind, mediaId }: Job): boolean {
  const table = kind === 'avatar' ? 'avatars' : 'moments'
  return !!db.value(`SELECT 1 FROM ${table} WHERE id = ? AND status = 'pending'`, mediaId)
}

async function runJob(needs: Processing, job: Job, attempt: Attempt): Promise<void> {
  const { db, media } = needs
  const { mediaId: id, plan } = job
  if (job.lane === 'rests') {
    await media.run({ type: 'peekRest', id, plan }, attempt)
  } else if (!isUndecided(needs, job)) {
    // A crash can fall between an avatar's verdict and the end of its job.
  } else if (job.kind === 'avatar') {
    const { verdict } = await media.run({ type: 'avatar', id }, attempt)
    if (!isJobWanted(db, id)) return
    await applyAvatarVerdict(needs, id, verdict)
  } else {
    const { info, verdict, whole } =
      job.kind === 'peek'
        ? await media.run({ type: 'peekOpening', id, plan }, attempt)
        : { ...(await media.run({ type: 'photo', id }, attempt)), whole: true }
    return db.transaction(() => {
      if (!isJobWanted(db, id)) return
      if (whole) removeJob(needs, id)
      else beginRest(db, id)
      describeMoment(needs, id, info)
      applyMomentVerdict(needs, id, verdict)
    })
  }
  removeJob(needs, id)
}

/** Why trying again cannot help, if that is certain. */
async function finalReason(
  { store }: Processing,
  job: Job,
  error: unknown
): Promise<Rejection | undefined> {
  // A live peek has been decoded from end to end already.
  if (error instanceof FileFault && job.lane !== 'rests') return error.code
  if (!(error instanceof MediaGone)) return undefined
  const mayBeThere = await store.has(job.mediaId, SOURCE).catch(() => true)
  return mayBeThere ? undefined : 'files_lost'
}

async function giveUp(needs: Processing, job: Job, why: Rejection): Promise<void> {
  if (job.kind !== 'avatar') return rejectFile(needs, job.mediaId, why)
  await removeAvatars(needs, 'id = ?', job.mediaId)
  needs.events.raise('account.changed', { user: job.owner })
}

function tryLater(needs: Processing, job: Job, err: unknown): void {
  const { mediaId, kind } = job
  const failures = job.failures + (isOutage(err) ? 0 : 1)
  const details = { err, kind, attempts: job.attempts + 1 }
  if (failures < MAX_FAILURES || job.lane === 'rests') {
    postponeJob(needs, job, failures)
    needs.log.warn(details, 'an upload will be tried again')
    return
  }
  needs.db.transaction(() => {
    setJobAside(needs, mediaId)
    if (kind !== 'avatar') rejectMoment(needs, mediaId, 'our_fault')
  })
  needs.log.error(details, 'an upload was set aside: "moments retry-uploads" retries it')
}

/** Rejects only if the outcome could not be recorded. */
export async function attemptJob(
  needs: Processing,
  job: Job,
  attempt: Attempt
): Promise<void> {
  try {
    await runJob(needs, job, attempt)
  } catch (error) {
    const reason = await finalReason(needs, job, error)
    if (attempt.signal.aborted) return
    await (reason ? giveUp(needs, job, reason) : tryLater(needs, job, error))
  }
  endTurn(needs.db, job)
}
