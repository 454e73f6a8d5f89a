import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit'
import type { api } from './api'

/** Each slice adds its own key with `declare module`, so no area imports the store. */
export interface AppState {
  api: ReturnType<typeof api.reducer>
}

export type Thunk<Result = Promise<void>> = ThunkAction<
  Result,
  AppState,
  undefined,
  UnknownAction
>
