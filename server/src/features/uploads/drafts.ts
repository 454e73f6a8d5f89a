// A draft is known to the server only by the Idempotency-Key that it is sent under.
import { hash } from 'node:crypto'
import type { DraftOutcome, UploadFields } from '@moments/core'
import type { Db } from '../../base/db'
import { ApiError, invalid } from '../../base/errors'
import type { Handlers } from '../../base/router'
import { deleteByOwner } from '../../records/deleting'
import type { Records } from '../../records/events'
import type { RecordsAndMedia } from '../../records/media-folders'
import { presentMoment } from '../../records/moments/present'
import { findMoment, type MomentRecord } from '../../records/moments/read'
import { historyOfKey, recordKey } from '../../records/upload-keys'

const MAX_KEY_LENGTH = 200

export function checkedKey(key: string): string {
  if (key.length <= MAX_KEY_LENGTH) return key
  throw invalid('', `An Idempotency-Key has at most ${MAX_KEY_LENGTH} characters.`)
}

/** What the sender chose, whichever way the bytes came. */
export function digestOf(fields: UploadFields): string {
  const { kind, overlayText, mentions = [], audience, themeId } = fields
  const trim = [fields.trimStartSec ?? 0, fields.trimEndSec]
  const choices = [
    kind,
    overlayText || null,
    [...mentions].sort(),
    audience,
    themeId,
    trim,
  ]
  return hash('sha256', JSON.stringify(choices), 'base64')
}

/** The moment that this request has made before. Refuses a discarded key, and an edit. */
export function earlierMoment(
  db: Db,
  owner: number,
  key: string | null,
  fields: UploadFields
): MomentRecord | undefined {
  if (!key) return undefined
  const { momentId, digest, isDiscarded } = historyOfKey(db, owner, key)
  if (isDiscarded) throw new ApiError(410, 'draft_discarded', 'That draft was discarded.')
  if (digest && digest !== digestOf(fields))
    throw new ApiError(
      409,
      'key_reused',
      'That draft was already posted, before these changes. Post them under a new Idempotency-Key.'
    )
  return momentId ? findMoment(db, owner, momentId) : undefined
}

function outcomeOf(needs: Records, owner: number, key: string): DraftOutcome {
  const { momentId, isDiscarded } = historyOfKey(needs.db, owner, key)
  const record = momentId && findMoment(needs.db, owner, momentId)
  const moment = record ? presentMoment(needs, owner, record) : null
  if (isDiscarded) return { state: 'discarded', moment }
  return { state: moment ? 'posted' : 'unknown', moment }
}

export const draftRoutes = {
  'GET /drafts/:key': (needs, { viewer, params }) =>
    outcomeOf(needs, viewer.pk, params.key),

  'DELETE /drafts/:key': async (needs, { viewer: { pk: owner }, params }) => {
    const key = checkedKey(params.key)
    recordKey(needs, owner, key, null)
    const { momentId } = historyOfKey(needs.db, owner, key)
    const record = momentId && findMoment(needs.db, owner, momentId)
    if (record && record.status !== 'deleted') await deleteByOwner(needs, record)
    return outcomeOf(needs, owner, key)
  },
} satisfies Handlers<RecordsAndMedia>
