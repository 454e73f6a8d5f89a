import { PAGE_SIZE, type Page } from '@moments/core'
import { invalid } from './errors'

/** Queries fetch one row more than a page, to learn whether another follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1
/** Where a newest-first list starts. */
export const TOP: number = Number.MAX_SAFE_INTEGER

type Position = (string | number)[]

/** The position in a cursor, which must have the shape of the list's `start`. */
export function readCursor<Start extends Position>(
  cursor: string | undefined,
  start: [...Start]
): Start {
  if (!cursor) return start
  const parts = Buffer.from(cursor, 'base64url').toString().split(':')
  const fits = (part: string, index: number): boolean =>
    (typeof start[index] === 'number' ? /^\d{1,16}$/ : /^\w+$/).test(part)
  if (parts.length !== start.length || !parts.every(fits)) {
    throw invalid('cursor', 'That cursor is not from this list.')
  }
  return parts.map((part, index) =>
    typeof start[index] === 'number' ? Number(part) : part
  ) as Start
}

export function pageOf<Row, Item>(
  rows: Row[],
  positionOf: (row: Row) => Position,
  present: (row: Row) => Item
): Page<Item> {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined
  return {
    items: rows.slice(0, PAGE_SIZE).map(present),
    nextCursor: last
      ? Buffer.from(positionOf(last).join(':')).toString('base64url')
      : null,
  }
}
