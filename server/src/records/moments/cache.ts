import type { Db } from '../../base/db'
import { RowCache, type StaleAfter } from '../../base/row-cache'
import { blockedWith } from '../relations'
import { findMoment, findMoments, type MomentRecord, NO_VIEWER } from './read'

/** The newest half-day's worth at 100,000 posts a day, which is what first pages list. */
export const MAX_CACHED = 60_000
/** Of moments whose files are being fetched, and of the people who fetch them. */
const MAX_IN_USE = 4000

/** A moment apart from any viewer, with the JSON that most viewers get for it once that is known. */
export type CachedMoment = { record: MomentRecord; json?: string }

const momentWrites = (column: 'pk' | 'id'): StaleAfter => ({
  'UPDATE ON moments': `SELECT old.${column} AS key`,
  'DELETE ON moments': `SELECT old.${column} AS key`,
  'UPDATE OF handle, display_name, avatar_key ON users': `SELECT ${column} AS key FROM moments WHERE owner = old.pk`,
})

const BLOCK_WRITES: StaleAfter = {
  'INSERT ON blocks': 'SELECT new.blocker AS key UNION ALL SELECT new.blocked',
  'DELETE ON blocks': 'SELECT old.blocker AS key UNION ALL SELECT old.blocked',
}

/** What lists and media requests read again and again. */
export class MomentCache {
  readonly #listed: RowCache<number, CachedMoment>
  readonly #opened: RowCache<string, MomentRecord>
  readonly #blocks: RowCache<number, number[]>

  constructor(private readonly db: Db) {
    this.#listed = new RowCache(db, 'listed', MAX_CACHED, momentWrites('pk'))
    this.#opened = new RowCache(db, 'opened', MAX_IN_USE, momentWrites('id'))
    this.#blocks = new RowCache(db, 'blocks', MAX_IN_USE, BLOCK_WRITES)
  }

  blockedWith(user: number): number[] {
    return this.#blocks.get(user) ?? this.#blocks.keep(user, blockedWith(this.db, user))
  }

  /** With all that the access rule asks about this viewer, but not their tic. */
  find(viewer: number, id: string): MomentRecord | undefined {
    const record =
      this.#opened.get(id) ?? this.#opened.keep(id, findMoment(this.db, NO_VIEWER, id))
    return record && this.blockedWith(viewer).includes(record.owner)
      ? { ...record, blocked: 1 }
      : record
  }

  /** In the order given. */
  list(pks: number[]): CachedMoment[] {
    const found = pks.map((pk) => this.#listed.get(pk))
    const missing = pks.filter((_, index) => !found[index])
    if (missing.length > 0)
      for (const record of findMoments(this.db, NO_VIEWER, missing))
        found[pks.indexOf(record.pk)] = this.#listed.keep(record.pk, { record })
    return found as CachedMoment[]
  }
}
