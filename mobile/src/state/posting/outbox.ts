import { whileAwake } from '@/lib/posting/awake'
import { isRefusal, withRetries } from '@/lib/posting/patience'
import { toAppError, UNREACHABLE } from '@/lib/server/http'
import type { AppState, Thunk } from '@/state/base/types'
import { eraseDraft } from './erase'
import { askAfter, settle, withdraw } from './outcome'
import { handBack } from './refusal'
import { type Attempt, send } from './send'
import {
  activityChanged,
  type Draft,
  draftEdited,
  newVersion,
  selectOwnDraft,
  selectOwnDrafts,
} from './slice'

/** The drafts that are being worked on, each with what interrupts that work. */
const working = new Map<string, AbortController>()

export const isOnItsWay = ({ intent, momentId }: Draft): boolean =>
  intent === 'publish' && !momentId

const needsServer = (draft: Draft): boolean =>
  Boolean(draft.staleKey) || isOnItsWay(draft)

function step(id: string, attempt: Attempt): Thunk {
  return async (dispatch, getState) => {
    const latest = (): Draft | undefined => selectOwnDraft(getState(), id)
    const draft = latest()
    if (!draft || !needsServer(draft)) return
    if (draft.staleKey) return dispatch(withdraw(draft))
    await dispatch(send(draft, attempt)).catch((fault) => {
      const [error, now] = [toAppError(fault), latest()]
      if (!now || attempt.signal.aborted) throw error
      if (error.code === 'key_reused') dispatch(draftEdited({ id, ...newVersion(now) }))
      else if (isRefusal(error)) return dispatch(handBack(now, error))
      else throw error
    })
  }
}

/** Gives why the draft has to wait, if it does. */
function work(id: string, signal: AbortSignal): Thunk<Promise<string | undefined>> {
  return async (dispatch, getState) => {
    if (!getState().device.online) return UNREACHABLE
    let held = 0
    const attempt = (gainedGround: () => void): Promise<void> => {
      const onAccepted = (bytes: number): void => {
        if (bytes > held) gainedGround()
        held = Math.max(held, bytes)
      }
      return dispatch(step(id, { signal, onAccepted }))
    }
    return whileAwake(() => withRetries(attempt, signal)).then(
      () => undefined,
      (error) => (signal.aborted ? undefined : toAppError(error).message)
    )
  }
}

/** Does what is left of what a draft's owner asked for, until it is done or has to wait. */
export function advance(id: string): Thunk {
  return async (dispatch, getState) => {
    if (working.has(id)) return
    let draft = selectOwnDraft(getState(), id)
    for (; draft && needsServer(draft); draft = selectOwnDraft(getState(), id)) {
      const job = new AbortController()
      working.set(id, job)
      const reason = await dispatch(work(id, job.signal))
      working.delete(id)
      if (reason && !job.signal.aborted)
        return void dispatch(activityChanged({ id, to: { stage: 'waiting', reason } }))
    }
    if (getState().drafts.activity[id]) dispatch(activityChanged({ id }))
    if (draft?.intent === 'discard') await dispatch(eraseDraft(draft))
  }
}

/** Stops the work on one draft, or on all. It starts again if there is still reason to. */
export function interrupt(id?: string): void {
  for (const [draftId, job] of working) if (!id || id === draftId) job.abort()
}

/** Goes on with every draft that waits. */
export function resumeDrafts(): Thunk<void> {
  return (dispatch, getState) => {
    for (const { id } of selectOwnDrafts(getState())) void dispatch(advance(id))
  }
}

/** Learns what happened to posted drafts while the app was not listening. */
export function askAfterDrafts(): Thunk<Promise<unknown>> {
  return (dispatch, getState) =>
    Promise.allSettled(
      selectOwnDrafts(getState())
        .filter((draft) => draft.claimed && !needsServer(draft))
        .map((draft) => dispatch(askAfter(draft)))
    )
}

/** Changes whenever a moment that has a draft does, and so calls for `settleDrafts`. */
export const selectPostedStatuses = (state: AppState): string =>
  selectOwnDrafts(state)
    .flatMap(({ momentId: id }) => (id ? `${id} ${state.moments.byId[id]?.status}` : []))
    .join()

export function settleDrafts(): Thunk<void> {
  return (dispatch, getState) => {
    for (const draft of selectOwnDrafts(getState())) {
      if (!draft.momentId) continue
      const moment = getState().moments.byId[draft.momentId]
      if (moment) void dispatch(settle(draft, moment))
      else if (draft.intent === 'publish') dispatch(askAfter(draft)).catch(() => {})
    }
  }
}
