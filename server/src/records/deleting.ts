import type { RecordsAndMedia } from './media-folders'
import type { MomentRecord } from './moments/read'
import { deleteMoment, withdrawMoment } from './moments/write'
import { hasOpenReport } from './reports'

/** An owner's delete. Moderators keep sight of a moment that has an open report. */
export async function deleteByOwner(
  needs: RecordsAndMedia,
  { id, pk }: MomentRecord
): Promise<void> {
  if (hasOpenReport(needs.db, pk)) withdrawMoment(needs, id)
  else await deleteMoment(needs, id)
}
