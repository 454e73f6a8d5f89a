/** The system's side: what it will show, by id, and all that it has shown. */
export const system = { granted: true, scheduled: new Map(), shown: [], tap: null }

export const AndroidImportance = { HIGH: 6 }
export const SchedulableTriggerInputTypes = { TIME_INTERVAL: 'timeInterval' }
export const setNotificationHandler = () => {}
export const setNotificationChannelAsync = async () => null
export const getPermissionsAsync = async () => ({ granted: system.granted })
export const requestPermissionsAsync = getPermissionsAsync
export const getLastNotificationResponse = () => null
export const clearLastNotificationResponse = () => {}
export const dismissAllNotificationsAsync = async () => system.shown.splice(0)

export async function cancelScheduledNotificationAsync(id) {
  clearTimeout(system.scheduled.get(id)?.timer)
  system.scheduled.delete(id)
}

export async function cancelAllScheduledNotificationsAsync() {
  for (const id of system.scheduled.keys()) await cancelScheduledNotificationAsync(id)
}

export async function scheduleNotificationAsync({
  identifier,
  content,
  trigger: { seconds = 0 },
}) {
  await cancelScheduledNotificationAsync(identifier)
  const timer = setTimeout(() => {
    system.scheduled.delete(identifier)
    system.shown.push(content)
  }, seconds * 1000)
  system.scheduled.set(identifier, { seconds, timer })
}

export function addNotificationResponseReceivedListener(listener) {
  system.tap = (content) => listener({ notification: { request: { content } } })
  return { remove() {} }
}
