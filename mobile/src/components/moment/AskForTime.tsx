import type { Moment } from '@moments/core'
import type { ReactNode } from 'react'
import { Button } from '@/components/ui/Button'
import { useMomentLink } from '@/hooks/useMomentLink'
import { shareLink } from '@/lib/sharing/sharing'

const PLEA = 'My moment is fading. Hold the smiley to give it more time:'

/** Sends the link of the user's own fading moment through the system's share sheet. */
export function AskForTime({
  moment,
  small,
}: {
  moment: Moment
  small?: boolean
}): ReactNode {
  const link = useMomentLink(moment.id)
  return (
    <Button
      small={small}
      icon="send"
      label="Ask for time"
      onPress={() => shareLink(PLEA, link())}
    />
  )
}
