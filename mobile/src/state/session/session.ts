import { type BodyOf, SECOND, type Session, type SessionBody } from '@moments/core'
import { Image } from 'expo-image'
import { abandonToken, revokeAbandonedTokens } from '@/lib/auth/abandonedTokens'
import { forgetLink, pendingLink } from '@/lib/auth/pendingLink'
import { clearNotices } from '@/lib/notices/systemNotices'
import { callApi } from '@/lib/server/http'
import { clearDownloads } from '@/lib/sharing/sharing'
import { storage } from '@/lib/storage/storage'
import { readToken, saveToken } from '@/lib/storage/token'
import { clearToasts } from '@/lib/ui/toast'
import { accountChanged, signedOut } from '@/state/account/slice'
import { api } from '@/state/base/api'
import type { Thunk } from '@/state/base/types'
import { eraseDraft } from '@/state/posting/erase'

/** Says nothing of who signed in here, and so outlasts a sign-out. */
const DEVICE_KEY = 'deviceKey'

function startSession({ token, user, deviceKey }: Session, isNew = false): Thunk {
  return async (dispatch) => {
    await saveToken(token)
    if (deviceKey) storage.set(DEVICE_KEY, deviceKey)
    revokeAbandonedTokens()
    // A moment's time is running, so whoever joined for one goes straight to it.
    const settingUp = !user.handle || (isNew && pendingLink()?.kind !== 'moment')
    dispatch(accountChanged({ user, settingUp }))
  }
}

export function signIn(given: SessionBody): Thunk {
  return async (dispatch) => {
    const body = { ...given, deviceKey: storage.getString(DEVICE_KEY) }
    await dispatch(
      startSession(await callApi('POST /auth/session', { body }), given.create)
    )
  }
}

export function recoverAccount(given: BodyOf<'POST /auth/recovery'>): Thunk {
  return async (dispatch) => {
    const body = { ...given, deviceKey: storage.getString(DEVICE_KEY) }
    await dispatch(startSession(await callApi('POST /auth/recovery', { body })))
  }
}

/** Removes all trace of the account from this device, except its drafts. */
export function forgetSession(): Thunk {
  return async (dispatch) => {
    const erased = saveToken(null)
    forgetLink()
    clearToasts()
    dispatch(signedOut())
    dispatch(api.util.resetApiState())
    clearDownloads()
    const images = [Image.clearDiskCache(), Image.clearMemoryCache()]
    await Promise.all([erased, clearNotices(), ...images])
  }
}

/** Works offline too. The token is then forgotten here, and revoked at the next contact. */
export function signOut(): Thunk {
  return async (dispatch) => {
    const token = readToken()
    await callApi('DELETE /auth/session', { timeoutMs: 5 * SECOND }).catch(
      () => token && abandonToken(token)
    )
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
      ...own.map((draft) => dispatch(eraseDraft(draft))),
    ])
  }
}
