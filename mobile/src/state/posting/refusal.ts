import type { Person } from '@moments/core'
import { type AppError, callApi, toAppError } from '@/lib/server/http'
import type { Thunk } from '@/state/base/types'
import { askAfter } from './outcome'
import { type Draft, draftEdited, selectOwnDraft } from './slice'

async function formerFriends(mentioned: Person[]): Promise<Person[]> {
  const areFormer = await Promise.all(
    mentioned.map(({ id }) =>
      callApi('GET /users/:id', { id }).then(
        ({ relation }) => relation !== 'friends',
        (error) => toAppError(error).status === 404
      )
    )
  )
  return mentioned.filter((_, index) => areFormer[index])
}

async function explain(draft: Draft, error: AppError): Promise<Partial<Draft>> {
  const former = error.field === 'mentions' ? await formerFriends(draft.mentioned) : []
  if (former.length === 0) return { failure: error.message }
  const names = former.map(({ handle }) => `@${handle}`).join(', ')
  return {
    mentioned: draft.mentioned.filter((person) => !former.includes(person)),
    failure: `You are no longer friends with ${names}. The mention is off, so you can publish now.`,
  }
}

/** Gives a refused draft back to its owner, unless an earlier attempt did make its moment. */
export function handBack(draft: Draft, error: AppError): Thunk {
  return async (dispatch, getState) => {
    if (draft.claimed && (await dispatch(askAfter(draft)))) return
    const change = await explain(draft, error)
    if (selectOwnDraft(getState(), draft.id)?.intent === 'publish')
      dispatch(draftEdited({ id: draft.id, intent: 'edit', ...change }))
  }
}
