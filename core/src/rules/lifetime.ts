import { DAY, HOUR, MINUTE } from './time'

export const LIFETIME_MS = DAY
export const ENDING_SOON_MS = HOUR
export const STILL_CHECKING_MS = 30 * MINUTE
export const MIN_SATURATION = 0.1

/** When a life ends, given its start (publication or revival) and the time given since. */
export function expiryOf(lifeStartMs: number, ticMinutesThisLife: number): number {
  return extendExpiry(lifeStartMs + LIFETIME_MS, ticMinutesThisLife)
}

export function extendExpiry(expiresAtMs: number, minutes: number): number {
  return expiresAtMs + minutes * MINUTE
}

export function isOver(expiresAtMs: number, nowMs: number): boolean {
  return nowMs >= expiresAtMs
}

/** How much of the time ring is drawn, from 0 to 1. */
export function ringFraction(remainingMs: number): number {
  'worklet'
  return Math.min(1, Math.max(0, remainingMs / LIFETIME_MS))
}

export function saturationFor(remainingMs: number): number {
  'worklet'
  return Math.max(MIN_SATURATION, ringFraction(remainingMs))
}
