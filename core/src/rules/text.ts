import { countGraphemes } from 'unicode-segmenter/grapheme'

/** Length in characters as people see them. Hermes has no Intl.Segmenter. */
export function visibleLength(text: string): number {
  return countGraphemes(text)
}

/** A handle or sign-in name, from how it was typed to how it is stored. */
export function normalizeName(typed: string): string {
  return typed.normalize('NFKC').trim().replace(/^@/, '').toLowerCase()
}
