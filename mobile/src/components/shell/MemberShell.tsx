import { Stack } from 'expo-router'
import { type ReactNode, useEffect } from 'react'

import { closeSheet } from '@/components/sheets/sheet'
import { useSync } from '@/hooks/useSync'
import { accountChanged } from '@/state/account'
import { useAppDispatch } from '@/state/store'

export function MemberShell({ userId }: { userId: string }): ReactNode {
  const dispatch = useAppDispatch()
  useSync(userId)
  useEffect(() => closeSheet, [])
  useEffect(() => void dispatch(accountChanged({ destination: null })), [dispatch])
  return <Stack screenOptions={{ headerShown: false }} />
}
