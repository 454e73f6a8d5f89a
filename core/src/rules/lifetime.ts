import { DAY, HOUR, MINUTE } from './time'

export const LIFETIME_MS = DAY
export const ENDING_SOON_MS = HOUR
/** With this much left or less, a moment is fading. */
export const FADING_MS = 3 * HOUR
export const STILL_CHECKING_MS = 30 * MINUTE
export const MIN_SATURATION = 0.1

/** When a life ends, given its start (publication or revival) and the time given since. */
export function expiryOf(lifeStartMs: number, ticMinutesThisLife: number): number {
  return extendExpiry(lifeStartMs + LIFETIME_MS, ticMinutesThisLife)
}

export function extendExpiry(expiresAtMs: number, minutes: number): number {
  return expiresAtMs + minutes * MINUTE
}

/** The time spent hidden does not count against a life. One that had already ended stays ended. */
export function expiryAfterHiding(
  expiresAtMs: number,
  hiddenAtMs: number,
  nowMs: number
): number {
  return isOver(expiresAtMs, hiddenAtMs)
    ? expiresAtMs
    : expiresAtMs + Math.max(0, nowMs - hiddenAtMs)
}

/** All of a moment's lives together, once the last has ended. */
export function lifeMinutesOf(lives: number, totalTicMinutes: number): number {
  return (lives * LIFETIME_MS) / MINUTE + totalTicMinutes
}

export function isFading(remainingMs: number): boolean {
  return remainingMs > 0 && remainingMs <= FADING_MS
}

/** A tic given in a moment's last hour. */
export function isRescue(leftMs: number): boolean {
  return leftMs <= ENDING_SOON_MS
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
