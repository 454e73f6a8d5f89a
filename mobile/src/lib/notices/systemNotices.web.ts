import type { Notice } from '@moments/core'
import { showToast } from '@/lib/ui/toast'
import { createSignal } from '@/lib/util/signal'

// In a browser, notices are shown inside the page: that needs no permission, and a closed
// page can schedule nothing.

const taps = createSignal<Notice>()

export const CAN_SCHEDULE: boolean = false
export const canShowNow = (): boolean => !document.hidden
export const openAlarmSettings = null
export const noticesAllowed = async (): Promise<boolean> => true
export const askToNotify = noticesAllowed
export const onNoticeTapped = taps.on

export async function showNotice(notice: Notice): Promise<void> {
  showToast(notice.title, () => taps.emit(notice), notice.body)
}

export async function cancelNotice(): Promise<void> {}
export async function hurryNotice(): Promise<void> {}
export async function clearNotices(): Promise<void> {}
