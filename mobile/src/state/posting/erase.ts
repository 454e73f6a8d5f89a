import { dropDraftFile } from '@/lib/posting/files'
import { cutName } from '@/lib/posting/outgoing'
import { abandonUpload } from '@/lib/posting/upload'
import type { Thunk } from '@/state/base/types'
import { type Draft, draftEdited, draftRemoved } from './slice'

/** Forgets what was sent of a draft, here and on the server. */
export function dropUpload({ id, file, upload }: Draft): Thunk {
  return async (dispatch) => {
    dispatch(draftEdited({ id, upload: null }))
    if (upload?.id) abandonUpload(upload.id)
    await dropDraftFile(cutName(file))
  }
}

/** Removes a draft and its files from this device. A moment that it made is left alone. */
export function eraseDraft(draft: Draft): Thunk {
  return async (dispatch) => {
    dispatch(draftRemoved(draft.id))
    await Promise.all([dropDraftFile(draft.file), dispatch(dropUpload(draft))])
  }
}
