import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useIsFocused } from 'expo-router'
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react'
import { scrollStarts } from '@/components/smiley/useHold'
import { Button } from '@/components/ui/Button'
import { ListCell } from '@/components/ui/ListCell'
import { Box } from '@/components/ui/layout'
import { retries } from '@/lib/server/socket'
import { invalidate } from '@/state/base/api'
import { loadMoreFeed, refreshFeed } from '@/state/feed/api'
import { selectHasNewMoments, showNewMoments } from '@/state/feed/news'
import { OTHERS_MARK, selectFeedRows } from '@/state/feed/rows'
import { store, useAppDispatch, useAppSelector } from '@/state/store'
import { FeedCard } from './FeedCard'
import { FeedEnd } from './FeedEnd'
import { FeedTop } from './FeedTop'
import { OthersMark } from './OthersMark'
import { PullToRefresh } from './PullToRefresh'
import { useFeedScroll } from './useFeedScroll'

const renderRow = ({ item }: { item: string }): ReactElement =>
  item === OTHERS_MARK ? <OthersMark /> : <FeedCard id={item} />
// A card's type must not change when its moment goes, or its cell would be swapped for another.
const typeOf = (row: string): string => (row === OTHERS_MARK ? row : 'card')

function scrollToStart(list: FlashListRef<string>): void {
  const mark = list.props.data?.indexOf(OTHERS_MARK) ?? -1
  if (store.getState().feed.startsAtOthers && mark >= 0)
    void list.scrollToIndex({ index: mark, animated: false })
  else list.scrollToTop({ animated: false })
}

export function FeedList(): ReactNode {
  const dispatch = useAppDispatch()
  const rows = useAppSelector(selectFeedRows)
  const hasNew = useAppSelector(selectHasNewMoments)
  const resetCount = useAppSelector((state) => state.feed.resetCount)
  const list = useRef<FlashListRef<string>>(null)
  const reporters = useFeedScroll(list)
  const [refreshing, setRefreshing] = useState(false)
  const wasLeft = useRef(false)
  const isFocused = useIsFocused()
  const startedAt = useRef(resetCount)
  // The list holds the reader's card in place by its key. New keys let go of it.
  const keyOf = useCallback((id: string) => `${resetCount}:${id}`, [resetCount])

  useEffect(() => {
    if (isFocused && wasLeft.current) void dispatch(refreshFeed())
    wasLeft.current = !isFocused
  }, [dispatch, isFocused])
  // A phone takes a covered screen out of its window, so a new start is applied again on return.
  useEffect(() => {
    if (resetCount === startedAt.current || !list.current) return
    scrollToStart(list.current)
    if (isFocused) startedAt.current = resetCount
  }, [resetCount, isFocused])

  async function refresh(): Promise<void> {
    setRefreshing(true)
    retries.emit()
    dispatch(invalidate(['GET /feed/fading']))
    await dispatch(refreshFeed())
    setRefreshing(false)
  }

  return (
    <Box flex={1}>
      <FlashList
        ref={list}
        testID="feed"
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderRow}
        CellRendererComponent={ListCell}
        ListHeaderComponent={FeedTop}
        ListFooterComponent={FeedEnd}
        refreshControl={<PullToRefresh refreshing={refreshing} onRefresh={refresh} />}
        onEndReached={() => dispatch(loadMoreFeed())}
        onEndReachedThreshold={4}
        onScrollBeginDrag={() => scrollStarts.emit()}
        {...reporters}
      />
      {hasNew && (
        <Box position="absolute" t={8} self="center">
          <Button
            small
            icon="arrow-up"
            label="New moments"
            onPress={() => dispatch(showNewMoments())}
          />
        </Box>
      )}
    </Box>
  )
}
