import { useLayoutEffect, useRef } from 'react'
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated'

/** Glides to each new target, but jumps when a list cell is reused for another subject. */
export function useAnimatedTarget(target: number, subject: string): SharedValue<number> {
  const value = useSharedValue(target)
  const shown = useRef<string>(undefined)
  useLayoutEffect(() => {
    value.set(shown.current === subject ? withTiming(target, { duration: 350 }) : target)
    shown.current = subject
  }, [value, target, subject])
  return value
}
