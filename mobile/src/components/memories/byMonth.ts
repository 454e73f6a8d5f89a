import type { Moment } from '@moments/core'
import { formatMonth } from '@/lib/util/formatDay'

export const COLUMNS = 3

/** A line of the grid. The first of each month carries its name. */
export type MemoryLine = { id: string; month: string | null; memories: Moment[] }

/** Takes memories in the order in which they were posted. */
export function linesByMonth(memories: Moment[]): MemoryLine[] {
  const lines: MemoryLine[] = []
  let current: string | null = null
  for (const memory of memories) {
    const month = formatMonth(memory.createdAt)
    const line = lines.at(-1)
    if (line && month === current && line.memories.length < COLUMNS)
      line.memories.push(memory)
    else
      lines.push({
        id: memory.id,
        month: month === current ? null : month,
        memories: [memory],
      })
    current = month
  }
  return lines
}
