import { Theme } from '@tamagui/core'
import { useIsFocused, useLocalSearchParams } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { Capture } from '@/components/capture/Capture'

export default function NewMoment(): ReactNode {
  const { theme } = useLocalSearchParams()
  return (
    <Theme name="dark">
      {useIsFocused() && <StatusBar style="light" />}
      <Capture forTheme={Boolean(theme)} />
    </Theme>
  )
}
