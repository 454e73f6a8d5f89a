import { type ReactNode, useEffect, useRef } from 'react'
import { closeSheet } from '@/components/sheets/sheet'
import { RouteStack } from '@/components/ui/RouteStack'
import { useSync } from '@/hooks/useSync'
import { forgetLink } from '@/lib/auth/pendingLink'
import { openPage } from '@/lib/ui/openPage'
import { showToast } from '@/lib/ui/toast'
import { useAppSelector } from '@/state/store'
import { NewRelease } from './NewRelease'

/** The check on a new avatar ends after its form has closed. */
function useAvatarVerdict(): void {
  const status = useAppSelector((state) => state.account.user?.avatarStatus)
  const before = useRef(status)
  useEffect(() => {
    if (status === 'rejected' && before.current !== status)
      showToast('Your profile photo is against guidelines, so it is not shown.', () =>
        openPage('/guidelines')
      )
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
  return (
    <>
      <RouteStack />
      <NewRelease />
    </>
  )
}
