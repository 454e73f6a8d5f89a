import { HOUR, MINUTE, SECOND } from '@moments/core'

const hours = new Map<number, string>()
const padded = (value: number, digits: number): string =>
  String(Math.floor(value)).padStart(digits, '0')

/** `toISOString`, which is slow and runs sixty times for a page, with each hour's text kept. */
export function iso(ms: number): string {
  const hour = Math.floor(ms / HOUR)
  if (!hours.has(hour))
    hours.set(hour, new Date(ms).toISOString().slice(0, -'00:00.000Z'.length))
  const rest = ms - hour * HOUR
  return `${hours.get(hour)}${padded(rest / MINUTE, 2)}:${padded((rest / SECOND) % 60, 2)}.${padded(rest % SECOND, 3)}Z`
}
