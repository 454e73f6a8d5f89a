import type { ReactNode } from 'react'
import { LoadState } from '@/components/ui/LoadState'
import { Text } from '@/components/ui/Text'
import { loadMoreFeed, refreshFeed, selectFeedIds } from '@/state/feed'
import { useAppDispatch, useAppSelector } from '@/state/store'
import { NoMoments } from './NoMoments'

/** What comes below the last card, or in place of the first. */
export function FeedEnd(): ReactNode {
  const dispatch = useAppDispatch()
  const { top, nextCursor, loadingMore, failure } = useAppSelector((state) => state.feed)
  const isEmpty = useAppSelector((state) => selectFeedIds(state).length === 0)
  const ofMore = failure?.of === 'more'
  return (
    <LoadState
      loading={loadingMore || (!top && !failure)}
      failure={isEmpty || ofMore ? failure : null}
      retry={() => dispatch(ofMore ? loadMoreFeed() : refreshFeed())}
    >
      {isEmpty ? (
        <NoMoments />
      ) : (
        !nextCursor && (
          <Text p={32} size={14} tone="muted" text="center">
            That's everything for now.
          </Text>
        )
      )}
    </LoadState>
  )
}
