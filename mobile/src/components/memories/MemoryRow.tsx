import { describeLife, type MemoriesPage, type Moment } from '@moments/core'
import type { ReactNode } from 'react'
import { confirm } from '@/components/sheets/confirm'
import { Button } from '@/components/ui/Button'
import { Box } from '@/components/ui/layout'
import { Heading, Text } from '@/components/ui/Text'
import { showToast } from '@/lib/ui/toast'
import { formatDayOfMonth } from '@/lib/util/formatDay'
import { memoriesApi } from '@/state/memories/api'
import { useAppDispatch } from '@/state/store'
import { COLUMNS, type MemoryLine } from './byMonth'
import { MomentTile } from './MomentTile'

type Revival = MemoriesPage['revival']

function Memory({ memory, revival }: { memory: Moment; revival: Revival }): ReactNode {
  const dispatch = useAppDispatch()
  async function revive(): Promise<void> {
    await dispatch(memoriesApi.endpoints.reviveMemory.initiate(memory.id)).unwrap()
    showToast('It is back in the feed for a day.')
  }
  const viewers = memory.audience === 'friends' ? 'Your friends' : 'Everyone'
  const ask = (): void =>
    confirm(
      'Bring this memory back?',
      `${viewers} can see it again for 24 hours, and give it more. You get one each Thursday.`,
      'Bring it back',
      revive,
      'primary'
    )
  return (
    <Box w={`${100 / COLUMNS}%`} p={1} pb={12}>
      <MomentTile moment={memory} />
      <Box grow={1} px={6} pt={6}>
        <Text size={13} bold>
          {formatDayOfMonth(memory.createdAt)}
        </Text>
        <Text size={12} tone={memory.underReview ? 'danger' : 'muted'}>
          {memory.underReview ? 'Under review' : describeLife(memory)}
        </Text>
      </Box>
      {revival !== 'notThursday' && !memory.underReview && (
        <Box px={3} pt={6}>
          <Button
            small
            look="quiet"
            label="Bring back for a day"
            disabled={revival === 'used'}
            onPress={ask}
          />
        </Box>
      )}
    </Box>
  )
}

export function MemoryRow({
  line,
  revival,
}: {
  line: MemoryLine
  revival: Revival
}): ReactNode {
  return (
    <>
      {line.month && (
        <Heading aria-level={2} size={18} px={7} pt={12} pb={8}>
          {line.month}
        </Heading>
      )}
      <Box flexDirection="row">
        {line.memories.map((memory) => (
          <Memory key={memory.id} memory={memory} revival={revival} />
        ))}
      </Box>
    </>
  )
}
