import { SECOND } from '@moments/core'
import { toast } from '@tamagui/toast'
import { AccessibilityInfo } from 'react-native'
import { toAppError } from '@/lib/server/http'

export function showToast(message: string, onOpen?: () => void, detail?: string): void {
  toast(message, {
    description: detail,
    // One that leads somewhere stays long enough to be read and reached.
    duration: (onOpen ? 10 : 5) * SECOND,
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
