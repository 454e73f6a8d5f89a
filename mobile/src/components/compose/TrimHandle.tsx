import { formatClipTime } from '@moments/core'
import { type ReactNode, useRef } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { Icon } from '@/components/ui/Icon'
import { Centre } from '@/components/ui/layout'

export const HANDLE_WIDTH = 44
const STEPS: Record<string, number> = {
  increment: 1,
  ArrowRight: 1,
  decrement: -1,
  ArrowLeft: -1,
}

type Props = {
  isStart: boolean
  sec: number
  length: number
  pointsPerSec: number
  onMove: (sec: number) => void
}

/** Each handle sits outside the kept part, so the two never cover each other. */
export function TrimHandle(props: Props): ReactNode {
  const { isStart, sec, length, pointsPerSec, onMove } = props
  const grabbed = useRef({ sec, x: 0 })
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onBegin(({ absoluteX }) => {
      grabbed.current = { sec, x: absoluteX }
      onMove(sec)
    })
    .onUpdate(({ absoluteX }) =>
      onMove(grabbed.current.sec + (absoluteX - grabbed.current.x) / pointsPerSec)
    )
  function step(name: string): void {
    if (STEPS[name]) onMove(sec + STEPS[name])
  }
  const keyboard = {
    onKeyDown: ({ nativeEvent }: { nativeEvent: { key: string } }): void =>
      step(nativeEvent.key),
  }

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        // iOS gives no trait for the role "slider". The web build turns this into it.
        accessibilityRole="adjustable"
        tabIndex={0}
        aria-label={isStart ? 'Start' : 'End'}
        aria-valuemin={0}
        aria-valuemax={Math.round(length)}
        aria-valuenow={Math.round(sec)}
        aria-valuetext={formatClipTime(sec)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
        {...keyboard}
        style={{
          position: 'absolute',
          left: sec * pointsPerSec + (isStart ? 0 : HANDLE_WIDTH),
          width: HANDLE_WIDTH,
          height: '100%',
          alignItems: isStart ? 'flex-end' : 'flex-start',
        }}
      >
        <Centre flex={1} w={22} rounded={6} backgroundColor="link">
          <Icon name={isStart ? 'chevron-left' : 'chevron-right'} tone="background" />
        </Centre>
      </View>
    </GestureDetector>
  )
}
