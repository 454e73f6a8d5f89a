import { isAdult } from '@moments/core'
import { type Calendar, localNow } from '../base/clock'
import type { Db } from '../base/db'

export function isAdultToday(needs: Calendar & { db: Db }, user: number): boolean {
  const birthDate = needs.db.value<string>(
    'SELECT birth_date FROM users WHERE pk = ?',
    user
  )
  return !!birthDate && isAdult(birthDate, localNow(needs).toISODate())
}
