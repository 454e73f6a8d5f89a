import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useFocusEffect } from 'expo-router'
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react'
import { MomentCard } from '@/components/moment/MomentCard'
import { scrollStarts } from '@/components/smiley/useHold'
import { Button } from '@/components/ui/Button'
import { ListCell } from '@/components/ui/ListCell'
import { Box } from '@/components/ui/layout'
import {
  loadMoreFeed,
  refreshFeed,
  selectFeedIds,
  selectHasNewMoments,
  showFeedTop,
} from '@/state/feed/api'
import { store, useAppDispatch, useAppSelector } from '@/state/store'
import { FeedEnd } from './FeedEnd'
import { FeedTop } from './FeedTop'
import { PullToRefresh } from './PullToRefresh'
import { useFeedScroll } from './useFeedScroll'

const renderCard = ({ item }: { item: string }): ReactElement => (
  <MomentCard id={item} inFeed />
)
const kindOf = (id: string): string | undefined => store.getState().moments.byId[id]?.kind

export function FeedList(): ReactNode {
  const dispatch = useAppDispatch()
  const ids = useAppSelector(selectFeedIds)
  const hasNew = useAppSelector(selectHasNewMoments)
  const resetCount = useAppSelector((state) => state.feed.resetCount)
  const list = useRef<FlashListRef<string>>(null)
  const reportPosition = useFeedScroll(list)
  const [refreshing, setRefreshing] = useState(false)
  // The list holds the reader's card in place by its key. New keys let go of it.
  const keyOf = useCallback((id: string) => `${resetCount}:${id}`, [resetCount])

  useFocusEffect(useCallback(() => void dispatch(refreshFeed()), [dispatch]))
  useEffect(() => {
    if (resetCount) list.current?.scrollToTop({ animated: false })
  }, [resetCount])

  async function refresh(): Promise<void> {
    setRefreshing(true)
    await dispatch(refreshFeed())
    setRefreshing(false)
  }

  return (
    <Box flex={1}>
      <FlashList
        ref={list}
        testID="feed"
        data={ids}
        keyExtractor={keyOf}
        getItemType={kindOf}
        renderItem={renderCard}
        CellRendererComponent={ListCell}
        ListHeaderComponent={FeedTop}
        ListFooterComponent={FeedEnd}
        refreshControl={<PullToRefresh refreshing={refreshing} onRefresh={refresh} />}
        onEndReached={() => dispatch(loadMoreFeed())}
        onEndReachedThreshold={4}
        onScroll={reportPosition}
        onCommitLayoutEffect={reportPosition}
        onScrollBeginDrag={() => scrollStarts.emit()}
      />
      {hasNew && (
        <Box position="absolute" t={8} self="center">
          <Button
            small
            icon="arrow-up"
            label="New moments"
            onPress={() => dispatch(showFeedTop())}
          />
        </Box>
      )}
    </Box>
  )
}
