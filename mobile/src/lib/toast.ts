import { toast } from '@tamagui/toast'
import { AccessibilityInfo } from 'react-native'
import { asRefusal } from './http'

export function say(message: string, onOpen?: () => void): void {
  toast(message, { action: onOpen && { label: 'Open', onClick: onOpen } })
  AccessibilityInfo.announceForAccessibility(message)
}

export function sayFailure(error: unknown): void {
  say(asRefusal(error).message)
}
