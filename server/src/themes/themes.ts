import { randomInt, randomUUID } from 'node:crypto'
import { themeNotice } from '@moments/core'
import type { DateTime } from 'luxon'
import { type Context, localNow } from '../context'
import type { Db } from '../db/db'
import { iso } from '../http/iso'
import type { Handlers } from '../http/router'
import { notify } from '../notices/notify'
import { PROMPTS } from './prompts'

type ThemeRow = { id: string; date: string; prompt: string; revealAt: number }

const DAYS_BEFORE_A_REPEAT = 100
const DAYS_AHEAD = [1, 2, 3, 4, 5, 6, 7]

/** A day's theme is drawn when first needed and then stored, so a restart cannot move it. */
function themeOn(db: Db, day: DateTime<true>): ThemeRow {
  const date = day.toISODate()
  const stored = db.get<ThemeRow>(
    'SELECT id, date, prompt, reveal_at AS revealAt FROM themes WHERE date = ?',
    date
  )
  if (stored) return stored
  const recent = db.values<string>(
    'SELECT prompt FROM themes ORDER BY date DESC LIMIT ?',
    DAYS_BEFORE_A_REPEAT
  )
  const fresh = PROMPTS.filter((prompt) => !recent.includes(prompt))
  const at = (hour: number): number => day.set({ hour }).startOf('hour').toMillis()
  const theme = {
    id: randomUUID(),
    date,
    prompt: fresh[randomInt(fresh.length)] as string,
    revealAt: randomInt(at(9), at(21)),
  }
  db.run(
    'INSERT INTO themes (id, date, prompt, reveal_at) VALUES (:id, :date, :prompt, :revealAt)',
    theme
  )
  return theme
}

function revealedTheme(ctx: Context): ThemeRow | undefined {
  const now = localNow(ctx)
  const theme = themeOn(ctx.db, now)
  return theme.revealAt <= now.toMillis() ? theme : undefined
}

export function isOpenTheme(ctx: Context, id: string): boolean {
  return revealedTheme(ctx)?.id === id
}

export function announceTheme(ctx: Context): void {
  const theme = revealedTheme(ctx)
  if (
    !theme ||
    !ctx.db.run(
      'UPDATE themes SET announced = 1 WHERE id = ? AND NOT announced',
      theme.id
    )
  )
    return
  for (const user of ctx.hub.onlineUsers()) {
    ctx.hub.send(user, { type: 'theme.revealed' })
    notify(ctx, user, themeNotice(theme.id))
  }
}

export const themeRoutes = {
  'GET /theme/today': (ctx) => {
    const now = localNow(ctx)
    const { id, date, prompt, revealAt } = themeOn(ctx.db, now)
    return {
      id,
      date,
      revealAt: iso(revealAt),
      endsAt: iso(now.endOf('day').toMillis() + 1),
      prompt: revealAt <= now.toMillis() ? prompt : null,
      upcoming: DAYS_AHEAD.map((days) => themeOn(ctx.db, now.plus({ days }))).map(
        (next) => ({ id: next.id, revealAt: iso(next.revealAt) })
      ),
    }
  },
} satisfies Handlers
