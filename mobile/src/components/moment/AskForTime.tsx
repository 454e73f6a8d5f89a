import type { Moment } from '@moments/core'
import type { ReactNode } from 'react'
import { Button } from '@/components/ui/Button'
import { useShareActions } from './useShareActions'

/** Sends the link of the user's own fading moment through the system's share sheet. */
export function AskForTime({ moment }: { moment: Moment }): ReactNode {
  const [send] = useShareActions(moment)
  return <Button small icon="send" label="Ask for time" onPress={() => send?.onPress()} />
}
