import type { ReactNode } from 'react'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { Screen } from '@/components/ui/Screen'
import { goHome } from '@/lib/ui/navigation'

/** The one page for every link that leads nowhere. It never says why. */
export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Moments">
      <EmptyState
        icon="wind"
        title="This isn't available"
        detail="There is nothing to see at this link."
      >
        <Button label="Go to the feed" onPress={goHome} />
      </EmptyState>
    </Screen>
  )
}
