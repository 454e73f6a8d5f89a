import { join } from 'node:path'
import Sqlite from 'better-sqlite3'
import { migrate } from './migrate'

export function databaseFile(dataDir: string): string {
  return join(dataDir, 'moments.sqlite')
}

type GroupedWrite = {
  work: () => unknown
  durable: boolean
  resolve: (value: never) => void
  reject: (error: unknown) => void
}

/** Plain SQL over one connection. Each text is prepared once. */
export class Db {
  readonly sqlite: Sqlite.Database
  /** Several reads under one lock. */
  readonly snapshot: <Result>(work: () => Result) => Result
  readonly #statements = new Map<string, Sqlite.Statement>()
  readonly #write: <Result>(work: () => Result) => Result
  readonly #afterCommit: (() => void)[] = []
  #depth = 0
  #group: GroupedWrite[] = []

  constructor(file: string) {
    this.sqlite = new Sqlite(file)
    this.sqlite.exec(`
      PRAGMA journal_mode = WAL;
      PRAGMA synchronous = FULL;
      PRAGMA foreign_keys = ON;
      PRAGMA secure_delete = ON;
      PRAGMA temp_store = MEMORY;
      PRAGMA cache_size = -131072;
    `)
    migrate(this.sqlite)
    const { immediate, deferred } = this.sqlite.transaction((work) => work())
    this.#write = immediate
    this.snapshot = deferred
  }

  /** One that is nested rolls back by itself, and commits with the outermost. */
  transaction<Result>(work: () => Result): Result {
    const earlier = this.#afterCommit.length
    this.#depth++
    try {
      return this.#write(work)
    } catch (error) {
      this.#afterCommit.length = earlier
      throw error
    } finally {
      if (--this.#depth === 0) for (const task of this.#afterCommit.splice(0)) task()
    }
  }

  /** Outside a transaction, that is now. */
  afterCommit(task: () => void): void {
    if (this.#depth > 0) this.#afterCommit.push(task)
    else task()
  }

  statement(sql: string): Sqlite.Statement {
    let statement = this.#statements.get(sql)
    if (!statement) {
      statement = this.sqlite.prepare(sql)
      this.#statements.set(sql, statement)
    }
    return statement
  }

  get<Row>(sql: string, ...params: unknown[]): Row | undefined {
    return this.statement(sql).get(...params) as Row | undefined
  }

  all<Row>(sql: string, ...params: unknown[]): Row[] {
    return this.statement(sql).all(...params) as Row[]
  }

  /** The first column of the first row. */
  value<Value>(sql: string, ...params: unknown[]): Value | undefined {
    return this.statement(sql)
      .pluck()
      .get(...params) as Value | undefined
  }

  /** That value, parsed. One JSON text crosses from SQLite faster than a page of rows. */
  json<Value>(sql: string, ...params: unknown[]): Value {
    return JSON.parse(this.value(sql, ...params) as string)
  }

  /** The first column of every row. */
  values<Value>(sql: string, ...params: unknown[]): Value[] {
    return this.statement(sql)
      .pluck()
      .all(...params) as Value[]
  }

  /** Gives the number of rows changed. */
  run(sql: string, ...params: unknown[]): number {
    return this.statement(sql).run(...params).changes
  }

  /**
   * A transaction that shares its disk flush with the others of this event-loop turn.
   * It succeeds or fails by itself, and resolves only once it is durable. A write that may be
   * lost in a power cut can say so, and then causes no flush.
   */
  grouped<Result>(work: () => Result, { durable = true } = {}): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (this.#group.push({ work, durable, resolve, reject }) === 1)
        setImmediate(() => this.#commitGroup())
    })
  }

  #commitGroup(): void {
    const group = this.#group.splice(0)
    if (group.length === 0) return
    const flushes = group.some(({ durable }) => durable)
    try {
      if (!flushes) this.sqlite.exec('PRAGMA synchronous = NORMAL')
      const outcomes = this.transaction(() =>
        group.map(({ work, resolve, reject }) => {
          try {
            const result = this.transaction(work)
            return () => resolve(result as never)
          } catch (error) {
            // A disk fault makes SQLite roll back the whole group.
            if (!this.sqlite.inTransaction) throw error
            return () => reject(error)
          }
        })
      )
      for (const answer of outcomes) answer()
    } catch (error) {
      for (const { reject } of group) reject(error)
    } finally {
      if (!flushes) this.sqlite.exec('PRAGMA synchronous = FULL')
    }
  }

  close(): void {
    this.#commitGroup()
    this.sqlite.close()
  }
}
