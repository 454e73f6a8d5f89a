import type { Moment } from '@moments/core'
import type { ReactNode } from 'react'
import { MomentGrid } from '@/components/memories/MomentGrid'
import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { Box } from '@/components/ui/layout'
import { Screen } from '@/components/ui/Screen'
import { useMomentPages } from '@/hooks/useMomentPages'
import { say } from '@/lib/toast'
import { reviveMemory } from '@/state/changes'
import { useAppDispatch } from '@/state/store'

const REVIVAL = {
  notThursday: 'On Thursdays you can bring one back for a day.',
  available: "It's Thursday: you can bring one back for a day.",
  used: 'You can bring another back next Thursday.',
}

export default function Memories(): ReactNode {
  const dispatch = useAppDispatch()
  const memories = useMomentPages('GET /memories', 'expired')
  const revival = memories.firstPage?.revival ?? 'notThursday'
  const bringBack = ({ id }: Moment): ReactNode => (
    <Box p={3} pb={10}>
      <Button
        small
        look="quiet"
        label="Bring back for a day"
        disabled={revival === 'used'}
        onPress={() =>
          dispatch(reviveMemory(id)).then(() => say('It is back in the feed for a day.'))
        }
      />
    </Box>
  )
  return (
    <Screen title="Memories">
      <MomentGrid
        list={memories}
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
