import { useEffectEvent, useLayoutEffect, useRef } from 'react'
import {
  type SharedValue,
  useSharedValue,
  type WithTimingConfig,
  withDelay,
  withTiming,
} from 'react-native-reanimated'

type Glide = WithTimingConfig & { delay?: number }

/** Glides to each new target, but jumps when a list cell is reused for another subject. */
export function useAnimatedTarget(
  target: number,
  subject: string,
  { delay, ...timing }: Glide = {}
): SharedValue<number> {
  const value = useSharedValue(target)
  const shown = useRef<string>(undefined)
  const glide = useEffectEvent(() => {
    const moving = withTiming(target, { duration: 350, ...timing })
    return delay ? withDelay(delay, moving) : moving
  })
  useLayoutEffect(() => {
    value.set(shown.current === subject ? glide() : target)
    shown.current = subject
  }, [value, target, subject])
  return value
}
