import type { GestureResponderEvent } from 'react-native'
import { DOUBLE_TAP } from './doubleTapLimits'

/** Covers the spot for an instant, so a second tap reaches nothing that has moved under it. */
export function claimTap(event: GestureResponderEvent): boolean {
  const click: unknown = event.nativeEvent
  // A key press has no place, and the click that one makes has a count of zero.
  if (!(click instanceof MouseEvent) || click.detail === 0) return true
  const { ms, points } = DOUBLE_TAP
  const cover = document.body.appendChild(document.createElement('div'))
  cover.style.cssText = `position: fixed; z-index: 2147483647; cursor: pointer;
    left: ${click.clientX - points}px; top: ${click.clientY - points}px;
    width: ${2 * points}px; height: ${2 * points}px; border-radius: 50%;
    touch-action: manipulation; -webkit-tap-highlight-color: transparent`
  cover.onmousedown = (second) => second.preventDefault()
  cover.animate([], ms).onfinish = () => cover.remove()
  return true
}
