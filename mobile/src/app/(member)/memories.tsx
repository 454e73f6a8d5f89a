import type { Moment } from '@moments/core'
import type { ReactNode } from 'react'
import { shallowEqual } from 'react-redux'
import { MomentGrid } from '@/components/memories/MomentGrid'
import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { Box } from '@/components/ui/layout'
import { Screen } from '@/components/ui/Screen'
import { showToast } from '@/lib/ui/toast'
import { memoriesApi } from '@/state/memories/api'
import { selectListedMoments } from '@/state/moments/api'
import { useAppSelector } from '@/state/store'

const REVIVAL = {
  notThursday: 'On Thursdays you can bring one back for a day.',
  available: "It's Thursday: you can bring one back for a day.",
  used: 'You can bring another back next Thursday.',
}

export default function Memories(): ReactNode {
  const [revive] = memoriesApi.useReviveMemoryMutation()
  const query = memoriesApi.useMemoriesInfiniteQuery()
  const memories = useAppSelector(
    (state) => selectListedMoments(state, query.data, 'expired'),
    shallowEqual
  )
  const revival = query.data?.pages[0]?.revival ?? 'notThursday'
  const bringBack = ({ id }: Moment): ReactNode => (
    <Box p={3} pb={10}>
      <Button
        small
        look="quiet"
        label="Bring back for a day"
        disabled={revival === 'used'}
        onPress={() =>
          revive(id)
            .unwrap()
            .then(() => showToast('It is back in the feed for a day.'))
        }
      />
    </Box>
  )
  return (
    <Screen title="Memories">
      <MomentGrid
        query={query}
        items={memories}
        header={
          <Banner icon="lock" title="Only you can see these" detail={REVIVAL[revival]} />
        }
        empty={
          <EmptyState
            icon="archive"
            title="No memories yet"
            detail="Your moments come here when their time runs out."
          />
        }
        below={revival === 'notThursday' ? undefined : bringBack}
      />
    </Screen>
  )
}
