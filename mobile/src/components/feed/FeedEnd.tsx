import type { ReactNode } from 'react'
import { LoadState } from '@/components/ui/LoadState'
import { Text } from '@/components/ui/Text'
import {
  loadMoreFeed,
  refreshFeed,
  selectFeedIds,
  selectFeedRest,
  selectFeedTop,
  selectNextCursor,
} from '@/state/feed/api'
import { useAppDispatch, useAppSelector } from '@/state/store'
import { NoMoments } from './NoMoments'

/** What comes below the last card, or in place of the first. */
export function FeedEnd(): ReactNode {
  const dispatch = useAppDispatch()
  const top = useAppSelector(selectFeedTop)
  const rest = useAppSelector(selectFeedRest)
  const hasPage = useAppSelector((state) => state.feed.top !== null)
  const nextCursor = useAppSelector(selectNextCursor)
  const isEmpty = useAppSelector((state) => selectFeedIds(state).length === 0)
  const query = {
    isFetching: rest.isLoading || (!hasPage && !top.error),
    error: rest.error ?? (isEmpty && top.error),
    refetch: () => dispatch(rest.error ? loadMoreFeed() : refreshFeed()),
  }
  return (
    <LoadState query={query}>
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
