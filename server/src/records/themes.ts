import { randomInt, randomUUID } from 'node:crypto'
import type { DateTime } from 'luxon'
import { type Calendar, localNow } from '../base/clock'
import type { Db } from '../base/db'
import type { Records } from './events'
import { PROMPTS } from './theme-prompts'

declare module './events' {
  interface RecordEvents {
    'theme.revealed': { id: string }
  }
}

type ThemeRow = {
  id: string
  date: string
  prompt: string
  revealAt: number
  announced?: 0 | 1
}

const DAYS_BEFORE_A_REPEAT = 100

/** A day's theme is drawn when first needed and then stored, so a restart cannot move it. */
export function themeOn(db: Db, day: DateTime<true>): ThemeRow {
  const date = day.toISODate()
  const stored = db.get<ThemeRow>(
    'SELECT id, date, prompt, reveal_at AS revealAt, announced FROM themes WHERE date = ?',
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

export function revealedTheme(needs: Records & Calendar): ThemeRow | undefined {
  const now = localNow(needs)
  const theme = themeOn(needs.db, now)
  return theme.revealAt <= now.toMillis() ? theme : undefined
}

export function isOpenTheme(needs: Records & Calendar, id: string): boolean {
  return revealedTheme(needs)?.id === id
}

export function markThemeRevealed(needs: Records & Calendar): void {
  const theme = revealedTheme(needs)
  if (!theme || theme.announced) return
  needs.db.run('UPDATE themes SET announced = 1 WHERE id = ?', theme.id)
  needs.events.raise('theme.revealed', theme)
}
