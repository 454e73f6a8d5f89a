import type { ReactNode } from 'react'
import { Button } from './Button'
import { EmptyState } from './EmptyState'
import { Centre } from './layout'
import { Spinner } from './Spinner'

type Props = {
  loading: boolean
  failure?: { message: string } | null
  retry: () => unknown
  children?: ReactNode
}

/** A spinner, or a failure with a way to try again, or else its children. */
export function LoadState({ loading, failure, retry, children }: Props): ReactNode {
  if (loading)
    return (
      <Centre p={32}>
        <Spinner />
      </Centre>
    )
  if (!failure) return children
  return (
    <EmptyState icon="cloud-off" title="That didn't load" detail={failure.message}>
      <Button small look="quiet" label="Try again" onPress={retry} />
    </EmptyState>
  )
}
