import { combineReducers, configureStore, type Reducer } from '@reduxjs/toolkit'
import { useDispatch, useSelector } from 'react-redux'
import {
  createTransform,
  type PersistConfig,
  persistReducer,
  persistStore,
} from 'redux-persist'
import { tokenRefused } from '@/lib/server/http'
import { keepPictures } from '@/lib/server/keepPictures'
import { disk } from '@/lib/storage/disk'
import { readToken } from '@/lib/storage/token'
import { account, signedOut } from './account/slice'
import { api } from './base/api'
import type { AppState } from './base/types'
import { device } from './device/slice'
import { showFeedTop } from './feed/api'
import { feed } from './feed/slice'
import { type MomentsState, moments } from './moments/slice'
import { notices } from './notices/slice'
import { drafts } from './posting/slice'
import { DRAFT_STORAGE } from './posting/storage'
import { forgetSession } from './session/session'
import { isKeptOffline } from './sync/dropUnusedMoments'
import { selectFeedPictures } from './sync/feedPictures'
import { tics } from './tics/slice'

function persisted<State>(
  key: string,
  reducer: Reducer<State>,
  options?: Partial<PersistConfig<State>>
): Reducer<State> {
  return persistReducer(
    { key, version: 1, storage: disk, timeout: 0, ...options },
    reducer
  ) as unknown as Reducer<State>
}

function resetOnSignOut<State>(reducer: Reducer<State>): Reducer<State> {
  return (state, action) => reducer(signedOut.match(action) ? undefined : state, action)
}

const offlineCopy = createTransform(
  (byId: MomentsState['byId']): MomentsState['byId'] =>
    Object.fromEntries(
      Object.entries(byId).filter(([, moment]) => isKeptOffline(store.getState(), moment))
    ),
  null
)

const reducer: Reducer<AppState> = combineReducers({
  api: api.reducer,
  device: device.reducer,
  account: persisted('account', resetOnSignOut(account.reducer)),
  notices: persisted('notices', resetOnSignOut(notices.reducer)),
  feed: persisted('feed', resetOnSignOut(feed.reducer), { whitelist: ['top'] }),
  moments: persisted('moments', resetOnSignOut(moments.reducer), {
    whitelist: ['byId'],
    transforms: [offlineCopy],
  }),
  tics: persisted('tics', resetOnSignOut(tics.reducer), { whitelist: ['knowsTheHold'] }),
  drafts: persisted('drafts', drafts.reducer, DRAFT_STORAGE),
})

export const store = configureStore({
  reducer,
  middleware: (defaults) => defaults({ serializableCheck: false }).concat(api.middleware),
})

let keptPictures: string[] | undefined

/** A picture leaves the device with its moment, whether that ends, is deleted or signs out. */
function keepFeedPictures(): void {
  const pictures = selectFeedPictures(store.getState())
  if (pictures !== keptPictures) keepPictures(pictures)
  keptPictures = pictures
}

export const persistor = persistStore(store, null, () => {
  // A restored phone can bring back the account without its token, and a reinstall the reverse.
  if (Boolean(store.getState().account.user) !== Boolean(readToken()))
    void store.dispatch(forgetSession())
  store.dispatch(showFeedTop())
  keepFeedPictures()
  store.subscribe(keepFeedPictures)
})

tokenRefused.on(() => store.dispatch(forgetSession()))

export const useAppDispatch = useDispatch.withTypes<typeof store.dispatch>()
export const useAppSelector = useSelector.withTypes<AppState>()
