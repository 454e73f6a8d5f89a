import { type MemoriesPage, REVIVAL_WEEKDAY } from '@moments/core'
import type { DateTime } from 'luxon'
import { type Calendar, localNow } from '../../base/clock'
import type { Db } from '../../base/db'
import { ApiError } from '../../base/errors'
import { PAGE_LIMIT, pageOf, readCursor, TOP } from '../../base/paging'
import type { Handlers } from '../../base/router'
import { requireOwnMoment, statusAt } from '../../records/moments/access'
import { type PageNeeds, presentPage } from '../../records/moments/pages'
import { presentMoment } from '../../records/moments/present'
import { reviveMoment } from '../../records/moments/write'

function revivalState(db: Db, user: number, day: DateTime): MemoriesPage['revival'] {
  if (day.weekday !== REVIVAL_WEEKDAY) return 'notThursday'
  const used = db.value(
    'SELECT 1 FROM revivals WHERE user = ? AND week_of = ?',
    user,
    day.toISODate()
  )
  return used ? 'used' : 'available'
}

export const memoryRoutes = {
  'GET /memories': (needs, { viewer, query }) => {
    const today = localNow(needs)
    const now = today.toMillis()
    const [at, pk] = readCursor(query.cursor, [TOP, TOP])
    const time = query.order === 'posted' ? 'created_at' : 'expires_at'
    const rows = needs.db.all<{ pk: number; at: number }>(
      `SELECT pk, ${time} AS at FROM moments
       WHERE owner = ? AND status IN ('expired', 'live') AND expires_at <= ?
         AND (${time}, pk) < (?, ?)
       ORDER BY ${time} DESC, pk DESC LIMIT ${PAGE_LIMIT}`,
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
    const revival = revivalState(needs.db, viewer.pk, today)
    return presentPage(needs, viewer.pk, { ...page, revival }, now)
  },

  'POST /revivals': (needs, { viewer, body }) => {
    const { db } = needs
    const today = localNow(needs)
    const now = today.toMillis()
    const record = requireOwnMoment(needs, viewer.pk, body.momentId)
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
    reviveMoment(needs, record, today.toISODate())
    return presentMoment(needs, viewer.pk, requireOwnMoment(needs, viewer.pk, record.id))
  },
} satisfies Handlers<PageNeeds & Calendar>
