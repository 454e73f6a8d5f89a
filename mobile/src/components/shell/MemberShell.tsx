import { Stack } from 'expo-router'
import { type ReactNode, useEffect } from 'react'
import { closeSheet } from '@/components/sheets/sheet'
import { useSync } from '@/hooks/useSync'
import { accountChanged } from '@/state/account/slice'
import { useAppDispatch } from '@/state/store'

export function MemberShell(): ReactNode {
  const dispatch = useAppDispatch()
  useSync()
  useEffect(() => closeSheet, [])
  useEffect(() => void dispatch(accountChanged({ destination: null })), [dispatch])
  return <Stack screenOptions={{ headerShown: false }} />
}
