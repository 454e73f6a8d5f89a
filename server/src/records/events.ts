import type { Logger } from 'pino'
import type { Clock } from '../base/clock'
import type { Db } from '../base/db'

/** Each record adds the events that it raises to this interface, beside the code that does. */
// biome-ignore lint/suspicious/noEmptyInterface: filled by declaration merging
export interface RecordEvents {}
type Name = keyof RecordEvents

/** What every writer of a table needs. */
export type Records = { db: Db; clock: Clock; events: Events }

/** Tells listeners of a change once it has committed, and never of one that rolled back. */
export class Events {
  readonly #listeners = new Map<Name, ((event: never) => void)[]>()

  constructor(
    private readonly db: Db,
    private readonly log?: Logger
  ) {}

  on<N extends Name>(name: N, listener: (event: RecordEvents[N]) => void): void {
    this.#listeners.set(name, [...(this.#listeners.get(name) ?? []), listener])
  }

  raise<N extends Name>(name: N, event: RecordEvents[N]): void {
    this.db.afterCommit(() => {
      for (const listener of this.#listeners.get(name) ?? [])
        try {
          listener(event as never)
        } catch (err) {
          this.log?.error({ err, event: name }, 'a listener failed')
        }
    })
  }
}

/** For a command that works on a database with no server around it. */
export function recordsOf(db: Db, clock: Clock = Date.now): Records {
  return { db, clock, events: new Events(db) }
}
