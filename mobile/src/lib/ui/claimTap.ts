import type { GestureResponderEvent } from 'react-native'
import { DOUBLE_TAP } from './doubleTapLimits'

let last = { at: Number.NEGATIVE_INFINITY, x: 0, y: 0 }

/**
 * Whether a press should act. It goes by place, not by control, because the first tap may
 * have put another control under the finger. A screen reader's press has no place.
 */
export function claimTap(event?: GestureResponderEvent): boolean {
  if (event?.nativeEvent?.pageX === undefined) return true
  const { pageX: x, pageY: y, timestamp: at } = event.nativeEvent
  const isSecond =
    at - last.at < DOUBLE_TAP.ms && Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP.points
  if (!isSecond) last = { at, x, y }
  return !isSecond
}
