import { router, useLocalSearchParams } from 'expo-router'
import { type ReactNode, useEffect, useState } from 'react'
import { LoadState } from '@/components/ui/LoadState'
import { Screen } from '@/components/ui/Screen'
import { asRefusal, type Refusal } from '@/lib/http'
import { finishOidc } from '@/lib/oidc'
import { signIn } from '@/state/session'
import { useAppDispatch } from '@/state/store'

export default function IssuerReturn(): ReactNode {
  const dispatch = useAppDispatch()
  const answer = new URLSearchParams(
    useLocalSearchParams<Record<string, string>>()
  ).toString()
  const [failure, setFailure] = useState<Refusal>()
  useEffect(() => {
    const finish = async (): Promise<void> => dispatch(signIn(finishOidc(answer)))
    finish().catch((error) => setFailure(asRefusal(error)))
  }, [dispatch, answer])
  return (
    <Screen title="Signing in">
      <LoadState
        loading={!failure}
        failure={failure}
        retry={() => router.dismissTo('/welcome')}
      />
    </Screen>
  )
}
