import {
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { useAppSelector } from '@/state/store'
import { REPORT_MS } from './clipProps'

/** Coming back to a peek starts this far before where it was left, so there is a frame to show. */
const RUN_UP_SEC = 0.3

/** Where each viewer is in each peek. Cards come and go, so it is kept outside them. */
const places = new Map<string, number>()

type Place = {
  /** For the timeline. */
  position: SharedValue<number>
  startSec: number
  moveTo: (sec: number) => void
  /** The next showing begins at the start. */
  forget: () => void
}

export function usePlace(momentId: string): Place {
  const key = useAppSelector((state) => `${state.account.user?.id}:${momentId}`)
  const leftAt = places.get(key) ?? 0
  const position = useSharedValue(leftAt)
  return {
    position,
    startSec: Math.max(0, leftAt - RUN_UP_SEC),
    moveTo(sec) {
      places.set(key, sec)
      position.set(withTiming(sec, { duration: REPORT_MS, easing: Easing.linear }))
    },
    forget: () => void places.delete(key),
  }
}
