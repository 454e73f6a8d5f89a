import type { Moment } from '@moments/core'
import { isVisibleToOthers } from '@/lib/moments/isVisibleToOthers'
import { isFadingAt } from '@/state/feed/fading'
import { useServerTime } from './useServerTime'

export function useIsFading(moment: Moment): boolean {
  return useServerTime((now) => isVisibleToOthers(moment) && isFadingAt(moment, now))
}
