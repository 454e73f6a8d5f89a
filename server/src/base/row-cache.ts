import { LRUCache } from 'lru-cache'
import type { Db } from './db'

/** For each kind of write, such as "DELETE ON users", a SELECT of the `key`s that it outdates. */
export type StaleAfter = Record<string, string>

/**
 * Recently read values. SQLite itself drops one when the rows behind it change, so no writer has
 * to remember to. Another process's writes fire no trigger here, and so drop them all.
 */
export class RowCache<Key extends string | number, Value extends object> {
  readonly #values: LRUCache<Key, Value>
  #outsideVersion: unknown

  constructor(
    private readonly db: Db,
    name: string,
    max: number,
    staleAfter: StaleAfter
  ) {
    this.#values = new LRUCache({ max })
    db.sqlite.function(`forget_${name}`, (key) => void this.#values.delete(key as Key))
    Object.entries(staleAfter).forEach(([write, keys], index) => {
      db.sqlite.exec(`CREATE TEMP TRIGGER forget_${name}_${index} AFTER ${write}
        BEGIN SELECT forget_${name}(key) FROM (${keys}); END`)
    })
  }

  get(key: Key): Value | undefined {
    const version = this.db.outsideVersion()
    if (version !== this.#outsideVersion) this.#values.clear()
    this.#outsideVersion = version
    return this.#values.get(key)
  }

  /** Gives the value back. One that was read in the middle of a write is not kept: that may roll back. */
  keep<Read extends Value | undefined>(key: Key, value: Read): Read {
    if (!this.db.isWriting) this.#values.set(key, value)
    return value
  }
}
