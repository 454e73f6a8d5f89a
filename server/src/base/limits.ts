import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible'
import { ApiError } from './errors'

export const LIMITS = {
  signInsPerName: { points: 20, duration: 900, what: 'sign-in attempts' },
  guessesPerName: { points: 100, duration: 900, what: 'sign-in attempts' },
  guessesUnderAttack: { points: 3, duration: 900, what: 'sign-in attempts' },
  signInsPerAddress: {
    points: 1000,
    duration: 900,
    what: 'sign-in attempts from this network',
  },
  signUpsPerAddress: {
    points: 500,
    duration: 3600,
    what: 'new accounts from this network',
  },
  uploads: { points: 120, duration: 3600, what: 'uploads' },
  saves: { points: 30, duration: 3600, what: 'copies to save or share' },
  exports: { points: 6, duration: 3600, what: 'downloads of your data' },
  tics: { points: 300, duration: 60, what: 'tics' },
  friendRequests: { points: 300, duration: 3600, what: 'friend requests' },
  reports: { points: 60, duration: 3600, what: 'reports' },
  socketMessages: { points: 600, duration: 60, what: 'socket messages' },
} as const
type LimitName = keyof typeof LIMITS

export class Limits {
  readonly #limiters = Object.fromEntries(
    Object.entries(LIMITS).map(([name, limit]) => [name, new RateLimiterMemory(limit)])
  ) as Record<LimitName, RateLimiterMemory>

  /** Counts one use, or refuses with 429. */
  async spend(name: LimitName, key: string | number): Promise<void> {
    await this.#limiters[name].consume(key).catch(({ msBeforeNext }: RateLimiterRes) => {
      const retryAfterSec = Math.ceil(msBeforeNext / 1000)
      const message = `Too many ${LIMITS[name].what}. Try again in ${Math.ceil(retryAfterSec / 60)} min.`
      throw new ApiError(429, 'rate_limited', message, { retryAfterSec })
    })
  }

  async refund(name: LimitName, key: string | number): Promise<void> {
    await this.#limiters[name].reward(key)
  }
}
