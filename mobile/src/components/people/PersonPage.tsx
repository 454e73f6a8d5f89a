import type { Person } from '@moments/core'
import type { ReactNode } from 'react'
import { shallowEqual } from 'react-redux'
import { MomentGrid } from '@/components/memories/MomentGrid'
import { EmptyState } from '@/components/ui/EmptyState'
import { Box, Centre, Row } from '@/components/ui/layout'
import { Heading, SectionTitle, Text } from '@/components/ui/Text'
import { momentsApi, selectListedMoments } from '@/state/moments/api'
import { useAppSelector } from '@/state/store'
import { Avatar } from './Avatar'

function Count({ value, label }: { value: string | number; label: string }): ReactNode {
  return (
    <Centre flex={1}>
      <Text bold size={20}>
        {value}
      </Text>
      <Text size={13} tone="muted">
        {label}
      </Text>
    </Centre>
  )
}

type Props = { person: Person; friendsCount?: number; children: ReactNode }

/** Who someone is, then `children`, then their live moments. */
export function PersonPage({ person, friendsCount, children }: Props): ReactNode {
  const query = momentsApi.useLiveMomentsInfiniteQuery({ id: person.id })
  const live = useAppSelector(
    (state) => selectListedMoments(state, query.currentData, 'live'),
    shallowEqual
  )
  const liveCount = query.hasNextPage ? `${live.length}+` : live.length
  return (
    <MomentGrid
      query={query}
      items={live}
      empty={<EmptyState icon="camera" title="Nothing live right now" />}
      header={
        <>
          <Box px={16} pt={8} gap={16}>
            <Row gap={16}>
              <Avatar person={person} size={92} />
              <Count value={query.currentData ? liveCount : '–'} label="Live" />
              {friendsCount !== undefined && (
                <Count
                  value={friendsCount}
                  label={friendsCount === 1 ? 'Friend' : 'Friends'}
                />
              )}
            </Row>
            <Box>
              <Heading aria-level={2} size={26}>
                @{person.handle}
              </Heading>
              <Text tone="muted">{person.displayName}</Text>
            </Box>
            {children}
          </Box>
          <SectionTitle>Live moments</SectionTitle>
        </>
      }
    />
  )
}
