import { useEffect } from 'react'
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'

/** Runs evenly from 0 to 1, once, from the moment of mounting. */
export function useProgress(duration: number): SharedValue<number> {
  const progress = useSharedValue(0)
  useEffect(() => {
    progress.set(
      withTiming(1, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never })
    )
  }, [progress, duration])
  return progress
}
