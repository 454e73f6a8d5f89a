import type { Moment } from '@moments/core'
import { callApi } from '@/lib/server/http'
import { showToast } from '@/lib/ui/toast'
import type { Thunk } from '@/state/base/types'
import { ownMomentListed } from '@/state/feed/slice'
import { momentsGone, momentsReceived } from '@/state/moments/slice'
import { offerNotices } from '@/state/notices/delivery'
import { dropUpload, eraseDraft } from './erase'
import { type Draft, draftEdited, newVersion, selectOwnDraft } from './slice'

/** A draft is kept until its moment is live, and is offered again if it never will be. */
export function settle(draft: Draft, { status, rejection }: Moment): Thunk {
  return async (dispatch) => {
    const { id, intent } = draft
    if (status === 'live' || status === 'expired') await dispatch(eraseDraft(draft))
    else if (rejection && intent === 'publish')
      dispatch(draftEdited({ id, intent: 'edit', failure: rejection.message }))
  }
}

/** Puts the moment that a draft became in its place in the feed. */
export function adopt(draft: Draft, moment: Moment): Thunk {
  return async (dispatch) => {
    const { id, upload, themeId, intent } = draft
    const posted = { momentId: moment.id, intent: 'publish', failure: null } as const
    dispatch(momentsReceived([moment]))
    if (intent === 'publish') dispatch(ownMomentListed(moment.id))
    dispatch(draftEdited({ id, ...posted }))
    if (themeId && !moment.themeId)
      showToast('That theme has passed, so this goes out without its badge.')
    await dispatch(dropUpload({ ...draft, upload: upload && { ...upload, id: null } }))
    void dispatch(offerNotices())
  }
}

/** Asks the server what became of a draft. Gives whether it became a moment. */
export function askAfter({ id, key }: Draft): Thunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const { state, moment } = await callApi('GET /drafts/:key', { id: key })
    const draft = selectOwnDraft(getState(), id)
    if (draft?.key !== key) return false
    if (moment && moment.status !== 'deleted') {
      await dispatch(draft.momentId ? settle(draft, moment) : adopt(draft, moment))
      return true
    }
    if (state === 'unknown' && !draft.momentId) return false
    if (state !== 'unknown' && draft.intent === 'publish') {
      // Its owner deleted the moment before it went live.
      await dispatch(eraseDraft(draft))
      return true
    }
    dispatch(draftEdited({ id, ...newVersion(draft), staleKey: null, intent: 'edit' }))
    return false
  }
}

/** Deletes whatever an earlier version of a draft made, and bars it from arriving late. */
export function withdraw({ id, staleKey }: Draft): Thunk {
  return async (dispatch) => {
    const { moment } = await callApi('DELETE /drafts/:key', { id: staleKey ?? '' })
    if (moment) dispatch(momentsGone([moment.id]))
    dispatch(draftEdited({ id, staleKey: null }))
  }
}
