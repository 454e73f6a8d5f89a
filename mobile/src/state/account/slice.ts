import type { NotificationPrefs, Theme, User } from '@moments/core'
import { createAction, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit'
import { accountApi } from './api'

type AccountState = {
  user: User | null
  prefs: NotificationPrefs | null
  theme: Theme | null
  /** A new account that has yet to pass Profile setup. */
  settingUp: boolean
}

declare module '@/state/base/types' {
  interface AppState {
    account: AccountState
  }
}

const initialState: AccountState = {
  user: null,
  prefs: null,
  theme: null,
  settingUp: false,
}

/** Empties every slice but the drafts. */
export const signedOut = createAction('signedOut')

const { endpoints } = accountApi
const userReplied = isAnyOf(
  endpoints.me.matchFulfilled,
  endpoints.saveProfile.matchFulfilled,
  endpoints.changePassword.matchFulfilled,
  endpoints.replaceInvite.matchFulfilled,
  endpoints.uploadAvatar.matchFulfilled,
  endpoints.removeAvatar.matchFulfilled
)
const prefsReplied = isAnyOf(
  endpoints.noticePrefs.matchFulfilled,
  endpoints.saveNoticePrefs.matchFulfilled
)

/** Keeps the latest replies about the account, since a launch without a connection needs them. */
export const account = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountChanged: (state, { payload }: PayloadAction<Partial<AccountState>>) =>
      Object.assign(state, payload),
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(userReplied, (state, { payload: user }) => ({ ...state, user }))
      .addMatcher(prefsReplied, (state, { payload: prefs }) => ({ ...state, prefs }))
      .addMatcher(endpoints.todaysTheme.matchFulfilled, (state, { payload }) => {
        state.theme = payload
      }),
})

export const { accountChanged } = account.actions
