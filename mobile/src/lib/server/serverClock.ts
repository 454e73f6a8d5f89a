import { SECOND } from '@moments/core'
import { AppState } from 'react-native'
import { storage } from '@/lib/storage/storage'
import { createSignal } from '@/lib/util/signal'

/** The one ticker that every countdown shares. */
export const clockTicks = createSignal()

/** For a launch or a wake with no connection: the phone's clock, less its last known error. */
function estimate(): number {
  return Math.max(
    storage.getNumber('clock.seen') ?? 0,
    Date.now() + (storage.getNumber('clock.error') ?? 0)
  )
}

let origin = estimate() - performance.now()

/** Server time. It runs on the monotonic clock, so setting the phone's clock changes nothing. */
export const serverNow = (): number => origin + performance.now()

export function syncClock(serverTime: string): void {
  const time = Date.parse(serverTime)
  origin = time - performance.now()
  storage.set('clock.seen', time)
  storage.set('clock.error', time - Date.now())
  clockTicks.emit()
}

export function startTicker(): () => void {
  const timer = setInterval(clockTicks.emit, SECOND)
  // The monotonic clock stops while a phone sleeps.
  const waking = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return
    origin = Math.max(origin, estimate() - performance.now())
    clockTicks.emit()
  })
  return () => {
    clearInterval(timer)
    waking.remove()
  }
}
