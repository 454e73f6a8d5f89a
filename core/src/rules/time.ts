export const SECOND = 1000
export const MINUTE = 60 * SECOND
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

/** "26:00", then "17 min", then "40 s". Rounded up, so that a live moment never reads zero. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / SECOND))
  const minutes = Math.ceil(seconds / 60)
  if (seconds < 60) return `${seconds} s`
  return minutes < 60 ? `${minutes} min` : formatSixties(minutes)
}

/** A position in a clip: "0:07". */
export function formatClipTime(seconds: number): string {
  return formatSixties(Math.max(0, Math.floor(seconds)))
}

function formatSixties(count: number): string {
  return `${Math.floor(count / 60)}:${String(count % 60).padStart(2, '0')}`
}

/** An amount of given time: "30 min", "2 h", "3 h 30 min". */
export function formatGift(minutes: number): string {
  const hours = Math.floor(minutes / 60)
  const rest = minutes % 60
  if (hours === 0) return `${rest} min`
  return rest === 0 ? `${hours} h` : `${hours} h ${rest} min`
}
