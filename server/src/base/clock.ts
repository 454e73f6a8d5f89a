import { DateTime } from 'luxon'
import type { Settings } from './settings'

/** Milliseconds since 1970: the server's only source of time. */
export type Clock = () => number
export type Calendar = { clock: Clock; settings: Pick<Settings, 'TIME_ZONE'> }

/** Now, in the server's zone, which the settings have validated. */
export function localNow({ clock, settings }: Calendar): DateTime<true> {
  return DateTime.fromMillis(clock(), { zone: settings.TIME_ZONE }) as DateTime<true>
}

export const iso = (ms: number): string => new Date(ms).toISOString()
