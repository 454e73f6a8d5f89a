import { LRUCache } from 'lru-cache'
import type { Db } from '../db/db'
import { findRecords, type MomentRecord, NOBODY } from './records'

/** The newest half-day's worth at 100,000 posts a day, which is what first pages list. */
const MAX_CARDS = 60_000

/** A moment apart from any viewer, with the JSON that most viewers get for it once that is known. */
export type Card = { record: MomentRecord; json: string | null }

/**
 * Recently listed moments. SQLite itself drops a card when its moment or its owner's profile
 * changes, so no writer has to remember to. Do not read it in the middle of a write.
 */
export class Cards {
  readonly #cards = new LRUCache<number, Card>({ max: MAX_CARDS })
  #dataVersion: unknown

  constructor(private readonly db: Db) {
    db.sqlite.function('drop_card', (pk: number) => void this.#cards.delete(pk))
    db.sqlite.exec(`
      CREATE TEMP TRIGGER card_changed AFTER UPDATE ON moments BEGIN SELECT drop_card(old.pk); END;
      CREATE TEMP TRIGGER card_deleted AFTER DELETE ON moments BEGIN SELECT drop_card(old.pk); END;
      CREATE TEMP TRIGGER card_owner_changed AFTER UPDATE OF handle, display_name, avatar_key ON users
      BEGIN SELECT drop_card(pk) FROM moments WHERE owner = old.pk; END;`)
  }

  /** In the order given. */
  get(pks: number[]): Card[] {
    // Another process's writes fire no trigger here, but they do move this number.
    const dataVersion = this.db.value('PRAGMA data_version')
    if (dataVersion !== this.#dataVersion) this.#cards.clear()
    this.#dataVersion = dataVersion

    const known = pks.map((pk) => this.#cards.get(pk))
    const missing = pks.filter((_, index) => !known[index])
    if (missing.length > 0)
      for (const record of findRecords(this.db, NOBODY, missing))
        this.#cards.set(record.pk, { record, json: null })
    return pks.map((pk, index) => known[index] ?? (this.#cards.get(pk) as Card))
  }
}
