import { Redirect, Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { useMe } from '@/hooks/useAccount'

export default function VisitorLayout(): ReactNode {
  return useMe() ? (
    <Redirect href="/setup" />
  ) : (
    <Stack screenOptions={{ headerShown: false }} />
  )
}
