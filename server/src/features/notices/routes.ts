import { ENDING_SOON_MS, endingSoonNotice, type Notice, themeNotice } from '@moments/core'
import { type Calendar, iso } from '../../base/clock'
import type { Handlers } from '../../base/router'
import type { Records } from '../../records/events'
import { changePrefs, wantedSince } from '../../records/notifications'
import { saveDeviceToken } from '../../records/sessions'
import { revealedTheme } from '../../records/themes'
import { prefsOf } from '../../records/users'
import { missedTics, ticPage } from './tics'

/** Own moments in their last hour that a tic could still save, soonest end first. */
function endings({ db, clock }: Records, viewer: number): Notice[] {
  if (!prefsOf(db, viewer).endingSoon) return []
  const rows = db.all<{ id: string; lifeStart: number; left: number }>(
    `SELECT id, listed_at AS lifeStart, expires_at - :now AS "left" FROM moments
     WHERE owner = :viewer AND status = 'live' AND NOT hidden
       AND "left" BETWEEN 1 AND ${ENDING_SOON_MS} ORDER BY expires_at`,
    { viewer, now: clock() }
  )
  return rows.map(({ id, lifeStart, left }) => endingSoonNotice(id, lifeStart, left))
}

/** Today's theme, if it came since then and has not been answered. */
function missedTheme(needs: Records & Calendar, viewer: number, since: number): Notice[] {
  const { db } = needs
  const theme = revealedTheme(needs)
  if (!theme || theme.revealAt < Math.max(since, wantedSince(db, viewer, 'theme')))
    return []
  const answered = db.value(
    "SELECT 1 FROM moments WHERE owner = ? AND status IN ('pending', 'live') AND theme_id = ?",
    viewer,
    theme.id
  )
  return answered ? [] : [themeNotice(theme.id)]
}

export const noticeRoutes = {
  'GET /me/notifications': ({ db }, { viewer }) => prefsOf(db, viewer.pk),

  'PATCH /me/notifications': (records, { viewer, body }) =>
    changePrefs(records, viewer.pk, body),

  'PUT /device-token': (records, { viewer, body }) =>
    saveDeviceToken(records, viewer, body),

  'GET /notices': ({ db, clock }, { viewer, query }) => ({
    ...ticPage(db, viewer.pk, Date.parse(query.since), query.cursor),
    serverTime: iso(clock()),
  }),

  'GET /notices/missed': (needs, { viewer, query }) => {
    const serverTime = iso(needs.clock())
    const since = Date.parse(query.since)
    const items = [
      ...missedTheme(needs, viewer.pk, since),
      ...endings(needs, viewer.pk),
      ...missedTics(needs.db, viewer.pk, since, Date.parse(query.until ?? serverTime)),
    ]
    return { items, nextCursor: null, serverTime }
  },
} satisfies Handlers<Records & Calendar>
