import { useSyncExternalStore } from 'react'
import { clockTicks, serverNow } from '@/lib/server/serverClock'

/** Something worked out from server time. The caller renders again only when it changes. */
export function useServerTime<Value extends number | boolean | string>(
  derive: (now: number) => Value
): Value {
  return useSyncExternalStore(clockTicks.on, () => derive(serverNow()))
}
