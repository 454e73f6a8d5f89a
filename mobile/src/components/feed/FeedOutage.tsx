import type { ReactNode } from 'react'
import { OfflineBanner } from '@/components/ui/OfflineBanner'
import { refreshFeed, selectFeedTop } from '@/state/feed/api'
import { selectFeedIds } from '@/state/feed/rows'
import { useAppDispatch, useAppSelector } from '@/state/store'

/** Says that the cards are saved ones. With no cards, `FeedEnd` says what is wrong instead. */
export function FeedOutage(): ReactNode {
  const dispatch = useAppDispatch()
  const hasCards = useAppSelector((state) => selectFeedIds(state).length > 0)
  const failed = useAppSelector((state) => selectFeedTop(state).isError)
  const reload = (): unknown => dispatch(refreshFeed())
  return hasCards && <OfflineBanner reload={failed ? reload : undefined} />
}
