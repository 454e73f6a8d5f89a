import type { ReactNode } from 'react'
import { Linking } from 'react-native'
import { Button } from '@/components/ui/Button'

export function SettingsLink(): ReactNode {
  return <Button small label="Open settings" onPress={() => Linking.openSettings()} />
}
