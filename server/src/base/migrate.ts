import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import type { Database } from 'better-sqlite3'
import { packagePath } from './paths'

/** Applies the numbered files that this database has not seen. `user_version` counts them. */
export function migrate(
  sqlite: Database,
  folder: string = packagePath('server/migrations')
): void {
  const files = readdirSync(folder)
    .filter((name) => /^\d+_.*\.sql$/.test(name))
    .sort()
  sqlite
    .transaction(() => {
      const applied = sqlite.pragma('user_version', { simple: true }) as number
      if (applied > files.length) {
        throw new Error(
          'This database was written by a newer release. Upgrade to open it.'
        )
      }
      // An up-to-date database is not written to, so that it opens on a full disk.
      if (applied === files.length) return
      for (const file of files.slice(applied))
        sqlite.exec(readFileSync(join(folder, file), 'utf8'))
      sqlite.pragma(`user_version = ${files.length}`)
    })
    .immediate()
}
