import type { Db } from '../db/db'
import { findRecords, type MomentRecord, NOBODY } from './records'

/** The newest half-day's worth at 100,000 posts a day, which is what first pages list. */
export const MAX_CARDS = 60_000

/** A moment apart from any viewer, with the JSON that most viewers get for it once that is known. */
export type Card = { pk: number; record: MomentRecord; json: string | null }

/**
 * Recently listed moments, in a ring by pk, so that the newest never displace each other.
 * SQLite itself drops a card when its moment or its owner's profile changes, so no writer has
 * to remember to. Do not read it in the middle of a write.
 */
export class Cards {
  readonly #ring = new Array<Card | undefined>(MAX_CARDS).fill(undefined)
  #dataVersion: unknown

  constructor(private readonly db: Db) {
    db.sqlite.function('drop_card', (pk: number) => {
      this.#ring[pk % MAX_CARDS] = undefined
    })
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
    if (dataVersion !== this.#dataVersion) this.#ring.fill(undefined)
    this.#dataVersion = dataVersion

    const cards = pks.map((pk) => this.#ring[pk % MAX_CARDS])
    const missing = pks.filter((pk, index) => cards[index]?.pk !== pk)
    if (missing.length > 0)
      for (const record of findRecords(this.db, NOBODY, missing)) {
        const card = { pk: record.pk, record, json: null }
        cards[pks.indexOf(card.pk)] = card
        this.#ring[card.pk % MAX_CARDS] = card
      }
    return cards as Card[]
  }
}
