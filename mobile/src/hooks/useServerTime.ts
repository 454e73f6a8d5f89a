import { useSyncExternalStore } from 'react'
import { serverNow, ticks } from '@/lib/serverClock'

/** Something worked out from server time. The caller renders again only when it changes. */
export function useServerTime<Value extends number | boolean | string>(
  derive: (now: number) => Value
): Value {
  return useSyncExternalStore(ticks.on, () => derive(serverNow()))
}
