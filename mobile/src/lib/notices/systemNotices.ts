import { type Notice, SECOND } from '@moments/core'
import * as Notifications from 'expo-notifications'
import { Linking, Platform } from 'react-native'
import { stopWaking } from './waking'

const channelId = 'moments'

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: Platform.OS === 'android',
    shouldSetBadge: false,
  }),
})

export const CAN_SCHEDULE: boolean = true
export const canShowNow = (): boolean => true

/** From Android 12, alarms are on time only with a grant that people give in system settings. */
export const openAlarmSettings: (() => Promise<void>) | null =
  Platform.OS === 'android' && Platform.Version >= 31
    ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
    : null

export async function noticesAllowed(): Promise<boolean> {
  // Android shows neither the question nor a notification until a channel exists.
  await Notifications.setNotificationChannelAsync(channelId, {
    name: 'Tics, endings and themes',
    importance: Notifications.AndroidImportance.HIGH,
  })
  return (await Notifications.getPermissionsAsync()).granted
}

export async function askToNotify(): Promise<boolean> {
  return (
    (await noticesAllowed()) || (await Notifications.requestPermissionsAsync()).granted
  )
}

/** A delay, not a date, so a wrong phone clock does not move it. The same id replaces. */
export async function showNotice(notice: Notice, afterMs = 0): Promise<void> {
  const seconds = Math.ceil(afterMs / SECOND)
  await Notifications.scheduleNotificationAsync({
    identifier: notice.id,
    content: { title: notice.title, body: notice.body, data: notice, sound: true },
    trigger:
      seconds > 0
        ? {
            type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
            seconds,
            channelId,
          }
        : { channelId },
  })
}

export function cancelNotice(id: string): Promise<void> {
  return Notifications.cancelScheduledNotificationAsync(id)
}

/** Shows a scheduled notice that is due, if the system is still putting it off. */
export async function hurryNotice(notice: Notice): Promise<void> {
  const waiting = await Notifications.getAllScheduledNotificationsAsync()
  if (!waiting.some(({ identifier }) => identifier === notice.id)) return
  await cancelNotice(notice.id)
  await showNotice(notice)
}

export async function clearNotices(): Promise<void> {
  await Promise.all([
    Notifications.cancelAllScheduledNotificationsAsync(),
    Notifications.dismissAllNotificationsAsync(),
    stopWaking(),
  ])
}

/** Also reports the tap that launched the app. */
export function onNoticeTapped(open: (notice: Notice) => void): () => void {
  const handle = (response: Notifications.NotificationResponse | null): void => {
    if (!response) return
    Notifications.clearLastNotificationResponse()
    open(response.notification.request.content.data as Notice)
  }
  handle(Notifications.getLastNotificationResponse())
  const subscription = Notifications.addNotificationResponseReceivedListener(handle)
  return () => subscription.remove()
}
