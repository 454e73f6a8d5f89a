import type { SessionBody } from '@moments/core'
import { type ReactNode, useEffect, useState } from 'react'
import { Admission } from '@/components/account/Admission'
import { backToWelcome, VisitorScreen } from '@/components/account/VisitorScreen'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { LoadState } from '@/components/ui/LoadState'
import { finishOidc } from '@/lib/auth/oidc'
import { type AppError, toAppError } from '@/lib/server/http'
import { signIn } from '@/state/session/session'
import { useAppDispatch } from '@/state/store'

/** The issuer knows this person and Moments does not. An account is still their own choice. */
function Offer({ answer }: { answer: SessionBody }): ReactNode {
  const dispatch = useAppDispatch()
  const [accepted, setAccepted] = useState(false)
  if (!accepted)
    return (
      <EmptyState
        icon="user-plus"
        title="You have no Moments account yet"
        detail="Create one with the sign-in that you just used."
      >
        <Button label="Create an account" onPress={() => setAccepted(true)} />
      </EmptyState>
    )
  return (
    <Admission>
      {(newcomer) => (
        <Button
          label="Create account"
          onPress={() => dispatch(signIn({ ...answer, ...newcomer, create: true }))}
        />
      )}
    </Admission>
  )
}

export default function IssuerReturn(): ReactNode {
  const dispatch = useAppDispatch()
  const [answer, setAnswer] = useState<SessionBody>()
  const [error, setError] = useState<AppError>()
  useEffect(() => {
    async function finish(): Promise<void> {
      const body = finishOidc()
      setAnswer(body)
      await dispatch(signIn(body))
    }
    finish().catch((refusal) => setError(toAppError(refusal)))
  }, [dispatch])
  return (
    <VisitorScreen title="Signing in">
      {answer && error?.code === 'no_account' ? (
        <Offer answer={answer} />
      ) : error ? (
        <EmptyState
          icon="alert-circle"
          title="You are not signed in"
          detail={error.message}
        >
          <Button small look="quiet" label="Try again" onPress={backToWelcome} />
        </EmptyState>
      ) : (
        <LoadState query={{ isFetching: true, refetch: backToWelcome }} />
      )}
    </VisitorScreen>
  )
}
