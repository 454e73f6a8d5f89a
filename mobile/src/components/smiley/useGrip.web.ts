import { type RefObject, useEffect, useRef } from 'react'
import { GRIP_MS } from './useHold'

/** A browser scrolls under a thumb that drifts, and ends its hold, unless each move is refused. */
export function useGrip(enabled: boolean): RefObject<HTMLElement | null> {
  const ref = useRef<HTMLElement>(null)
  useEffect(() => {
    if (!enabled) return
    const listening = new AbortController()
    const { signal } = listening
    let touchedAt = 0
    const onStart = ({ timeStamp }: TouchEvent): void => {
      touchedAt = timeStamp
    }
    const onMove = (event: TouchEvent): void => {
      if (event.cancelable && event.timeStamp - touchedAt >= GRIP_MS)
        event.preventDefault()
    }
    ref.current?.addEventListener('touchstart', onStart, { signal, passive: true })
    ref.current?.addEventListener('touchmove', onMove, { signal, passive: false })
    return () => listening.abort()
  }, [enabled])
  return ref
}
