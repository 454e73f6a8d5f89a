import { Redirect, usePathname } from 'expo-router'
import { type ReactNode, useLayoutEffect, useState } from 'react'
import { MemberShell } from '@/components/shell/MemberShell'
import { useMe } from '@/hooks/useAccount'
import { rememberLink } from '@/lib/auth/pendingLink'

export default function MemberLayout(): ReactNode {
  const me = useMe()
  const path = usePathname()
  // Only someone who arrives without an account is after this screen. Someone who signs out
  // on it is leaving it, and the next person must not be brought here.
  const [wanted] = useState(me?.handle ? null : path)
  useLayoutEffect(() => {
    if (wanted) rememberLink(wanted)
  }, [wanted])
  return me?.handle ? (
    <MemberShell key={me.id} />
  ) : (
    <Redirect href={me ? '/setup' : '/welcome'} />
  )
}
