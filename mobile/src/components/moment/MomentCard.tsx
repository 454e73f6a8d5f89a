import type { Moment } from '@moments/core'
import type { ReactNode } from 'react'
import { PersonRow } from '@/components/people/PersonRow'
import { Box } from '@/components/ui/layout'
import { useSteadyFeed } from '@/hooks/useSteadyFeed'
import { cardRatio } from '@/lib/moments/cardRatio'
import { selectDraftOf } from '@/state/posting/slice'
import { useAppSelector } from '@/state/store'
import { FriendsMark } from './FriendsMark'
import { MomentMedia } from './MomentMedia'
import { MoreButton, titleOf } from './MoreButton'
import { TimeRow } from './TimeRow'
import { useGiftPreview } from './useGiftPreview'

export function MomentCard({ moment }: { moment: Moment }): ReactNode {
  const [preview, onPreview] = useGiftPreview(moment)
  useSteadyFeed(preview.giftMinutes > 0)
  const draft = useAppSelector((state) => selectDraftOf(state, moment.id))
  const size = moment.width ? moment : draft?.size
  return (
    <Box role="article" aria-label={titleOf(moment)}>
      <PersonRow person={moment.owner}>
        <FriendsMark moment={moment} />
        <MoreButton moment={moment} />
      </PersonRow>
      <MomentMedia
        {...preview}
        ratio={cardRatio(size?.width ?? null, size?.height ?? null)}
        inFeed
      />
      <TimeRow {...preview} onPreview={onPreview} inFeed />
    </Box>
  )
}
