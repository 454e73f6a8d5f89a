// An erased value stays in the write-ahead log until that is emptied, and SQLite can leave an
// old copy in the unused part of a page until the file is rebuilt.

import type { Db } from '../base/db'

/** Rebuilding holds up every request: for a fraction of a second at this size. */
const MAX_REBUILT_BYTES = 64 * 1024 * 1024

export function markScrubDue(db: Db): void {
  db.run('INSERT OR IGNORE INTO scrub_due VALUES (1)')
}

/** Gives false, without waiting, while another process is reading the log. */
function emptyLog({ sqlite }: Db): boolean {
  const patience = sqlite.pragma('busy_timeout', { simple: true })
  sqlite.pragma('busy_timeout = 0')
  try {
    return sqlite.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) === 0
  } finally {
    sqlite.pragma(`busy_timeout = ${patience}`)
  }
}

/** Stays due until it has worked, so the next run makes up for a crash or a backup. */
export function scrubDatabase({ db }: { db: Db }): void {
  if (!db.value('SELECT 1 FROM scrub_due') || !emptyLog(db)) return
  const bytes = db.value<number>(
    'SELECT page_count * page_size FROM pragma_page_count, pragma_page_size'
  ) as number
  if (bytes <= MAX_REBUILT_BYTES) db.sqlite.exec('VACUUM')
  if (emptyLog(db)) db.run('DELETE FROM scrub_due')
}
