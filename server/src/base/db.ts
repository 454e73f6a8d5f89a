import { join } from 'node:path'
import { setImmediate as nextTurn } from 'node:timers/promises'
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
  /** Makes every commit so far durable, on another thread. Without it, a group's commit does that. */
  flushLog: (() => Promise<void>) | undefined
  readonly #statements = new Map<string, Sqlite.Statement>()
  readonly #write: <Result>(work: () => Result) => Result
  readonly #afterCommit: (() => void)[] = []
  #depth = 0
  #group: GroupedWrite[] = []
  #isCommitting = false
  #outsideVersion: number | undefined

  constructor(file: string) {
    this.sqlite = new Sqlite(file)
    this.sqlite.exec(`
      PRAGMA journal_mode = WAL;
      PRAGMA synchronous = FULL;
      PRAGMA foreign_keys = ON;
      PRAGMA secure_delete = ON;
      PRAGMA temp_store = MEMORY;
      -- A larger cache is slower: most commits scan all of it, and the system caches the file too.
      PRAGMA cache_size = -16384;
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

  get isWriting(): boolean {
    return this.#depth > 0
  }

  /** A number that moves when another process writes. SQLite is asked once in a turn of the event loop. */
  outsideVersion(): number {
    if (this.#outsideVersion === undefined) {
      this.#outsideVersion = this.value('PRAGMA data_version') as number
      setImmediate(() => {
        this.#outsideVersion = undefined
      })
    }
    return this.#outsideVersion
  }

  /** Outside a transaction, that is now. */
  afterCommit(task: () => void): void {
    if (this.isWriting) this.#afterCommit.push(task)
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
   * A transaction that shares its disk flush with the others that are waiting. It succeeds or
   * fails by itself, and resolves only once it is durable; readers may see it just before. A write
   * that may be lost in a power cut can say so, and then causes no flush.
   */
  grouped<Result>(work: () => Result, { durable = true } = {}): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.#group.push({ work, durable, resolve, reject })
      if (!this.#isCommitting) void this.#commitGroups()
    })
  }

  async #commitGroups(): Promise<void> {
    this.#isCommitting = true
    while (this.#group.length > 0) {
      await nextTurn()
      await this.#commitGroup()
    }
    this.#isCommitting = false
  }

  async #commitGroup(): Promise<void> {
    const group = this.#group.splice(0)
    if (group.length === 0) return
    const flushes = group.some(({ durable }) => durable)
    const commit = (): (() => void)[] =>
      this.transaction(() => group.map((write) => this.#attempt(write)))
    try {
      const answers = flushes && !this.flushLog ? commit() : this.#unflushed(commit)
      if (flushes) await this.flushLog?.()
      for (const answer of answers) answer()
    } catch (error) {
      for (const { reject } of group) reject(error)
    }
  }

  /** Gives the function that tells the writer how it went. */
  #attempt({ work, resolve, reject }: GroupedWrite): () => void {
    try {
      const result = this.transaction(work)
      return () => resolve(result as never)
    } catch (error) {
      // A disk fault makes SQLite roll back the whole group.
      if (!this.sqlite.inTransaction) throw error
      return () => reject(error)
    }
  }

  #unflushed<Result>(commit: () => Result): Result {
    this.sqlite.exec('PRAGMA synchronous = NORMAL')
    try {
      return commit()
    } finally {
      this.sqlite.exec('PRAGMA synchronous = FULL')
    }
  }

  close(): void {
    void this.#commitGroup()
    this.sqlite.close()
  }
}
