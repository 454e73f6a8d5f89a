import { type RefObject, useEffect, useRef } from 'react'
import { GRIP_MS, scrollStarts } from './useHold'

/** A browser starts to scroll when a thumb has gone about this far up or down. */
const SCROLL_SLOP = 16

/** The gesture library drops the move that crosses the button's edge, which may be the last. */
function repeatLastMove(release: PointerEvent): void {
  release.target?.dispatchEvent(new PointerEvent('pointermove', release))
}

/**
 * Settles whether a thumb that moves is holding or scrolling. A browser scrolls under one that
 * drifts unless each move is refused, and a busy one may report a swipe's release before its scroll.
 */
export function useGrip(enabled: boolean): RefObject<HTMLElement | null> {
  const ref = useRef<HTMLElement>(null)
  useEffect(() => {
    if (!enabled) return
    const listening = new AbortController()
    const { signal } = listening
    const heightOf = (event: TouchEvent): number => event.changedTouches[0]?.clientY ?? 0
    let landed = { at: 0, y: 0 }
    const onStart = (event: TouchEvent): void => {
      landed = { at: event.timeStamp, y: heightOf(event) }
    }
    const onMove = (event: TouchEvent): void => {
      if (event.timeStamp - landed.at >= GRIP_MS) {
        if (event.cancelable) event.preventDefault()
      } else if (Math.abs(heightOf(event) - landed.y) > SCROLL_SLOP) scrollStarts.emit()
    }
    ref.current?.addEventListener('touchstart', onStart, { signal, passive: true })
    ref.current?.addEventListener('touchmove', onMove, { signal, passive: false })
    ref.current?.addEventListener('pointerup', repeatLastMove, { signal, capture: true })
    return () => listening.abort()
  }, [enabled])
  return ref
}
