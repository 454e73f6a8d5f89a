import { DAY, isOldEnough, MIN_AGE, type ReplyOf } from '@moments/core'
import { type ReactNode, useState } from 'react'
import { EmptyState } from '@/components/ui/EmptyState'
import { LoadState } from '@/components/ui/LoadState'
import type { Newcomer } from '@/lib/auth/oidc'
import { pendingLink } from '@/lib/auth/pendingLink'
import { serverNow } from '@/lib/server/serverClock'
import { storage } from '@/lib/storage/storage'
import { accountApi } from '@/state/account/api'
import { BirthDateForm } from './BirthDateForm'
import { InviteForm } from './InviteForm'

const REFUSED_UNTIL = 'tooYoungUntil'

type Props = { children: (newcomer: Newcomer) => ReactNode }

function Steps({
  server,
  children,
}: Props & { server: ReplyOf<'GET /server'> }): ReactNode {
  const [inviteCode, setInviteCode] = useState(() => {
    const link = pendingLink()
    return link?.kind === 'invite' ? link.id : undefined
  })
  const [birthDate, setBirthDate] = useState<string>()
  const [refused, setRefused] = useState(
    () => serverNow() < (storage.getNumber(REFUSED_UNTIL) ?? 0)
  )

  function checkAge(date: string): void {
    if (isOldEnough(date, server.today)) setBirthDate(date)
    else {
      // Otherwise Back would give a fresh form, and a second answer.
      storage.set(REFUSED_UNTIL, serverNow() + DAY)
      setRefused(true)
    }
  }

  if (refused)
    return (
      <EmptyState
        icon="slash"
        title={`Moments is for people aged ${MIN_AGE} and older`}
        detail="No account was created."
      />
    )
  if (server.inviteOnly && !inviteCode) return <InviteForm onDone={setInviteCode} />
  if (!birthDate) return <BirthDateForm today={server.today} onDone={checkAge} />
  return children({ birthDate, inviteCode })
}

/** What a newcomer is asked before any name, so that a child is never asked for one. */
export function Admission({ children }: Props): ReactNode {
  const query = accountApi.useServerInfoQuery()
  return query.data ? (
    <Steps server={query.data}>{children}</Steps>
  ) : (
    <LoadState query={query} />
  )
}
