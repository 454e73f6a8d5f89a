import { MAX_PEEK_SEC } from '@moments/core'
import { shallowEqual } from 'react-redux'
import { refuseOversize } from '@/lib/posting/captured'
import { draftFileUri, openBytes } from '@/lib/posting/files'
import { prepareOutgoing } from '@/lib/posting/outgoing'
import { claimUpload, sendBytes } from '@/lib/posting/upload'
import { AppError, toAppError } from '@/lib/server/http'
import type { Thunk } from '@/state/base/types'
import { dropUpload } from './erase'
import { adopt, askAfter } from './outcome'
import { type Activity, activityChanged, type Draft, draftEdited } from './slice'

type Upload = NonNullable<Draft['upload']>
export type Attempt = { signal: AbortSignal; onAccepted: (bytes: number) => void }

function formFields(draft: Draft, { id, cut }: Upload): Record<string, string> {
  const { kind, overlayText, mentioned, themeId, audience } = draft
  // A recording can run a little past the limit, and an unread clip far past it.
  const kept = cut ?? (kind === 'peek' ? { startSec: 0, endSec: MAX_PEEK_SEC } : null)
  return {
    kind,
    overlayText,
    mentions: JSON.stringify(mentioned.map((friend) => friend.id)),
    themeId: themeId ?? '',
    audience: audience ?? '',
    trimStartSec: kept?.startSec.toFixed(3) ?? '',
    trimEndSec: kept?.endSec.toFixed(3) ?? '',
    uploadId: id ?? '',
  }
}

/** One attempt at making a draft a moment, from wherever the last one stopped. */
export function send(start: Draft, { signal, onAccepted }: Attempt): Thunk {
  return async (dispatch, getState) => {
    const { id } = start
    const latest = (): Draft => getState().drafts.byId[id] ?? start
    function save(change: Partial<Draft>): void {
      if (signal.aborted) throw new AppError('Stopped.')
      dispatch(draftEdited({ id, ...change }))
    }
    function show(to: Activity): void {
      if (!shallowEqual(to, getState().drafts.activity[id]))
        dispatch(activityChanged({ id, to }))
    }

    if (start.claimed && (await dispatch(askAfter(start)))) return
    if (!start.upload || !shallowEqual(start.upload.trim, start.trim)) {
      show({ stage: 'preparing' })
      await dispatch(dropUpload(start))
      const outgoing = await prepareOutgoing(start, signal)
      save({ upload: { ...outgoing, trim: start.trim, id: null } })
    }
    const upload = latest().upload as Upload
    const uri = await draftFileUri(upload.file)
    refuseOversize(start.kind, (await openBytes(uri)).size)
    try {
      await sendBytes({
        uri,
        uploadId: upload.id,
        signal,
        onAccepted,
        onCreated: (uploadId) => save({ upload: { ...upload, id: uploadId } }),
        onProgress: (sent) => show({ stage: 'sending', percent: Math.floor(sent * 100) }),
      })
      save({ claimed: true })
      const fields = formFields(start, latest().upload as Upload)
      const moment = await claimUpload(start.key, fields, signal)
      if (!signal.aborted) await dispatch(adopt(latest(), moment))
    } catch (error) {
      // The upload has expired or was used, so the next attempt makes a new one.
      if (toAppError(error).status === 404) save({ upload: { ...upload, id: null } })
      throw error
    }
  }
}
