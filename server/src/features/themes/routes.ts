import { type Calendar, iso, localNow } from '../../base/clock'
import type { Handlers } from '../../base/router'
import type { Records } from '../../records/events'
import { markThemeRevealed, themeOn } from '../../records/themes'

const DAYS_AHEAD = [1, 2, 3, 4, 5, 6, 7]

export const themeRoutes = {
  'GET /theme/today': (needs) => {
    // Open apps ask at the reveal, so the notice goes out with the banner.
    markThemeRevealed(needs)
    const now = localNow(needs)
    const { id, date, prompt, revealAt } = themeOn(needs.db, now)
    return {
      id,
      date,
      revealAt: iso(revealAt),
      endsAt: iso(now.endOf('day').toMillis() + 1),
      prompt: revealAt <= now.toMillis() ? prompt : null,
      upcoming: DAYS_AHEAD.map((days) => themeOn(needs.db, now.plus({ days }))).map(
        (next) => ({ id: next.id, revealAt: iso(next.revealAt) })
      ),
    }
  },
} satisfies Handlers<Records & Calendar>
