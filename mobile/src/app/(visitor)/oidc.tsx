import { router, useLocalSearchParams } from 'expo-router'
import { type ReactNode, useEffect, useState } from 'react'
import { LoadState } from '@/components/ui/LoadState'
import { Screen } from '@/components/ui/Screen'
import { finishOidc } from '@/lib/auth/oidc'
import { signIn } from '@/state/session/session'
import { useAppDispatch } from '@/state/store'

export default function IssuerReturn(): ReactNode {
  const dispatch = useAppDispatch()
  const answer = new URLSearchParams(
    useLocalSearchParams<Record<string, string>>()
  ).toString()
  const [error, setError] = useState<unknown>()
  useEffect(() => {
    const finish = async (): Promise<void> => dispatch(signIn(finishOidc(answer)))
    finish().catch(setError)
  }, [dispatch, answer])
  const refetch = (): void => router.dismissTo('/welcome')
  return (
    <Screen title="Signing in">
      <LoadState query={{ isFetching: !error, error, refetch }} />
    </Screen>
  )
}
