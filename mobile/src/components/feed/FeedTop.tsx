import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { RevivalBanner } from '@/components/memories/RevivalBanner'
import { InviteButton } from '@/components/people/InviteButton'
import { Practice } from '@/components/smiley/Practice'
import { Banner } from '@/components/ui/Banner'
import { useMe } from '@/hooks/useAccount'
import { selectMayShift } from '@/state/feed/api'
import { selectFeedIds } from '@/state/feed/rows'
import { useAppSelector } from '@/state/store'
import { DraftBanners } from './DraftBanners'
import { FadingRow } from './FadingRow'
import { ThemeBanner } from './ThemeBanner'

/** What comes above the first card. It changes height only when that shifts nobody. */
export function FeedTop(): ReactNode {
  const hasCards = useAppSelector((state) => selectFeedIds(state).length > 0)
  const friendless = useMe()?.friendsCount === 0
  const mayShift = useAppSelector(selectMayShift)
  const [height, setHeight] = useState(0)
  return (
    <View
      style={!mayShift && { height, overflow: 'hidden' }}
      onLayout={({ nativeEvent }) => mayShift && setHeight(nativeEvent.layout.height)}
    >
      <FadingRow />
      <Practice />
      <ThemeBanner />
      <RevivalBanner />
      {hasCards && friendless && (
        <Banner icon="user-plus" title="Friends come first here">
          <InviteButton small label="Invite" />
        </Banner>
      )}
      <DraftBanners />
    </View>
  )
}
