import { formatClipTime, MAX_PEEK_SEC, roundDuration } from '@moments/core'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { Box } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import type { Trim } from '@/state/posting/slice'
import { moveTrim } from './moveTrim'
import { HANDLE_WIDTH, TrimHandle } from './TrimHandle'

type Props = { trim: Trim; length: number; onChange: (trim: Trim) => void }

export function Trimmer({ trim, length, onChange }: Props): ReactNode {
  const [width, setWidth] = useState(2 * HANDLE_WIDTH)
  const pointsPerSec = (width - 2 * HANDLE_WIDTH) / length
  const kept = trim.endSec - trim.startSec
  return (
    <>
      <View
        style={{ height: 56, marginHorizontal: -22 }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Box flex={1} mx={HANDLE_WIDTH} my={6} backgroundColor="raised">
          <Box
            flex={1}
            opacity={0.35}
            backgroundColor="accent"
            style={{ left: trim.startSec * pointsPerSec, width: kept * pointsPerSec }}
          />
        </Box>
        {(['startSec', 'endSec'] as const).map((edge) => (
          <TrimHandle
            key={edge}
            isStart={edge === 'startSec'}
            sec={trim[edge]}
            length={length}
            pointsPerSec={pointsPerSec}
            onMove={(sec) => onChange(moveTrim(trim, edge, sec, length))}
          />
        ))}
      </View>
      <Text bold text="center">
        {formatClipTime(trim.startSec)} to {formatClipTime(trim.endSec)} ·{' '}
        {roundDuration(kept)} s
      </Text>
      <Text size={14} tone="muted" text="center">
        A peek lasts up to {MAX_PEEK_SEC} seconds. Drag the handles to choose the part to
        keep.
      </Text>
    </>
  )
}
