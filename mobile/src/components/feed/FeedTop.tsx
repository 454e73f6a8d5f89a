import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { InviteButton } from '@/components/people/InviteButton'
import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { useMe } from '@/hooks/useAccount'
import { refreshFeed, selectFeedIds, selectFeedTop } from '@/state/feed/api'
import { useAppDispatch, useAppSelector } from '@/state/store'
import { DraftBanners } from './DraftBanners'
import { ThemeBanner } from './ThemeBanner'

/** What comes above the first card. It changes height only at the top, where that shifts nobody. */
export function FeedTop(): ReactNode {
  const dispatch = useAppDispatch()
  const hasCards = useAppSelector((state) => selectFeedIds(state).length > 0)
  const outOfDate = useAppSelector(
    (state) => state.device.online && selectFeedTop(state).error !== undefined
  )
  const friendless = useMe()?.friendsCount === 0
  const atTop = useAppSelector((state) => state.feed.atTop)
  const [height, setHeight] = useState(0)
  return (
    <View
      style={!atTop && { height, overflow: 'hidden' }}
      onLayout={({ nativeEvent }) =>
        atTop && nativeEvent.layout.width > 0 && setHeight(nativeEvent.layout.height)
      }
    >
      <ThemeBanner />
      <DraftBanners />
      {hasCards && outOfDate && (
        <Banner
          icon="cloud-off"
          title="Can't reach Moments"
          detail="Showing saved moments."
        >
          <Button small label="Try again" onPress={() => dispatch(refreshFeed())} />
        </Banner>
      )}
      {hasCards && friendless && (
        <Banner icon="user-plus" title="Friends come first here">
          <InviteButton small label="Invite" />
        </Banner>
      )}
    </View>
  )
}
