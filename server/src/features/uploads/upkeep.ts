import { DAY } from '@moments/core'
import { removeAvatars } from '../../records/avatars'
import type { Records } from '../../records/events'
import type { RecordsAndMedia } from '../../records/media-folders'
import { requeueMoment } from '../../records/moments/write'
import { forgetOldCharges } from '../../records/upload-allowance'
import { resumeJobsSetAside } from '../../records/upload-jobs'
import { forgetOldKeys } from '../../records/upload-keys'
import { type Intake, removeUnwantedResumables } from './incoming'

/** As long as a rejected moment is kept, which is how one that was set aside ends. */
const SET_ASIDE_MS = 7 * DAY

export async function tidyUploads(needs: Intake & RecordsAndMedia): Promise<void> {
  await removeUnwantedResumables(needs)
  forgetOldCharges(needs)
  forgetOldKeys(needs)
  await removeAvatars(
    needs,
    'id IN (SELECT media_id FROM upload_jobs WHERE set_aside_at <= ?)',
    needs.clock() - SET_ASIDE_MS
  )
}

/** The operator's command. A running server finds the jobs within a second. */
export function retryUploads(records: Records): string {
  const count = records.db.transaction(() => {
    const ids = resumeJobsSetAside(records.db)
    for (const id of ids) requeueMoment(records, id)
    return ids.length
  })
  return `Uploads put back in the queue: ${count}.`
}
