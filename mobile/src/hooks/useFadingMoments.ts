import type { Moment } from '@moments/core'
import { isFadingAt, selectUngiven } from '@/state/feed/fading'
import { useAppSelector } from '@/state/store'
import { useServerTime } from './useServerTime'

/** Friends' fading moments that the user can still give time, soonest end first. */
export function useFadingMoments(): Moment[] {
  const ungiven = useAppSelector(selectUngiven)
  const count = useServerTime(
    (now) => ungiven.findLastIndex((moment) => isFadingAt(moment, now)) + 1
  )
  return ungiven.slice(0, count)
}
