import type { ReactNode } from 'react'
import { LoadState, type QueryState } from '@/components/ui/LoadState'
import { Screen } from '@/components/ui/Screen'
import { toAppError } from '@/lib/server/http'
import { NotFoundScreen } from './NotFoundScreen'

type Props = { title: string; query: QueryState }

/** Stands in for a screen whose subject is still loading, failed to load, or is gone. */
export function LoadingScreen({ title, query }: Props): ReactNode {
  const isGone = !query.error || toAppError(query.error).status === 404
  if (isGone && (!query.isFetching || query.currentData)) return <NotFoundScreen />
  return (
    <Screen title={title}>
      <LoadState query={query} />
    </Screen>
  )
}
