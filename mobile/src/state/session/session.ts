import { SECOND, type SessionBody } from '@moments/core'
import { Image } from 'expo-image'
import { clearNotices } from '@/lib/notices/systemNotices'
import { callApi } from '@/lib/server/http'
import { clearDownloads } from '@/lib/sharing/sharing'
import { saveToken } from '@/lib/storage/token'
import { accountChanged, signedOut } from '@/state/account/slice'
import { api } from '@/state/base/api'
import type { Thunk } from '@/state/base/types'
import { discardDraft } from '@/state/posting/publish'

export function signIn(body: SessionBody): Thunk {
  return async (dispatch) => {
    const { token, user } = await callApi('POST /auth/session', { body })
    await saveToken(token)
    dispatch(accountChanged({ user }))
  }
}

/** Removes all trace of the account from this device, except its drafts. */
export function forgetSession(): Thunk {
  return async (dispatch) => {
    const erased = saveToken(null)
    dispatch(signedOut())
    dispatch(api.util.resetApiState())
    clearDownloads()
    const images = [Image.clearDiskCache(), Image.clearMemoryCache()]
    await Promise.all([erased, clearNotices(), ...images])
  }
}

/** Works offline too. The token is then forgotten here, and lapses on the server. */
export function signOut(): Thunk {
  return async (dispatch) => {
    await callApi('DELETE /auth/session', { timeoutMs: 5 * SECOND }).catch(() => {})
    await dispatch(forgetSession())
  }
}

export function deleteAccount(): Thunk {
  return async (dispatch, getState) => {
    const { id } = await callApi('DELETE /me')
    const own = Object.values(getState().drafts.byId).filter(
      ({ ownerId }) => ownerId === id
    )
    await Promise.all([
      dispatch(forgetSession()),
      ...own.map((draft) => dispatch(discardDraft(draft))),
    ])
  }
}
