import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated'
import { Pill } from '@/components/ui/layout'
import { GAIN_MS } from '@/hooks/useGain'
import { useProgress } from '@/hooks/useProgress'
import { usePalette } from '@/lib/ui/theme'

const SPARKS = Array.from({ length: 18 }, (_, index) => index)

type SparkProps = { index: number; progress: SharedValue<number> }

function Spark({ index, progress }: SparkProps): ReactNode {
  const { glow, snow, amber } = usePalette()
  const angle = `${(index * 360) / SPARKS.length}deg`
  const flying = useAnimatedStyle(() => ({
    transform: [
      { rotate: angle },
      { translateX: (1 - (1 - progress.get()) ** 5) * (index % 2 ? 150 : 115) },
      { scale: 1 - progress.get() },
    ],
  }))
  const backgroundColor = [glow, snow, amber][index % 3]
  return <Animated.View style={[styles.spark, { backgroundColor }, flying]} />
}

type Props = {
  /** How far above the centre it is, so that two can show at once. */
  rise?: number
  children: ReactNode
}

/** A few words over the media, in a short burst of sparks. Reduced motion keeps the words. */
export function Celebration({ rise = 0, children }: Props): ReactNode {
  const progress = useProgress(GAIN_MS)
  const still = useReducedMotion()
  const passing = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.06, 0.8, 1], [0, 1, 1, 0]),
  }))
  return (
    <Animated.View
      role="status"
      style={[StyleSheet.absoluteFill, styles.stage, { bottom: 2 * rise }, passing]}
    >
      {!still &&
        SPARKS.map((index) => <Spark key={index} index={index} progress={progress} />)}
      <Pill px={16} py={10} rounded={26}>
        {children}
      </Pill>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  spark: { position: 'absolute', width: 18, height: 8, borderRadius: 4 },
})
