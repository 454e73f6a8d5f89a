import { LRUCache } from 'lru-cache'
import type { Db } from '../../base/db'
import { findMoments, type MomentRecord, NO_VIEWER } from './read'

/** The newest half-day's worth at 100,000 posts a day, which is what first pages list. */
export const MAX_CACHED = 60_000

/** A moment apart from any viewer, with the JSON that most viewers get for it once that is known. */
export type CachedMoment = { record: MomentRecord; json?: string }

/**
 * Recently listed moments. SQLite itself drops one when it or its owner's profile changes, so
 * no writer has to remember to. Do not read it in the middle of a write.
 */
export class MomentCache {
  readonly #moments = new LRUCache<number, CachedMoment>({ max: MAX_CACHED })
  #dataVersion: unknown

  constructor(private readonly db: Db) {
    db.sqlite.function('uncache', (pk: number) => void this.#moments.delete(pk))
    db.sqlite.exec(`
      CREATE TEMP TRIGGER moment_changed AFTER UPDATE ON moments BEGIN SELECT uncache(old.pk); END;
      CREATE TEMP TRIGGER moment_deleted AFTER DELETE ON moments BEGIN SELECT uncache(old.pk); END;
      CREATE TEMP TRIGGER owner_changed AFTER UPDATE OF handle, display_name, avatar_key ON users
      BEGIN SELECT uncache(pk) FROM moments WHERE owner = old.pk; END;`)
  }

  /** In the order given. */
  get(pks: number[]): CachedMoment[] {
    // Another process's writes fire no trigger here, but they do move this number.
    const dataVersion = this.db.value('PRAGMA data_version')
    if (dataVersion !== this.#dataVersion) this.#moments.clear()
    this.#dataVersion = dataVersion

    const found = pks.map((pk) => this.#moments.get(pk))
    const missing = pks.filter((_, index) => !found[index])
    if (missing.length > 0)
      for (const record of findMoments(this.db, NO_VIEWER, missing)) {
        const cached = { record }
        found[pks.indexOf(record.pk)] = cached
        this.#moments.set(record.pk, cached)
      }
    return found as CachedMoment[]
  }
}
