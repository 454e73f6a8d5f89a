import { toast } from '@tamagui/toast'
import { AccessibilityInfo } from 'react-native'
import { toAppError } from '@/lib/server/http'

export function showToast(message: string, onOpen?: () => void): void {
  toast(message, { action: onOpen && { label: 'Open', onClick: onOpen } })
  AccessibilityInfo.announceForAccessibility(message)
}

export function showErrorToast(error: unknown): void {
  showToast(toAppError(error).message)
}
