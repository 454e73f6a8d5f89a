import type { NotificationPrefs, Theme, User } from '@moments/core'
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { replyTo } from './api'

type AccountState = {
  user: User | null
  prefs: NotificationPrefs | null
  theme: Theme | null
  /** The link to open once Sign-in and Profile setup are done. */
  destination: string | null
  hasGivenTic: boolean
}

const initialState: AccountState = {
  user: null,
  prefs: null,
  theme: null,
  destination: null,
  hasGivenTic: false,
}

/** Empties every slice but the drafts. */
export const signedOut = createAction('signedOut')

export const account = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountChanged: (state, { payload }: PayloadAction<Partial<AccountState>>) =>
      Object.assign(state, payload),
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(replyTo('GET /me'), (state, { payload }) => ({
        ...state,
        user: payload,
      }))
      .addMatcher(replyTo('GET /me/notifications'), (state, { payload }) => ({
        ...state,
        prefs: payload,
      }))
      .addMatcher(replyTo('GET /theme/today'), (state, { payload }) => ({
        ...state,
        theme: payload,
      })),
})

export const { accountChanged } = account.actions
