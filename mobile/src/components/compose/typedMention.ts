export type TypedMention = { query: string; without: string }

/** Where the last edit ended, which is where the cursor is. */
function cursorAfter(before: string, after: string): number {
  let same = 0
  const most = Math.min(before.length, after.length)
  while (same < most && before.at(-1 - same) === after.at(-1 - same)) same++
  return after.length - same
}

/** The `@name` that an edit has just been made in, and the text once that is taken out. */
export function typedMention(before: string, after: string): TypedMention | null {
  const cursor = cursorAfter(before, after)
  const [typed, lead, query] = /(^|\W)@(\w{0,20})$/.exec(after.slice(0, cursor)) ?? []
  if (typed === undefined || query === undefined) return null
  const without = after.slice(0, cursor - typed.length) + lead + after.slice(cursor)
  return { query: query.toLowerCase(), without }
}
