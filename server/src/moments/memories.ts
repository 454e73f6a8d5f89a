import { expiryOf, type MemoriesPage } from '@moments/core'
import type { DateTime } from 'luxon'
import { localNow } from '../context'
import type { Db } from '../db/db'
import { ApiError } from '../http/errors'
import { PAGE_LIMIT, pageOf, readCursor, TOP } from '../http/paging'
import type { Handlers } from '../http/router'
import { announceChange } from '../live/announce'
import { requireOwn, statusAt } from './access'
import { presentPage } from './pages'
import { present } from './present'

const THURSDAY = 4

function revivalState(db: Db, user: number, day: DateTime): MemoriesPage['revival'] {
  if (day.weekday !== THURSDAY) return 'notThursday'
  const used = db.value(
    'SELECT 1 FROM revivals WHERE user = ? AND week_of = ?',
    user,
    day.toISODate()
  )
  return used ? 'used' : 'available'
}

export const memoryRoutes = {
  'GET /memories': (ctx, { viewer, query }) => {
    const today = localNow(ctx)
    const now = today.toMillis()
    const [at, pk] = readCursor(query.cursor, [TOP, TOP])
    const rows = ctx.db.all<{ pk: number; at: number }>(
      `SELECT pk, expires_at AS at FROM moments
       WHERE owner = ? AND status IN ('expired', 'live') AND expires_at <= ?
         AND (expires_at, pk) < (?, ?)
       ORDER BY expires_at DESC, pk DESC LIMIT ${PAGE_LIMIT}`,
      viewer.pk,
      now,
      at,
      pk
    )
    const page = pageOf(
      rows,
      (row) => [row.at, row.pk],
      (row) => row.pk
    )
    const revival = revivalState(ctx.db, viewer.pk, today)
    return presentPage(ctx, viewer.pk, { ...page, revival }, now)
  },

  'POST /revivals': (ctx, { viewer, body }) => {
    const { db } = ctx
    const today = localNow(ctx)
    const now = today.toMillis()
    const record = requireOwn(ctx, viewer.pk, body.momentId)
    const state = revivalState(db, viewer.pk, today)
    if (state === 'notThursday')
      throw new ApiError(403, 'not_thursday', 'Memories come back on Thursdays.')
    if (state === 'used') {
      throw new ApiError(
        409,
        'revival_used',
        'You have already brought a memory back this week.'
      )
    }
    if (statusAt(record, now) !== 'expired' || record.hidden) {
      throw new ApiError(
        403,
        'not_revivable',
        'Only a memory that is not under review can come back.'
      )
    }
    db.transaction(() => {
      db.run(
        'INSERT INTO revivals VALUES (?, ?, ?, ?)',
        viewer.pk,
        today.toISODate(),
        record.pk,
        now
      )
      db.run(
        `UPDATE moments SET status = 'live', revived_at = :now, listed_at = :now,
           expires_at = :expiresAt, ending_soon_sent = 0
         WHERE pk = :pk`,
        { pk: record.pk, now, expiresAt: expiryOf(now, 0) }
      )
    })
    announceChange(ctx, record.id)
    return present(ctx, viewer.pk, requireOwn(ctx, viewer.pk, record.id))
  },
} satisfies Handlers
