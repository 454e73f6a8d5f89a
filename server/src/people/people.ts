import type { Acquaintance, Person } from '@moments/core'
import type { Db } from '../db/db'
import { notFound } from '../http/errors'
import { ACQUAINTANCE, PERSON, PERSON_VISIBLE } from './sql'

/** Any account, seen or not: people can block and report someone who has blocked them. */
export function userPk(db: Db, id: string): number {
  const pk = db.value<number>('SELECT pk FROM users WHERE id = ?', id)
  if (!pk) throw notFound()
  return pk
}

const ONE_PERSON = `SELECT ${PERSON} FROM users u WHERE u.pk = :pk AND ${PERSON_VISIBLE}`

/** Null for someone whom the viewer may not see. */
export function findPerson(db: Db, viewer: number, pk: number): Person | null {
  return db.get<Person>(ONE_PERSON, { viewer, pk }) ?? null
}

export function requireAcquaintance(db: Db, viewer: number, pk: number): Acquaintance {
  const found = db.get<Acquaintance>(
    `SELECT ${ACQUAINTANCE} FROM users u WHERE u.pk = :pk AND ${PERSON_VISIBLE}`,
    { viewer, pk }
  )
  if (!found) throw notFound()
  return found
}
