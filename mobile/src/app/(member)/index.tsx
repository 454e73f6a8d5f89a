import type { ReactNode } from 'react'
import { FeedBar } from '@/components/feed/FeedBar'
import { FeedList } from '@/components/feed/FeedList'
import { FeedOutage } from '@/components/feed/FeedOutage'
import { Screen } from '@/components/ui/Screen'

/** The outage banner is below the list, where coming and going cannot shift the cards. */
export default function Feed(): ReactNode {
  return (
    <Screen>
      <FeedBar />
      <FeedList />
      <FeedOutage />
    </Screen>
  )
}
