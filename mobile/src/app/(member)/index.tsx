import type { ReactNode } from 'react'
import { FeedBar } from '@/components/feed/FeedBar'
import { FeedList } from '@/components/feed/FeedList'
import { OfflineBanner } from '@/components/ui/OfflineBanner'
import { Screen } from '@/components/ui/Screen'

/** The offline banner is below the list, where coming and going cannot shift the cards. */
export default function Feed(): ReactNode {
  return (
    <Screen>
      <FeedBar />
      <FeedList />
      <OfflineBanner />
    </Screen>
  )
}
