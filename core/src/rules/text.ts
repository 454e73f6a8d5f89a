import { countGraphemes } from 'unicode-segmenter/grapheme'

/** Length in characters as people see them. Hermes has no Intl.Segmenter. */
export function visibleLength(text: string): number {
  return countGraphemes(text)
}

/** A handle or sign-in name, from how it was typed to how it is stored. */
export function normalizeName(typed: string): string {
  return typed.normalize('NFKC').trim().replace(/^@/, '').toLowerCase()
}

/** One line, without the controls that turn the text around it. Joiners and direction marks stay. */
export function toOwnLine(name: string): string {
  return name
    .replace(/[\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\n\t\u2028\u2029]+/g, ' ')
    .trim()
}

/** Fillers and the blank Braille pattern count as letters and symbols, yet draw nothing. */
export function showsSomething(text: string): boolean {
  return /[^\p{Default_Ignorable_Code_Point}\p{Cf}\p{M}\s\u2800\ufffc\u{1d159}]/u.test(
    text
  )
}

/** More accents on one letter than any script needs: they would tower over the lines nearby. */
export function overflowsItsLine(text: string): boolean {
  return /(?:[\p{Mn}\p{Me}]\p{Cf}*){7}/u.test(text)
}
