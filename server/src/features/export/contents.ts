// What a person's export says. It holds only what the app would show them.

import { setImmediate as nextTurn } from 'node:timers/promises'
import { iso } from '../../base/clock'
import type { Db } from '../../base/db'
import type { Records } from '../../records/events'
import { presentMoment } from '../../records/moments/present'
import { findMoments, type MomentRecord } from '../../records/moments/read'
import { presentTic, type StoredTic } from '../../records/moments/tics'
import { findPerson } from '../../records/people'
import { friendsOf } from '../../records/relations'
import { ownAccount, prefsOf } from '../../records/users'

export type ExportNeeds = Records & { publicUrl: string }

const BATCH = 200

/** A query's rows, a batch at a time, with other requests served in between. */
async function* rowsOf<Row extends object>(
  db: Db,
  sql: string,
  start: Partial<Row>,
  params: object
): AsyncGenerator<Row> {
  for (let last: Partial<Row> | undefined = start; last; await nextTurn()) {
    const rows: Row[] = db.all(`${sql} LIMIT ${BATCH}`, { ...last, ...params })
    yield* rows
    last = rows[BATCH - 1]
  }
}

/** Oldest first, each as it is when its turn comes. */
export async function* ownMoments(db: Db, user: number): AsyncGenerator<MomentRecord> {
  for (const pk of db.values<number>(
    'SELECT pk FROM moments WHERE owner = ? ORDER BY pk',
    user
  )) {
    const [record] = findMoments(db, user, [pk])
    if (record && record.status !== 'deleted') yield record
    await nextTurn()
  }
}

async function* moments(
  needs: Records,
  user: number,
  files: Map<string, string>
): AsyncGenerator<object> {
  for await (const record of ownMoments(needs.db, user)) {
    const moment = presentMoment(needs, user, record)
    const { id, kind, status, audience, overlayText, themePrompt, durationSec } = moment
    const { createdAt, publishedAt, revivedAt, expiresAt, totalTicMinutes } = moment
    yield {
      ...{ id, file: files.get(id) ?? null, kind, status, audience, durationSec },
      ...{
        overlayText,
        mentions: moment.mentioned.map(({ handle }) => handle),
        themePrompt,
      },
      ...{ createdAt, publishedAt, revivedAt, expiresAt, totalTicMinutes },
    }
  }
}

async function* ticsReceived(db: Db, user: number): AsyncGenerator<object> {
  const sql = `SELECT giver, level, left_sec AS leftSec, running_total AS total, created_at AS at
    FROM tics WHERE moment = :pk AND (created_at, running_total) > (:at, :total)
    ORDER BY created_at, running_total`
  for await (const moment of ownMoments(db, user))
    for await (const row of rowsOf<StoredTic>(
      db,
      sql,
      { at: 0, total: 0 },
      { pk: moment.pk }
    )) {
      const { id: _, giver, ...tic } = presentTic(db, moment, row)
      yield { momentId: moment.id, from: giver?.handle ?? null, ...tic }
    }
}

async function* ticsGiven(db: Db, user: number): AsyncGenerator<object> {
  const sql = `SELECT t.moment, m.owner, t.level, t.minutes, t.created_at AS at
    FROM tics t CROSS JOIN moments m ON m.pk = t.moment
    WHERE t.giver = :user AND t.moment > :moment ORDER BY t.moment`
  type Given = Record<'moment' | 'owner' | 'level' | 'minutes' | 'at', number>
  for await (const tic of rowsOf<Given>(db, sql, { moment: 0 }, { user })) {
    const to = findPerson(db, user, tic.owner)?.handle ?? null
    yield { to, level: tic.level, minutes: tic.minutes, createdAt: iso(tic.at) }
  }
}

function* friends(db: Db, user: number): Generator<string> {
  for (const friend of friendsOf(db, user)) {
    const person = findPerson(db, user, friend)
    if (person) yield person.handle
  }
}

function reportsMade(db: Db, user: number): object[] {
  const sql =
    'SELECT reason, note, created_at AS at FROM reports WHERE reporter = ? ORDER BY pk'
  return db
    .all<{ at: number }>(sql, user)
    .map(({ at, ...report }) => ({ ...report, createdAt: iso(at) }))
}

const indented = (value: unknown, by: string): string =>
  JSON.stringify(value, null, 2).replaceAll('\n', `\n${by}`)

/** One indented JSON document, in pieces. `files` names each moment's place in the zip. */
export async function* dataJson(
  needs: ExportNeeds,
  user: number,
  files: Map<string, string>
): AsyncGenerator<string> {
  const { db, clock } = needs
  const profile = { ...ownAccount(needs, user), notifications: prefsOf(db, user) }
  yield `{\n  "exportedAt": "${iso(clock())}",\n  "profile": ${indented(profile, '  ')}`
  const lists = {
    friends: friends(db, user),
    moments: moments(needs, user, files),
    ticsReceived: ticsReceived(db, user),
    ticsGiven: ticsGiven(db, user),
    reports: reportsMade(db, user),
  }
  for (const [name, items] of Object.entries(lists)) {
    yield `,\n  "${name}": [`
    let separator = ''
    for await (const item of items) {
      yield `${separator}\n    ${indented(item, '    ')}`
      separator = ','
    }
    yield separator ? '\n  ]' : ']'
  }
  yield '\n}\n'
}
