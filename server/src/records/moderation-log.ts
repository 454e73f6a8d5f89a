import type { Db } from '../base/db'
import type { Records } from './events'

declare module './events' {
  interface RecordEvents {
    'moderation.decided': Decision
  }
}

export type Decision = {
  moderator: number
  action: string
  subjectId: string
  person: number
  reason: string | null
}

/** Gives the entry's pk. */
export function logDecision({ db, clock, events }: Records, decision: Decision): number {
  const pk = db.value(
    `INSERT INTO moderation_log (moderator, action, subject_id, person, reason, created_at)
     VALUES (:moderator, :action, :subjectId, :person, :reason, :now) RETURNING pk`,
    { ...decision, now: clock() }
  ) as number
  events.raise('moderation.decided', decision)
  return pk
}

export function lastDecisionOn(
  db: Db,
  subjectId: string
): { pk: number; action: string } | undefined {
  return db.get(
    'SELECT pk, action FROM moderation_log WHERE subject_id = ? ORDER BY pk DESC',
    subjectId
  )
}

export function eraseFromLog(db: Db, person: number): void {
  db.run('UPDATE moderation_log SET reason = NULL WHERE person = ?', person)
}
