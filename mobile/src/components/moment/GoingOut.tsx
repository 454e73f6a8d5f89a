import type { Moment } from '@moments/core'
import { type ReactNode, useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { EmptyState } from '@/components/ui/EmptyState'
import { useIsMe } from '@/hooks/useAccount'
import { usePalette } from '@/lib/ui/theme'

const DIM_MS = 900

function Curtain({ ended }: { ended: Moment | undefined }): ReactNode {
  const isMine = useIsMe(ended?.ownerId)
  const { surface } = usePalette()
  const opacity = useSharedValue(ended ? 0 : 1)
  useEffect(() => opacity.set(withTiming(1, { duration: DIM_MS })), [opacity])
  const dimming = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  const fate = isMine
    ? 'It is in your Memories now.'
    : `@${ended?.owner.handle} keeps it as a memory.`
  return (
    <Animated.View
      role="status"
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: surface, justifyContent: 'center' },
        dimming,
      ]}
    >
      <EmptyState
        icon="wind"
        title={ended ? 'Its time ran out' : 'This moment is gone'}
        detail={ended && fate}
      />
    </Animated.View>
  )
}

type Props = { isOut: boolean; ended: Moment | undefined; children: ReactNode }

/** Dims a moment whose time has run out, and then leaves only words in its place. */
export function GoingOut({ isOut, ended, children }: Props): ReactNode {
  const [dimmed, setDimmed] = useState<Moment>()
  useEffect(() => {
    if (!ended) return
    const timer = setTimeout(() => setDimmed(ended), DIM_MS)
    return () => clearTimeout(timer)
  }, [ended])
  return (
    <>
      {!(ended && ended === dimmed) && children}
      {isOut && <Curtain ended={ended} />}
    </>
  )
}
