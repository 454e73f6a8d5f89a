import { type ReactNode, useMemo } from 'react'
import { shallowEqual } from 'react-redux'
import { linesByMonth } from '@/components/memories/byMonth'
import { MemoryRow } from '@/components/memories/MemoryRow'
import { Banner } from '@/components/ui/Banner'
import { EmptyState } from '@/components/ui/EmptyState'
import { PagedList } from '@/components/ui/PagedList'
import { Screen } from '@/components/ui/Screen'
import { BY_POSTING, memoriesApi } from '@/state/memories/api'
import { selectListedMoments } from '@/state/moments/api'
import { useAppSelector } from '@/state/store'

const REVIVAL = {
  notThursday: 'On Thursdays you can bring one back for a day.',
  available: "It's Thursday: you can bring one back for a day.",
  used: 'You can bring another back next Thursday.',
}

export default function Memories(): ReactNode {
  const query = memoriesApi.useMemoriesInfiniteQuery(BY_POSTING)
  const memories = useAppSelector(
    (state) => selectListedMoments(state, query.data, 'expired'),
    shallowEqual
  )
  const lines = useMemo(() => linesByMonth(memories), [memories])
  const revival = query.data?.pages[0]?.revival ?? 'notThursday'
  return (
    <Screen title="Memories">
      <PagedList
        query={query}
        items={lines}
        row={(line) => <MemoryRow line={line} revival={revival} />}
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
      />
    </Screen>
  )
}
