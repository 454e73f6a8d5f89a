import { ADULT_AGE, isAdult } from '@moments/core'
import { type Calendar, localNow } from '../base/clock'
import type { Db } from '../base/db'

/** Someone is an adult today if their birth date sorts at or before this text. */
export function adultsBornBy(calendar: Calendar): string {
  const today = localNow(calendar)
  return `${today.year - ADULT_AGE}${today.toISODate().slice(4)}`
}

export function isAdultToday(needs: Calendar & { db: Db }, user: number): boolean {
  const birthDate = needs.db.value<string>(
    'SELECT birth_date FROM users WHERE pk = ?',
    user
  )
  return !!birthDate && isAdult(birthDate, localNow(needs).toISODate())
}
