import { FREE_PEEK_SEC, formatClipTime, MAX_PEEK_SEC } from '@moments/core'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Box, Layer, Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'
import { useDraftUri } from '@/hooks/useDraft'
import type { Trim } from '@/lib/posting/captured'
import type { Draft } from '@/state/posting/slice'
import { FrameStrip } from './FrameStrip'
import { HANDLE_WIDTH, TrimHandle } from './TrimHandle'

/** With the screen's padding, this keeps the handles out of the 30 points where a swipe means Back. */
const EDGE_CLEARANCE = 8

type Props = {
  draft: Draft
  trim: Trim
  length: number
  onMove: (edge: keyof Trim, sec: number) => void
}

export function Trimmer({ draft, trim, length, onMove }: Props): ReactNode {
  const uri = useDraftUri(draft)
  const [width, setWidth] = useState(2 * HANDLE_WIDTH)
  const pointsPerSec = (width - 2 * HANDLE_WIDTH) / length
  const { startSec, endSec } = trim
  const freezeSec = startSec + FREE_PEEK_SEC
  const freezes = freezeSec < endSec
  const between = (from: number, to: number): { left: number; width: number } => ({
    left: from * pointsPerSec,
    width: (to - from) * pointsPerSec,
  })
  return (
    <>
      <View
        testID="trimmer"
        style={{ height: 60, marginTop: 12, marginHorizontal: EDGE_CLEARANCE }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Box aria-hidden flex={1} mx={HANDLE_WIDTH} backgroundColor="raised">
          {uri && !draft.isAnimation && <FrameStrip uri={uri} length={length} />}
          <Layer backgroundColor="scrim" style={between(0, startSec)} />
          <Layer backgroundColor="scrim" style={between(endSec, length)} />
          <Layer
            borderTopWidth={3}
            borderBottomWidth={3}
            borderColor="link"
            style={between(startSec, endSec)}
          />
          {freezes && (
            <Layer
              testID="freeze-mark"
              t={-18}
              items="center"
              style={{ left: freezeSec * pointsPerSec - 8, width: 16 }}
            >
              <Icon name="lock" size={14} tone="gift" />
              <Box flex={1} w={2} backgroundColor="amber" />
            </Layer>
          )}
        </Box>
        {(['startSec', 'endSec'] as const).map((edge) => (
          <TrimHandle
            key={edge}
            isStart={edge === 'startSec'}
            sec={trim[edge]}
            length={length}
            pointsPerSec={pointsPerSec}
            onMove={(sec) => onMove(edge, sec)}
          />
        ))}
      </View>
      <Box gap={6} items="center">
        <Text bold text="center">
          {formatClipTime(startSec)} to {formatClipTime(endSec)} ·{' '}
          {Math.round(endSec - startSec)} s
        </Text>
        <Row gap={6}>
          <Icon name={freezes ? 'lock' : 'unlock'} size={14} tone="gift" />
          <Text size={14} shrink={1}>
            {freezes
              ? `Freezes at ${formatClipTime(freezeSec)} until friends give time`
              : 'So short that it never freezes'}
          </Text>
        </Row>
        <Text size={14} tone="muted" text="center">
          Drag the handles to keep up to {MAX_PEEK_SEC} seconds.
        </Text>
      </Box>
    </>
  )
}
