import { type Moment, momentPath } from '@moments/core'
import type { IconName } from '@/components/ui/Icon'
import { useMe } from '@/hooks/useAccount'
import { isVisibleToOthers } from '@/lib/moments/isVisibleToOthers'
import { shareLink, shareStory } from '@/lib/sharing/sharing'

type ShareAction = { label: string; icon: IconName; onPress: () => Promise<void> }

export function useShareActions(moment: Moment): ShareAction[] {
  const me = useMe()
  if (!isVisibleToOthers(moment)) return []
  // The invite link carries the server's public address.
  const link = (): string => new URL(me?.inviteUrl ?? '').origin + momentPath(moment.id)
  // Even its owner shares only the unlocked part of a locked peek.
  const key = moment.cutKey ?? moment.mediaKey ?? ''
  return [
    {
      label: 'Send link',
      icon: 'send',
      onPress: () => shareLink('Give this moment more time:', link()),
    },
    {
      label: 'Instagram story',
      icon: 'instagram',
      onPress: () => shareStory('Instagram', key, link()),
    },
    {
      label: 'Facebook story',
      icon: 'facebook',
      onPress: () => shareStory('Facebook', key, link()),
    },
  ]
}
