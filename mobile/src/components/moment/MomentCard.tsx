import type { Moment } from '@moments/core'
import type { ReactNode } from 'react'
import { PersonRow } from '@/components/people/PersonRow'
import { Box } from '@/components/ui/layout'
import { useSteadyFeed } from '@/hooks/useSteadyFeed'
import { cardRatio } from '@/lib/moments/cardRatio'
import { FriendsMark } from './FriendsMark'
import { MomentMedia } from './MomentMedia'
import { MoreButton, titleOf } from './MoreButton'
import { TimeRow } from './TimeRow'
import { useGiftPreview } from './useGiftPreview'

export function MomentCard({ moment }: { moment: Moment }): ReactNode {
  const [preview, onPreview] = useGiftPreview(moment)
  useSteadyFeed(preview.giftMinutes > 0)
  return (
    <Box role="article" aria-label={titleOf(moment)}>
      <PersonRow person={moment.owner}>
        <FriendsMark moment={moment} />
        <MoreButton moment={moment} />
      </PersonRow>
      <MomentMedia {...preview} ratio={cardRatio(moment.width, moment.height)} inFeed />
      <TimeRow {...preview} onPreview={onPreview} inFeed />
    </Box>
  )
}
