import { SECOND, type SessionBody } from '@moments/core'
import { Image } from 'expo-image'
import { call } from '@/lib/http'
import { clearDownloads } from '@/lib/sharing'
import { clearNotices } from '@/lib/systemNotices'
import { saveToken } from '@/lib/token'
import { accountChanged, signedOut } from './account'
import { api } from './api'
import { discardDraft } from './posting'
import type { Thunk } from './store'

export function signIn(body: SessionBody): Thunk {
  return async (dispatch) => {
    const { token, user } = await call('POST /auth/session', { body })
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
    await Promise.all([
      erased,
      clearNotices(),
      Image.clearDiskCache(),
      Image.clearMemoryCache(),
    ])
  }
}

/** Works offline too. The token is then forgotten here, and lapses on the server. */
export function signOut(): Thunk {
  return async (dispatch) => {
    await call('DELETE /auth/session', { timeoutMs: 5 * SECOND }).catch(() => {})
    await dispatch(forgetSession())
  }
}

export function deleteAccount(): Thunk {
  return async (dispatch, getState) => {
    const { id } = await call('DELETE /me')
    const own = Object.values(getState().drafts.byId).filter(
      ({ ownerId }) => ownerId === id
    )
    await Promise.all([
      dispatch(forgetSession()),
      ...own.map((draft) => dispatch(discardDraft(draft))),
    ])
  }
}
