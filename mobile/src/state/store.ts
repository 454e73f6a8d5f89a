import {
  combineReducers,
  configureStore,
  type Reducer,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit'
import { useDispatch, useSelector } from 'react-redux'
import {
  createTransform,
  type PersistConfig,
  persistReducer,
  persistStore,
} from 'redux-persist'
import { tokenRefused } from '@/lib/http'
import { storage } from '@/lib/storage'
import { readToken } from '@/lib/token'
import { account, signedOut } from './account'
import { api } from './api'
import { device } from './device'
import { drafts } from './drafts'
import { feed, topShown } from './feed'
import { type MomentsState, moments } from './moments'
import { notices } from './notices'
import { forgetSession } from './session'

const disk = {
  getItem: async (key: string): Promise<string | undefined> => storage.getString(key),
  setItem: async (key: string, value: string): Promise<void> => storage.set(key, value),
  removeItem: async (key: string): Promise<boolean> => storage.remove(key),
}

function stored<State>(
  key: string,
  reducer: Reducer<State>,
  options?: Partial<PersistConfig<State>>
): Reducer<State> {
  return persistReducer(
    { key, version: 1, storage: disk, timeout: 0, ...options },
    reducer
  ) as unknown as Reducer<State>
}

function untilSignOut<State>(reducer: Reducer<State>): Reducer<State> {
  return (state, action) => reducer(signedOut.match(action) ? undefined : state, action)
}

/** The offline copy: the feed's first page, and the user's own live moments. */
const offlineCopy = createTransform(
  (byId: MomentsState['byId']): MomentsState['byId'] => {
    const state: AppState = store.getState()
    return Object.fromEntries(
      Object.entries(byId).filter(
        ([id, { ownerId, status }]) =>
          state.feed.top?.ids.includes(id) ||
          (ownerId === state.account.user?.id && status === 'live')
      )
    )
  },
  null
)

const reducer = combineReducers({
  api: api.reducer,
  device: device.reducer,
  account: stored('account', untilSignOut(account.reducer)),
  notices: stored('notices', untilSignOut(notices.reducer)),
  feed: stored('feed', untilSignOut(feed.reducer), { whitelist: ['top'] }),
  moments: stored('moments', untilSignOut(moments.reducer), {
    whitelist: ['byId'],
    transforms: [offlineCopy],
  }),
  drafts: stored('drafts', drafts.reducer, { whitelist: ['byId'] }),
})

export type AppState = ReturnType<typeof reducer>
export type Thunk<Result = Promise<void>> = ThunkAction<
  Result,
  AppState,
  undefined,
  UnknownAction
>

export const store = configureStore({
  reducer,
  middleware: (defaults) => defaults({ serializableCheck: false }).concat(api.middleware),
})

export const persistor = persistStore(store, null, () => {
  // A restored phone can bring back the account without its token, and a reinstall the reverse.
  if (Boolean(store.getState().account.user) !== Boolean(readToken()))
    void store.dispatch(forgetSession())
  store.dispatch(topShown())
})

tokenRefused.on(() => store.dispatch(forgetSession()))

export const useAppDispatch = useDispatch.withTypes<typeof store.dispatch>()
export const useAppSelector = useSelector.withTypes<AppState>()
