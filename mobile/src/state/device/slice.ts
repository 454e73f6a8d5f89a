import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

/** What is true of this device right now. None of it is stored. */
type DeviceState = {
  online: boolean
  foreground: boolean
  /** Null until the system has been asked. */
  mayNotify: boolean | null
  muted: boolean
  /** The feed's one peek that may play. */
  peekInView: string | null
}

declare module '@/state/base/types' {
  interface AppState {
    device: DeviceState
  }
}

const initialState: DeviceState = {
  online: true,
  foreground: true,
  mayNotify: null,
  muted: true,
  peekInView: null,
}

export const device = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged: (state, { payload }: PayloadAction<Partial<DeviceState>>) =>
      Object.assign(state, payload),
  },
})

export const { deviceChanged } = device.actions
