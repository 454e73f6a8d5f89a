import { Stack } from 'expo-router'
import { type ReactNode, useEffect, useRef } from 'react'
import { closeSheet } from '@/components/sheets/sheet'
import { useSync } from '@/hooks/useSync'
import { forgetLink } from '@/lib/auth/pendingLink'
import { showToast } from '@/lib/ui/toast'
import { useAppSelector } from '@/state/store'

/** The check on a new avatar ends after its form has closed. */
function useAvatarVerdict(): void {
  const status = useAppSelector((state) => state.account.user?.avatarStatus)
  const before = useRef(status)
  useEffect(() => {
    if (status === 'rejected' && before.current !== status)
      showToast('Your profile photo is against guidelines, so it is not shown.')
    before.current = status
  }, [status])
}

export function MemberShell(): ReactNode {
  useSync()
  useAvatarVerdict()
  useEffect(() => {
    forgetLink()
    return closeSheet
  }, [])
  return <Stack screenOptions={{ headerShown: false }} />
}
