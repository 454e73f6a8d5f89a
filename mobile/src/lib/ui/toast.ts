import { toast } from '@tamagui/toast'
import { AccessibilityInfo } from 'react-native'
import { toAppError } from '@/lib/server/http'

export function showToast(message: string, onOpen?: () => void, detail?: string): void {
  toast(message, {
    description: detail,
    action: onOpen && { label: 'Open', onClick: onOpen },
  })
  AccessibilityInfo.announceForAccessibility(message)
}

export function showErrorToast(error: unknown): void {
  showToast(toAppError(error).message)
}

export function clearToasts(): void {
  toast.dismiss()
}
