import type { ReactNode } from 'react'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { Screen } from '@/components/ui/Screen'
import { goHome } from '@/lib/ui/navigation'

type Props = { title?: string; detail?: string }

/** The one page for every link that leads nowhere. Of something missing, it never says why. */
export function NotFoundScreen({
  title = "This isn't available",
  detail = 'There is nothing to see at this link.',
}: Props): ReactNode {
  return (
    <Screen title="Moments">
      <EmptyState icon="wind" title={title} detail={detail}>
        <Button label="Go to the feed" onPress={goHome} />
      </EmptyState>
    </Screen>
  )
}
