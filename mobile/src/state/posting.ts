import { MAX_PEEK_SEC, roundDuration } from '@moments/core'
import { nanoid } from '@reduxjs/toolkit'
import type { Captured } from '@/lib/captured'
import { draftFileUri, dropDraftFile, keepDraftFile } from '@/lib/files'
import { asRefusal } from '@/lib/http'
import { say } from '@/lib/toast'
import { upload } from '@/lib/upload'
import {
  type Draft,
  draftAdded,
  draftEdited,
  draftRemoved,
  uploadProgressed,
} from './drafts'
import { ownMomentListed, topShown } from './feed'
import { momentsReceived } from './moments'
import { offerNotices } from './notifying'
import type { Thunk } from './store'

export function startDraft(
  captured: Captured,
  themeId: string | null
): Thunk<Promise<Draft>> {
  return async (dispatch, getState) => {
    const { kind, seconds } = captured
    const id = nanoid()
    const draft: Draft = {
      id,
      ownerId: getState().account.user?.id ?? '',
      kind,
      file: await keepDraftFile(id, captured),
      seconds,
      trim:
        roundDuration(seconds ?? 0) > MAX_PEEK_SEC
          ? { startSec: 0, endSec: MAX_PEEK_SEC }
          : null,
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

function formFields({
  kind,
  seconds,
  trim,
  overlayText,
  mentioned,
  themeId,
}: Draft): Record<string, string> {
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
    dispatch(topShown())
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
        say('That theme has passed, so this goes out without its badge.')
      await dispatch(discardDraft(draft))
      await dispatch(offerNotices())
    } catch (error) {
      const { status, message } = asRefusal(error)
      dispatch(draftEdited({ id, failure: status === 401 ? null : message }))
    } finally {
      dispatch(uploadProgressed({ id }))
    }
  }
}
