import { randomUUID } from 'node:crypto'
import type { ReportBody } from '@moments/core'
import type { Db } from '../base/db'
import type { Records } from './events'
import { hideMoment, restoreMoment } from './moments/write'

const REPORTERS_TO_HIDE = 3

/** Hides or shows a moment, according to how many people have an open report on it. */
function recountReports(records: Records, moment: number | null): void {
  if (moment === null) return
  const reporters = records.db.value(
    "SELECT count(DISTINCT reporter) FROM reports WHERE moment = ? AND status = 'open'",
    moment
  ) as number
  if (reporters >= REPORTERS_TO_HIDE) hideMoment(records, moment)
  else restoreMoment(records, moment)
}

type NewReport = Pick<ReportBody, 'reason' | 'note'> & {
  reporter: number
  target: number
  moment: number | null
}

export function addReport(records: Records, report: NewReport): string {
  const { db, clock } = records
  const id = randomUUID()
  db.transaction(() => {
    db.run(
      `INSERT INTO reports (id, reporter, target, moment, reason, note, status, created_at)
       VALUES (:id, :reporter, :target, :moment, :reason, :note, 'open', :now)`,
      { ...report, id, note: report.note || null, now: clock() }
    )
    recountReports(records, report.moment)
  })
  return id
}

export function dismissReport(records: Records, id: string): boolean {
  return records.db.transaction(() => {
    const moments = records.db.values<number | null>(
      "UPDATE reports SET status = 'dismissed' WHERE id = ? AND status = 'open' RETURNING moment",
      id
    )
    for (const moment of moments) recountReports(records, moment)
    return moments.length > 0
  })
}

const UPHOLD = "UPDATE reports SET status = 'actioned' WHERE status = 'open'"

export function upholdMomentReports(db: Db, id: string): number {
  return db.run(`${UPHOLD} AND moment = (SELECT pk FROM moments WHERE id = ?)`, id)
}

export function upholdPersonReports(db: Db, user: number): number {
  return db.run(`${UPHOLD} AND moment IS NULL AND target = ?`, user)
}

export function eraseReportNotes(db: Db, reporter: number): void {
  db.run('UPDATE reports SET note = NULL WHERE reporter = ?', reporter)
}

export function logAction(
  { db, clock }: Records,
  moderator: number,
  action: string,
  id: string
): void {
  db.run(
    'INSERT INTO moderation_log (moderator, action, subject_id, created_at) VALUES (:moderator, :action, :id, :now)',
    { moderator, action, id, now: clock() }
  )
}
