import type { Audience } from '@moments/core'
import { nanoid } from '@reduxjs/toolkit'
import type { Captured } from '@/lib/posting/captured'
import { takeIn } from '@/lib/posting/intake'
import type { Thunk } from '@/state/base/types'
import { showFeedTop } from '@/state/feed/api'
import { momentsGone } from '@/state/moments/slice'
import { dropUpload } from './erase'
import { advance, interrupt } from './outbox'
import {
  activityChanged,
  type Draft,
  draftAdded,
  draftEdited,
  newVersion,
  selectOwnDraft,
} from './slice'
import { UNSENT } from './storage'

export function startDraft(
  captured: Captured,
  themeId: string | null
): Thunk<Promise<Draft>> {
  return async (dispatch, getState) => {
    const id = nanoid()
    const draft: Draft = {
      ...UNSENT,
      id,
      key: nanoid(),
      ownerId: getState().account.user?.id ?? '',
      ...(await takeIn(id, captured)),
      overlayText: '',
      mentioned: [],
      themeId,
      failure: null,
    }
    dispatch(draftAdded(draft))
    return draft
  }
}

/** Changes a draft's intent. Asked twice, as by a double tap, the second time does nothing. */
function redirect(id: string, from: Draft['intent'], change: Partial<Draft>): Thunk {
  return async (dispatch, getState) => {
    const draft = selectOwnDraft(getState(), id)
    if (draft?.intent !== from) return
    interrupt(id)
    dispatch(draftEdited({ id, ...newVersion(draft), failure: null, ...change }))
    dispatch(activityChanged({ id }))
    if (draft.momentId) dispatch(momentsGone([draft.momentId]))
    if (change.intent === 'publish') dispatch(showFeedTop())
    else void dispatch(dropUpload(draft))
    await dispatch(advance(id))
  }
}

/** Whatever goes wrong from here, the draft stays until its moment is live. */
export const publishDraft = (id: string, audience: Audience): Thunk =>
  redirect(id, 'edit', { intent: 'publish', audience })

/** Takes back a post that is on its way, even if it has just arrived, and keeps the draft. */
export const cancelPublishing = (id: string): Thunk =>
  redirect(id, 'publish', { intent: 'edit' })

/** The draft goes at once from sight, and from the device once nothing of it can be live. */
export const throwAwayDraft = (id: string): Thunk =>
  redirect(id, 'edit', { intent: 'discard' })
