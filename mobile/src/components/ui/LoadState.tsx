import type { ReactNode } from 'react'
import { toAppError } from '@/lib/server/http'
import { retries } from '@/lib/server/socket'
import { useAppSelector } from '@/state/store'
import { Button } from './Button'
import { EmptyState } from './EmptyState'
import { Centre } from './layout'
import { Spinner } from './Spinner'

/** The part of an RTK Query result that says how its loading is going. */
export type QueryState = {
  currentData?: unknown
  error?: unknown
  isFetching: boolean
  isFetchingNextPage?: boolean
  refetch: () => unknown
}

type Props = { query: QueryState; children?: ReactNode }

/** A spinner, or a failure or lack of network with a way to try again, or else its children. */
export function LoadState({ query, children }: Props): ReactNode {
  const online = useAppSelector((state) => state.device.online)
  if ((query.isFetching && !query.currentData) || query.isFetchingNextPage)
    return (
      <Centre p={32}>
        <Spinner />
      </Centre>
    )
  if (!query.error) return children
  function retry(): unknown {
    retries.emit()
    return query.refetch()
  }
  return (
    <EmptyState
      icon={online ? 'cloud-off' : 'wifi-off'}
      title={online ? "That didn't load" : "You're offline"}
      detail={toAppError(query.error).message}
    >
      <Button small look="quiet" label="Try again" onPress={retry} />
    </EmptyState>
  )
}
