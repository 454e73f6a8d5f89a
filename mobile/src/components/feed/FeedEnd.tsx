import type { ReactNode } from 'react'
import { LoadState } from '@/components/ui/LoadState'
import { Text } from '@/components/ui/Text'
import { AppError, UNREACHABLE } from '@/lib/server/http'
import { selectOutage } from '@/state/device/slice'
import {
  loadMoreFeed,
  refreshFeed,
  selectFeedRest,
  selectFeedTop,
  selectNextCursor,
} from '@/state/feed/api'
import { selectFeedRows } from '@/state/feed/rows'
import { isOnItsWay } from '@/state/posting/outbox'
import { selectOwnDrafts } from '@/state/posting/slice'
import { useAppDispatch, useAppSelector } from '@/state/store'
import { NoMoments } from './NoMoments'

const NO_ANSWER = new AppError(UNREACHABLE)

/** What comes below the last card, or in place of the first. */
export function FeedEnd(): ReactNode {
  const dispatch = useAppDispatch()
  const top = useAppSelector(selectFeedTop)
  const rest = useAppSelector(selectFeedRest)
  const outage = useAppSelector(selectOutage)
  const nextCursor = useAppSelector(selectNextCursor)
  const isEmpty = useAppSelector((state) => selectFeedRows(state).length === 0)
  const isPosting = useAppSelector((state) => selectOwnDrafts(state).some(isOnItsWay))
  // Only the server can say that there are no moments.
  const topError = isEmpty && (top.error ?? (outage && NO_ANSWER))
  const query = {
    isFetching: rest.isLoading || (isEmpty && !top.data && !topError),
    error: rest.error ?? topError,
    refetch: () => dispatch(rest.error ? loadMoreFeed() : refreshFeed()),
  }
  return (
    <LoadState query={query}>
      {isEmpty
        ? !isPosting && <NoMoments />
        : !nextCursor && (
            <Text p={32} size={14} tone="muted" text="center">
              That's everything for now.
            </Text>
          )}
    </LoadState>
  )
}
