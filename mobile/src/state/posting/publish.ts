import { MAX_PEEK_SEC, roundDuration } from '@moments/core'
import { nanoid } from '@reduxjs/toolkit'
import type { Captured } from '@/lib/posting/captured'
import { draftFileUri, dropDraftFile, keepDraftFile } from '@/lib/posting/files'
import { upload } from '@/lib/posting/upload'
import { toAppError } from '@/lib/server/http'
import { showToast } from '@/lib/ui/toast'
import type { Thunk } from '@/state/base/types'
import { showFeedTop } from '@/state/feed/api'
import { ownMomentListed } from '@/state/feed/slice'
import { momentsReceived } from '@/state/moments/slice'
import { offerNotices } from '@/state/notices/delivery'
import {
  type Draft,
  draftAdded,
  draftEdited,
  draftRemoved,
  uploadProgressed,
} from './slice'

export function startDraft(
  captured: Captured,
  themeId: string | null
): Thunk<Promise<Draft>> {
  return async (dispatch, getState) => {
    const { kind, seconds } = captured
    const isTooLong = roundDuration(seconds ?? 0) > MAX_PEEK_SEC
    const id = nanoid()
    const draft: Draft = {
      id,
      ownerId: getState().account.user?.id ?? '',
      kind,
      file: await keepDraftFile(id, captured),
      seconds,
      trim: isTooLong ? { startSec: 0, endSec: MAX_PEEK_SEC } : null,
      overlayText: '',
      mentioned: [],
      themeId,
      failure: null,
    }
    dispatch(draftAdded(draft))
    return draft
  }
}

export function discardDraft({ id, file }: Draft): Thunk {
  return async (dispatch) => {
    dispatch(draftRemoved(id))
    await dropDraftFile(file)
  }
}

function formFields(draft: Draft): Record<string, string> {
  const { kind, seconds, trim, overlayText, mentioned, themeId } = draft
  return {
    kind,
    overlayText,
    mentions: JSON.stringify(mentioned.map(({ id }) => id)),
    themeId: themeId ?? '',
    trimStartSec: String(trim?.startSec ?? ''),
    // A recording stopped at the limit can run a little past it.
    trimEndSec: String(trim?.endSec ?? (seconds ? MAX_PEEK_SEC : '')),
  }
}

/** Uploads a draft. Whatever goes wrong, the draft stays, with the reason on it. */
export function publishDraft(draft: Draft): Thunk {
  return async (dispatch, getState) => {
    const { id } = draft
    if (getState().drafts.progress[id] !== undefined) return
    dispatch(uploadProgressed({ id, percent: 0 }))
    dispatch(draftEdited({ id, failure: null }))
    dispatch(showFeedTop())
    try {
      const moment = await upload('POST /moments', await draftFileUri(draft.file), {
        headers: { 'Idempotency-Key': id },
        fields: formFields(draft),
        onProgress: (fraction) =>
          dispatch(uploadProgressed({ id, percent: Math.round(fraction * 100) })),
      })
      dispatch(momentsReceived([moment]))
      dispatch(ownMomentListed(moment.id))
      if (draft.themeId && !moment.themeId)
        showToast('That theme has passed, so this goes out without its badge.')
      await dispatch(discardDraft(draft))
      await dispatch(offerNotices())
    } catch (error) {
      const { status, message } = toAppError(error)
      dispatch(draftEdited({ id, failure: status === 401 ? null : message }))
    } finally {
      dispatch(uploadProgressed({ id }))
    }
  }
}
