import { Redirect, usePathname } from 'expo-router'
import { type ReactNode, useEffect } from 'react'
import { MemberShell } from '@/components/shell/MemberShell'
import { useMe } from '@/hooks/useAccount'
import { accountChanged } from '@/state/account/slice'
import { useAppDispatch } from '@/state/store'

const SHARED_LINK = /^\/[mi]\/[\w-]+$/

export default function MemberLayout(): ReactNode {
  const dispatch = useAppDispatch()
  const me = useMe()
  const path = usePathname()
  const turnedAway = !me?.handle && SHARED_LINK.test(path)
  useEffect(() => {
    if (turnedAway) dispatch(accountChanged({ destination: path }))
  }, [dispatch, turnedAway, path])
  return me?.handle ? (
    <MemberShell key={me.id} />
  ) : (
    <Redirect href={me ? '/setup' : '/welcome'} />
  )
}
