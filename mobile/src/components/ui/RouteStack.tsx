import { Stack } from 'expo-router'
import type { ReactNode } from 'react'

export function RouteStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />
}
