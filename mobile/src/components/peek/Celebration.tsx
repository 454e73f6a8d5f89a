import { type ReactNode, useEffect } from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { Icon } from '@/components/ui/Icon'
import { Pill } from '@/components/ui/layout'
import { Text } from '@/components/ui/Text'

const COLOURS = ['#FFB224', '#FFFFFF', '#51A2FF']
const SPARKS = Array.from({ length: 18 }, (_, index) => index)

type SparkProps = { index: number; progress: SharedValue<number> }

function Spark({ index, progress }: SparkProps): ReactNode {
  const angle = `${(index * 360) / SPARKS.length}deg`
  const flying = useAnimatedStyle(() => ({
    transform: [
      { rotate: angle },
      { translateX: (1 - (1 - progress.get()) ** 5) * (index % 2 ? 150 : 115) },
      { scale: 1 - progress.get() },
    ],
  }))
  return (
    <Animated.View
      style={[styles.spark, { backgroundColor: COLOURS[index % COLOURS.length] }, flying]}
    />
  )
}

/** A short burst when a peek becomes whole. */
export function Celebration(): ReactNode {
  const progress = useSharedValue(0)
  const still = useReducedMotion()
  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: 2200,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      })
    )
  }, [progress])
  const passing = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.06, 0.8, 1], [0, 1, 1, 0]),
  }))
  return (
    <Animated.View role="status" style={[StyleSheet.absoluteFill, styles.stage, passing]}>
      {!still &&
        SPARKS.map((index) => <Spark key={index} index={index} progress={progress} />)}
      <Pill px={16} py={10} rounded={22}>
        <Icon name="unlock" size={16} tone="amber" />
        <Text bold tone="snow">
          Unlocked for everyone
        </Text>
      </Pill>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  spark: { position: 'absolute', width: 18, height: 8, borderRadius: 4 },
})
