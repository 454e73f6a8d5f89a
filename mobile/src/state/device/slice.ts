import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { AppState } from '@/state/base/types'

/** What is true of this device right now. None of it is stored. */
type DeviceState = {
  online: boolean
  /** Whether the server answers. Null until the first try is over. */
  reachable: boolean | null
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
  reachable: null,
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

/** Why the server cannot be used right now, if it cannot. */
export function selectOutage({ device }: AppState): 'offline' | 'unreachable' | null {
  if (!device.online) return 'offline'
  return device.reachable === false ? 'unreachable' : null
}
