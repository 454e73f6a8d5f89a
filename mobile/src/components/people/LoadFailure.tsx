import type { ReactNode } from 'react'
import { Button } from '@/components/ui/Button'
import type { QueryState } from '@/components/ui/LoadState'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'

/** One line, for a part of a screen that did not load. `what` is a plural. */
export function LoadFailure({
  what,
  query,
}: {
  what: string
  query: QueryState
}): ReactNode {
  if (!query.error) return null
  return (
    <Row role="alert" px={16} py={8} gap={12}>
      <Text flex={1} size={14} tone="muted">
        {what} didn't load.
      </Text>
      <Button small look="quiet" label="Try again" onPress={query.refetch} />
    </Row>
  )
}
