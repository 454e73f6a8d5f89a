// The open reports on one moment, or on one person apart from their moments, are a case.
// A case gets one decision.

import { randomUUID } from 'node:crypto'
import { DAY, type ReportBody } from '@moments/core'
import type { Db } from '../base/db'
import type { Records } from './events'
import { hideMoment, restoreMoment } from './moments/write'

declare module './events' {
  interface RecordEvents {
    /** These people's reports were made or decided. */
    'reports.changed': { reporters: number[] }
  }
}

export const REPORTERS_TO_HIDE = 3
/** How long a moment can be reported after its end, and is kept for moderators once it is gone. */
export const RETENTION_DAYS = 7
/** Room for several notes, when one person repeats a report. */
const MAX_NOTES_LENGTH = 16_000

export type Case = { target: number; moment: number | null }
const IN_CASE = "target = :target AND moment IS :moment AND status = 'open'"

/** The moment's pk, if the reporter could have seen it lately and it still exists. */
export function reportableMoment(
  { db, clock }: Records,
  reporter: number,
  target: number,
  id: string
): number | null {
  const pk = db.value<number>(
    `SELECT pk FROM moments m WHERE id = :id AND owner = :target
       AND status IN ('live', 'expired') AND expires_at >= :since
       AND (SELECT created_at FROM users WHERE pk = :reporter)
         <= min(expires_at, ifnull(hidden_at, expires_at))
       AND NOT EXISTS (SELECT 1 FROM blocks WHERE created_at < m.published_at
         AND (blocker, blocked) IN (VALUES (:reporter, :target), (:target, :reporter)))`,
    { id, reporter, target, since: clock() - RETENTION_DAYS * DAY }
  )
  return pk ?? null
}

function countReporters(db: Db, moment: number): number {
  return db.value(
    `SELECT count(DISTINCT r.reporter) FROM reports r JOIN users u ON u.pk = r.reporter
     WHERE r.moment = :moment AND r.status = 'open' AND u.active AND u.handle IS NOT NULL
       AND r.reporter NOT IN (
         SELECT reporter FROM reports WHERE moment = :moment AND status = 'dismissed')`,
    { moment }
  ) as number
}

type NewReport = Pick<ReportBody, 'reason' | 'note'> & Case & { reporter: number }

/** One person has one report in a case: a repeat brings its reason and adds its note. */
export function addReport(records: Records, report: NewReport): string {
  const { db, clock, events } = records
  const row = { ...report, id: randomUUID(), note: report.note || null, now: clock() }
  return db.transaction(() => {
    const [repeated] = db.values<string>(
      `UPDATE reports SET reason = :reason, note = CASE
         WHEN :note IS NULL OR instr(note, :note) THEN note
         ELSE substr(concat_ws(char(10), note, :note), 1, ${MAX_NOTES_LENGTH}) END
       WHERE reporter = :reporter AND ${IN_CASE} RETURNING id`,
      row
    )
    if (!repeated)
      db.run(
        `INSERT INTO reports (id, reporter, target, moment, reason, note, status, created_at)
         VALUES (:id, :reporter, :target, :moment, :reason, :note, 'open', :now)`,
        row
      )
    if (row.moment && countReporters(db, row.moment) >= REPORTERS_TO_HIDE)
      hideMoment(records, row.moment)
    events.raise('reports.changed', { reporters: [row.reporter] })
    return repeated ?? row.id
  })
}

export function hasOpenReport(db: Db, moment: number): boolean {
  return !!db.value("SELECT 1 FROM reports WHERE moment = ? AND status = 'open'", moment)
}

export function caseOfReport(db: Db, id: string): Case {
  return db.get('SELECT target, moment FROM reports WHERE id = ?', id) as Case
}

function decide(
  { db, events }: Records,
  status: 'actioned' | 'dismissed',
  where: string,
  params: object
): void {
  const reporters = db.values<number>(
    `UPDATE reports SET status = :status WHERE ${where} RETURNING reporter`,
    { ...params, status }
  )
  if (reporters.length > 0) events.raise('reports.changed', { reporters })
}

export function upholdCase(records: Records, reported: Case): void {
  decide(records, 'actioned', IN_CASE, reported)
}

export function dismissCase(records: Records, reported: Case): void {
  records.db.transaction(() => {
    decide(records, 'dismissed', IN_CASE, reported)
    if (reported.moment) restoreMoment(records, reported.moment)
  })
}

/** For a removal that was a mistake: the reports that led to it do not count again. */
export function overturnReports(records: Records, moment: number): void {
  decide(records, 'dismissed', "moment = :moment AND status = 'actioned'", { moment })
}

/** Notes about a person can quote them, so those go too. Nothing is left to decide. */
export function eraseFromReports(records: Records, user: number): void {
  records.db.run(
    'UPDATE reports SET note = NULL WHERE reporter = ? OR target = ?',
    user,
    user
  )
  decide(records, 'dismissed', "target = :user AND status = 'open'", { user })
}
