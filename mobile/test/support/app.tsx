// Runs the whole app, from its route files down, on fake timers.
import NetInfo from '@react-native-community/netinfo'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { ExpoRoot, router } from 'expo-router'
import requireContext from 'expo-router/build/testing-library/require-context-ponyfill'
import { AccessibilityInfo, AppState } from 'react-native'
import { setUpTests } from 'react-native-reanimated'
import '@/background'
import { device, deviceChanged } from '@/state/device/slice'
import { eraseDraft } from '@/state/posting/erase'
import { forgetSession, signIn } from '@/state/session/session'
import { store } from '@/state/store'
import { resetServer, server } from './server'

export * from './server'
export { act, fireEvent, screen }

setUpTests({ fps: 20 })
jest.useFakeTimers()
process.env.EXPO_ROUTER_IMPORT_MODE = 'sync'
const routeFiles = requireContext(`${__dirname}/../../src/app`)

const appStateListeners = new Set()
AppState.addEventListener = (_event, listener) => {
  appStateListeners.add(listener)
  return { remove: () => appStateListeners.delete(listener) }
}

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms))

/** Does something, and lets the app answer. */
export async function after(step) {
  await act(async () => void step())
  await wait(100)
}

export async function launch(feed = [], replies = {}) {
  AppState.currentState = 'active'
  resetServer(feed)
  Object.assign(server.replies, replies)
  await wait(10)
  await store.dispatch(signIn({}))
  render(<ExpoRoot context={routeFiles} location="/" />)
  for (let round = 0; round < 4; round++) await wait(200)
}

export const button = (name) => screen.getByRole('button', { name })
export const press = (name) => after(() => fireEvent.press(button(name)))
export const visit = (path) => after(() => router.push(path))
export const emit = (event) => after(() => server.sockets.at(-1).emit(event))
export const setAppState = (state) =>
  after(() => {
    AppState.currentState = state
    for (const listener of [...appStateListeners]) listener(state)
  })
export const setOnline = (isConnected) =>
  after(() => NetInfo.addEventListener.mock.lastCall[0]({ isConnected }))
export const lastToast = () =>
  AccessibilityInfo.announceForAccessibility.mock.lastCall?.[0]

afterEach(async () => {
  for (const draft of Object.values(store.getState().drafts.byId))
    await after(() => store.dispatch(eraseDraft(draft)))
  await after(() => store.dispatch(forgetSession()))
  await after(() => store.dispatch(deviceChanged(device.getInitialState())))
  jest.clearAllMocks()
})
