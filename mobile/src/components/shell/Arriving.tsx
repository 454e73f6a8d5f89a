import type { ReactNode } from 'react'
import { LoadState } from '@/components/ui/LoadState'
import { Screen } from '@/components/ui/Screen'
import type { Loading } from '@/hooks/useServerData'
import { DeadEnd } from './DeadEnd'

/** Stands in for a screen whose subject is still loading, failed to load, or is gone. */
export function Arriving({ title, ...state }: Loading & { title: string }): ReactNode {
  if (!state.loading && (state.failure?.status ?? 404) === 404) return <DeadEnd />
  return (
    <Screen title={title}>
      <LoadState {...state} />
    </Screen>
  )
}
