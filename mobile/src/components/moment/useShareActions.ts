import { canSendToStory, MINUTE, type Moment } from '@moments/core'
import type { IconName } from '@/components/ui/Icon'
import { useIsMe } from '@/hooks/useAccount'
import { useMomentLink } from '@/hooks/useMomentLink'
import { isVisibleToOthers } from '@/lib/moments/isVisibleToOthers'
import { type StoryApp, shareLink, shareStory } from '@/lib/sharing/sharing'
import { memoriesApi } from '@/state/memories/api'
import { peopleApi } from '@/state/people/api'

type ShareAction = { label: string; icon: IconName; onPress: () => Promise<void> }

function useMayMakeStory({ ownerId, audience }: Moment): boolean {
  const isMine = useIsMe(ownerId)
  const owner = peopleApi.usePersonQuery(
    { id: ownerId },
    { skip: isMine || !canSendToStory(audience, 'friends') }
  ).currentData
  return canSendToStory(audience, isMine ? 'self' : (owner?.relation ?? 'none'))
}

export function useShareActions(moment: Moment): ShareAction[] {
  const link = useMomentLink(moment.id)
  const mayMakeStory = useMayMakeStory(moment)
  const [storyCopy] = memoriesApi.useStoryCopyMutation()
  if (!isVisibleToOthers(moment)) return []

  const story = (app: StoryApp, icon: IconName): ShareAction => ({
    label: `${app} story`,
    icon,
    async onPress() {
      const copy = await storyCopy({ id: moment.id, timeoutMs: 5 * MINUTE }).unwrap()
      await shareStory(app, copy.mediaKey, link())
    },
  })
  return [
    {
      label: 'Send link',
      icon: 'send',
      onPress: () => shareLink('Give this moment more time:', link()),
    },
    ...(mayMakeStory
      ? [story('Instagram', 'instagram'), story('Facebook', 'facebook')]
      : []),
  ]
}
