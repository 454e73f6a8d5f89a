import { hash, randomBytes } from 'node:crypto'
import type { Db } from '../base/db'

export function moderatorsOf(db: Db): number[] {
  return db.values('SELECT pk FROM users WHERE is_moderator AND active')
}

/** While there is no moderator, a code that makes one. Any earlier code stops working. */
export function renewModeratorOffer(db: Db): string | null {
  return db.transaction(() => {
    closeModeratorOffer(db)
    if (moderatorsOf(db).length > 0) return null
    const code = randomBytes(24).toString('base64url')
    db.run('INSERT INTO moderator_offer VALUES (?)', hash('sha256', code))
    return code
  })
}

export function isModeratorOffer(db: Db, code: string): boolean {
  const sql = 'SELECT 1 FROM moderator_offer WHERE code_hash = ?'
  return !!db.value(sql, hash('sha256', code)) && moderatorsOf(db).length === 0
}

export function closeModeratorOffer(db: Db): void {
  db.run('DELETE FROM moderator_offer')
}
