import { join } from 'node:path'
import Sqlite from 'better-sqlite3'
import { migrate } from './migrate'

export function databaseFile(dataDir: string): string {
  return join(dataDir, 'moments.sqlite')
}

type GroupedWrite = {
  work: () => unknown
  resolve: (value: never) => void
  reject: (error: unknown) => void
}

/** Plain SQL over one connection. Each text is prepared once. */
export class Db {
  readonly sqlite: Sqlite.Database
  readonly transaction: <Result>(work: () => Result) => Result
  /** Several reads under one lock. */
  readonly snapshot: <Result>(work: () => Result) => Result
  readonly #statements = new Map<string, Sqlite.Statement>()
  #group: GroupedWrite[] = []

  constructor(file: string) {
    this.sqlite = new Sqlite(file)
    this.sqlite.exec(`
      PRAGMA journal_mode = WAL;
      PRAGMA synchronous = FULL;
      PRAGMA foreign_keys = ON;
      PRAGMA secure_delete = FAST;
      PRAGMA temp_store = MEMORY;
      PRAGMA cache_size = -131072;
    `)
    migrate(this.sqlite)
    const { immediate, deferred } = this.sqlite.transaction((work) => work())
    this.transaction = immediate
    this.snapshot = deferred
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
   * It succeeds or fails by itself, and settles only once it is durable.
   */
  grouped<Result>(work: () => Result): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (this.#group.push({ work, resolve, reject }) === 1)
        setImmediate(() => this.#commitGroup())
    })
  }

  #commitGroup(): void {
    const group = this.#group.splice(0)
    if (group.length === 0) return
    try {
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
      for (const settle of outcomes) settle()
    } catch (error) {
      for (const { reject } of group) reject(error)
    }
  }

  close(): void {
    this.#commitGroup()
    this.sqlite.close()
  }
}
