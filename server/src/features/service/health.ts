import { type ReplyOf, SECOND } from '@moments/core'
import { LRUCache } from 'lru-cache'
import { hasRoomFor } from '../../base/disk-space'
import type { Handlers } from '../../base/router'
import type { Settings } from '../../base/settings'

type Problem = ReplyOf<'GET /health'>['problems'][number]
export type Probe = {
  /** Gives what is wrong, in words for the operator, or nothing. */
  ask: () => Promise<string | null | undefined>
  /** How long a good answer holds, for a probe that costs more than most. */
  trustMs?: number
}

/** The route is public, so a probe that costs something is not run for every request. */
const KEEP_ANSWER_MS = 10 * SECOND

export class Health {
  readonly #answers: LRUCache<string, { message: string | null | undefined }>

  constructor(
    private readonly settings: Settings,
    private readonly probes: Record<string, Probe>
  ) {
    this.#answers = new LRUCache({
      max: 20,
      ttl: KEEP_ANSWER_MS,
      allowStale: true,
      async fetchMethod(code, _stale, { options }) {
        const { ask, trustMs = KEEP_ANSWER_MS } = probes[code] as Probe
        const message = await ask().catch((error: Error) => error.message)
        if (!message) options.ttl = trustMs
        return { message }
      },
    })
  }

  async problems(): Promise<Problem[]> {
    const full = 'The disk is nearly full, so uploads are refused. Free some space.'
    const found = hasRoomFor(this.settings) ? [] : [{ code: 'disk_full', message: full }]
    for (const code of Object.keys(this.probes)) {
      const { message } = await this.#answers.forceFetch(code)
      if (message) found.push({ code, message })
    }
    return found
  }
}

export const healthRoutes = {
  // Still 200: reads and tics go on, so a proxy should keep sending them here.
  'GET /health': async ({ health }) => {
    const problems = await health.problems()
    return { status: problems.length > 0 ? 'degraded' : 'ok', problems }
  },
} satisfies Handlers<{ health: Health }>
