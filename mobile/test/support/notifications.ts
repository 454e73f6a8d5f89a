import { AppState, Platform } from 'react-native'

/**
 * The system's side: what it will show, by id, and all that it has shown. `lateMs` is how long
 * Android puts off an alarm that is not exact.
 */
export const system = {
  granted: true,
  lateMs: 0,
  scheduled: new Map(),
  shown: [],
  tap: null,
}

let handler = null

export const AndroidImportance = { HIGH: 6 }
export const SchedulableTriggerInputTypes = { TIME_INTERVAL: 'timeInterval' }
export const setNotificationHandler = (next) => {
  handler = next
}
export const setNotificationChannelAsync = async () => null
export const getPermissionsAsync = async () => ({ granted: system.granted })
export const requestPermissionsAsync = getPermissionsAsync
export const getLastNotificationResponse = () => null
export const clearLastNotificationResponse = () => {}
export const dismissAllNotificationsAsync = async () => system.shown.splice(0)
export const getAllScheduledNotificationsAsync = async () =>
  [...system.scheduled.keys()].map((identifier) => ({ identifier }))

export async function cancelScheduledNotificationAsync(id) {
  clearTimeout(system.scheduled.get(id)?.timer)
  system.scheduled.delete(id)
}

export async function cancelAllScheduledNotificationsAsync() {
  for (const id of system.scheduled.keys()) await cancelScheduledNotificationAsync(id)
}

/** An open app's handler decides. Android's builder makes a soundless one silent: no banner. */
async function hasBanner() {
  if (AppState.currentState === 'background') return true
  const { shouldShowBanner, shouldPlaySound } = await handler.handleNotification()
  return shouldShowBanner && (shouldPlaySound || Platform.OS === 'ios')
}

export async function scheduleNotificationAsync({
  identifier,
  content,
  trigger: { seconds = 0 },
}) {
  await cancelScheduledNotificationAsync(identifier)
  const present = async () => {
    system.scheduled.delete(identifier)
    system.shown.push({ ...content, banner: await hasBanner() })
  }
  if (seconds === 0) return present()
  const timer = setTimeout(present, seconds * 1000 + system.lateMs)
  system.scheduled.set(identifier, { seconds, timer })
}

export function addNotificationResponseReceivedListener(listener) {
  system.tap = (content) => listener({ notification: { request: { content } } })
  return { remove() {} }
}
